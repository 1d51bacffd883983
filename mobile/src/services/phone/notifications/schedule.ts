import notifee, { AlarmType, TriggerType, type Notification } from '@notifee/react-native';
import { SECOND_MS } from '@tsumoru/domain/days';
import type {
  NotificationChannel,
  NotificationChannelId,
  ScheduledNotification,
} from '../../notifications';
import { getAccess } from './access';
import { createChannel, getAndroidOptions, getNotificationId, parseChannelId } from './channels';

/** Notifee throws for a trigger that is not in the future by the time it is validated. */
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;

/** How long after `firesAt` a notification that is still pending is worth delivering. */
const GRACE_PERIOD_MS = 10 * SECOND_MS;

function toNotifeeNotification(
  channelId: NotificationChannelId,
  { id, firesAt, title, body }: ScheduledNotification,
): Notification {
  return {
    id: getNotificationId(channelId, id),
    title,
    body,
    // The trigger's timestamp can be later than `firesAt`, so `listPending` reads this instead.
    data: { id, firesAt: String(firesAt) },
    // Android 7 has no channels and takes the sound from the notification.
    android: { ...getAndroidOptions(channelId), sound: 'default' },
    ios: { sound: 'default' },
  };
}

async function listPending(channelId: NotificationChannelId): Promise<ScheduledNotification[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers
    .filter(({ notification }) => parseChannelId(notification) === channelId)
    .map(({ notification: { title = '', body = '', data } }) => ({
      id: data?.id as string,
      firesAt: Number(data?.firesAt),
      title,
      body,
    }));
}

function getAlarmType(channelId: NotificationChannelId, allowsExactAlarms: boolean): AlarmType {
  // Notifee silently drops an exact alarm that the system does not allow.
  if (!allowsExactAlarms) return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  // Doze limits the other types to one alarm in nine minutes, which is longer than a break.
  return channelId === 'timer'
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

/** Rounded up to a whole second, because iOS rounds down and would deliver before `firesAt`. */
function getTriggerTimestamp(firesAt: number): number {
  return Math.ceil(Math.max(firesAt, Date.now() + MIN_LEAD_TIME_MS) / SECOND_MS) * SECOND_MS;
}

export async function replaceScheduled(
  channel: NotificationChannel,
  notifications: ScheduledNotification[],
): Promise<void> {
  const now = Date.now();
  const upcoming = notifications.filter(({ firesAt }) => firesAt > now);
  const { allowsExactAlarms } = await getAccess();
  await createChannel(channel);

  for (const pending of await listPending(channel.id)) {
    const isDue = pending.firesAt <= now && now - pending.firesAt <= GRACE_PERIOD_MS;
    const isReplaced = upcoming.some(({ id }) => id === pending.id);
    // The system is about to deliver it.
    if (isDue && allowsExactAlarms && !isReplaced) continue;

    if (!isReplaced) {
      await notifee.cancelTriggerNotification(getNotificationId(channel.id, pending.id));
    }
    // Its trigger is either about to be overwritten, or inexact and up to an hour away.
    if (isDue) await notifee.displayNotification(toNotifeeNotification(channel.id, pending));
  }

  // Unchanged triggers are set again: Android deletes alarms on a force stop, but Notifee still
  // lists them as pending.
  for (const notification of upcoming) {
    await notifee.createTriggerNotification(toNotifeeNotification(channel.id, notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: getTriggerTimestamp(notification.firesAt),
      alarmManager: { type: getAlarmType(channel.id, allowsExactAlarms) },
    });
  }
}
