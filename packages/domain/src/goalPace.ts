import type { Day, Goal } from '@tsumoru/schema';
import { countDaysBetween } from './days';
import { getDeadline, listGoalPeriodDays, measureGoal, type GoalTables } from './goals';
import { findRow } from './table';
import { estimateFinishDay } from './textbooks';

interface GoalPace {
  /** Minutes, pages or chapters needed on each remaining day, including today. Not rounded. */
  requiredPerDay: number;
  isOnTrack: boolean;
}

/** Defined for active goals that span several days: weekly minutes and textbook completion. */
export function getGoalPace(data: GoalTables, goal: Goal, today: Day): GoalPace | undefined {
  if (goal.status !== 'active') return undefined;
  const { value = 0, target } = measureGoal(data, goal, today);

  function getEvenPace(firstDay: Day, lastDay: Day): GoalPace {
    const elapsedDayCount = countDaysBetween(firstDay, today);
    const remainingDayCount = Math.max(1, countDaysBetween(today, lastDay) + 1);
    return {
      requiredPerDay: (target - value) / remainingDayCount,
      isOnTrack: value * (elapsedDayCount + remainingDayCount) >= target * elapsedDayCount,
    };
  }

  if (goal.type === 'weeklyMinutes') {
    const days = listGoalPeriodDays(goal, today);
    return getEvenPace(days[0] ?? today, days.at(-1) ?? today);
  }

  const textbook = findRow(data.textbooks, goal.textbookId);
  if (!textbook) return undefined;
  const pace = getEvenPace(goal.startDate, getDeadline(goal));
  const finishDay = estimateFinishDay(data.logs, textbook, today);
  return finishDay ? { ...pace, isOnTrack: finishDay <= getDeadline(goal) } : pace;
}
