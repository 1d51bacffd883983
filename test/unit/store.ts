import { EMPTY_DATA, TABLE_NAMES } from '@tsumoru/domain/data';
import { listRows } from '@tsumoru/domain/table';
import { DOCUMENT_NAMES } from '@tsumoru/schema';
import { createAppStore } from '../../mobile/src/store/createAppStore';
import { diffData } from '../../mobile/src/store/persistence/transaction';
import { createMemoryStorage } from './memoryStorage';
import { buildData, NOW } from './records';

/** Computing the streak detects the first. The second is detected when its rows are read. */
export const CORRUPT_SHARD_TEXTS = {
  'without a summary': '[{"id":',
  'with a valid summary': '{"daysOfMonth":[7],"planItemMinutes":[]}\n[{"id":',
};

export function createManualClock(wallMs = NOW) {
  let monotonicMs = 0;
  return {
    now: () => wallMs,
    getMonotonicTime: () => monotonicMs,
    advanceBy(durationMs) {
      wallMs += durationMs;
      monotonicMs += durationMs;
    },
    setBackBy(durationMs) {
      wallMs -= durationMs;
    },
  };
}

/** The `[key, value]` pairs under which `data` is stored. */
export function toStorageEntries(data) {
  return diffData(EMPTY_DATA, data).map(({ operation, encodeValue }) => [
    operation.key,
    encodeValue(),
  ]);
}

export async function launchStore(storage, clock = createManualClock()) {
  const store = createAppStore(storage, clock);
  await store.load();
  return store;
}

export async function createTestStore(records = {}, documents = {}) {
  const storage = createMemoryStorage(toStorageEntries(buildData(records, documents)));
  const clock = createManualClock();
  return { storage, clock, store: await launchStore(storage, clock) };
}

/** A string that is equal for equal data, whatever the order of rows. */
export function serializeData(data) {
  const rows = TABLE_NAMES.flatMap((name) =>
    listRows(data[name]).map((row) => `${name} ${JSON.stringify(row)}`),
  );
  return [...rows.sort(), ...DOCUMENT_NAMES.map((name) => JSON.stringify(data[name]))].join('\n');
}
