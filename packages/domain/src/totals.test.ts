import fc from 'fast-check';
import { buildData, buildLog, TODAY } from '../../../test/unit/records';
import { addDays } from './days';
import { getBestStreak, getDayMinutes, getStreak } from './totals';

function buildLogsOn(dates) {
  return buildData({ logs: dates.map((date) => buildLog({ date })) }).logs;
}

/** One character per day, newest first: `x` has a log and `-` has none. */
const historyArbitrary = fc
  .array(fc.nat(70), { maxLength: 4 })
  .map((lengths) => lengths.map((length) => 'x'.repeat(length)).join('-'));
const todayArbitrary = fc.nat(800).map((offset) => addDays(TODAY, offset));

function buildHistory(history, today) {
  return buildLogsOn(
    [...history].flatMap((mark, index) => (mark === 'x' ? addDays(today, -index) : [])),
  );
}

test('the daily total sums the logs of that date only', () => {
  const { logs } = buildData({
    logs: [buildLog({ minutes: 25 }), buildLog({ minutes: 120 }), buildLog({ date: '2027-01-06' })],
  });
  expect(getDayMinutes(logs, TODAY)).toBe(145);
});

test('the streak continues through yesterday while today has no log', () => {
  expect(getStreak(buildLogsOn(['2027-01-05', '2027-01-06']), TODAY)).toBe(2);
});

test('the streak is 0 after a full day without a log', () => {
  expect(getStreak(buildLogsOn(['2027-01-05']), TODAY)).toBe(0);
});

test('a log dated tomorrow, after a move to an earlier time zone, does not count yet', () => {
  expect(getStreak(buildLogsOn([TODAY, '2027-01-08']), TODAY)).toBe(1);
});

test('the streak equals the latest run of studied days across month ends and leap days', () => {
  fc.assert(
    fc.property(historyArbitrary, todayArbitrary, (history, today) => {
      const expected = history.replace(/^-/, '').split('-')[0].length;
      expect(getStreak(buildHistory(history, today), today)).toBe(expected);
    }),
  );
});

test('the best streak equals the longest run of studied days', () => {
  fc.assert(
    fc.property(historyArbitrary, todayArbitrary, (history, today) => {
      const expected = Math.max(...history.split('-').map((run) => run.length));
      expect(getBestStreak(buildHistory(history, today))).toBe(expected);
    }),
  );
});
