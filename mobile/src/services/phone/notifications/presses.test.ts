import { setImmediate as flushPromises } from 'node:timers/promises';
import { loadNotifications } from '../../../../../test/phone/loadNotifications';

const notification = { id: 'timer:work-end' };

let phone, press, listener;
beforeEach(() => {
  phone = loadNotifications('android');
  press = { type: phone.library.EventType.PRESS, detail: { notification } };
  listener = jest.fn();
});

test('reports a press in the foreground', () => {
  phone.notifications.onPress(listener);
  phone.emitForegroundEvent(press);
  expect(listener.mock.calls).toEqual([['timer']]);
});

test('reports a press in the background', async () => {
  phone.notifications.onPress(listener);
  await phone.runHeadlessTask(press);
  expect(listener.mock.calls).toEqual([['timer']]);
});

test('reports the press that launched the app to the first subscription only', async () => {
  phone.nativeModule.getInitialNotification.mockResolvedValue({ notification });
  const unsubscribe = phone.notifications.onPress(listener);
  await flushPromises();
  unsubscribe();
  phone.notifications.onPress(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([['timer']]);
});

test('reports a launching press once when it also arrived as an event', async () => {
  phone.nativeModule.getInitialNotification.mockResolvedValue({ notification });
  await phone.runHeadlessTask(press);
  phone.notifications.onPress(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([['timer']]);
});

test('buffers a press on iOS until the app subscribes', () => {
  const { notifications, emitForegroundEvent } = loadNotifications('ios');
  emitForegroundEvent(press);
  notifications.onPress(listener);
  expect(listener.mock.calls).toEqual([['timer']]);
});

test('ignores other event types', () => {
  phone.notifications.onPress(listener);
  phone.emitForegroundEvent({ ...press, type: phone.library.EventType.DELIVERED });
  expect(listener).not.toHaveBeenCalled();
});

test('ignores a notification of an unknown channel', () => {
  phone.notifications.onPress(listener);
  phone.emitForegroundEvent({ ...press, detail: { notification: { id: 'push:1' } } });
  expect(listener).not.toHaveBeenCalled();
});

test('stops reporting after unsubscribing', () => {
  const unsubscribe = phone.notifications.onPress(listener);
  unsubscribe();
  phone.emitForegroundEvent(press);
  expect(listener).not.toHaveBeenCalled();
});
