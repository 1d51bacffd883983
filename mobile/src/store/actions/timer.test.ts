import { MINUTE_MS } from '@tsumoru/domain/days';
import { listRows } from '@tsumoru/domain/table';
import { getOfferedMinutes } from '@tsumoru/domain/timer';
import { formatTimerClock } from '@tsumoru/domain/timerClock';
import { sumMinutes } from '@tsumoru/domain/totals';
import fc from 'fast-check';
import { buildLog } from '../../../../test/unit/records';
import { createTestStore, launchStore } from '../../../../test/unit/store';
import { createId } from '../createId';
import {
  checkpointTimer,
  dispatchTimerEvent,
  getQuickSetup,
  saveTimerLog,
  startRun,
  tickTimer,
} from './timer';

const WORK_MS = 25 * MINUTE_MS;

async function startTestRun(mode = 'pomodoro') {
  const device = await createTestStore();
  const setup = {
    ...getQuickSetup(device.store.getState(), { subjectId: 'math', content: '' }),
    mode,
  };
  startRun(device.store, setup);
  return { ...device, setup };
}

const durationArbitrary = fc.oneof(
  fc.integer({ min: 2000, max: 90_000 }),
  fc.integer({ min: 2000, max: 28 * MINUTE_MS }),
);
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'wait',
    'wait',
    'wait',
    'start',
    'pause',
    'resume',
    'skip',
    'stop',
    'save',
    'deferLog',
    'kill',
    'setClockBack',
    'setClockBackWhileClosed',
  ),
  durationMs: durationArbitrary,
});
// At most 25 waits of 28 minutes, which stays below the 720-minute cap.
const scenarioArbitrary = fc.tuple(
  fc.constantFrom('pomodoro', 'stopwatch'),
  fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
);

/** Runs `steps`, then stops and saves. `workedMs` is counted from the steps, not from timestamps. */
async function runScenario([mode, steps]) {
  const { storage, clock, setup, ...device } = await startTestRun(mode);
  let { store } = device;
  const phaseLimitMs = mode === 'pomodoro' ? WORK_MS : Infinity;
  let remainingWorkMs = phaseLimitMs;
  let isPaused = false;
  const totals = { workedMs: 0, roundCount: 1, confirmationCount: 0 };

  async function applyStep({ type, durationMs }) {
    const run = tickTimer(store);
    if (type === 'wait') {
      const workedMs = isPaused ? 0 : Math.min(durationMs, remainingWorkMs);
      totals.workedMs += workedMs;
      remainingWorkMs -= workedMs;
      clock.advanceBy(durationMs);
    } else if (type === 'start') {
      if (run) dispatchTimerEvent(store, { type: 'startRound', logId: createId() });
      else startRun(store, setup);
      if (run?.phase === 'work' || store.getState().timer.phase !== 'work') return;
      remainingWorkMs = phaseLimitMs;
      isPaused = false;
      totals.roundCount++;
    } else if (type === 'save') {
      if (!run?.isConfirming) return;
      const log = buildLog({ id: run.pendingLog.id, minutes: getOfferedMinutes(run) });
      saveTimerLog(store, log);
      saveTimerLog(store, log);
      totals.confirmationCount++;
    } else if (type === 'setClockBack') {
      clock.setBackBy(durationMs);
    } else if (type === 'kill' || type === 'setClockBackWhileClosed') {
      if (type === 'setClockBackWhileClosed') {
        checkpointTimer(store);
        clock.setBackBy(durationMs);
      }
      await store.flush();
      store = await launchStore(storage, clock);
    } else {
      dispatchTimerEvent(store, { type });
      if (type === 'pause' || type === 'resume') isPaused = type === 'pause';
      if (type === 'skip' || type === 'stop') remainingWorkMs = 0;
    }
  }

  for (const step of [...steps, { type: 'stop' }, { type: 'save' }]) await applyStep(step);
  const logs = listRows(store.getState().logs);
  return { ...totals, logCount: logs.length, loggedMs: sumMinutes(logs) * MINUTE_MS };
}

function assertForAllScenarios(assertResult) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) =>
      assertResult(await runScenario(scenario)),
    ),
  );
}

test('offered minutes never exceed the time worked', () =>
  assertForAllScenarios(({ loggedMs, workedMs }) =>
    expect(loggedMs).toBeLessThanOrEqual(workedMs),
  ));

test('less than a minute per round is lost to rounding', () =>
  assertForAllScenarios(({ loggedMs, workedMs, roundCount }) =>
    expect(workedMs - loggedMs).toBeLessThan(roundCount * MINUTE_MS),
  ));

test('each confirmation saves exactly one log', () =>
  assertForAllScenarios(({ logCount, confirmationCount }) =>
    expect(logCount).toBe(confirmationCount),
  ));

test('a tick writes nothing', async () => {
  const { store, storage, clock } = await startTestRun();
  await store.flush();
  storage.onWrite = jest.fn();
  clock.advanceBy(1000);
  tickTimer(store);
  await store.flush();
  expect(storage.onWrite).not.toHaveBeenCalled();
});

test('setting the clock back does not change the remaining time', async () => {
  const { store, clock } = await startTestRun();
  clock.advanceBy(10 * MINUTE_MS);
  clock.setBackBy(60 * MINUTE_MS);
  expect(formatTimerClock(tickTimer(store))).toBe('15:00');
});

test('a clock set back after a crash never gives negative time', async () => {
  const { store, storage, clock } = await startTestRun();
  await store.flush();
  clock.setBackBy(60 * MINUTE_MS);
  expect(tickTimer(await launchStore(storage, clock)).pendingLog.workMs).toBe(0);
});
