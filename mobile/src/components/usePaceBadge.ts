import { isGoalOnTrack } from '@tsumoru/domain/goalPace';
import type { Goal } from '@tsumoru/schema';
import { useTranslation } from '../i18n/TranslationProvider';
import { useStateFields } from '../store/StoreContext';
import type { StatusTone } from '../ui';
import { GOAL_STATE_FIELDS } from './useGoalSummary';

/** Separate from `useGoalSummary`, because it can decode every log and Home does not need it. */
export function usePaceBadge(goal?: Goal): { label: string; tone: StatusTone } | undefined {
  const { t } = useTranslation();
  const data = useStateFields(...GOAL_STATE_FIELDS);
  const isOnTrack = goal && isGoalOnTrack(data, goal, data.today);
  if (isOnTrack === undefined) return undefined;

  return isOnTrack
    ? { label: t('goals.onTrack'), tone: 'success' }
    : { label: t('goals.behind'), tone: 'warning' };
}
