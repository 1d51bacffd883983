import type { Test, TestResult } from '@tsumoru/schema';
import type { Tables } from './data';
import { findGoal } from './goals';
import { listSubjects } from './subjects';
import { listRows } from './table';
import { getOrganizerKey, getPercentage, getRawTarget, listSubjectResults } from './tests';

export type ScoreMetric = 'standardScore' | 'percentage';

export interface ScorePoint {
  resultId: string;
  test: Test;
  value: number;
  /** Only points with the same key are comparable, and only those are joined by a line. */
  seriesKey: string;
}

export interface ScoreTrend {
  /** Oldest first. */
  points: ScorePoint[];
  target: number | undefined;
}

type TrendTables = Pick<Tables, 'tests' | 'results' | 'goals'>;

/** Subjects that have a score or a standard score, in the student's order. */
export function listScoredSubjects(data: Pick<Tables, 'subjects' | 'results'>) {
  const scored = listRows(data.results).filter(
    (result) => (result.score ?? result.standardScore) !== undefined,
  );
  const subjectIds = new Set(scored.map((result) => result.subjectId));
  return listSubjects(data).filter((subject) => subjectIds.has(subject.id));
}

function getValue({ score, maxScore, standardScore }: TestResult, metric: ScoreMetric) {
  if (metric === 'standardScore') return standardScore;
  return score === undefined ? undefined : getPercentage(score, maxScore);
}

function findPercentageTarget(results: TestResult[]): number | undefined {
  const latest = results.findLast((result) => getRawTarget(result) !== undefined);
  return latest && getPercentage(latest.targetScore ?? 0, latest.maxScore);
}

function findStandardScoreTarget(data: TrendTables, subjectId: string, results: TestResult[]) {
  return (
    findGoal(data, { type: 'standardScore', subjectId })?.targetValue ??
    results.findLast((result) => result.targetScore !== getRawTarget(result))?.targetScore
  );
}

export function getScoreTrend(
  data: TrendTables,
  subjectId: string,
  metric: ScoreMetric,
): ScoreTrend {
  const entries = listSubjectResults(data, subjectId);
  const results = entries.map(({ result }) => result);
  return {
    points: entries.flatMap(({ test, result }) => {
      const value = getValue(result, metric);
      return value === undefined
        ? []
        : [{ resultId: result.id, test, value, seriesKey: getOrganizerKey(test) }];
    }),
    target:
      metric === 'percentage'
        ? findPercentageTarget(results)
        : findStandardScoreTarget(data, subjectId, results),
  };
}
