import { NOW, TODAY } from '../../../test/unit/records';
import { DEFAULT_PROFILE } from './data';
import { MINUTE_MS, toLocalDate } from './days';
import { advanceTimer, canDeferLog, getOfferedMinutes, reduceTimer, startTimer } from './timer';
import { formatTimerClock, listPhaseEnds } from './timerClock';

const getTimeAt = (minute) => NOW + minute * MINUTE_MS;

function createRun(mode = 'pomodoro', startedAt = NOW) {
  const activity = { subjectId: 'math', content: '' };
  return startTimer(
    { mode, activity, settings: DEFAULT_PROFILE.timerSettings },
    startedAt,
    'first',
  );
}

/** Applies `[minute, event type]` pairs to a run that starts at minute 0. */
function applyEvents(events, run = createRun()) {
  return events.reduce(
    (current, [minute, type]) => reduceTimer(current, { type, logId: 'second' }, getTimeAt(minute)),
    run,
  );
}

test('22 minutes remain after 3 minutes', () => {
  expect(formatTimerClock(advanceTimer(createRun(), getTimeAt(3)))).toBe('22:00');
});

test('the end of work starts the break and the confirmation', () => {
  expect(advanceTimer(createRun(), getTimeAt(25))).toMatchObject({
    phase: 'break',
    isConfirming: true,
  });
});

test('the next round does not start by itself', () => {
  const run = advanceTimer(createRun(), getTimeAt(600));
  expect(run).toMatchObject({ phase: 'ready', round: 2, totalWorkMs: 25 * MINUTE_MS });
});

test('paused time is not counted', () => {
  expect(
    getOfferedMinutes(
      applyEvents([
        [5, 'pause'],
        [65, 'resume'],
        [67, 'stop'],
      ]),
    ),
  ).toBe(7);
});

test('a run under one minute ends without a confirmation', () => {
  expect(applyEvents([[0.99, 'stop']])).toBeNull();
});

test('deferred work is summed before it is rounded down', () => {
  const run = applyEvents([
    [1.5, 'skip'],
    [2, 'deferLog'],
    [2, 'skip'],
    [3, 'startRound'],
    [4.5, 'stop'],
  ]);
  expect(getOfferedMinutes(run)).toBe(3);
});

test('the fourth break is the long one', () => {
  expect(formatTimerClock(applyEvents([[1, 'skip']], { ...createRun(), round: 4 }))).toBe('15:00');
});

test('the log cannot be deferred after Stop', () => {
  expect(canDeferLog(applyEvents([[5, 'stop']]), TODAY)).toBe(false);
});

test('the round after a resolved log has a new log id and start time', () => {
  const run = applyEvents([
    [26, 'resolveLog'],
    [40, 'startRound'],
  ]);
  expect(run.pendingLog).toEqual({ id: 'second', date: TODAY, startTime: '18:40', workMs: 0 });
});

test('deferred minutes are confirmed before a round on a new day', () => {
  const run = applyEvents([
    [26, 'deferLog'],
    [24 * 60, 'startRound'],
  ]);
  expect(run).toMatchObject({ phase: 'ready', isConfirming: true });
});

test('a run that crosses midnight keeps its start date', () => {
  const startedAt = toLocalDate(TODAY, '23:50').getTime();
  const run = advanceTimer(createRun('pomodoro', startedAt), startedAt + 25 * MINUTE_MS);
  expect(run.pendingLog.date).toBe(TODAY);
});

test('a stopwatch counts up past an hour', () => {
  expect(formatTimerClock(advanceTimer(createRun('stopwatch'), getTimeAt(150.5)))).toBe('2:30:30');
});

test('a stopwatch offers at most 720 minutes', () => {
  expect(getOfferedMinutes(applyEvents([[900, 'stop']], createRun('stopwatch')))).toBe(720);
});

describe('listPhaseEnds', () => {
  test('lists both ends at the start', () => {
    expect(listPhaseEnds(createRun())).toEqual([
      { phase: 'work', endsAt: getTimeAt(25) },
      { phase: 'break', endsAt: getTimeAt(30) },
    ]);
  });

  test('is empty while paused', () => {
    expect(listPhaseEnds(applyEvents([[5, 'pause']]))).toEqual([]);
  });

  test('moves by the length of a pause', () => {
    expect(
      listPhaseEnds(
        applyEvents([
          [5, 'pause'],
          [15, 'resume'],
        ]),
      )[0].endsAt,
    ).toBe(getTimeAt(35));
  });
});
