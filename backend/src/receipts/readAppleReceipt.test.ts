import { generateKeyPairSync } from 'node:crypto';
import { PRODUCT_IDS } from '@tsumoru/schema';
import { jwtVerify, SignJWT } from 'jose';
import { startStoreServer } from '../../../test/cloud/support/storeServer';
import { readAppleReceipt } from './readAppleReceipt';

const API_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const STORE_KEYS = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const RECEIPT = {
  store: 'apple',
  transactionId: '2002',
  appAccountToken: '5b1c9a0e-3f47-4d2a-9c68-7e0d41f2ab35',
};
const TRANSACTION_ROUTE = 'GET /inApps/v1/transactions/2002';
const STATUS_ROUTE = 'GET /inApps/v1/subscriptions/1001';
const NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };
const FIRST_EXPIRY = Date.UTC(2027, 0, 1);
const RENEWED_EXPIRY = Date.UTC(2027, 1, 1);

let production;
let sandbox;

beforeEach(async () => {
  production = await startStoreServer({ status: 404, body: NOT_FOUND });
  sandbox = await startStoreServer({ status: 404, body: NOT_FOUND });
});

afterEach(() => Promise.all([production.close(), sandbox.close()]));

function readReceipt(receipt = RECEIPT) {
  const config = {
    baseUrls: [production.url, sandbox.url],
    bundleId: 'app.tsumoru',
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: API_KEYS.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return readAppleReceipt(config, receipt);
}

function signPayload(payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(STORE_KEYS.privateKey);
}

function signTransaction(fields) {
  return signPayload({
    transactionId: '2002',
    originalTransactionId: '1001',
    bundleId: 'app.tsumoru',
    productId: PRODUCT_IDS.plusLifetime,
    environment: 'Production',
    appAccountToken: RECEIPT.appAccountToken,
    inAppOwnershipType: 'PURCHASED',
    ...fields,
  });
}

async function serveTransaction(fields = {}, server = production) {
  server.setResponse(TRANSACTION_ROUTE, 200, {
    signedTransactionInfo: await signTransaction(fields),
  });
}

async function serveSubscription({ status = 1, latest = {}, renewal = {}, server = production }) {
  const productId = PRODUCT_IDS.plusMonthly;
  await serveTransaction({ productId, expiresDate: FIRST_EXPIRY }, server);
  const subscription = {
    originalTransactionId: latest.originalTransactionId ?? '1001',
    status,
    signedTransactionInfo: await signTransaction({
      productId,
      expiresDate: RENEWED_EXPIRY,
      ...latest,
    }),
    signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewal }),
  };
  server.setResponse(STATUS_ROUTE, 200, {
    bundleId: 'app.tsumoru',
    data: [{ subscriptionGroupIdentifier: '30', lastTransactions: [subscription] }],
  });
}

test('authenticates with a JWT signed by the In-App Purchase key', async () => {
  await readReceipt();
  const apiToken = production.requests[0].authorization.replace('Bearer ', '');
  const { protectedHeader, payload } = await jwtVerify(apiToken, API_KEYS.publicKey);
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'key-id', typ: 'JWT' });
  expect(payload).toEqual({
    iss: 'issuer-id',
    aud: 'appstoreconnect-v1',
    bid: 'app.tsumoru',
    iat: expect.any(Number),
    exp: expect.any(Number),
  });
});

describe('one-time purchase', () => {
  test('is identified by its original transaction id', async () => {
    await serveTransaction();
    expect(await readReceipt()).toEqual({
      id: 'Production/1001',
      entitlement: { plan: 'plusLifetime' },
    });
  });

  test('matches appAccountToken case-insensitively', async () => {
    await serveTransaction();
    const appAccountToken = RECEIPT.appAccountToken.toUpperCase();
    expect(await readReceipt({ ...RECEIPT, appAccountToken })).toMatchObject({
      id: 'Production/1001',
    });
  });

  test.each([
    ['a revocation date', { revocationDate: FIRST_EXPIRY }],
    ['another bundle id', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'app.tsumoru.other' }],
    ['another appAccountToken', { appAccountToken: '00000000-0000-4000-8000-000000000000' }],
    ['no appAccountToken', { appAccountToken: undefined }],
  ])('grants nothing with %s', async (_description, fields) => {
    await serveTransaction(fields);
    expect(await readReceipt()).toBeUndefined();
  });
});

describe('subscription', () => {
  test('expires with its latest renewal', async () => {
    await serveSubscription({ status: 1 });
    expect(await readReceipt()).toEqual({
      id: 'Production/1001',
      entitlement: { plan: 'plusMonthly', plusExpiresAt: RENEWED_EXPIRY },
    });
  });

  test('lasts through the billing grace period', async () => {
    const gracePeriodExpiresDate = Date.UTC(2027, 1, 17);
    await serveSubscription({ status: 4, renewal: { gracePeriodExpiresDate } });
    expect((await readReceipt()).entitlement.plusExpiresAt).toBe(gracePeriodExpiresDate);
  });

  test.each([
    ['expired', { status: 2 }],
    ['in billing retry', { status: 3 }],
    ['revoked', { status: 5 }],
    ['refunded for the current period', { latest: { revocationDate: FIRST_EXPIRY } }],
    ['changed to another product', { latest: { productId: 'app.tsumoru.other' } }],
    ['absent from the status response', { latest: { originalTransactionId: '9009' } }],
  ])('grants nothing when %s', async (_description, subscription) => {
    await serveSubscription(subscription);
    expect(await readReceipt()).toBeUndefined();
  });

  test('rejects when the status request fails', async () => {
    await serveSubscription({ status: 1 });
    production.setResponse(STATUS_ROUTE, 500, { errorCode: 5000000 });
    await expect(readReceipt()).rejects.toThrow('HTTP 500');
  });
});

describe('environments', () => {
  test('a production transaction causes no sandbox request', async () => {
    await serveTransaction();
    await readReceipt();
    expect(sandbox.requests).toEqual([]);
  });

  test('a sandbox purchase cannot share an id with a production purchase', async () => {
    await serveTransaction({ environment: 'Sandbox' }, sandbox);
    expect((await readReceipt()).id).toBe('Sandbox/1001');
  });

  test('the status of a sandbox subscription comes from the sandbox', async () => {
    await serveSubscription({ server: sandbox });
    expect((await readReceipt()).entitlement.plusExpiresAt).toBe(RENEWED_EXPIRY);
  });

  test('a transaction that is in neither environment grants nothing', async () => {
    expect(await readReceipt()).toBeUndefined();
  });
});

describe('errors', () => {
  test('an invalid transaction id grants nothing', async () => {
    production.setResponse(TRANSACTION_ROUTE, 400, { errorCode: 4000006 });
    expect(await readReceipt()).toBeUndefined();
  });

  test.each([
    ['an invalid app identifier', 400, { errorCode: 4000002 }],
    ['an invalid API token', 401, 'Unauthenticated'],
    ['a retryable lookup failure', 404, { errorCode: 4040002 }],
    ['the rate limit', 429, { errorCode: 4290000 }],
    ['an internal error', 500, { errorCode: 5000001 }],
  ])('rejects on %s', async (_description, status, body) => {
    production.setResponse(TRANSACTION_ROUTE, status, body);
    await expect(readReceipt()).rejects.toThrow(`HTTP ${status}`);
  });

  test('rejects on a response without a transaction', async () => {
    production.setResponse(TRANSACTION_ROUTE, 200, {});
    await expect(readReceipt()).rejects.toThrow('signedTransactionInfo');
  });

  test('rejects when the connection is refused', async () => {
    await production.close();
    await expect(readReceipt()).rejects.toThrow('fetch failed');
  });
});
