import { PRODUCT_IDS } from '@tsumoru/schema';
import {
  createApiToken,
  fetchSubscription,
  fetchTransaction,
  type AppStoreCredentials,
  type AppStoreSubscription,
  type AppStoreTransaction,
} from './appStoreApi';
import type { PaidEntitlement, StorePurchase, StoreReceipt } from './receiptReader';
import type { StoreConnection } from './storeRequests';

interface AppStoreConfig extends AppStoreCredentials {
  /** One URL per App Store environment, in lookup order. */
  baseUrls: string[];
}

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

function getSubscriptionExpiry(subscription: AppStoreSubscription): number | undefined {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = subscription;
  if (transaction.productId !== PRODUCT_IDS.plusMonthly || transaction.revocationDate)
    return undefined;
  if (status === STATUS_GRACE_PERIOD) return renewal.gracePeriodExpiresDate;
  return status === STATUS_ACTIVE ? transaction.expiresDate : undefined;
}

async function fetchEntitlement(
  connection: StoreConnection,
  transaction: AppStoreTransaction,
): Promise<PaidEntitlement | undefined> {
  if (transaction.productId === PRODUCT_IDS.plusLifetime) {
    return transaction.revocationDate ? undefined : { plan: 'plusLifetime' };
  }
  if (transaction.productId !== PRODUCT_IDS.plusMonthly) return undefined;
  // A transaction covers one billing period. Only the subscription status reflects renewals.
  const subscription = await fetchSubscription(connection, transaction.originalTransactionId);
  const plusExpiresAt = subscription && getSubscriptionExpiry(subscription);
  return plusExpiresAt ? { plan: 'plusMonthly', plusExpiresAt } : undefined;
}

export async function readAppleReceipt(
  config: AppStoreConfig,
  receipt: StoreReceipt<'apple'>,
): Promise<StorePurchase | undefined> {
  const bearerToken = await createApiToken(config);
  for (const baseUrl of config.baseUrls) {
    const connection = { baseUrl, bearerToken };
    const transaction = await fetchTransaction(connection, receipt.transactionId);
    if (!transaction) continue;

    // Transaction ids are guessable, so `appAccountToken` is the proof of ownership.
    const isOwner =
      transaction.appAccountToken?.toLowerCase() === receipt.appAccountToken.toLowerCase();
    if (!isOwner || transaction.bundleId !== config.bundleId) return undefined;
    const entitlement = await fetchEntitlement(connection, transaction);
    const id = `${transaction.environment}/${transaction.originalTransactionId}`;
    return entitlement && { id, entitlement };
  }
  return undefined;
}
