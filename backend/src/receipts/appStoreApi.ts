import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';
import { fetchResource, type StoreConnection } from './storeRequests';

export interface AppStoreCredentials {
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, as PKCS #8 PEM. */
  privateKey: string;
}

/** InvalidTransactionId, AppTransactionIdNotSupported, AccountNotFound, TransactionIdNotFound. */
const UNKNOWN_TRANSACTION_CODES = [4000006, 4000048, 4040001, 4040010];

/** Payloads come straight from Apple over TLS, never from a client, so they are only decoded. */
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const transactionSchema = signedPayloadSchema.pipe(
  z.object({
    originalTransactionId: z.string(),
    bundleId: z.string(),
    productId: z.string(),
    environment: z.string(),
    appAccountToken: z.string().optional(),
    expiresDate: z.int().optional(),
    revocationDate: z.int().optional(),
  }),
);

const subscriptionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.int(),
  signedTransactionInfo: transactionSchema,
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: z.int().optional() }),
  ),
});

const transactionResponseSchema = z.object({ signedTransactionInfo: transactionSchema });
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});
const errorResponseSchema = z.object({ errorCode: z.int() });

export type AppStoreTransaction = z.infer<typeof transactionSchema>;
export type AppStoreSubscription = z.infer<typeof subscriptionSchema>;

export async function createApiToken(credentials: AppStoreCredentials): Promise<string> {
  return new SignJWT({ bid: credentials.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: credentials.keyId, typ: 'JWT' })
    .setIssuer(credentials.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(credentials.privateKey, 'ES256'));
}

function isUnknownTransaction(status: number, body: string): boolean {
  if (status !== 400 && status !== 404) return false;
  return UNKNOWN_TRANSACTION_CODES.includes(errorResponseSchema.parse(JSON.parse(body)).errorCode);
}

export async function fetchTransaction(
  connection: StoreConnection,
  transactionId: string,
): Promise<AppStoreTransaction | undefined> {
  const path = `inApps/v1/transactions/${transactionId}`;
  const response = await fetchResource(
    connection,
    path,
    transactionResponseSchema,
    isUnknownTransaction,
  );
  return response?.signedTransactionInfo;
}

export async function fetchSubscription(
  connection: StoreConnection,
  originalTransactionId: string,
): Promise<AppStoreSubscription | undefined> {
  const path = `inApps/v1/subscriptions/${originalTransactionId}`;
  const response = await fetchResource(
    connection,
    path,
    statusResponseSchema,
    isUnknownTransaction,
  );
  return response?.data
    .flatMap((group) => group.lastTransactions)
    .find((subscription) => subscription.originalTransactionId === originalTransactionId);
}
