import type { Entitlement, Receipt } from '@tsumoru/schema';
import { getEntitlementRef, getPurchaseRef } from './documents';
import { bindPurchase, FREE_ENTITLEMENT, refreshEntitlement } from './entitlements';
import { getExpiry, type ReceiptReader } from './receipts/receiptReader';
import { verifyReceipt, type ActivePurchase } from './verifyReceipt';

function isUpgrade(presented: ActivePurchase, owned: ActivePurchase | undefined): boolean {
  return !owned || getExpiry(presented.entitlement) > getExpiry(owned.entitlement);
}

/** Of the presented purchase and the account's own, the account keeps the one that expires last. */
export async function checkAccountEntitlement(
  readReceipt: ReceiptReader,
  userId: string,
  receipt: Receipt | undefined,
): Promise<Entitlement> {
  const presented = await verifyReceipt(readReceipt, receipt);
  const ownedHash = (await getEntitlementRef(userId).get()).data()?.purchaseHash;
  if (!ownedHash) return presented ? bindPurchase(userId, presented) : FREE_ENTITLEMENT;
  if (presented && [presented.hash, presented.replacedHash].includes(ownedHash)) {
    return bindPurchase(userId, presented);
  }

  const ownedReceipt = (await getPurchaseRef(ownedHash).get()).data()?.receipt;
  const owned = await verifyReceipt(readReceipt, ownedReceipt);
  if (presented && isUpgrade(presented, owned)) return bindPurchase(userId, presented);
  return refreshEntitlement(userId, ownedHash, owned?.entitlement);
}
