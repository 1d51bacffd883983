import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { PRODUCT_IDS, receiptSchema, type Receipt } from '@tsumoru/schema';
import type { PurchaseService } from '../../mobile/src/services/purchases';
import { createStandInReceipt } from './receipts';

export const PURCHASE_OUTCOMES = ['succeeds', 'is cancelled', 'fails'] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

const RECEIPT_KEY = 'stand-in-receipt';

/** Keeps the receipt outside the app's own keys, as an app store account would. */
export function createStandInPurchases(
  storage: AsyncStorage,
  getOutcome: () => PurchaseOutcome,
): PurchaseService {
  async function readReceipt(): Promise<Receipt | null> {
    const json = await storage.getItem(RECEIPT_KEY);
    return json === null ? null : receiptSchema.parse(JSON.parse(json));
  }

  return {
    getProducts: () =>
      Promise.resolve([
        { id: PRODUCT_IDS.plusMonthly, price: '¥300' },
        { id: PRODUCT_IDS.plusLifetime, price: '¥2,400' },
      ]),
    async purchase(productId) {
      if (getOutcome() === 'is cancelled') return null;
      if (getOutcome() === 'fails') throw new Error(`Simulated failure to purchase ${productId}`);
      const receipt = createStandInReceipt(
        productId === PRODUCT_IDS.plusMonthly ? 'plusMonthly' : 'plusLifetime',
      );
      await storage.setItem(RECEIPT_KEY, JSON.stringify(receipt));
      return receipt;
    },
    restore: readReceipt,
    currentEntitlement: readReceipt,
  };
}
