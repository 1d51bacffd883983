import { EventEmitter } from 'node:events';

const EVENT_NAME = 'app.notifee.notification-event';

/** An in-memory replacement for Notifee's native module. */
function createNativeModule(device) {
  return {
    ANDROID_API_LEVEL: 36,
    getNotificationSettings: async () => device.settings,
    requestPermission: async () => device.settings,
    getInitialNotification: jest.fn(async () => null),
    openNotificationSettings: jest.fn(async () => {}),
    createChannel: async (channel) => device.channels.set(channel.id, channel),
    getTriggerNotifications: async () => [...device.pending.values()],
    createTriggerNotification: jest.fn(async (notification, trigger) =>
      device.pending.set(notification.id, { notification, trigger }),
    ),
    displayNotification: async (notification) =>
      device.displayed.set(notification.id, notification),
    // iOS only.
    cancelTriggerNotification: async (id) => device.pending.delete(id),
    // Android only. `type` is 1 for displayed notifications and 2 for triggers.
    cancelAllNotificationsWithIds: async ([id], type) =>
      (type === 1 ? device.displayed : device.pending).delete(id),
  };
}

/**
 * Loads a fresh notification service. Only the native side is mocked, so Notifee's own JavaScript
 * validates every call.
 */
export function loadNotifications(platform) {
  const device = { channels: new Map(), pending: new Map(), displayed: new Map() };
  const nativeModule = createNativeModule(device);
  const nativeEvents = new EventEmitter();
  const headlessTasks = new Map();
  const storedValues = new Map();
  const Linking = { openSettings: jest.fn(async () => {}) };

  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: platform },
    Linking,
    NativeModules: { NotifeeApiModule: nativeModule },
    NativeEventEmitter: jest.fn(() => nativeEvents),
    AppRegistry: { registerHeadlessTask: (name, getTask) => headlessTasks.set(name, getTask) },
  }));
  jest.doMock('react-native/Libraries/vendor/emitter/EventEmitter', () => EventEmitter);
  jest.doMock('react-native/Libraries/Image/resolveAssetSource', () => jest.fn());
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => storedValues.set(key, value),
  }));
  // Notifee's validators read this React Native global.
  globalThis.__DEV__ = false;

  const library = require('@notifee/react-native');
  const service = require('../../mobile/src/services/phone/notifications');
  device.settings = {
    authorizationStatus: library.AuthorizationStatus.AUTHORIZED,
    android: { alarm: library.AndroidNotificationSetting.ENABLED },
  };
  service.registerNotificationHandlers();

  return {
    notifications: service.notifications,
    library,
    device,
    nativeModule,
    Linking,
    emitForegroundEvent: (event) => nativeEvents.emit(EVENT_NAME, event),
    runHeadlessTask: (event) => headlessTasks.get(EVENT_NAME)()(event),
  };
}
