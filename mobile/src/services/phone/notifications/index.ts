import type { NotificationService } from '../../notifications';
import { getAccess, openExactAlarmSettings, openSettings, requestPermission } from './access';
import { onPress } from './presses';
import { replaceScheduled } from './schedule';
import { setTimerStatus } from './timerStatus';

export { registerNotificationHandlers } from './presses';

let queueTail: Promise<unknown> = Promise.resolve();

/** Runs `update` after every earlier one has settled, so a quick pause cannot overtake a start. */
function enqueueUpdate(update: () => Promise<void>): Promise<void> {
  const result = queueTail.then(update);
  queueTail = Promise.allSettled([result]);
  return result;
}

export const notifications: NotificationService = {
  getAccess,
  requestPermission,
  openSettings,
  openExactAlarmSettings,
  replaceScheduled: (...args) => enqueueUpdate(() => replaceScheduled(...args)),
  setTimerStatus: (...args) => enqueueUpdate(() => setTimerStatus(...args)),
  onPress,
};
