import { create } from 'zustand';
import type { AppStore } from '../store/createAppStore';
import { selectIsPlus } from '../store/state';

export const PLUS_FEATURES = ['copyWeek', 'repeat', 'drag', 'backup', 'noAds'] as const;
type PlusFeature = (typeof PLUS_FEATURES)[number];

export const usePaywall = create<{ isOpen: boolean; triedFeature?: PlusFeature }>(() => ({
  isOpen: false,
}));

export function openPaywall(triedFeature?: PlusFeature): void {
  usePaywall.setState({ isOpen: true, triedFeature });
}

export function closePaywall(): void {
  usePaywall.setState({ isOpen: false });
}

/** Returns whether the student has Plus, and opens the paywall if not. */
export function requirePlus(store: AppStore, feature: PlusFeature): boolean {
  const isPlus = selectIsPlus(store.getState());
  if (!isPlus) openPaywall(feature);
  return isPlus;
}
