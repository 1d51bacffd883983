import { ENTITLEMENT_TTL_MS, type Entitlement } from '@tsumoru/schema';
import { FieldValue, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { getEntitlementRef, getPurchaseRef, type EntitlementDocument } from './documents';
import { getExpiry, type PaidEntitlement } from './receipts/receiptReader';
import type { ActivePurchase } from './verifyReceipt';

export const FREE_ENTITLEMENT: Entitlement = { plan: 'free' };

const FREE_FIELDS = {
  plan: 'free',
  plusExpiresAt: FieldValue.delete(),
  validUntil: FieldValue.delete(),
} as const;

function toPlusFields(entitlement: PaidEntitlement) {
  // A refund shows only on a later check, so a lifetime purchase needs `validUntil` too.
  const validUntil = Math.min(getExpiry(entitlement), Date.now() + ENTITLEMENT_TTL_MS);
  return { plusExpiresAt: FieldValue.delete(), ...entitlement, validUntil };
}

function toEntitlement({ plan = 'free', plusExpiresAt }: EntitlementDocument = {}): Entitlement {
  return plusExpiresAt === undefined ? { plan } : { plan, plusExpiresAt };
}

function revokePlus(transaction: Transaction, userId: string): void {
  const fields = { ...FREE_FIELDS, purchaseHash: FieldValue.delete() };
  transaction.set(getEntitlementRef(userId), fields, { merge: true });
}

/** Makes `purchase` the account's only purchase, and the account its only owner. */
export function bindPurchase(userId: string, purchase: ActivePurchase): Promise<Entitlement> {
  const { hash, replacedHash, receipt, entitlement } = purchase;
  const entitlementRef = getEntitlementRef(userId);
  return getFirestore().runTransaction(async (transaction) => {
    const storedPurchase = (await transaction.get(getPurchaseRef(hash))).data();
    const replaced = replacedHash ? await transaction.get(getPurchaseRef(replacedHash)) : undefined;
    const account = (await transaction.get(entitlementRef)).data();
    // A concurrent check can replace the purchase while this one waits for the store.
    if (storedPurchase?.isReplaced) return toEntitlement(account);

    for (const ownerId of [storedPurchase?.userId, replaced?.data()?.userId]) {
      if (ownerId && ownerId !== userId) revokePlus(transaction, ownerId);
    }
    if (account?.purchaseHash && ![hash, replacedHash].includes(account.purchaseHash)) {
      transaction.delete(getPurchaseRef(account.purchaseHash));
    }
    if (replaced) transaction.set(replaced.ref, { isReplaced: true });
    transaction.set(getPurchaseRef(hash), { userId, receipt });
    const fields = { ...toPlusFields(entitlement), purchaseHash: hash };
    transaction.set(entitlementRef, fields, { merge: true });
    return entitlement;
  });
}

/** Stores the current state of the account's purchase. A lapsed one stays bound, as it can renew. */
export function refreshEntitlement(
  userId: string,
  purchaseHash: string,
  entitlement: PaidEntitlement | undefined,
): Promise<Entitlement> {
  const entitlementRef = getEntitlementRef(userId);
  return getFirestore().runTransaction(async (transaction) => {
    const account = (await transaction.get(entitlementRef)).data();
    // A concurrent check can move the purchase while this one waits for the store.
    if (account?.purchaseHash !== purchaseHash) return toEntitlement(account);

    const fields = entitlement ? toPlusFields(entitlement) : FREE_FIELDS;
    transaction.set(entitlementRef, fields, { merge: true });
    return entitlement ?? FREE_ENTITLEMENT;
  });
}

/** Also releases the account's purchase. */
export function deleteEntitlement(userId: string): Promise<void> {
  const entitlementRef = getEntitlementRef(userId);
  return getFirestore().runTransaction(async (transaction) => {
    const purchaseHash = (await transaction.get(entitlementRef)).data()?.purchaseHash;
    if (purchaseHash) transaction.delete(getPurchaseRef(purchaseHash));
    transaction.delete(entitlementRef);
  });
}
