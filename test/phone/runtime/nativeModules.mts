import { randomBytes } from 'node:crypto';
import { createNetworkingModule } from './networkingModule.mjs';

const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 1, fontScale: 1 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const ALLOWED_NOTIFICATIONS = { authorizationStatus: 1, android: { alarm: 1 } };
const CALL_RESULTS = { 'RNShare.open': { success: true } };

/** An object that has `members`, and `getFallback(name)` as every other member. */
export function createStub(members, getFallback) {
  return new Proxy(members, {
    get: (target, name) => (name in target ? target[name] : getFallback(name)),
  });
}

function withConstants(constants) {
  return { getConstants: () => constants };
}

function createAsyncStorageModule(storedValues) {
  return {
    // Reads a named database, which only the stand-ins use.
    getValues: async () => [],
    legacy_getAllKeys: async () => [...storedValues.keys()],
    legacy_multiGet: async (keys) => keys.map((key) => [key, storedValues.get(key) ?? null]),
    legacy_multiSet: async (entries) => entries.forEach((entry) => storedValues.set(...entry)),
    legacy_multiRemove: async (keys) => keys.forEach((key) => storedValues.delete(key)),
  };
}

/** A method that is not listed here is added to `calls`, and resolves to its `CALL_RESULTS` entry. */
export function createNativeModules(storedValues: Map<string, string>, calls: string[], emitEvent) {
  const modules = {
    AppState: withConstants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now() },
    Networking: createNetworkingModule(emitEvent),
    PlatformConstants: withConstants({ reactNativeVersion: { major: 0, minor: 86, patch: 3 } }),
    // The dev entry looks for the emulators on this host.
    SourceCode: withConstants({ scriptURL: 'http://127.0.0.1/index.bundle' }),
    NotifeeApiModule: {
      getNotificationSettings: async () => ALLOWED_NOTIFICATIONS,
      getTriggerNotifications: async () => [],
    },
    RNAsyncStorage: createAsyncStorageModule(storedValues),
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: { frame: WINDOW, insets: INSETS } }),
    RNGetRandomValues: { getRandomBase64: (length) => randomBytes(length).toString('base64') },
  };
  const overrides = {
    // Without this module, `fetch` receives base64 text instead of a blob.
    BlobModule: null,
    NativeReactNativeFeatureFlagsCxx: createStub({}, () => () => undefined),
  };

  return createStub(overrides, (moduleName) =>
    createStub({ ...withConstants({}), ...modules[moduleName] }, (methodName) => async () => {
      const callName = `${moduleName}.${methodName}`;
      calls.push(callName);
      return CALL_RESULTS[callName];
    }),
  );
}

/** No worklet runs, so every shared value keeps its initial value. */
export function createReanimatedGlobals() {
  const getStaticFeatureFlag = (name) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES';
  return {
    __workletsModuleProxy: createStub({ synchronizableGetBlocking: () => false }, () => () => ({})),
    __reanimatedModuleProxy: createStub({ getStaticFeatureFlag }, () => () => 0),
  };
}
