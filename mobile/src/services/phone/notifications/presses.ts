import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationChannelId } from '../../notifications';
import { parseChannelId } from './channels';

type PressListener = (channelId: NotificationChannelId) => void;

const listeners = new Set<PressListener>();
/** The latest notification that was pressed while there was no listener. */
let bufferedPress: Notification | undefined;
let isFirstSubscription = true;

function reportPress(notification: Notification | undefined): void {
  const channelId = notification && parseChannelId(notification);
  if (!channelId) return;
  bufferedPress = listeners.size === 0 ? notification : undefined;
  for (const listener of listeners) listener(channelId);
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) reportPress(detail.notification);
}

/** Call from the entry point: Android delivers background events without mounting the app. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));
}

export function onPress(listener: PressListener): () => void {
  listeners.add(listener);
  if (bufferedPress) {
    reportPress(bufferedPress);
  } else if (isFirstSubscription && Platform.OS === 'android') {
    // Android can emit the launching press before JavaScript runs. iOS queues it as an event.
    void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
  }
  isFirstSubscription = false;
  return () => void listeners.delete(listener);
}
