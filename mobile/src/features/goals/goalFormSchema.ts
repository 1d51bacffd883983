import { findGoal, type GoalInput } from '@tsumoru/domain/goals';
import { findRow } from '@tsumoru/domain/table';
import { GOAL_TYPES, RANGES, type Goal } from '@tsumoru/schema';
import * as z from 'zod';
import {
  addFieldError,
  createNumberField,
  hiddenField,
  optionalSelectionField,
  subjectField,
  toFieldText,
} from '../../forms/fieldSchemas';
import { i18n } from '../../i18n';
import type { AppState } from '../../store/state';

export interface GoalFormValues {
  type: Goal['type'];
  subjectId: string;
  textbookId: string;
  minutes: string;
  standardScore: string;
  deadline: string;
}

export const MINUTES_GOALS = {
  dailyMinutes: { range: RANGES.dailyGoalMinutes, presets: [60, 120, 180, 240, 360] },
  weeklyMinutes: { range: RANGES.weeklyGoalMinutes, presets: [300, 600, 900, 1200, 1800] },
};

export function createGoalFormSchema(state: AppState, id: string, { type }: GoalFormValues) {
  const isTextbookGoal = type === 'textbookFinish';
  const isScoreGoal = type === 'standardScore';
  const subjectId = isScoreGoal ? subjectField : optionalSelectionField;

  return z
    .object({
      type: z.enum(GOAL_TYPES),
      subjectId: isTextbookGoal ? hiddenField : subjectId,
      textbookId: isTextbookGoal
        ? z.string().min(1, i18n.t('goals.textbookRequired'))
        : hiddenField,
      minutes:
        isTextbookGoal || isScoreGoal
          ? hiddenField
          : createNumberField('integer', MINUTES_GOALS[type].range),
      standardScore: isScoreGoal
        ? createNumberField('decimal', RANGES.targetStandardScore)
        : hiddenField,
      deadline: isTextbookGoal
        ? z.string().min(1, i18n.t('goals.deadlineRequired'))
        : optionalSelectionField,
    })
    .superRefine((goal, context) => {
      const isNewDeadline = goal.deadline !== findRow(state.goals, id)?.deadline;
      if (goal.deadline && goal.deadline < state.today && isNewDeadline) {
        addFieldError(context, 'deadline', i18n.t('goals.deadlinePassed'));
      }
      const sameScopeGoal = findGoal(state, goal);
      if (sameScopeGoal && sameScopeGoal.id !== id) {
        addFieldError(
          context,
          isTextbookGoal ? 'textbookId' : 'subjectId',
          i18n.t('goals.duplicate'),
        );
      }
    })
    .transform(({ minutes, standardScore, ...goal }): GoalInput => ({
      ...goal,
      id,
      targetValue:
        minutes ?? standardScore ?? findRow(state.textbooks, goal.textbookId)?.total ?? 1,
    }));
}

export function getGoalFormValues(goal: Goal | undefined, textbookId?: string): GoalFormValues {
  const hasMinutes = goal !== undefined && goal.type in MINUTES_GOALS;
  return {
    type: goal?.type ?? (textbookId ? 'textbookFinish' : 'dailyMinutes'),
    subjectId: toFieldText(goal?.subjectId),
    textbookId: toFieldText(goal?.textbookId ?? textbookId),
    minutes: hasMinutes ? String(goal.targetValue) : '',
    standardScore: goal?.type === 'standardScore' ? String(goal.targetValue) : '',
    deadline: toFieldText(goal?.deadline),
  };
}
