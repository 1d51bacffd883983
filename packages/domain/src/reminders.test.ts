import {
  buildData,
  buildGoal,
  buildLog,
  buildProfile,
  NOW,
  TODAY,
} from '../../../test/unit/records';
import { listReminders } from './reminders';

const TOMORROW = '2027-01-08';

function listReminderDays(goals, profileFields = {}) {
  const profile = [buildProfile({ reminderOn: true, ...profileFields })];
  return listReminders(buildData({ profile, goals, logs: [buildLog({ minutes: 60 })] }), NOW).map(
    ({ day }) => day,
  );
}

test('there are 30 reminders', () => {
  expect(listReminderDays([])).toHaveLength(30);
});

test('there are none while the reminder is off', () => {
  expect(listReminderDays([], { reminderOn: false })).toEqual([]);
});

test('a time that has passed today is skipped', () => {
  expect(listReminderDays([], { reminderTime: '07:00' })[0]).toBe(TOMORROW);
});

test.each([
  ['no daily goal', [], TODAY],
  ['an unmet goal', [{ targetValue: 61 }], TODAY],
  ['a met goal', [{}], TOMORROW],
  ['a met all-subject goal and an unmet subject goal', [{}, { subjectId: 'english' }], TOMORROW],
  ['one of two subject goals met', [{ subjectId: 'math' }, { subjectId: 'english' }], TODAY],
])('with %s the first reminder is as expected', (_description, goalFields, expectedDay) => {
  expect(listReminderDays(goalFields.map(buildGoal))[0]).toBe(expectedDay);
});
