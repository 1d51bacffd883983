import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import vm from 'node:vm';
import { createNativeModules, createReanimatedGlobals } from './nativeModules.mjs';
import { createViewTree, getViewText } from './viewTree.mjs';

const TIMEOUT_MS = 30_000;
const FRAME_MS = 16;
const WARNING_LOG_LEVEL = 2;

/** The app's timers must not keep Node running. */
function createTimerGlobals() {
  return {
    setTimeout: (...args) => setTimeout(...args).unref(),
    setInterval: (...args) => setInterval(...args).unref(),
    requestAnimationFrame: (callback) => setTimeout(callback, FRAME_MS, performance.now()).unref(),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

/** Runs a Metro bundle in Node, with stubs in place of everything native. */
export function launchBundle(bundlePath: string, storedValues: Map<string, string>) {
  const warnings: string[] = [];
  const nativeCalls: string[] = [];
  const { root, uiManager, tapView, typeIntoView, listViews } = createViewTree();
  const emitEvent = (name, payload) => globals.__rctDeviceEventEmitter.emit(name, payload);
  const globals = vm.createContext({
    ...createTimerGlobals(),
    ...createReanimatedGlobals(),
    atob,
    btoa,
    TextEncoder,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: uiManager,
    nativeModuleProxy: createNativeModules(storedValues, nativeCalls, emitEvent),
    nativeLoggingHook: (message, level) => level >= WARNING_LOG_LEVEL && warnings.push(message),
  });
  vm.runInContext(readFileSync(bundlePath, 'utf8'), globals, { filename: bundlePath });
  globals.RN$AppRegistry.runApplication('Tsumoru', { rootTag: 1, initialProps: {}, fabric: true });

  /** Resolves to the first truthy result of `find`. A warning or error in the console rejects. */
  async function waitFor(description: string, find) {
    const deadline = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadline) {
      await sleep(FRAME_MS);
      assert.deepEqual(warnings, []);
      const result = find();
      if (result) return result;
    }
    assert.fail(`Timed out waiting for ${description}. The screen shows: ${getViewText(root)}`);
  }

  function findControl(name: string) {
    return listViews().findLast(
      (view) =>
        view.props?.focusable &&
        (view.props.accessibilityLabel ?? getViewText(view)).startsWith(name),
    );
  }

  function findField(label: string) {
    return listViews().findLast(
      ({ type, props }) => type.includes('TextInput') && props.accessibilityLabel === label,
    );
  }

  return {
    /** Presses the last control whose name starts with each of `names`. */
    async pressControls(...names: string[]) {
      for (const name of names) tapView(await waitFor(`"${name}"`, () => findControl(name)));
    },
    async fillFields(valuesByLabel: Record<string, string>) {
      for (const [label, text] of Object.entries(valuesByLabel)) {
        typeIntoView(await waitFor(`"${label}"`, () => findField(label)), text);
      }
    },
    getText: () => getViewText(root),
    expectText: (text: string) => waitFor(`"${text}"`, () => getViewText(root).includes(text)),
    expectNativeCall: (name: string) => waitFor(name, () => nativeCalls.includes(name)),
  };
}
