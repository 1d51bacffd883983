import { GOAL_TYPES, type Day, type Draft, type Goal } from '@tsumoru/schema';
import { compareText, memoizeByReference, sumBy } from './collections';
import type { Tables } from './data';
import { getLocalDay, listWeekDays } from './days';
import { findRow, listRows, type Table } from './table';
import { listSubjectResults } from './tests';
import { getDayMinutes } from './totals';

export type GoalTables = Pick<Tables, 'logs' | 'textbooks' | 'tests' | 'results'>;
export type GoalScope = Pick<Goal, 'type' | 'subjectId' | 'textbookId'>;

interface GoalMeasurement {
  /** `undefined` for a standard-score goal that has no result yet. */
  value: number | undefined;
  target: number;
  isMet: boolean;
}

const NO_DEADLINE: Day = '9999-12-31';

export function getDeadline(goal: Goal): Day {
  return goal.deadline ?? NO_DEADLINE;
}

/** The days that a daily or weekly goal measures now. After the deadline, its final period. */
export function listGoalPeriodDays(goal: Goal, today: Day): Day[] {
  const deadline = getDeadline(goal);
  const referenceDay = today < deadline ? today : deadline;
  if (goal.type === 'dailyMinutes') return [referenceDay];
  return listWeekDays(referenceDay).filter((day) => day <= deadline);
}

function measureMinutes(data: GoalTables, goal: Goal, today: Day): GoalMeasurement {
  const value = sumBy(listGoalPeriodDays(goal, today), (day) =>
    getDayMinutes(data.logs, day, goal.subjectId),
  );
  return { value, target: goal.targetValue, isMet: value >= goal.targetValue };
}

function measureStandardScore(data: GoalTables, goal: Goal): GoalMeasurement {
  const scores = listSubjectResults(data, goal.subjectId ?? '').flatMap(({ test, result }) =>
    result.standardScore !== undefined && test.date <= getDeadline(goal)
      ? [{ date: test.date, value: result.standardScore }]
      : [],
  );
  const latest = scores.at(-1);
  const isMet = scores.some(
    (score) =>
      score.value >= goal.targetValue && (score === latest || score.date >= goal.startDate),
  );
  return { value: latest?.value, target: goal.targetValue, isMet };
}

function measureTextbook(data: GoalTables, goal: Goal): GoalMeasurement {
  const textbook = findRow(data.textbooks, goal.textbookId);
  const completedAt = textbook?.completedAt;
  return {
    value: textbook?.current ?? 0,
    target: textbook?.total ?? goal.targetValue,
    isMet: completedAt !== undefined && getLocalDay(completedAt) <= getDeadline(goal),
  };
}

export function measureGoal(data: GoalTables, goal: Goal, today: Day): GoalMeasurement {
  switch (goal.type) {
    case 'dailyMinutes':
    case 'weeklyMinutes':
      return measureMinutes(data, goal, today);
    case 'standardScore':
      return measureStandardScore(data, goal);
    case 'textbookFinish':
      return measureTextbook(data, goal);
  }
}

function evaluateStatus(data: GoalTables, goal: Goal, today: Day): Goal['status'] {
  if (measureGoal(data, goal, today).isMet) return 'achieved';
  return today > getDeadline(goal) ? 'expired' : 'active';
}

/** The goals whose stored status is out of date, with the status corrected. */
export function listGoalStatusUpdates(data: Tables, now: number): Goal[] {
  const today = getLocalDay(now);
  return listRows(data.goals).flatMap((goal) => {
    const status = evaluateStatus(data, goal, today);
    if (status === goal.status) return [];
    return [{ ...goal, status, achievedAt: status === 'achieved' ? now : undefined }];
  });
}

const sortGoals = memoizeByReference((goals: Table<Goal>) =>
  [...listRows(goals)].sort(
    (left, right) =>
      GOAL_TYPES.indexOf(left.type) - GOAL_TYPES.indexOf(right.type) ||
      compareText(getGoalScopeKey(left), getGoalScopeKey(right)),
  ),
);

/** By type; within a type, the all-subject goal is first. */
export function listGoals(data: Pick<Tables, 'goals'>): readonly Goal[] {
  return sortGoals(data.goals);
}

/** At most one goal may exist per key. */
export function getGoalScopeKey({ type, subjectId, textbookId }: GoalScope): string {
  return `${type}/${textbookId ?? subjectId ?? ''}`;
}

export function findGoal(data: Pick<Tables, 'goals'>, scope: GoalScope): Goal | undefined {
  return listGoals(data).find((goal) => getGoalScopeKey(goal) === getGoalScopeKey(scope));
}

/** The daily goal, else the weekly goal, else the active goal with the nearest deadline. */
export function findHomeGoal(data: Pick<Tables, 'goals'>, today: Day): Goal | undefined {
  const goals = listGoals(data).filter((goal) => today <= getDeadline(goal));
  return (
    goals.find((goal) => goal.type === 'dailyMinutes' || goal.type === 'weeklyMinutes') ??
    goals
      .filter((goal) => goal.status === 'active')
      .sort((left, right) => compareText(getDeadline(left), getDeadline(right)))[0]
  );
}

export type GoalInput = GoalScope & Pick<Goal, 'id' | 'targetValue' | 'deadline'>;

/** A new scope or target restarts the goal. `applyChange` then evaluates its status. */
export function createGoalDraft(
  input: GoalInput,
  previous: Goal | undefined,
  today: Day,
): Draft<Goal> {
  const isSameGoal =
    previous?.targetValue === input.targetValue &&
    getGoalScopeKey(previous) === getGoalScopeKey(input);
  return isSameGoal
    ? { ...previous, deadline: input.deadline }
    : { ...input, startDate: today, status: 'active' };
}
