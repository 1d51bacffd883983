import { PRODUCT_IDS } from '@tsumoru/schema';
import { startStoreServer } from '../../../test/cloud/support/storeServer';
import { readGoogleReceipt } from './readGoogleReceipt';

const MONTHLY_RECEIPT = {
  store: 'google',
  productId: PRODUCT_IDS.plusMonthly,
  purchaseToken: 'token',
};
const LIFETIME_RECEIPT = { ...MONTHLY_RECEIPT, productId: PRODUCT_IDS.plusLifetime };
const BASE_PATH = '/androidpublisher/v3/applications/app.tsumoru/purchases';
const SUBSCRIPTION_ROUTE = `GET ${BASE_PATH}/subscriptionsv2/tokens/token`;
const PRODUCT_ROUTE = `GET ${BASE_PATH}/productsv2/tokens/token`;
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };
const EXPIRY_TIME = '2027-02-01T00:00:00.123456789Z';

let store;

beforeEach(async () => {
  store = await startStoreServer({ status: 404, body: buildError(404, 'purchaseTokenNotFound') });
});

afterEach(() => store.close());

function buildError(code, reason) {
  return { error: { code, message: reason, errors: [{ domain: 'androidpublisher', reason }] } };
}

function readReceipt(receipt, fetchAccessToken = async () => 'access-token') {
  return readGoogleReceipt(
    { baseUrl: store.url, packageName: 'app.tsumoru', fetchAccessToken },
    receipt,
  );
}

function getRequestedRoutes() {
  return store.requests.map(({ route }) => route);
}

function serveSubscription(fields = {}) {
  store.setResponse(SUBSCRIPTION_ROUTE, 200, {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{ productId: PRODUCT_IDS.plusMonthly, expiryTime: EXPIRY_TIME }],
    ...fields,
  });
}

function serveProduct(fields = {}) {
  store.setResponse(PRODUCT_ROUTE, 200, {
    kind: 'androidpublisher#productPurchaseV2',
    purchaseStateContext: { purchaseState: 'PURCHASED' },
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    productLineItem: [{ productId: PRODUCT_IDS.plusLifetime }],
    ...fields,
  });
}

test('authenticates with the access token', async () => {
  await readReceipt(MONTHLY_RECEIPT);
  expect(store.requests[0].authorization).toBe('Bearer access-token');
});

test('encodes the purchase token as one path segment', async () => {
  await readReceipt({ ...MONTHLY_RECEIPT, purchaseToken: 'token/../token?copy' });
  expect(getRequestedRoutes()).toEqual([`${SUBSCRIPTION_ROUTE}%2F..%2Ftoken%3Fcopy`]);
});

describe('subscription', () => {
  const acknowledgeRoute = `POST ${BASE_PATH}/subscriptions/${PRODUCT_IDS.plusMonthly}/tokens/token:acknowledge`;

  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'lasts until its expiry time in state %s',
    async (state) => {
      serveSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
      expect(await readReceipt(MONTHLY_RECEIPT)).toEqual({
        id: 'token',
        entitlement: { plan: 'plusMonthly', plusExpiresAt: Date.UTC(2027, 1, 1, 0, 0, 0, 123) },
      });
    },
  );

  test.each(['PENDING', 'PENDING_PURCHASE_CANCELED', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
    'grants nothing in state %s',
    async (state) => {
      serveSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
      expect(await readReceipt(MONTHLY_RECEIPT)).toBeUndefined();
    },
  );

  test('grants nothing for another product', async () => {
    serveSubscription({ lineItems: [{ productId: 'app.tsumoru.other', expiryTime: EXPIRY_TIME }] });
    expect(await readReceipt(MONTHLY_RECEIPT)).toBeUndefined();
  });

  test('reports the purchase that it replaces', async () => {
    serveSubscription({ linkedPurchaseToken: 'previous-token' });
    expect((await readReceipt(MONTHLY_RECEIPT)).replacedId).toBe('previous-token');
  });

  test('is acknowledged when new', async () => {
    serveSubscription(UNACKNOWLEDGED);
    store.setResponse(acknowledgeRoute, 204);
    await readReceipt(MONTHLY_RECEIPT);
    expect(getRequestedRoutes()).toEqual([SUBSCRIPTION_ROUTE, acknowledgeRoute]);
  });

  test('rejects when the acknowledgement fails, so the app retries', async () => {
    serveSubscription(UNACKNOWLEDGED);
    store.setResponse(acknowledgeRoute, 503, buildError(503, 'backendError'));
    await expect(readReceipt(MONTHLY_RECEIPT)).rejects.toThrow('HTTP 503');
  });
});

describe('one-time purchase', () => {
  const acknowledgeRoute = `POST ${BASE_PATH}/products/${PRODUCT_IDS.plusLifetime}/tokens/token:acknowledge`;

  test('grants the lifetime plan', async () => {
    serveProduct();
    expect(await readReceipt(LIFETIME_RECEIPT)).toEqual({
      id: 'token',
      entitlement: { plan: 'plusLifetime' },
    });
  });

  test.each([
    ['pending', { purchaseStateContext: { purchaseState: 'PENDING' } }],
    ['cancelled', { purchaseStateContext: { purchaseState: 'CANCELLED' } }],
    ['for another product', { productLineItem: [{ productId: 'app.tsumoru.other' }] }],
  ])('grants nothing when %s', async (_description, fields) => {
    serveProduct(fields);
    expect(await readReceipt(LIFETIME_RECEIPT)).toBeUndefined();
  });

  test('is acknowledged when new', async () => {
    serveProduct(UNACKNOWLEDGED);
    store.setResponse(acknowledgeRoute, 204);
    await readReceipt(LIFETIME_RECEIPT);
    expect(getRequestedRoutes()).toEqual([PRODUCT_ROUTE, acknowledgeRoute]);
  });

  test('is not acknowledged before payment', async () => {
    serveProduct({ ...UNACKNOWLEDGED, purchaseStateContext: { purchaseState: 'PENDING' } });
    await readReceipt(LIFETIME_RECEIPT);
    expect(getRequestedRoutes()).toEqual([PRODUCT_ROUTE]);
  });
});

describe('errors', () => {
  test.each([
    [400, 'invalid'],
    [404, 'purchaseTokenNotFound'],
    [410, 'purchaseTokenNoLongerValid'],
  ])('HTTP %i %s grants nothing', async (status, reason) => {
    store.setResponse(SUBSCRIPTION_ROUTE, status, buildError(status, reason));
    expect(await readReceipt(MONTHLY_RECEIPT)).toBeUndefined();
  });

  test.each([
    [401, 'permissionDenied'],
    [403, 'quotaExceeded'],
    [404, 'applicationNotFound'],
    [429, 'rateLimitExceeded'],
    [503, 'backendError'],
  ])('rejects on HTTP %i %s', async (status, reason) => {
    store.setResponse(SUBSCRIPTION_ROUTE, status, buildError(status, reason));
    await expect(readReceipt(MONTHLY_RECEIPT)).rejects.toThrow(`HTTP ${status}`);
  });

  test('rejects on a 404 page that does not come from the API', async () => {
    store.setResponse(SUBSCRIPTION_ROUTE, 404, '<html>Not Found</html>');
    await expect(readReceipt(MONTHLY_RECEIPT)).rejects.toThrow('JSON');
  });

  test('rejects on a response without a state', async () => {
    serveSubscription({ subscriptionState: undefined });
    await expect(readReceipt(MONTHLY_RECEIPT)).rejects.toThrow('subscriptionState');
  });

  test('rejects when no access token is issued', async () => {
    const fetchAccessToken = () => Promise.reject(new Error('invalid_grant'));
    await expect(readReceipt(MONTHLY_RECEIPT, fetchAccessToken)).rejects.toThrow('invalid_grant');
  });
});
