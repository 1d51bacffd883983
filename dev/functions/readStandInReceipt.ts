import { PRODUCT_IDS, type Receipt } from '@tsumoru/schema';
import type { ReceiptReader, StorePurchase } from '../../backend/src/receipts/receiptReader';

/** Matches the tokens of `createStandInReceipt`. */
const TOKEN_PATTERN = /^stand-in\/(\w+)\/(\d{1,15})\/[\w-]+$/;

function parseStandInReceipt(receipt: Receipt): StorePurchase | undefined {
  if (receipt.store !== 'google') return undefined;
  const [, plan, expiry] = TOKEN_PATTERN.exec(receipt.purchaseToken) ?? [];
  if (plan !== 'plusMonthly' && plan !== 'plusLifetime') return undefined;
  if (receipt.productId !== PRODUCT_IDS[plan]) return undefined;
  return {
    id: receipt.purchaseToken,
    entitlement: plan === 'plusMonthly' ? { plan, plusExpiresAt: Number(expiry) } : { plan },
  };
}

export const readStandInReceipt: ReceiptReader = (receipt) =>
  Promise.resolve(parseStandInReceipt(receipt));
