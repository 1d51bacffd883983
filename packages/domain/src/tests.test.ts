import {
  buildData,
  buildGoal,
  buildResult,
  buildTestsWithResults,
} from '../../../test/unit/records';
import { getScoreTrend } from './scoreTrends';
import {
  compareWithPreviousTest,
  deleteTest,
  getSchoolYear,
  getStandardScoreChange,
  getTestTotal,
  listTestResults,
  listTests,
} from './tests';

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

describe('the change since the last test', () => {
  const data = buildData(
    buildTestsWithResults([
      { organizer: 'Ａoba', score: 60, standardScore: 55.1 },
      { organizer: 'Other', score: 90, standardScore: 70 },
      { organizer: 'Aoba', type: 'pastPaper', score: 20, standardScore: 40 },
      { organizer: 'aoba', score: 66, standardScore: 57.3 },
    ]),
  );
  const latestTest = listTests(data).at(-1);

  test('in percentage uses the same type and organizer', () => {
    expect(compareWithPreviousTest(data, latestTest).change).toBe(6);
  });

  test('in standard score uses the same type and organizer', () => {
    const [result] = listTestResults(data, latestTest.id);
    expect(getStandardScoreChange(data, latestTest, result)).toBe(2.2);
  });

  test('covers only the subjects scored in both tests', () => {
    const { tests, results } = buildTestsWithResults([{ score: 90 }, { score: 80 }]);
    const english = buildResult({ testId: tests[0].id, subjectId: 'english', score: 40 });
    const partialData = buildData({ tests, results: [...results, english] });
    expect(compareWithPreviousTest(partialData, listTests(partialData)[1]).change).toBe(-10);
  });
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
