import { applyChange } from '@tsumoru/domain/applyChange';
import { DEFAULT_PROFILE, EMPTY_DATA } from '@tsumoru/domain/data';
import { toLocalDate } from '@tsumoru/domain/days';

/** A Thursday. */
export const TODAY = '2027-01-07';
export const NOW = toLocalDate(TODAY, '18:00').getTime();

let nextId = 0;

function createRecord(defaults, fields) {
  nextId++;
  return { id: `id-${nextId}`, createdAt: nextId, updatedAt: 1, ...defaults, ...fields };
}

export const buildProfile = (fields = {}) => ({ ...DEFAULT_PROFILE, ...fields });

export const buildSubject = (fields = {}) =>
  createRecord({ name: 'Math', color: '#3B82F0', sortOrder: 0, archived: false }, fields);

export const MATH = buildSubject({ id: 'math' });
export const ENGLISH = buildSubject({
  id: 'english',
  name: 'English',
  color: '#8B62E8',
  sortOrder: 1,
});

export const buildLog = (fields = {}) =>
  createRecord(
    { subjectId: 'math', content: '', date: TODAY, minutes: 30, source: 'manual' },
    fields,
  );

export const buildTextbook = (fields = {}) =>
  createRecord(
    {
      title: 'Workbook',
      subjectId: 'math',
      unit: 'page',
      total: 200,
      current: 0,
      manualCurrent: 0,
      pass: 1,
    },
    fields,
  );

export const buildPlanItem = (fields = {}) =>
  createRecord(
    { subjectId: 'math', content: '', date: TODAY, plannedMinutes: 30, done: false },
    fields,
  );

export const buildGoal = (fields = {}) =>
  createRecord(
    { type: 'dailyMinutes', targetValue: 60, startDate: TODAY, status: 'active' },
    fields,
  );

export const buildTest = (fields = {}) =>
  createRecord({ name: 'Mock', type: 'mock', date: TODAY }, fields);

export const buildResult = (fields = {}) =>
  createRecord({ testId: 'test', subjectId: 'math', maxScore: 100 }, fields);

/** One test with one Math result per entry, in the given order. */
export function buildTestsWithResults(entries) {
  const tests = entries.map((entry) => buildTest(entry));
  return {
    tests,
    results: tests.map((test, index) => buildResult({ ...entries[index], testId: test.id })),
  };
}

/** The data of an onboarded student with Math and English, plus `records` by collection. */
export function buildData(records = {}, documents = {}) {
  const save = { profile: [buildProfile()], subjects: [MATH, ENGLISH], ...records };
  return applyChange(EMPTY_DATA, { save, documents }, NOW);
}
