import type { PlusState, Receipt } from '@tsumoru/schema';
import type { CloudServices } from '../../services/cloud';
import type { PurchaseService } from '../../services/purchases';
import type { AppStore } from '../createAppStore';
import { selectIsPlus } from '../state';

function updatePlus(store: AppStore, fields: Partial<PlusState>): void {
  store.commit({ documents: { plus: { ...store.getState().plus, ...fields } } });
}

/** Rejects if the server cannot answer, which leaves the cached entitlement unchanged. */
export async function checkEntitlement(store: AppStore, cloud: CloudServices): Promise<void> {
  const { plus, backup } = store.getState();
  if (!plus.receipt && !backup.userId) {
    if (plus.lastCheck)
      updatePlus(store, { lastCheck: undefined, repeatsGeneratedThrough: undefined });
    return;
  }

  const entitlement = await cloud.checkEntitlement(plus.receipt);
  const current = store.getState();
  // A purchase or a change of account during the request makes this answer obsolete.
  if (current.plus.receipt !== plus.receipt || current.backup.userId !== backup.userId) {
    return checkEntitlement(store, cloud);
  }
  const { lastCheck, isLapseUnacknowledged, repeatsGeneratedThrough } = current.plus;
  const isFree = entitlement.plan === 'free';
  const wasPaid = lastCheck !== undefined && lastCheck.plan !== 'free';
  updatePlus(store, {
    lastCheck: { ...entitlement, checkedAt: store.now() },
    isReceiptUnverified: false,
    isLapseUnacknowledged: isFree && (wasPaid || isLapseUnacknowledged),
    repeatsGeneratedThrough: isFree ? undefined : repeatsGeneratedThrough,
  });
}

export function acknowledgeLapse(store: AppStore): void {
  updatePlus(store, { isLapseUnacknowledged: false });
}

/** Picks up a receipt that the app store holds, such as one from a purchase that was interrupted. */
export async function adoptDeviceReceipt(
  store: AppStore,
  purchases: PurchaseService,
): Promise<void> {
  const receipt = await purchases.currentEntitlement();
  const isNew = JSON.stringify(receipt) !== JSON.stringify(store.getState().plus.receipt);
  if (receipt && isNew) updatePlus(store, { receipt, isReceiptUnverified: true });
}

export type RedemptionResult = 'granted' | 'rejected' | 'unverified';

/** Stores `receipt` before contacting the server, so a charge is never lost to a failed request. */
export async function redeemReceipt(
  store: AppStore,
  cloud: CloudServices,
  receipt: Receipt,
): Promise<RedemptionResult> {
  updatePlus(store, { receipt, isReceiptUnverified: true, repeatsGeneratedThrough: undefined });
  try {
    await checkEntitlement(store, cloud);
  } catch {
    return 'unverified';
  }
  return selectIsPlus(store.getState()) ? 'granted' : 'rejected';
}
