import type { NotificationPermission, NotificationService } from '../../services/notifications';
import type { AppStore } from '../createAppStore';

export async function refreshNotificationAccess(
  store: AppStore,
  notifications: NotificationService,
): Promise<NotificationPermission> {
  const notificationAccess = await notifications.getAccess();
  store.setSession({ notificationAccess });
  return notificationAccess.permission;
}

/** Resolves to whether permission is granted. The system prompts only the first time. */
export async function requestNotificationPermission(
  store: AppStore,
  notifications: NotificationService,
): Promise<boolean> {
  // A prompt that fails leaves the permission as it was, which the next line reports.
  await notifications.requestPermission().catch(() => {});
  return (await refreshNotificationAccess(store, notifications)) === 'granted';
}
