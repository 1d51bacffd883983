import { createHash } from 'node:crypto';
import type { Receipt } from '@tsumoru/schema';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { getPurchaseRef } from './documents';
import { getExpiry, type PaidEntitlement, type ReceiptReader } from './receipts/receiptReader';

export interface ActivePurchase {
  hash: string;
  replacedHash?: string;
  receipt: Receipt;
  entitlement: PaidEntitlement;
}

/** A purchase token is a credential and can exceed the maximum length of a document id. */
function hashPurchaseId(store: Receipt['store'], purchaseId: string): string {
  return createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');
}

/** Resolves to `undefined` unless `receipt` grants Plus now. */
export async function verifyReceipt(
  readReceipt: ReceiptReader,
  receipt: Receipt | undefined,
): Promise<ActivePurchase | undefined> {
  if (!receipt) return undefined;
  const purchase = await readReceipt(receipt).catch((error: unknown) => {
    // Only the message is logged: an HTTP client's error object can contain credentials.
    logger.error(`Receipt lookup failed for store "${receipt.store}": ${String(error)}`);
    throw new HttpsError('unavailable', `Store "${receipt.store}" is unavailable.`);
  });
  if (!purchase || getExpiry(purchase.entitlement) <= Date.now()) return undefined;

  const hash = hashPurchaseId(receipt.store, purchase.id);
  if ((await getPurchaseRef(hash).get()).data()?.isReplaced) return undefined;
  const replacedHash = purchase.replacedId && hashPurchaseId(receipt.store, purchase.replacedId);
  return { hash, replacedHash, receipt, entitlement: purchase.entitlement };
}
