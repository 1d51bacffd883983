import { getLocalDay } from '@tsumoru/domain/days';
import { findGoal } from '@tsumoru/domain/goals';
import { estimateFinishDay } from '@tsumoru/domain/textbooks';
import type { Textbook } from '@tsumoru/schema';
import { useGoalSummary } from '../../components/useGoalSummary';
import { usePaceBadge } from '../../components/usePaceBadge';
import { formatShortDay } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';

/** When the textbook was or will be finished, and how that compares with its goal. */
export function useTextbookOutlook(textbook: Textbook) {
  const { t } = useTranslation();
  const { logs, goals, today } = useStateFields('logs', 'goals', 'today');
  const goal = findGoal({ goals }, { type: 'textbookFinish', textbookId: textbook.id });

  function getPaceText(): string {
    if (textbook.completedAt !== undefined) {
      return t('textbooks.finishedOn', {
        date: formatShortDay(getLocalDay(textbook.completedAt), today),
      });
    }
    if (textbook.current === 0) return t('textbooks.notStarted');
    const finishDay = estimateFinishDay(logs, textbook, today);
    return finishDay
      ? t('textbooks.paceEstimate', { date: formatShortDay(finishDay, today) })
      : t(`units.${textbook.unit}.remaining`, { count: textbook.total - textbook.current });
  }

  return {
    goal,
    goalSummary: useGoalSummary(goal),
    paceBadge: usePaceBadge(goal),
    paceText: getPaceText(),
  };
}
