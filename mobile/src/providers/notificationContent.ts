import { listReminders } from '@tsumoru/domain/reminders';
import { findRow } from '@tsumoru/domain/table';
import { getBreakMinutes, getPhaseEndsAt, isRunning } from '@tsumoru/domain/timer';
import { listPhaseEnds } from '@tsumoru/domain/timerClock';
import { i18n } from '../i18n';
import { joinDetails } from '../i18n/format';
import type { ScheduledNotification, TimerStatusNotification } from '../services/notifications';
import type { AppState } from '../store/state';

export function listTimerAlerts({ timer }: AppState): ScheduledNotification[] {
  if (!timer) return [];
  return listPhaseEnds(timer).map(({ phase, endsAt }) => ({
    id: `${phase}-end`,
    firesAt: endsAt,
    title: i18n.t(`notifications.${phase}End.title`),
    body: i18n.t(`notifications.${phase}End.body`, { minutes: getBreakMinutes(timer) }),
  }));
}

export function getTimerStatus({ timer, subjects }: AppState): TimerStatusNotification | null {
  if (!timer || !isRunning(timer)) return null;
  const { subjectId, content } = timer.activity;
  const text = {
    title: i18n.t(timer.phase === 'break' ? 'timer.phase.break' : 'timer.phase.work'),
    body: joinDetails(findRow(subjects, subjectId)?.name, content),
  };
  return timer.mode === 'stopwatch'
    ? { ...text, direction: 'up', timestamp: timer.checkpointAt - timer.phaseElapsedMs }
    : { ...text, direction: 'down', timestamp: getPhaseEndsAt(timer) };
}

export function listReminderNotifications(state: AppState): ScheduledNotification[] {
  return listReminders(state, state.now).map(({ day, firesAt }) => ({
    id: day,
    firesAt,
    title: i18n.t('notifications.reminder.title'),
    body: i18n.t('notifications.reminder.body'),
  }));
}
