import * as z from 'zod';
import { timestampSchema } from './primitives';

export const FUNCTIONS_REGION = 'asia-northeast1';

/** The product id of each paid plan, identical in both app stores. */
export const PRODUCT_IDS = {
  plusMonthly: 'app.tsumoru.plus.monthly',
  plusLifetime: 'app.tsumoru.plus.lifetime',
} as const;

export type PaidPlan = keyof typeof PRODUCT_IDS;

/** How long a successful entitlement check stays valid, on the device and on the server. */
export const ENTITLEMENT_TTL_MS = 7 * 24 * 60 * 60 * 1000;

/** The timeout of the two deletion callables, which can remove tens of thousands of documents. */
export const DELETION_TIMEOUT_SECONDS = 540;

export const receiptSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('apple'),
    transactionId: z.string().regex(/^\d{1,32}$/),
    appAccountToken: z.uuid(),
  }),
  z.object({
    store: z.literal('google'),
    productId: z.enum(PRODUCT_IDS),
    purchaseToken: z.string().min(1).max(4096),
  }),
]);

export const entitlementSchema = z.object({
  plan: z.enum(['free', 'plusMonthly', 'plusLifetime']),
  plusExpiresAt: timestampSchema.optional(),
});

/** Incremented by "Delete all data". The rules reject a write that carries an older value. */
export const epochSchema = z.int().min(0);

export type Receipt = z.infer<typeof receiptSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
