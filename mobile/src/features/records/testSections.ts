import { groupBy } from '@tsumoru/domain/collections';
import { getOrganizerKey, getSchoolYear } from '@tsumoru/domain/tests';
import type { Test } from '@tsumoru/schema';
import type { TFunction } from 'i18next';

export interface TestListItem {
  test: Test;
  /** Set on the first test of a section. */
  sectionTitle?: string;
  isLastInSection: boolean;
}

/** Past papers by school and then paper year; other tests by school year. Newest first. */
export function listTestItems(
  t: TFunction,
  testsOldestFirst: readonly Test[],
  type: Test['type'],
): TestListItem[] {
  const isPastPaper = type === 'pastPaper';
  const tests = testsOldestFirst.filter((test) => test.type === type).reverse();
  const sections = groupBy(tests, (test) =>
    isPastPaper ? getOrganizerKey(test) : getSchoolYear(test.date),
  );

  function getSectionTitle(test: Test): string {
    if (isPastPaper) return test.organizer ?? t('tests.noSchool');
    return t('tests.schoolYear', { year: getSchoolYear(test.date) });
  }

  return [...sections.values()].flatMap((section) =>
    section
      .sort((left, right) => (right.paperYear ?? 0) - (left.paperYear ?? 0))
      .map((test, index) => ({
        test,
        sectionTitle: index === 0 ? getSectionTitle(test) : undefined,
        isLastInSection: index === section.length - 1,
      })),
  );
}
