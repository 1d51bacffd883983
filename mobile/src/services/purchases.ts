import type { Receipt } from '@tsumoru/schema';

export interface Product {
  /** One of `PRODUCT_IDS`. */
  id: string;
  /** Formatted by the app store, for example `¥300`. */
  price: string;
}

/** The app store's billing. A receipt grants nothing until the server has verified it. */
export interface PurchaseService {
  getProducts(): Promise<Product[]>;
  /** Resolves to `null` if the student cancels, and rejects if the purchase fails. */
  purchase(productId: string): Promise<Receipt | null>;
  /** May prompt for the app store account. Resolves to `null` if it owns nothing. */
  restore(): Promise<Receipt | null>;
  /** The receipt that the device already holds. Never prompts. */
  currentEntitlement(): Promise<Receipt | null>;
}
