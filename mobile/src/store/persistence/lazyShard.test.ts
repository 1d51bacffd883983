import { addDays } from '@tsumoru/domain/days';
import { getLoggedMinutes } from '@tsumoru/domain/plans';
import { listRows } from '@tsumoru/domain/table';
import { getBestStreak, getStreak, sumMinutes } from '@tsumoru/domain/totals';
import fc from 'fast-check';
import { createMemoryStorage } from '../../../../test/unit/memoryStorage';
import { buildLog, TODAY } from '../../../../test/unit/records';
import { createTestStore, launchStore } from '../../../../test/unit/store';
import { deleteAllData } from '../actions/account';
import { commitLog, deleteLog } from '../actions/logs';

const DECEMBER_KEY = 'tsumoru:logs:2026-12:0';
const STREAK_DAY_COUNT = 20;
const streakLogs = Array.from({ length: STREAK_DAY_COUNT }, (_, index) =>
  buildLog({ id: `log-${index}`, date: addDays(TODAY, -index), planItemId: 'item', minutes: 10 }),
);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['the streak', (logs) => getStreak(logs, TODAY), STREAK_DAY_COUNT],
  ['the best streak', getBestStreak, STREAK_DAY_COUNT],
  ['the time on a plan item', (logs) => getLoggedMinutes(logs, 'item'), STREAK_DAY_COUNT * 10],
])('%s is known without parsing a log', async (_description, computeFigure, expected) => {
  const parseJson = jest.spyOn(JSON, 'parse');
  const { store } = await createTestStore({ logs: streakLogs });
  expect(computeFigure(store.getState().logs)).toBe(expected);
  expect(parseJson).not.toHaveBeenCalledWith(expect.stringContaining('"id":"log-'));
});

test('stored summaries agree with the logs after any edits and relaunches', () => {
  const editArbitrary = fc.record({
    isDeletion: fc.constantFrom(false, false, true),
    id: fc.nat(8).map((index) => `log-${index}`),
    date: fc.nat(10).map((dayCount) => addDays(TODAY, -dayCount)),
    minutes: fc.integer({ min: 1, max: 720 }),
    planItemId: fc.constantFrom('item', 'other-item', undefined),
  });

  return fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { minLength: 5 }), async (edits) => {
      const { storage } = await createTestStore({ logs: streakLogs });
      for (const { isDeletion, ...fields } of edits) {
        const store = await launchStore(storage);
        if (isDeletion) deleteLog(store, fields.id);
        else commitLog(store, buildLog(fields));
        await store.flush();
      }

      const { logs } = (await launchStore(storage)).getState();
      const figures = [getStreak(logs, TODAY), getLoggedMinutes(logs, 'item')];
      const rows = listRows(logs);
      const hasLog = (daysAgo) => rows.some(({ date }) => date === addDays(TODAY, -daysAgo));
      const offset = hasLog(0) ? 0 : 1;
      let expectedStreak = 0;
      while (hasLog(offset + expectedStreak)) expectedStreak++;
      const expectedMinutes = sumMinutes(rows.filter(({ planItemId }) => planItemId === 'item'));
      expect(figures).toEqual([expectedStreak, expectedMinutes]);
    }),
  );
});

test('an invalid summary loses no log', async () => {
  const { storage } = await createTestStore({ logs: streakLogs });
  storage.values.set(DECEMBER_KEY, storage.values.get(DECEMBER_KEY).slice(5));
  expect(getStreak((await launchStore(storage)).getState().logs, TODAY)).toBe(STREAK_DAY_COUNT);
});

describe('a shard with a valid summary and truncated rows', () => {
  const services = { files: { deleteCachedFiles: async () => {} } };
  const decemberLog = buildLog({ id: 'new', date: '2026-12-01' });
  let storage, store, corruptText;

  const isTextStored = (values) => [...values.values()].includes(corruptText);

  beforeEach(async () => {
    ({ storage } = await createTestStore({ logs: streakLogs }));
    corruptText = storage.values.get(DECEMBER_KEY).slice(0, -20);
    storage.values.set(DECEMBER_KEY, corruptText);
    store = await launchStore(storage);
  });

  test('is reported once it is read', async () => {
    listRows(store.getState().logs);
    await store.flush();
    const { quarantineKeys } = store.getState();
    expect(quarantineKeys.map((key) => storage.values.get(key))).toEqual([corruptText]);
  });

  test('stops counting towards the streak once it is read', async () => {
    getStreak(store.getState().logs, TODAY);
    listRows(store.getState().logs);
    await store.flush();
    expect(getStreak(store.getState().logs, TODAY)).toBe(7);
  });

  test('survives a kill at any write of a save to its month', async () => {
    const snapshots = [];
    storage.onWrite = () => snapshots.push(new Map(storage.values));
    commitLog(store, decemberLog);
    await store.flush();
    expect(snapshots.map(isTextStored)).toEqual([true, true, true]);
  });

  test('does not take a new log of its month into quarantine', async () => {
    commitLog(store, decemberLog);
    await store.flush();
    const relaunched = await launchStore(createMemoryStorage(storage.values));
    expect(listRows(relaunched.getState().logs).map(({ id }) => id)).toContain('new');
  });

  test('is left in place if it cannot be copied to quarantine', async () => {
    storage.isFull = true;
    commitLog(store, decemberLog);
    await store.flush();
    expect(storage.values.get(DECEMBER_KEY)).toBe(corruptText);
  });

  test.each([false, true])('is removed by "Delete all data" when isFull is %s', async (isFull) => {
    storage.isFull = isFull;
    await deleteAllData(store, services);
    storage.isFull = false;
    await store.flush();
    expect(isTextStored(storage.values)).toBe(false);
  });
});
