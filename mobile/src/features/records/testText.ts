import type { TestTotal } from '@tsumoru/domain/tests';
import type { Test, TestResult } from '@tsumoru/schema';
import { i18n } from '../../i18n';
import { formatDay, formatStandardScore, joinDetails } from '../../i18n/format';

export function describeTest({ date, organizer, paperYear }: Test): string {
  const paper = paperYear !== undefined && i18n.t('tests.paperOfYear', { year: paperYear });
  return joinDetails(paper, formatDay(date, 'yearMonthDay'), organizer);
}

/** `undefined` when the total covers every subject of the test. */
export function describeCoverage({ scoredCount, resultCount }: TestTotal): string | undefined {
  return scoredCount < resultCount
    ? i18n.t('tests.coverage', { scoredCount, resultCount })
    : undefined;
}

/** A range, because the average of standard scores is not the test's own standard score. */
export function describeStandardScores(results: TestResult[]): string | undefined {
  const scores = results.flatMap((result) => result.standardScore ?? []);
  if (scores.length === 0) return undefined;
  const first = formatStandardScore(Math.min(...scores));
  const last = formatStandardScore(Math.max(...scores));
  return first === last ? first : i18n.t('common.range', { first, last });
}

export function describeTargetDifference({ targetDifference }: TestTotal): string | undefined {
  if (targetDifference === undefined) return undefined;
  if (targetDifference === 0) return i18n.t('tests.onTarget');
  return i18n.t(targetDifference > 0 ? 'tests.aboveTarget' : 'tests.belowTarget', {
    points: Math.abs(targetDifference),
  });
}
