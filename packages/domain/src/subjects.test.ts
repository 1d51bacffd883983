import {
  buildData,
  buildGoal,
  buildLog,
  buildPlanItem,
  buildResult,
  buildTextbook,
  ENGLISH,
  MATH,
  NOW,
} from '../../../test/unit/records';
import { applyChange } from './applyChange';
import { deleteOrArchiveSubject, isSameName, listSubjects, moveSubject } from './subjects';

test.each([
  ['logs', buildLog()],
  ['plans', buildPlanItem()],
  ['textbooks', buildTextbook()],
  ['results', buildResult()],
  ['goals', buildGoal({ subjectId: 'math' })],
])('a subject referenced by %s is archived', (collection, record) => {
  const change = deleteOrArchiveSubject(buildData({ [collection]: [record] }), MATH);
  expect(change).toEqual({ save: { subjects: [{ ...MATH, archived: true }] } });
});

test('an unreferenced subject is deleted', () => {
  expect(deleteOrArchiveSubject(buildData(), MATH)).toEqual({ remove: { subjects: ['math'] } });
});

test('moving a subject up swaps it with its predecessor', () => {
  const data = buildData();
  const moved = applyChange(data, moveSubject(data, ENGLISH, -1), NOW);
  expect(listSubjects(moved).map((subject) => subject.name)).toEqual(['English', 'Math']);
});

test('names that differ only in width or case are the same', () => {
  expect(isSameName('数学Ａ', '数学a ')).toBe(true);
});
