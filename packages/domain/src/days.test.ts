import fc from 'fast-check';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getLocalDay,
  getWeekday,
  getWeekStart,
  listMonthDays,
  toLocalDate,
} from './days';

const dayArbitrary = fc
  .integer({ min: -4000, max: 4000 })
  .map((offset) => addDays('2027-01-01', offset));

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('addDays(%s, %i) is %s', (day, dayCount, expected) => {
  expect(addDays(day, dayCount)).toBe(expected);
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.integer({ min: -999, max: 999 }), (day, dayCount) => {
      expect(countDaysBetween(day, addDays(day, dayCount))).toBe(dayCount);
    }),
  );
});

test('getLocalDay inverts toLocalDate', () => {
  fc.assert(
    fc.property(dayArbitrary, (day) => {
      expect(getLocalDay(toLocalDate(day).getTime())).toBe(day);
    }),
  );
});

test('a week starts on Monday', () => {
  fc.assert(
    fc.property(dayArbitrary, (day) => {
      expect(getWeekday(getWeekStart(day))).toBe(1);
    }),
  );
});

test('a Sunday belongs to the week before it', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('February of a leap year has 29 days', () => {
  expect(listMonthDays('2028-02')).toHaveLength(29);
});
