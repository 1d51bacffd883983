import { createGoalDraft, findGoal } from '@tsumoru/domain/goals';
import { deleteTest, saveTest } from '@tsumoru/domain/tests';
import type { Draft, Goal, Test, TestResult } from '@tsumoru/schema';
import type { AppStore } from '../createAppStore';
import { createId } from '../createId';

export interface TestInput {
  test: Draft<Test>;
  results: Draft<TestResult>[];
  /** Each entry sets that subject's standard-score goal, or removes it if the value is missing. */
  standardScoreTargets: { subjectId: string; targetValue: number | undefined }[];
}

export function commitTest(
  store: AppStore,
  { test, results, standardScoreTargets }: TestInput,
): void {
  const state = store.getState();
  const savedGoals: Draft<Goal>[] = [];
  const removedGoalIds: string[] = [];
  for (const { subjectId, targetValue } of standardScoreTargets) {
    const scope = { type: 'standardScore', subjectId } as const;
    const goal = findGoal(state, scope);
    if (targetValue === undefined) {
      if (goal) removedGoalIds.push(goal.id);
    } else if (targetValue !== goal?.targetValue) {
      // A past deadline belongs to the old target; it would expire the new one at once.
      const deadline = goal?.deadline && goal.deadline >= state.today ? goal.deadline : undefined;
      savedGoals.push(
        createGoalDraft(
          { ...scope, id: goal?.id ?? createId(), targetValue, deadline },
          goal,
          state.today,
        ),
      );
    }
  }
  const { save, remove } = saveTest(state, test, results);
  store.commit({
    save: { ...save, goals: savedGoals },
    remove: { ...remove, goals: removedGoalIds },
  });
}

export function removeTest(store: AppStore, testId: string): void {
  store.commit(deleteTest(store.getState(), testId));
}
