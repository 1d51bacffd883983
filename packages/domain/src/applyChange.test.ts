import { buildData, buildLog, NOW } from '../../../test/unit/records';
import { applyChange } from './applyChange';
import { findRow, listRows } from './table';

const log = buildLog();
const data = buildData({ logs: [log] });

test('an edit raises the version even if the clock moved backwards', () => {
  const edited = applyChange(data, { save: { logs: [{ ...log, minutes: 5 }] } }, NOW - 5000);
  expect(findRow(edited.logs, log.id).updatedAt).toBe(NOW + 1);
});

test('saving an unchanged record keeps its version', () => {
  const saved = applyChange(data, { save: { logs: [{ ...log, note: undefined }] } }, NOW + 5000);
  expect(findRow(saved.logs, log.id).updatedAt).toBe(NOW);
});

test('a derived record keeps its version', () => {
  const derived = applyChange(data, { derive: { logs: [findRow(data.logs, log.id)] } }, NOW + 5000);
  expect(findRow(derived.logs, log.id).updatedAt).toBe(NOW);
});

test('a deletion leaves a marker without content', () => {
  const deleted = applyChange(data, { remove: { logs: [log.id] } }, NOW + 5);
  expect(listRows(deleted.deletions)).toEqual([
    { id: log.id, collection: 'logs', updatedAt: NOW + 5 },
  ]);
});

test('saving a deleted record outranks and removes its marker', () => {
  const deleted = applyChange(data, { remove: { logs: [log.id] } }, NOW + 5);
  const restored = applyChange(deleted, { save: { logs: [log] } }, NOW);
  expect(findRow(restored.logs, log.id).updatedAt).toBe(NOW + 6);
  expect(listRows(restored.deletions)).toEqual([]);
});

test('an invalid record is rejected', () => {
  expect(() => applyChange(data, { save: { logs: [buildLog({ minutes: 0 })] } }, NOW)).toThrow(
    'minutes',
  );
});

test('the outbox stays empty on a device that is not linked to an account', () => {
  expect(listRows(data.outbox)).toEqual([]);
});
