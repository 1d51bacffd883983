import { memoizeByReference } from '@tsumoru/domain/collections';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../lib/createRequiredContext';
import type { AppStore } from './createAppStore';
import type { AppState } from './state';

export const [StoreContext, useAppStore] = createRequiredContext<AppStore>('StoreContext');

/** `selector` must return a primitive or a stable reference. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore(), selector);
}

/** Cheaper than zustand's `useShallow`, which allocates two maps per subscriber and update. */
function createFieldsSelector<Key extends keyof AppState>(keys: Key[]) {
  let fields = {} as Pick<AppState, Key>;
  return (state: AppState) => {
    if (keys.some((key) => fields[key] !== state[key])) {
      fields = Object.fromEntries(keys.map((key) => [key, state[key]])) as Pick<AppState, Key>;
    }
    return fields;
  };
}

/** The result keeps its identity until one of the fields changes. `keys` must be constant. */
export function useStateFields<Key extends keyof AppState>(...keys: Key[]): Pick<AppState, Key> {
  const [selectFields] = useState(() => createFieldsSelector(keys));
  return useAppState(selectFields);
}

/** Runs the stable `compute` only when the logs change, and re-renders only if its result does. */
export function useLogsValue(compute: (logs: AppState['logs']) => number): number {
  const getValue = useMemo(() => memoizeByReference(compute), [compute]);
  return useAppState((state) => getValue(state.logs));
}

export function useToday() {
  return useAppState((state) => state.today);
}

/** Computes a value from the state once, at mount. Forms use it for their initial values. */
export function useInitialState<Value>(select: (state: AppState) => Value): Value {
  const store = useAppStore();
  const [value] = useState(() => select(store.getState()));
  return value;
}
