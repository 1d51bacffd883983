import { AppState as NativeAppState } from 'react-native';
import type { AppStore } from '../store/createAppStore';
import type { AppState } from '../store/state';

export type Unsubscribe = () => void;

/** Calls `listener` now, and again whenever one of `fields` changes. */
export function watchFields(
  store: AppStore,
  fields: (keyof AppState)[],
  listener: (state: AppState) => void,
): Unsubscribe {
  listener(store.getState());
  return store.subscribe((state, previous) => {
    // An earlier listener may have committed again, so pass the latest state rather than `state`.
    if (fields.some((field) => state[field] !== previous[field])) listener(store.getState());
  });
}

export function watchAppState(status: 'active' | 'background', listener: () => void): Unsubscribe {
  const subscription = NativeAppState.addEventListener('change', (newStatus) => {
    if (newStatus === status) listener();
  });
  return () => subscription.remove();
}

export function combineSubscriptions(...subscriptions: (Unsubscribe | undefined)[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}
