import type { Day } from '@tsumoru/schema';
import { getProfile, type Tables } from './data';
import { getLocalDay, listDays, toLocalDate } from './days';
import { getDeadline, listGoals, measureGoal } from './goals';

/** iOS keeps at most 64 pending notifications and Android about 50. */
const REMINDER_COUNT = 30;

interface Reminder {
  day: Day;
  firesAt: number;
}

function isDailyGoalMet(data: Tables, today: Day): boolean {
  const dailyGoals = listGoals(data).filter(
    (goal) => goal.type === 'dailyMinutes' && today <= getDeadline(goal),
  );
  const allSubjectGoal = dailyGoals.find((goal) => !goal.subjectId);
  const decidingGoals = allSubjectGoal ? [allSubjectGoal] : dailyGoals;
  return (
    decidingGoals.length > 0 && decidingGoals.every((goal) => measureGoal(data, goal, today).isMet)
  );
}

/** One-shot reminders, because a repeating trigger cannot skip a single day. */
export function listReminders(data: Tables, now: number): Reminder[] {
  const { reminderOn, reminderTime } = getProfile(data);
  if (!reminderOn) return [];
  const today = getLocalDay(now);
  return listDays(today, REMINDER_COUNT + 1)
    .filter((day) => day !== today || !isDailyGoalMet(data, today))
    .map((day) => ({ day, firesAt: toLocalDate(day, reminderTime).getTime() }))
    .filter((reminder) => reminder.firesAt > now)
    .slice(0, REMINDER_COUNT);
}
