import type { Day, Draft, Test, TestResult } from '@tsumoru/schema';
import type { Change } from './change';
import { compareText, groupBy, memoizeByReference, sumBy } from './collections';
import type { Tables } from './data';
import { normalizeText } from './input';
import { listRows, type Table } from './table';

type TestTables = Pick<Tables, 'tests' | 'results'>;

const sortTests = memoizeByReference((tests: Table<Test>) =>
  [...listRows(tests)].sort(
    (left, right) => compareText(left.date, right.date) || left.createdAt - right.createdAt,
  ),
);

const groupResultsByTest = memoizeByReference((results: Table<TestResult>) =>
  groupBy(listRows(results), (result) => result.testId),
);

/** Oldest first. */
export function listTests(data: Pick<Tables, 'tests'>): readonly Test[] {
  return sortTests(data.tests);
}

export function findLastEditedTest(tests: readonly Test[]): Test | undefined {
  const latestVersion = Math.max(...tests.map((test) => test.updatedAt));
  return tests.findLast((test) => test.updatedAt === latestVersion);
}

export function listRecentOrganizers(data: Pick<Tables, 'tests'>, type: Test['type']): string[] {
  const tests = listTests(data).filter((test) => test.type === type);
  return [...new Set(tests.reverse().flatMap((test) => test.organizer ?? []))];
}

/** The Japanese school year (年度) starts on April 1. */
export function getSchoolYear(day: Day): number {
  const year = Number(day.slice(0, 4));
  return day >= `${year}-04-01` ? year : year - 1;
}

export function listTestResults(data: Pick<Tables, 'results'>, testId: string): TestResult[] {
  return groupResultsByTest(data.results).get(testId) ?? [];
}

interface SubjectResult {
  test: Test;
  result: TestResult;
}

/** Oldest first. */
export function listSubjectResults(data: TestTables, subjectId: string): SubjectResult[] {
  return listTests(data).flatMap((test) =>
    listTestResults(data, test.id)
      .filter((result) => result.subjectId === subjectId)
      .map((result) => ({ test, result })),
  );
}

/** Removes binary floating-point error from sums and differences of decimal scores. */
export function roundScore(score: number): number {
  return Math.round(score * 1e6) / 1e6;
}

export function getPercentage(score: number, maxScore: number): number {
  return roundScore((score * 100) / maxScore);
}

/** Rounds to the one decimal place that screens show. */
export function roundPercentage(percentage: number): number {
  return Math.round(percentage * 10) / 10;
}

/** `targetScore` in points. On a row with only a standard score it is a target standard score. */
export function getRawTarget({ score, standardScore, targetScore }: TestResult) {
  return score === undefined && standardScore !== undefined ? undefined : targetScore;
}

export interface TestTotal {
  score: number;
  maxScore: number;
  percentage: number;
  scoredCount: number;
  resultCount: number;
  /** Score minus target. Present only if every scored row has a target. */
  targetDifference?: number;
}

/** Covers scored rows only. Returns `undefined` if there are none. */
export function getTestTotal(results: readonly TestResult[]): TestTotal | undefined {
  const scored = results.filter((result) => result.score !== undefined);
  if (scored.length === 0) return undefined;
  const score = roundScore(sumBy(scored, (result) => result.score ?? 0));
  const maxScore = roundScore(sumBy(scored, (result) => result.maxScore));
  const hasAllTargets = scored.every((result) => result.targetScore !== undefined);
  const target = sumBy(scored, (result) => result.targetScore ?? 0);
  return {
    score,
    maxScore,
    percentage: getPercentage(score, maxScore),
    scoredCount: scored.length,
    resultCount: results.length,
    targetDifference: hasAllTargets ? roundScore(score - target) : undefined,
  };
}

/** Equal for spellings of one organizer that differ in width or case. Empty for no organizer. */
export function getOrganizerKey(test: Test): string {
  return normalizeText(test.organizer ?? '');
}

/** Earlier tests of the same type and organizer, latest first. Others are not comparable. */
function listComparableTests(data: TestTables, test: Test): Test[] {
  const tests = listTests(data);
  return tests
    .slice(0, tests.indexOf(test))
    .filter((other) => other.type === test.type && getOrganizerKey(other) === getOrganizerKey(test))
    .reverse();
}

function getTotalOfSharedSubjects(results: TestResult[], otherResults: TestResult[]) {
  const scoredSubjectIds = otherResults
    .filter(({ score }) => score !== undefined)
    .map(({ subjectId }) => subjectId);
  return getTestTotal(results.filter(({ subjectId }) => scoredSubjectIds.includes(subjectId)));
}

/** The change in percentage since the last comparable test, over the subjects scored in both. */
export function compareWithPreviousTest(data: TestTables, test: Test) {
  const results = listTestResults(data, test.id);
  for (const previousTest of listComparableTests(data, test)) {
    const previousResults = listTestResults(data, previousTest.id);
    const total = getTotalOfSharedSubjects(results, previousResults);
    const previousTotal = getTotalOfSharedSubjects(previousResults, results);
    if (!total || !previousTotal) continue;
    const change = roundScore(
      roundPercentage(total.percentage) - roundPercentage(previousTotal.percentage),
    );
    return {
      change,
      previousPercentage: previousTotal.percentage,
      previousDate: previousTest.date,
    };
  }
  return undefined;
}

export function getStandardScoreChange(
  data: TestTables,
  test: Test,
  result: TestResult,
): number | undefined {
  if (result.standardScore === undefined) return undefined;
  const previousScore = listComparableTests(data, test)
    .flatMap(({ id }) => listTestResults(data, id))
    .find(
      (other) => other.subjectId === result.subjectId && other.standardScore !== undefined,
    )?.standardScore;
  return previousScore === undefined ? undefined : roundScore(result.standardScore - previousScore);
}

/** Saves `test` with exactly `results`, removing its other results. */
export function saveTest(
  data: TestTables,
  test: Draft<Test>,
  results: Draft<TestResult>[],
): Change {
  const keptIds = new Set(results.map((result) => result.id));
  const previousIds = listTestResults(data, test.id).map((result) => result.id);
  return {
    save: { tests: [test], results },
    remove: { results: previousIds.filter((id) => !keptIds.has(id)) },
  };
}

export function deleteTest(data: TestTables, testId: string): Change {
  const resultIds = listTestResults(data, testId).map((result) => result.id);
  return { remove: { tests: [testId], results: resultIds } };
}
