import fc from 'fast-check';
import { buildData, buildLog, TODAY } from '../../../test/unit/records';
import { getWeeklyAverage, splitByContent, toWholePercentages } from './analysis';
import { createMinutesAxis, createScoreAxis } from './axis';

const percentagesArbitrary = fc.array(fc.double({ min: 0, max: 100, noNaN: true }), {
  minLength: 1,
});

test('the weekly average covers exactly the last 7 days', () => {
  const logs = [
    buildLog({ minutes: 70 }),
    buildLog({ date: '2027-01-01', minutes: 70 }),
    buildLog({ date: '2026-12-31' }),
  ];
  expect(getWeeklyAverage(buildData({ logs }), TODAY)).toBe(20);
});

test('contents that differ only in width are one row', () => {
  const logs = [buildLog({ content: 'Unit 1' }), buildLog({ content: 'Ｕｎｉｔ １' })];
  expect(splitByContent(logs)).toEqual([{ content: 'Unit 1', minutes: 60 }]);
});

test('whole percentages add up to 100', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 9999 }), { minLength: 1, maxLength: 60 }),
      (values) => {
        expect(toWholePercentages(values).reduce((sum, percent) => sum + percent)).toBe(100);
      },
    ),
  );
});

test('the axis of a 14-hour day has five steps of 3 hours', () => {
  expect(createMinutesAxis(840)).toEqual({ min: 0, max: 900, step: 180, sectionCount: 5 });
});

test('a score axis contains every value', () => {
  fc.assert(
    fc.property(percentagesArbitrary, (values) => {
      const { min, max } = createScoreAxis(values);
      expect(values.filter((value) => value < min || value > max)).toEqual([]);
    }),
  );
});

test('a percentage axis ends at 100 or below', () => {
  fc.assert(
    fc.property(percentagesArbitrary, (values) => {
      expect(createScoreAxis(values, 100).max).toBeLessThanOrEqual(100);
    }),
  );
});
