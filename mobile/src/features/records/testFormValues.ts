import { findGoal } from '@tsumoru/domain/goals';
import { listActiveSubjects, sortBySubjectOrder } from '@tsumoru/domain/subjects';
import { listTestResults, listTests } from '@tsumoru/domain/tests';
import type { Test, TestResult } from '@tsumoru/schema';
import { toFieldText } from '../../forms/fieldSchemas';
import { createId } from '../../store/createId';
import type { AppState } from '../../store/state';

const DEFAULT_MAX_SCORE = 100;

export const SCORE_FIELDS = ['score', 'maxScore', 'targetScore'] as const;
export const DETAIL_FIELDS = ['standardScore', 'targetStandardScore', 'grade'] as const;
export type ResultFieldName = (typeof SCORE_FIELDS | typeof DETAIL_FIELDS)[number];

export interface ResultRowValues extends Record<ResultFieldName, string> {
  id: string;
  subjectId: string;
  isIncluded: boolean;
}

export interface TestFormValues {
  name: string;
  type: Test['type'];
  date: string;
  organizer: string;
  paperYear: string;
  note: string;
  rows: ResultRowValues[];
}

function createRow(
  state: AppState,
  subjectId: string,
  result: Partial<TestResult>,
  isIncluded: boolean,
): ResultRowValues {
  return {
    id: result.id ?? createId(),
    subjectId,
    isIncluded,
    score: toFieldText(result.score),
    maxScore: String(result.maxScore ?? DEFAULT_MAX_SCORE),
    targetScore: toFieldText(result.targetScore),
    standardScore: toFieldText(result.standardScore),
    targetStandardScore: toFieldText(
      findGoal(state, { type: 'standardScore', subjectId })?.targetValue,
    ),
    grade: toFieldText(result.grade),
  };
}

/** Takes subjects and max scores from the last test of `type`, preferably one by `organizer`. */
export function createNewTestRows(
  state: AppState,
  type: Test['type'],
  organizer = '',
): ResultRowValues[] {
  const tests = listTests(state).filter((test) => test.type === type);
  const lastTest = tests.findLast((test) => test.organizer === organizer) ?? tests.at(-1);
  const lastResults = lastTest ? listTestResults(state, lastTest.id) : [];
  return listActiveSubjects(state).map(({ id }) => {
    const lastResult = lastResults.find((result) => result.subjectId === id);
    return createRow(
      state,
      id,
      { maxScore: lastResult?.maxScore },
      !lastTest || lastResult !== undefined,
    );
  });
}

function createExistingTestRows(state: AppState, test: Test): ResultRowValues[] {
  const results = listTestResults(state, test.id);
  const otherSubjects = listActiveSubjects(state).filter(
    ({ id }) => !results.some((result) => result.subjectId === id),
  );
  return sortBySubjectOrder(state, [
    ...results.map((result) => createRow(state, result.subjectId, result, true)),
    ...otherSubjects.map(({ id }) => createRow(state, id, {}, false)),
  ]);
}

export function getTestFormValues(
  state: AppState,
  test: Test | undefined,
  type: Test['type'],
): TestFormValues {
  return {
    name: toFieldText(test?.name),
    type,
    date: test?.date ?? state.today,
    organizer: toFieldText(test?.organizer),
    paperYear: toFieldText(test?.paperYear),
    note: toFieldText(test?.note),
    rows: test ? createExistingTestRows(state, test) : createNewTestRows(state, type),
  };
}
