import { findRow, listRows, type Row, type Table } from '@tsumoru/domain/table';
import { isFinished } from '@tsumoru/domain/textbooks';
import { formatTextbookTitle } from '../components/textbookText';
import { summarizeGoal } from '../components/useGoalSummary';
import { i18n } from '../i18n';
import type { AppStore } from '../store/createAppStore';
import { showToast } from '../ui';
import type { Unsubscribe } from './watchFields';

/** Rows that existed in `previous` and have become complete in `current`. */
function listNewlyCompleted<T extends Row>(
  previous: Table<T>,
  current: Table<T>,
  isComplete: (row: T) => boolean,
): T[] {
  if (previous === current) return [];
  return listRows(current).filter((row) => {
    const previousRow = findRow(previous, row.id);
    return previousRow && !isComplete(previousRow) && isComplete(row);
  });
}

export function watchAchievements(store: AppStore): Unsubscribe {
  return store.subscribe((state, previous) => {
    const goals = listNewlyCompleted(
      previous.goals,
      state.goals,
      (goal) => goal.status === 'achieved',
    );
    for (const goal of goals) {
      const detail = summarizeGoal(state, goal).title;
      showToast({ kind: 'celebration', message: i18n.t('goals.reached'), detail });
    }
    for (const textbook of listNewlyCompleted(previous.textbooks, state.textbooks, isFinished)) {
      const detail = formatTextbookTitle(textbook);
      showToast({ kind: 'celebration', message: i18n.t('textbooks.finishedToast'), detail });
    }
  });
}
