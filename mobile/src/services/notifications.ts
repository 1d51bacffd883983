export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationChannelId = 'timer' | 'timerStatus' | 'reminder';

export interface NotificationChannel {
  id: NotificationChannelId;
  /** Shown in Android's notification settings. */
  name: string;
}

export interface NotificationAccess {
  permission: NotificationPermission;
  /** False on Android when exact alarms are denied; alerts may then be late. */
  allowsExactAlarms: boolean;
}

export interface ScheduledNotification {
  /** Unique within its channel. */
  id: string;
  firesAt: number;
  title: string;
  body: string;
}

/** The silent ongoing notification that shows a running timer on Android. */
export interface TimerStatusNotification {
  title: string;
  body: string;
  direction: 'down' | 'up';
  /** The instant counted down to, or up from. */
  timestamp: number;
}

export interface NotificationService {
  getAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Makes `notifications` the only pending ones in `channel`. A pending notification that has just
   * become due is still delivered. Calls take effect in the order they were made.
   */
  replaceScheduled(
    channel: NotificationChannel,
    notifications: ScheduledNotification[],
  ): Promise<void>;
  setTimerStatus(
    channel: NotificationChannel,
    status: TimerStatusNotification | null,
  ): Promise<void>;
  /** Also reports the press that launched the app, once. */
  onPress(listener: (channelId: NotificationChannelId) => void): () => void;
}
