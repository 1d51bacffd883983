import fc from 'fast-check';
import { listRows, SHARD_CAPACITY, updateTable } from './table';

const getPartitionKey = (row) => row.month;
const idArbitrary = fc.nat(20).map(String);
const rowArbitrary = fc.record({
  id: idArbitrary,
  month: fc.constantFrom('a', 'b'),
  value: fc.nat(),
});
const createRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => ({ id: String(index), month: 'a' }));

test('behaves like a map from id to row', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.array(rowArbitrary), fc.array(idArbitrary))), (updates) => {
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

test('splits a partition into shards of SHARD_CAPACITY rows', () => {
  const table = updateTable({}, createRows(SHARD_CAPACITY * 2 + 1), [], getPartitionKey);
  expect(table.a.map((shard) => shard.length)).toEqual([SHARD_CAPACITY, SHARD_CAPACITY, 1]);
});

test('an update keeps the identity of untouched shards', () => {
  const table = updateTable({}, createRows(SHARD_CAPACITY * 2), [], getPartitionKey);
  const updated = updateTable(table, [{ id: '0', month: 'a', value: 1 }], [], getPartitionKey);
  expect(updated.a[1]).toBe(table.a[1]);
});
