import { addDays } from '@tsumoru/domain/days';
import { listRows } from '@tsumoru/domain/table';
import { buildLog, TODAY } from '../../../../test/unit/records';
import { createTestStore, launchStore } from '../../../../test/unit/store';
import { commitLog } from '../actions/logs';

// The in-memory storage rejects any value over 1 MB.

const buildLogs = (logCount, fields) => Array.from({ length: logCount }, () => buildLog(fields));

async function countLogsAfterRelaunch({ store, storage }) {
  await store.flush();
  return listRows((await launchStore(storage)).getState().logs).length;
}

test('100,000 logs survive a relaunch', async () => {
  const device = await createTestStore();
  for (let batchIndex = 0; batchIndex < 50; batchIndex++) {
    device.store.commit({
      save: { logs: buildLogs(2000, { date: addDays(TODAY, -batchIndex * 5) }) },
    });
  }
  expect(await countLogsAfterRelaunch(device)).toBe(100_000);
});

test('a month of maximum-size logs survives a relaunch', async () => {
  const device = await createTestStore();
  const fields = { content: '\u0001'.repeat(100), note: '\u0001'.repeat(1000) };
  for (const log of buildLogs(600, fields)) commitLog(device.store, log);
  expect(await countLogsAfterRelaunch(device)).toBe(600);
});

test('saving a log writes only the last shard of its month', async () => {
  const { store, storage } = await createTestStore({
    logs: [...buildLogs(250), ...buildLogs(250, { date: '2026-12-01' })],
  });
  storage.onWrite = jest.fn();
  commitLog(store, buildLog());
  await store.flush();
  expect(storage.onWrite.mock.calls.map(([key]) => key)).toEqual(['tsumoru:logs:2027-01:2']);
});
