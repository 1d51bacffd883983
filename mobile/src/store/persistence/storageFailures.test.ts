import { listRows } from '@tsumoru/domain/table';
import { buildLog, buildTextbook } from '../../../../test/unit/records';
import { createTestStore, launchStore } from '../../../../test/unit/store';
import { preloadPartitions } from '../../providers/preloadPartitions';
import { commitLog } from '../actions/logs';
import { FORMAT_VERSION_KEY, getOriginalKey, JOURNAL_KEY } from './keys';

const JANUARY_KEY = 'tsumoru:logs:2027-01:0';
const listLogIds = (store) =>
  listRows(store.getState().logs)
    .map((log) => log.id)
    .sort();

let storage, store;

beforeEach(async () => {
  ({ storage, store } = await createTestStore({
    textbooks: [buildTextbook({ id: 'book' })],
    logs: [buildLog({ id: 'december', date: '2026-12-30' }), buildLog({ id: 'january' })],
  }));
});

describe('full storage', () => {
  beforeEach(async () => {
    storage.isFull = true;
    commitLog(store, buildLog({ id: 'new', textbookId: 'book', pageTo: 9 }));
    await store.flush();
  });

  test('is reported', () => {
    expect(store.getState().hasWriteFailed).toBe(true);
  });

  test('leaves the stored records intact', async () => {
    expect(listLogIds(await launchStore(storage))).toEqual(['december', 'january']);
  });

  test('stores the change on retry', async () => {
    storage.isFull = false;
    await store.flush();
    expect(listLogIds(await launchStore(storage))).toEqual(['december', 'january', 'new']);
  });
});

describe.each([
  ['readFailed', () => (storage.getMany = () => Promise.reject(new Error('I/O error')))],
  ['newerFormat', () => storage.values.set(FORMAT_VERSION_KEY, '99')],
])('load status %s', (expectedStatus, damageStorage) => {
  beforeEach(() => void damageStorage());

  test('is reported', async () => {
    expect((await launchStore(storage)).getState().loadStatus).toBe(expectedStatus);
  });

  test('blocks every write', async () => {
    storage.onWrite = jest.fn();
    const relaunched = await launchStore(storage);
    expect(() => commitLog(relaunched, buildLog())).toThrow(expectedStatus);
    expect(storage.onWrite).not.toHaveBeenCalled();
  });
});

describe.each([
  ['truncated JSON', '[{"id":"janu'],
  ['an invalid row', '[{"id":"january","minutes":"many"}]'],
])('a month that holds %s', (_description, corruptText) => {
  beforeEach(() => void storage.values.set(JANUARY_KEY, corruptText));

  test('does not affect other months', async () => {
    expect(listLogIds(await launchStore(storage))).toEqual(['december']);
  });

  test('stays in quarantine after new logs are saved to that month', async () => {
    const relaunched = await launchStore(storage);
    commitLog(relaunched, buildLog());
    await relaunched.flush();
    const { quarantineKeys } = (await launchStore(storage)).getState();
    expect(quarantineKeys.map((key) => storage.values.get(key))).toEqual([corruptText]);
  });

  test('is left in place if it cannot be copied to quarantine', async () => {
    storage.isFull = true;
    const relaunched = await launchStore(storage);
    listLogIds(relaunched);
    await relaunched.flush();
    expect(storage.values.get(JANUARY_KEY)).toBe(corruptText);
  });
});

test.each(['tsumoru:preferences', 'tsumoru:plans:2025-04:0', 'tsumoru:results:all:0'])(
  'an unreadable %s is quarantined without any screen reading it',
  async (key) => {
    storage.values.set(key, 'not JSON');
    const relaunched = await launchStore(storage);
    jest.useFakeTimers();
    preloadPartitions(relaunched);
    await jest.runAllTimersAsync();
    jest.useRealTimers();
    expect(relaunched.getState().quarantineKeys.map(getOriginalKey)).toEqual([key]);
  },
);

test('an unreadable journal does not affect the stored records', async () => {
  storage.values.set(JOURNAL_KEY, '[{"type":');
  expect(listLogIds(await launchStore(storage))).toEqual(['december', 'january']);
});

test('a journal is replayed even if its target shard is unreadable', async () => {
  const operation = {
    type: 'patch',
    key: JANUARY_KEY,
    upserts: [buildLog({ id: 'new' })],
    removedIds: [],
  };
  storage.values.set(JOURNAL_KEY, JSON.stringify([operation]));
  storage.values.set(JANUARY_KEY, 'not JSON');
  expect(listLogIds(await launchStore(storage))).toEqual(['december', 'new']);
});
