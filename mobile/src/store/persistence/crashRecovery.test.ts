import { addDays, MINUTE_MS } from '@tsumoru/domain/days';
import fc from 'fast-check';
import { createMemoryStorage } from '../../../../test/unit/memoryStorage';
import { buildGoal, buildLog, buildTextbook, TODAY } from '../../../../test/unit/records';
import { createTestStore, launchStore, serializeData } from '../../../../test/unit/store';
import { commitLog, deleteLog } from '../actions/logs';
import { saveTextbook } from '../actions/textbooks';
import { dispatchTimerEvent, getQuickSetup, saveTimerLog, startRun } from '../actions/timer';

const ACTION_COUNT = 1200;
const textbook = buildTextbook({ id: 'book' });

const actionArbitrary = fc.record({
  type: fc.constantFrom('saveLog', 'saveLog', 'deleteLog', 'editTextbook', 'advanceTimer'),
  logId: fc.nat(30).map((index) => `log-${index}`),
  date: fc.nat(70).map((dayCount) => addDays(TODAY, -dayCount)),
  pageTo: fc.integer({ min: 1, max: 200 }),
});

function performAction({ store, clock }, { type, logId, date, pageTo }) {
  const log = buildLog({ id: logId, date, pageTo, textbookId: textbook.id });
  const { timer } = store.getState();
  clock.advanceBy(2 * MINUTE_MS);
  if (type === 'saveLog') commitLog(store, log);
  else if (type === 'deleteLog') deleteLog(store, logId);
  else if (type === 'editTextbook') saveTextbook(store, { ...textbook, current: pageTo });
  else if (!timer)
    startRun(store, getQuickSetup(store.getState(), { subjectId: 'math', content: '' }));
  else if (timer.isConfirming) saveTimerLog(store, { ...log, id: timer.pendingLog.id });
  else dispatchTimerEvent(store, { type: 'stop' });
}

/** Returns the contents of `storage` after each single-key write that `operation` makes. */
async function recordSnapshots(storage, operation) {
  const snapshots = [];
  storage.onWrite = () => snapshots.push(new Map(storage.values));
  await operation();
  return snapshots;
}

async function relaunchFrom(snapshot) {
  return serializeData((await launchStore(createMemoryStorage(snapshot))).getState());
}

function createLinkedDevice() {
  const link = { userId: 'user', epoch: 0, cursors: {}, stage: 'synced' };
  return createTestStore(
    { textbooks: [textbook], goals: [buildGoal()] },
    { backup: { link, pendingDeletions: [] } },
  );
}

test('a kill at any write leaves the state from before or after the action', async () => {
  const device = await createLinkedDevice();
  let multiKeyActionCount = 0;

  for (const action of fc.sample(actionArbitrary, ACTION_COUNT)) {
    const before = serializeData(device.store.getState());
    const snapshots = await recordSnapshots(device.storage, () => {
      performAction(device, action);
      return device.store.flush();
    });
    const after = serializeData(device.store.getState());

    for (const snapshot of snapshots)
      expect([before, after]).toContain(await relaunchFrom(snapshot));
    expect(await relaunchFrom(device.storage.values)).toBe(after);
    if (snapshots.length > 1) multiKeyActionCount++;
  }
  expect(multiKeyActionCount).toBeGreaterThan(ACTION_COUNT / 2);
});

test('a second kill during journal replay still recovers the whole action', async () => {
  const device = await createLinkedDevice();
  const [journalOnly] = await recordSnapshots(device.storage, () => {
    performAction(device, { type: 'saveLog', logId: 'log', date: TODAY, pageTo: 50 });
    return device.store.flush();
  });
  const storage = createMemoryStorage(journalOnly);
  const replaySnapshots = await recordSnapshots(storage, () => launchStore(storage));

  const recoveredStates = await Promise.all(replaySnapshots.map(relaunchFrom));
  expect(new Set(recoveredStates)).toEqual(new Set([serializeData(device.store.getState())]));
});
