import { isLongBreak } from '@tsumoru/domain/timer';
import type { TimerRun } from '@tsumoru/schema';
import { i18n } from '../../i18n';

export function getPhaseLabel(run: TimerRun): string {
  if (run.isPaused) return i18n.t('timer.phase.paused');
  if (run.phase === 'break' && isLongBreak(run)) return i18n.t('timer.settings.long');
  return i18n.t(`timer.phase.${run.phase}`);
}
