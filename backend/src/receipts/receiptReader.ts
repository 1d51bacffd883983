import type { Receipt } from '@tsumoru/schema';

export type StoreReceipt<Store extends Receipt['store']> = Extract<Receipt, { store: Store }>;

export type PaidEntitlement =
  { plan: 'plusMonthly'; plusExpiresAt: number } | { plan: 'plusLifetime' };

export interface StorePurchase {
  /** Identifies the purchase within its store, and stays the same across renewals. */
  id: string;
  /** The `id` of an earlier purchase that this one supersedes. */
  replacedId?: string;
  entitlement: PaidEntitlement;
}

/**
 * Resolves to `undefined` if the store reports the receipt as unknown, unpaid or refunded.
 * Rejects if the store gives no usable response, so an outage is never mistaken for a lapse.
 */
export type ReceiptReader = (receipt: Receipt) => Promise<StorePurchase | undefined>;

export function getExpiry(entitlement: PaidEntitlement): number {
  return entitlement.plan === 'plusMonthly' ? entitlement.plusExpiresAt : Infinity;
}
