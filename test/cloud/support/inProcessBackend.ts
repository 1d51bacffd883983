// Runs the callables in the test process against the Auth and Firestore emulators, so a test
// controls what the store reports and when.
import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@tsumoru/schema';
import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createCallables } from '../../../backend/src/createCallables';
import { getEntitlementRef } from '../../../backend/src/documents';

/** What the store reports, by purchase token. */
export const storePurchases = new Map();
export const readReceipt = jest.fn();
const callables = createCallables(readReceipt);

export function setUpBackend() {
  beforeAll(() => {
    initializeApp({ projectId: 'demo-callables' });
  });
  beforeEach(() => {
    readReceipt.mockReset();
    readReceipt.mockImplementation(async ({ purchaseToken }) => storePurchases.get(purchaseToken));
  });
  afterEach(() => jest.restoreAllMocks());
  afterAll(() => deleteApp(getApp()));
}

export async function createUser() {
  return (await getAuth().createUser({})).uid;
}

/** Adds a purchase to the store and returns its receipt. */
export function createPurchase(entitlement, fields = {}) {
  const purchaseToken = randomUUID();
  storePurchases.set(purchaseToken, { id: purchaseToken, entitlement, ...fields });
  return { store: 'google', productId: PRODUCT_IDS[entitlement.plan], purchaseToken };
}

/** The caller is signed out if `userId` is undefined. */
export function runCallable(name, userId, data = {}) {
  return callables[name].run({ auth: userId && { uid: userId }, data });
}

export function checkEntitlement(userId, receipt) {
  return runCallable('checkEntitlement', userId, { receipt });
}

/** Runs `action` during the next store lookup. */
export function runDuringLookup(action) {
  readReceipt.mockImplementationOnce(async ({ purchaseToken }) => {
    await action();
    return storePurchases.get(purchaseToken);
  });
}

export async function readEntitlementDocument(userId) {
  return (await getEntitlementRef(userId).get()).data();
}
