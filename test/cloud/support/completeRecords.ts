import { recordSchemas } from '@tsumoru/schema';
import {
  buildGoal,
  buildLog,
  buildPlanItem,
  buildProfile,
  buildResult,
  buildSubject,
  buildTest,
  buildTextbook,
  NOW,
  TODAY,
} from '../../unit/records';

const RECORDS = {
  profile: buildProfile({ updatedAt: 1, examDate: TODAY }),
  subjects: buildSubject(),
  textbooks: buildTextbook({ completedAt: NOW }),
  goals: buildGoal({ subjectId: 'math', textbookId: 'workbook', deadline: TODAY, achievedAt: NOW }),
  tests: buildTest({ organizer: 'School', paperYear: 2026, note: 'Note' }),
  results: buildResult({ score: 72.5, standardScore: 58, grade: 'B', targetScore: 80 }),
  plans: buildPlanItem({
    textbookId: 'workbook',
    repeatWeekdays: [1, 7],
    repeatUntil: TODAY,
    ruleId: 'rule',
    doneAt: NOW,
  }),
  logs: buildLog({
    textbookId: 'workbook',
    planItemId: 'item',
    startTime: '18:00',
    pageFrom: 1,
    pageTo: 9,
    note: 'Note',
  }),
};

/** A valid record of `collection` with every optional field set. */
export function buildCompleteRecord(collection) {
  return recordSchemas[collection].parse(RECORDS[collection]);
}
