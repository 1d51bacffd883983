import { createGoalDraft, type GoalInput } from '@tsumoru/domain/goals';
import { findRow } from '@tsumoru/domain/table';
import type { AppStore } from '../createAppStore';

export function saveGoal(store: AppStore, input: GoalInput): void {
  const { goals, today } = store.getState();
  store.commit({ save: { goals: [createGoalDraft(input, findRow(goals, input.id), today)] } });
}

export function deleteGoal(store: AppStore, goalId: string): void {
  store.commit({ remove: { goals: [goalId] } });
}

/** Every commit re-evaluates goal status, including an empty one. */
export function refreshGoalStatuses(store: AppStore): void {
  store.commit({});
}
