import { PRODUCT_IDS } from '@tsumoru/schema';
import * as z from 'zod';
import type { StorePurchase, StoreReceipt } from './receiptReader';
import { fetchResource, postAction, type StoreConnection } from './storeRequests';

interface GooglePlayConfig {
  baseUrl: string;
  packageName: string;
  fetchAccessToken: () => Promise<string>;
}

/** A cancelled subscription stays paid until its expiry time. */
const PAID_SUBSCRIPTION_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Google Play refunds a purchase that stays in this state for three days. */
const UNACKNOWLEDGED_STATE = 'ACKNOWLEDGEMENT_STATE_PENDING';

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() }),
  ),
});

const productSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  acknowledgementState: z.string().optional(),
  productLineItem: z.array(z.object({ productId: z.string() })),
});

const errorResponseSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).default([]) }),
});

/** 410 is a token that expired long ago. `applicationNotFound` is a configuration error. */
function isUnknownToken(status: number, body: string): boolean {
  if (![400, 404, 410].includes(status)) return false;
  const { errors } = errorResponseSchema.parse(JSON.parse(body)).error;
  return !errors.some(({ reason }) => reason === 'applicationNotFound');
}

async function readSubscription(
  connection: StoreConnection,
  { productId, purchaseToken }: StoreReceipt<'google'>,
): Promise<StorePurchase | undefined> {
  const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
  const path = `subscriptionsv2/${tokenPath}`;
  const subscription = await fetchResource(connection, path, subscriptionSchema, isUnknownToken);
  if (!subscription || !PAID_SUBSCRIPTION_STATES.includes(subscription.subscriptionState)) {
    return undefined;
  }
  const lineItem = subscription.lineItems.find((item) => item.productId === productId);
  if (!lineItem?.expiryTime) return undefined;

  if (subscription.acknowledgementState === UNACKNOWLEDGED_STATE) {
    await postAction(connection, `subscriptions/${productId}/${tokenPath}:acknowledge`);
  }
  return {
    id: purchaseToken,
    replacedId: subscription.linkedPurchaseToken,
    entitlement: { plan: 'plusMonthly', plusExpiresAt: Date.parse(lineItem.expiryTime) },
  };
}

async function readProduct(
  connection: StoreConnection,
  { productId, purchaseToken }: StoreReceipt<'google'>,
): Promise<StorePurchase | undefined> {
  const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
  const path = `productsv2/${tokenPath}`;
  const product = await fetchResource(connection, path, productSchema, isUnknownToken);
  if (product?.purchaseStateContext.purchaseState !== 'PURCHASED') return undefined;
  if (!product.productLineItem.some((item) => item.productId === productId)) return undefined;

  if (product.acknowledgementState === UNACKNOWLEDGED_STATE) {
    await postAction(connection, `products/${productId}/${tokenPath}:acknowledge`);
  }
  return { id: purchaseToken, entitlement: { plan: 'plusLifetime' } };
}

export async function readGoogleReceipt(
  config: GooglePlayConfig,
  receipt: StoreReceipt<'google'>,
): Promise<StorePurchase | undefined> {
  const connection = {
    baseUrl: `${config.baseUrl}/androidpublisher/v3/applications/${config.packageName}/purchases`,
    bearerToken: await config.fetchAccessToken(),
  };
  return receipt.productId === PRODUCT_IDS.plusMonthly
    ? readSubscription(connection, receipt)
    : readProduct(connection, receipt);
}
