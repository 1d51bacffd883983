import { getRequiredPerDay } from '@tsumoru/domain/goalPace';
import { measureGoal } from '@tsumoru/domain/goals';
import { findRow } from '@tsumoru/domain/table';
import { roundScore } from '@tsumoru/domain/tests';
import type { Goal } from '@tsumoru/schema';
import { i18n } from '../i18n';
import { formatDuration, formatShortDay, formatStandardScore, joinDetails } from '../i18n/format';
import { useTranslation } from '../i18n/TranslationProvider';
import type { AppState } from '../store/state';
import { useStateFields } from '../store/StoreContext';
import { formatProgress, formatTextbookTitle } from './textbookText';

export const GOAL_STATE_FIELDS = [
  'logs',
  'textbooks',
  'tests',
  'results',
  'subjects',
  'today',
] as const;
type GoalState = Pick<AppState, (typeof GOAL_STATE_FIELDS)[number]>;

interface GoalTexts {
  title: string;
  progressText: string;
  /** What it takes from here. */
  remainingText: string;
}

interface GoalSummary extends GoalTexts {
  ratio: number;
  /** The subject's colour, if the goal has a subject. */
  color?: string;
}

function getGoalTexts(
  state: GoalState,
  goal: Goal,
  { value, target }: { value?: number; target: number },
): GoalTexts {
  const { t } = i18n;
  const subjectName = findRow(state.subjects, goal.subjectId)?.name;
  const current = value ?? 0;
  const requiredPerDay = getRequiredPerDay(state, goal, state.today) ?? 0;

  switch (goal.type) {
    case 'dailyMinutes':
    case 'weeklyMinutes':
      return {
        title: joinDetails(
          subjectName,
          t(`goals.title.${goal.type}`, { target: formatDuration(target) }),
        ),
        progressText: formatDuration(current),
        remainingText: joinDetails(
          t('goals.toGo', { amount: formatDuration(Math.max(0, target - current)) }),
          requiredPerDay > 0 &&
            t('goals.perDay', { amount: formatDuration(Math.ceil(requiredPerDay)) }),
        ),
      };
    case 'standardScore':
      return {
        title: joinDetails(subjectName, t('goals.title.standardScore', { target })),
        progressText:
          value === undefined ? '' : t('goals.latest', { value: formatStandardScore(value) }),
        remainingText:
          value === undefined
            ? t('goals.noResult')
            : t('goals.toGo', { amount: formatStandardScore(roundScore(target - value)) }),
      };
    case 'textbookFinish': {
      const textbook = findRow(state.textbooks, goal.textbookId);
      const unit = textbook?.unit ?? 'page';
      const date = formatShortDay(goal.deadline ?? state.today, state.today);
      const daysPerUnit = Math.floor(1 / requiredPerDay);
      return {
        title: textbook ? formatTextbookTitle(textbook) : t('goals.type.textbookFinish'),
        progressText: formatProgress({ current, total: target }),
        remainingText:
          daysPerUnit > 1
            ? t(`units.${unit}.everyFewDays`, { days: daysPerUnit, date })
            : t(`units.${unit}.perDay`, { count: Math.ceil(requiredPerDay), date }),
      };
    }
  }
}

export function summarizeGoal(state: GoalState, goal: Goal): GoalSummary {
  const measurement = measureGoal(state, goal, state.today);
  const texts = getGoalTexts(state, goal, measurement);
  const subjectId = goal.subjectId ?? findRow(state.textbooks, goal.textbookId)?.subjectId;
  return {
    ...texts,
    remainingText:
      goal.status === 'active' ? texts.remainingText : i18n.t(`goals.status.${goal.status}`),
    ratio: (measurement.value ?? 0) / measurement.target,
    color: findRow(state.subjects, subjectId)?.color,
  };
}

export function useGoalSummary(goal: Goal): GoalSummary;
export function useGoalSummary(goal: Goal | undefined): GoalSummary | undefined;
export function useGoalSummary(goal: Goal | undefined): GoalSummary | undefined {
  useTranslation();
  const state = useStateFields(...GOAL_STATE_FIELDS);
  return goal && summarizeGoal(state, goal);
}
