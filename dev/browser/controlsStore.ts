import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { NotificationAccess } from '../../mobile/src/services/notifications';
import type { PurchaseOutcome } from '../standIns/purchases';

export interface Controls extends NotificationAccess {
  clockOffsetMs: number;
  isOffline: boolean;
  isStorageFull: boolean;
  doesAdFail: boolean;
  purchaseOutcome: PurchaseOutcome;
}

const STORAGE_KEY = 'preview-controls';

/** The state of the simulated phone, shared by the control panel and the app in its iframe. */
export const useControls = create<Controls>()(
  persist(
    (): Controls => ({
      permission: 'undetermined',
      allowsExactAlarms: true,
      clockOffsetMs: 0,
      isOffline: false,
      isStorageFull: false,
      doesAdFail: false,
      purchaseOutcome: 'succeeds',
    }),
    { name: STORAGE_KEY },
  ),
);

window.addEventListener('storage', (event) => {
  if (event.key === STORAGE_KEY) void useControls.persist.rehydrate();
});

export function getPreviewTime(): number {
  return Date.now() + useControls.getState().clockOffsetMs;
}
