import notifee, {
  AndroidImportance,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { logoColors } from '@tsumoru/theme';
import type { NotificationChannel, NotificationChannelId } from '../../notifications';

/** Android fixes these when it creates a channel, so changing one requires a new channel id. */
const CHANNEL_SETTINGS: Record<NotificationChannelId, Omit<AndroidChannel, 'id' | 'name'>> = {
  timer: { importance: AndroidImportance.HIGH, sound: 'default' },
  // Silent because it has no `sound`. LOW importance can hide it from the lock screen.
  timerStatus: { importance: AndroidImportance.DEFAULT, vibration: false, badge: false },
  reminder: { importance: AndroidImportance.DEFAULT, sound: 'default' },
};

/** Renames the channel if it exists. A no-op on iOS. */
export async function createChannel(channel: NotificationChannel): Promise<void> {
  await notifee.createChannel({ ...channel, ...CHANNEL_SETTINGS[channel.id] });
}

export function getAndroidOptions(channelId: NotificationChannelId): NotificationAndroid {
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: logoColors.background,
    // Without `pressAction`, a press does not open the app.
    pressAction: { id: 'default' },
  };
}

/** iOS has no channels, so the id of every notification starts with its channel id. */
export function getNotificationId(channelId: NotificationChannelId, localId: string): string {
  return `${channelId}:${localId}`;
}

function isChannelId(value: string): value is NotificationChannelId {
  return value in CHANNEL_SETTINGS;
}

export function parseChannelId({ id = '' }: Notification): NotificationChannelId | undefined {
  const [prefix = ''] = id.split(':');
  return isChannelId(prefix) ? prefix : undefined;
}
