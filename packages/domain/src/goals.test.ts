import {
  buildData,
  buildGoal,
  buildLog,
  buildTestsWithResults,
  buildTextbook,
  NOW,
  TODAY,
} from '../../../test/unit/records';
import { applyChange } from './applyChange';
import { toLocalDate } from './days';
import { getRequiredPerDay, isGoalOnTrack } from './goalPace';
import { findHomeGoal, listGoals } from './goals';

function getStatusOn(day, goalFields, records = {}) {
  const data = buildData({ goals: [buildGoal(goalFields)], ...records });
  return listGoals(applyChange(data, {}, toLocalDate(day, '23:59').getTime()))[0].status;
}

function getPace(goalFields, records) {
  const data = buildData({ goals: [buildGoal(goalFields)], ...records });
  const [goal] = listGoals(data);
  return {
    requiredPerDay: getRequiredPerDay(data, goal, TODAY),
    isOnTrack: isGoalOnTrack(data, goal, TODAY),
  };
}

const oneHour = { logs: [buildLog({ minutes: 60 })] };

describe('daily goal', () => {
  test('is achieved at its target', () => {
    expect(getStatusOn(TODAY, {}, oneHour)).toBe('achieved');
  });

  test('is active again the next day', () => {
    expect(getStatusOn('2027-01-08', {}, oneHour)).toBe('active');
  });

  test('with a subject ignores other subjects', () => {
    expect(getStatusOn(TODAY, { subjectId: 'english' }, oneHour)).toBe('active');
  });

  test('stays active for the whole deadline day', () => {
    expect(getStatusOn(TODAY, { deadline: TODAY })).toBe('active');
  });

  test('expires when the deadline passes unmet', () => {
    expect(getStatusOn('2027-01-08', { deadline: TODAY })).toBe('expired');
  });
});

describe('weekly goal', () => {
  test('stays achieved through Sunday', () => {
    expect(getStatusOn('2027-01-10', { type: 'weeklyMinutes' }, oneHour)).toBe('achieved');
  });

  test('is active again on Monday', () => {
    expect(getStatusOn('2027-01-11', { type: 'weeklyMinutes' }, oneHour)).toBe('active');
  });

  test('spreads the missing minutes over the remaining days', () => {
    expect(getPace({ type: 'weeklyMinutes', targetValue: 700 }, oneHour)).toEqual({
      requiredPerDay: 160,
      isOnTrack: false,
    });
  });
});

describe('standard-score goal of 60, set on December 1', () => {
  const goal = { type: 'standardScore', subjectId: 'math', startDate: '2026-12-01' };

  test.each([
    ['the latest result predates the goal but reaches it', [['2026-11-01', 61]], 'achieved'],
    [
      'only an older result before the goal reaches it',
      [
        ['2026-10-01', 61],
        ['2026-11-01', 55],
      ],
      'active',
    ],
    [
      'a result since the goal was set reaches it',
      [
        ['2026-12-05', 60],
        ['2026-12-20', 55],
      ],
      'achieved',
    ],
  ])('%s', (_description, scores, expectedStatus) => {
    const records = buildTestsWithResults(
      scores.map(([date, standardScore]) => ({ date, standardScore })),
    );
    expect(getStatusOn(TODAY, goal, records)).toBe(expectedStatus);
  });

  test('a result after the deadline does not count', () => {
    const records = buildTestsWithResults([{ date: TODAY, standardScore: 70 }]);
    expect(getStatusOn(TODAY, { ...goal, deadline: '2026-12-31' }, records)).toBe('expired');
  });
});

describe('textbook goal', () => {
  const goal = { type: 'textbookFinish', textbookId: 'book', deadline: '2027-01-31' };
  const finished = { textbooks: [buildTextbook({ id: 'book', current: 200, completedAt: NOW })] };

  test('is achieved by finishing in time', () => {
    expect(getStatusOn(TODAY, goal, finished)).toBe('achieved');
  });

  test('is not achieved by finishing late', () => {
    expect(getStatusOn(TODAY, { ...goal, deadline: '2027-01-06' }, finished)).toBe('expired');
  });

  test('spreads the remaining pages over the days through the deadline', () => {
    const textbooks = [buildTextbook({ id: 'book', current: 188, total: 400 })];
    expect(getPace(goal, { textbooks }).requiredPerDay).toBe(212 / 25);
  });

  test.each([
    [20, true],
    [5, false],
  ])('at %i pages a day, being on track is %s', (pagesPerDay, isOnTrack) => {
    const textbooks = [buildTextbook({ id: 'book', current: 2 * pagesPerDay, total: 400 })];
    const logs = ['2027-01-06', TODAY].map((date, index) =>
      buildLog({
        id: `log-${index}`,
        date,
        textbookId: 'book',
        pageFrom: index * pagesPerDay + 1,
        pageTo: (index + 1) * pagesPerDay,
      }),
    );
    expect(getPace(goal, { textbooks, logs }).isOnTrack).toBe(isOnTrack);
  });
});

describe('findHomeGoal', () => {
  const goals = [
    buildGoal({ id: 'daily' }),
    buildGoal({ id: 'weekly', type: 'weeklyMinutes' }),
    buildGoal({ id: 'near', type: 'standardScore', subjectId: 'math', deadline: '2027-02-01' }),
    buildGoal({ id: 'far', type: 'standardScore', subjectId: 'english', deadline: '2027-03-01' }),
  ];

  test.each([
    [0, 'daily'],
    [1, 'weekly'],
    [2, 'near'],
  ])('without the first %i goals it is the %s goal', (startIndex, expectedId) => {
    expect(findHomeGoal(buildData({ goals: goals.slice(startIndex), ...oneHour }), TODAY).id).toBe(
      expectedId,
    );
  });
});
