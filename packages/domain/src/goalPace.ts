import type { Day, Goal } from '@tsumoru/schema';
import { countDaysBetween } from './days';
import { getDeadline, listGoalPeriodDays, measureGoal, type GoalTables } from './goals';
import { findRow } from './table';
import { estimateFinishDay } from './textbooks';

/** Only active goals that span several days have a pace: weekly minutes and textbook completion. */
function countPaceDays(data: GoalTables, goal: Goal, today: Day) {
  const countDays = (firstDay = today, lastDay = today) => ({
    elapsed: countDaysBetween(firstDay, today),
    remaining: Math.max(1, countDaysBetween(today, lastDay) + 1),
  });

  if (goal.status !== 'active') return undefined;
  if (goal.type === 'weeklyMinutes') {
    const days = listGoalPeriodDays(goal, today);
    return countDays(days[0], days.at(-1));
  }
  return findRow(data.textbooks, goal.textbookId) && countDays(goal.startDate, getDeadline(goal));
}

/** Minutes, pages or chapters needed on each remaining day, including today. Not rounded. */
export function getRequiredPerDay(data: GoalTables, goal: Goal, today: Day): number | undefined {
  const days = countPaceDays(data, goal, today);
  if (!days) return undefined;

  const { value = 0, target } = measureGoal(data, goal, today);
  return (target - value) / days.remaining;
}

/** For a textbook goal, this reads every log. */
export function isGoalOnTrack(data: GoalTables, goal: Goal, today: Day): boolean | undefined {
  const days = countPaceDays(data, goal, today);
  if (!days) return undefined;

  const textbook = findRow(data.textbooks, goal.textbookId);
  const finishDay = textbook && estimateFinishDay(data.logs, textbook, today);
  if (finishDay) return finishDay <= getDeadline(goal);

  const { value = 0, target } = measureGoal(data, goal, today);
  return value * (days.elapsed + days.remaining) >= target * days.elapsed;
}
