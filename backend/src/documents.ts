import type { Entitlement, Receipt } from '@tsumoru/schema';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';

/** Every field is optional: an account without the document is free and at epoch 0. */
export interface EntitlementDocument extends Partial<Entitlement> {
  /** The rules accept backup writes until this time, in milliseconds since the Unix epoch. */
  validUntil?: number;
  purchaseHash?: string;
  epoch?: number;
  /** The rules reject backup writes while this is true. */
  isDeleting?: boolean;
}

/** Holds either `userId` and `receipt`, or only `isReplaced`. */
interface PurchaseDocument {
  userId?: string;
  receipt?: Receipt;
  isReplaced?: true;
}

export function getEntitlementRef(userId: string): DocumentReference<EntitlementDocument> {
  return getFirestore().collection('entitlements').doc(userId);
}

export function getPurchaseRef(purchaseHash: string): DocumentReference<PurchaseDocument> {
  return getFirestore().collection('purchases').doc(purchaseHash);
}

export function getBackupRef(userId: string): DocumentReference {
  return getFirestore().collection('users').doc(userId);
}
