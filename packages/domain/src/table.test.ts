import fc from 'fast-check';
import { findRow, getIdIndex, hasRows, listRows, SHARD_CAPACITY, updateTable } from './table';

const getPartitionKey = (row) => row.month;
const idArbitrary = fc.nat(20).map(String);
const rowArbitrary = fc.record({
  id: idArbitrary,
  month: fc.constantFrom('a', 'b'),
  value: fc.nat(),
});
const updatesArbitrary = fc.array(fc.tuple(fc.array(rowArbitrary), fc.array(idArbitrary)));
const createRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => ({ id: String(index), month: 'a' }));

test('behaves like a map from id to row', () => {
  fc.assert(
    fc.property(updatesArbitrary, (updates) => {
      let table = {};
      const expected = new Map();
      for (const [upserts, removedIds] of updates) {
        table = updateTable(table, upserts, removedIds, getPartitionKey);
        removedIds.forEach((id) => expected.delete(id));
        upserts.forEach((row) => expected.set(row.id, row));
      }
      const compareIds = (left, right) => left.id - right.id;
      expect(listRows(table).toSorted(compareIds)).toEqual([...expected.values()].sort(compareIds));
    }),
  );
});

test('findRow agrees with a scan of the rows after every update', () => {
  fc.assert(
    fc.property(updatesArbitrary, idArbitrary, (updates, id) => {
      let table = {};
      for (const [upserts, removedIds] of updates) {
        table = updateTable(table, upserts, removedIds, getPartitionKey);
        expect(findRow(table, id)).toBe(listRows(table).find((row) => row.id === id));
      }
    }),
  );
});

test('an update keeps the id index of an untouched partition', () => {
  const table = updateTable({}, createRows(3), [], getPartitionKey);
  const updated = updateTable(table, [{ id: 'new', month: 'b' }], [], getPartitionKey);
  expect(getIdIndex(updated.a)).toBe(getIdIndex(table.a));
});

test.each([
  [SHARD_CAPACITY + 1, true],
  [SHARD_CAPACITY, false],
])('hasRows of %i rows without their first shard is %s', (rowCount, expected) => {
  const table = updateTable({}, createRows(rowCount), [], getPartitionKey);
  const removedIds = table.a[0].rows.map(({ id }) => id);
  expect(hasRows(updateTable(table, [], removedIds, getPartitionKey))).toBe(expected);
});

test('splits a partition into shards of SHARD_CAPACITY rows', () => {
  const table = updateTable({}, createRows(SHARD_CAPACITY * 2 + 1), [], getPartitionKey);
  expect(table.a.map((shard) => shard.rows.length)).toEqual([SHARD_CAPACITY, SHARD_CAPACITY, 1]);
});

test('an update keeps the identity of untouched shards', () => {
  const table = updateTable({}, createRows(SHARD_CAPACITY * 2), [], getPartitionKey);
  const updated = updateTable(table, [{ id: '0', month: 'a', value: 1 }], [], getPartitionKey);
  expect(updated.a[1]).toBe(table.a[1]);
});
