import {
  buildData,
  buildGoal,
  buildResult,
  buildTestsWithResults,
} from '../../../test/unit/records';
import { getScoreTrend } from './scoreTrends';
import { deleteTest, findPreviousTest, getSchoolYear, getTestTotal, listTests } from './tests';

test('a blank score is left out of the total', () => {
  const results = [
    buildResult({ score: 160, maxScore: 200 }),
    buildResult({ score: 30, maxScore: 50 }),
    buildResult(),
  ];
  expect(getTestTotal(results)).toMatchObject({
    score: 190,
    maxScore: 250,
    scoredCount: 2,
    resultCount: 3,
  });
});

test('a score of 0 is part of the total', () => {
  expect(getTestTotal([buildResult({ score: 0 })])).toMatchObject({ score: 0, maxScore: 100 });
});

test('decimal scores add up exactly', () => {
  expect(getTestTotal([buildResult({ score: 0.1 }), buildResult({ score: 0.2 })]).score).toBe(0.3);
});

test('the previous test has the same type and organizer', () => {
  const data = buildData(
    buildTestsWithResults([
      { name: 'comparable', organizer: 'Ａoba', score: 1 },
      { organizer: 'Other', score: 1 },
      { organizer: 'Aoba', type: 'pastPaper', score: 1 },
      { organizer: 'aoba', score: 1 },
    ]),
  );
  expect(findPreviousTest(data, listTests(data).at(-1)).name).toBe('comparable');
});

test('deleting a test deletes its results', () => {
  const { tests, results } = buildTestsWithResults([{}, {}]);
  expect(deleteTest(buildData({ tests, results }), tests[0].id).remove.results).toEqual([
    results[0].id,
  ]);
});

test('March belongs to the previous school year', () => {
  expect(['2027-03-31', '2027-04-01'].map(getSchoolYear)).toEqual([2026, 2027]);
});

describe('chart target', () => {
  function getTarget(metric, entry, goals = []) {
    return getScoreTrend(buildData({ ...buildTestsWithResults([entry]), goals }), 'math', metric)
      .target;
  }

  test('of standard scores is the goal', () => {
    const goal = buildGoal({ type: 'standardScore', subjectId: 'math', targetValue: 65 });
    expect(getTarget('standardScore', { standardScore: 52, targetScore: 60 }, [goal])).toBe(65);
  });

  test('of standard scores falls back to a row without a raw score', () => {
    expect(getTarget('standardScore', { standardScore: 52, targetScore: 60 })).toBe(60);
  });

  test('of standard scores is never a target in raw points', () => {
    expect(
      getTarget('standardScore', { score: 70, standardScore: 52, targetScore: 80 }),
    ).toBeUndefined();
  });

  test('of percentages is relative to the max score', () => {
    expect(getTarget('percentage', { score: 100, maxScore: 200, targetScore: 150 })).toBe(75);
  });
});
