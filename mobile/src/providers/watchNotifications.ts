import { i18n } from '../i18n';
import type {
  NotificationChannel,
  NotificationChannelId,
  NotificationService,
} from '../services/notifications';
import { refreshNotificationAccess } from '../store/actions/notifications';
import type { AppStore } from '../store/createAppStore';
import type { AppState } from '../store/state';
import { showToast } from '../ui';
import { getTimerStatus, listReminderNotifications, listTimerAlerts } from './notificationContent';
import { combineSubscriptions, watchAppState, watchFields, type Unsubscribe } from './watchFields';

function reportFailure(): void {
  showToast({ kind: 'error', message: i18n.t('notifications.failed') });
}

/** Keeps the system's pending notifications equal to those that follow from the state. */
export function watchNotifications(store: AppStore, service: NotificationService): Unsubscribe {
  function watchChannel<Content>(
    id: NotificationChannelId,
    fields: (keyof AppState)[],
    getContent: (state: AppState) => Content,
    sendContent: (channel: NotificationChannel, content: Content | undefined) => Promise<void>,
  ): Unsubscribe {
    let lastSent: { json: string; access: unknown } | undefined;
    return watchFields(store, [...fields, 'notificationAccess', 'preferences'], (state) => {
      const access = state.notificationAccess;
      if (!access) return;
      const content = access.permission === 'granted' ? getContent(state) : undefined;
      const json = JSON.stringify(content);
      // `access` is a new object after every return to the foreground, which forces a rebuild.
      if (lastSent?.access === access && lastSent.json === json) return;
      lastSent = { json, access };
      sendContent({ id, name: i18n.t(`notifications.channel.${id}`) }, content).catch(
        reportFailure,
      );
    });
  }

  function refreshAccess() {
    refreshNotificationAccess(store, service).catch(reportFailure);
  }

  refreshAccess();
  return combineSubscriptions(
    watchAppState('active', refreshAccess),
    watchChannel('timer', ['timer'], listTimerAlerts, (channel, alerts = []) =>
      service.replaceScheduled(channel, alerts),
    ),
    watchChannel('timerStatus', ['timer'], getTimerStatus, (channel, status = null) =>
      service.setTimerStatus(channel, status),
    ),
    watchChannel(
      'reminder',
      ['profile', 'goals', 'today'],
      listReminderNotifications,
      (channel, reminders = []) => service.replaceScheduled(channel, reminders),
    ),
  );
}
