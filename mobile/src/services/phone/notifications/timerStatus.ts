import notifee, { AndroidDefaults } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationChannel, TimerStatusNotification } from '../../notifications';
import { createChannel, getAndroidOptions, getNotificationId } from './channels';

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export async function setTimerStatus(
  channel: NotificationChannel,
  status: TimerStatusNotification | null,
): Promise<void> {
  if (Platform.OS !== 'android') return;
  await createChannel(channel);

  const id = getNotificationId(channel.id, 'clock');
  const remainingMs = status?.direction === 'down' ? status.timestamp - Date.now() : undefined;
  const hasExpired = remainingMs !== undefined && remainingMs <= 0;
  if (!status || hasExpired) return notifee.cancelDisplayedNotification(id);

  await notifee.displayNotification({
    id,
    title: status.title,
    // Notifee parses `body` as HTML on Android, and this one contains the student's own text.
    body: escapeHtml(status.body),
    android: {
      ...getAndroidOptions(channel.id),
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      // Android 7 has no channels, and Notifee's default adds sound and vibration.
      defaults: [AndroidDefaults.LIGHTS],
      showChronometer: true,
      chronometerDirection: status.direction,
      timestamp: status.timestamp,
      timeoutAfter: remainingMs,
    },
  });
}
