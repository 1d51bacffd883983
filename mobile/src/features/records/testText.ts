import type { TestTotal } from '@tsumoru/domain/tests';
import type { Test } from '@tsumoru/schema';
import { i18n } from '../../i18n';
import { formatDay, joinDetails } from '../../i18n/format';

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

export function describeTargetDifference({ targetDifference }: TestTotal): string | undefined {
  if (targetDifference === undefined) return undefined;
  if (targetDifference === 0) return i18n.t('tests.onTarget');
  return i18n.t(targetDifference > 0 ? 'tests.aboveTarget' : 'tests.belowTarget', {
    points: Math.abs(targetDifference),
  });
}
