import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type {
  NotificationChannelId,
  NotificationPermission,
  NotificationService,
  ScheduledNotification,
  TimerStatusNotification,
} from '../../mobile/src/services/notifications';
import { getPreviewTime, useControls } from './controlsStore';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 6000;

interface SystemNotification extends ScheduledNotification {
  channelId: NotificationChannelId;
}

interface Schedule {
  pending: SystemNotification[];
  timerStatus: TimerStatusNotification | null;
}

const scheduleStore = create<Schedule>()(
  persist((): Schedule => ({ pending: [], timerStatus: null }), { name: 'preview-notifications' }),
);

export const useTray = create<{
  delivered: SystemNotification[];
  answerPrompt?: (permission: NotificationPermission) => void;
}>(() => ({ delivered: [] }));

const pressListeners = new Set<(channelId: NotificationChannelId) => void>();

function dismissNotification(notification: SystemNotification): void {
  useTray.setState(({ delivered }) => ({
    delivered: delivered.filter((other) => other !== notification),
  }));
}

export function pressNotification(notification: SystemNotification): void {
  dismissNotification(notification);
  pressListeners.forEach((listener) => listener(notification.channelId));
}

function deliverDueNotifications(): void {
  const { pending } = scheduleStore.getState();
  const due = pending.filter(({ firesAt }) => firesAt <= getPreviewTime());
  const latest = due.sort((left, right) => left.firesAt - right.firesAt).at(-1);
  if (!latest) return;
  scheduleStore.setState({
    pending: pending.filter((notification) => !due.includes(notification)),
  });
  useTray.setState({ delivered: [latest] });
  setTimeout(() => dismissNotification(latest), DISPLAY_DURATION_MS);
}

export function startDelivery(): void {
  setInterval(deliverDueNotifications, POLL_INTERVAL_MS);
}

async function promptForPermission(): Promise<void> {
  const permission = await new Promise<NotificationPermission>((answerPrompt) =>
    useTray.setState({ answerPrompt }),
  );
  useTray.setState({ answerPrompt: undefined });
  useControls.setState({ permission });
}

export const browserNotifications: NotificationService = {
  getAccess() {
    const { permission, allowsExactAlarms } = useControls.getState();
    return Promise.resolve({ permission, allowsExactAlarms });
  },
  async requestPermission() {
    if (useControls.getState().permission === 'undetermined') await promptForPermission();
  },
  openSettings: promptForPermission,
  openExactAlarmSettings() {
    useControls.setState({ allowsExactAlarms: true });
    return Promise.resolve();
  },
  replaceScheduled({ id: channelId }, notifications) {
    deliverDueNotifications();
    const others = scheduleStore
      .getState()
      .pending.filter((other) => other.channelId !== channelId);
    const added = notifications.map((notification) => ({ ...notification, channelId }));
    scheduleStore.setState({ pending: [...others, ...added] });
    return Promise.resolve();
  },
  setTimerStatus(_channel, timerStatus) {
    scheduleStore.setState({ timerStatus });
    return Promise.resolve();
  },
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
