import type { Day, Draft, StudyLog } from '@tsumoru/schema';
import { i18n } from '../../i18n';
import { formatDuration, formatRelativeDay, joinDetails } from '../../i18n/format';
import { showToast } from '../../ui';

export function showLogSavedToast(log: Draft<StudyLog>, today: Day): void {
  showToast({
    message: i18n.t('logs.saved'),
    detail: joinDetails(formatRelativeDay(log.date, today), formatDuration(log.minutes)),
  });
}
