import { DAY_MS } from '@tsumoru/domain/days';
import { ENTITLEMENT_TTL_MS } from '@tsumoru/schema';
import { getAuth } from 'firebase-admin/auth';
import { getEntitlementRef } from '../../../backend/src/documents';
import {
  checkEntitlement,
  createPurchase,
  createUser,
  readEntitlementDocument,
  readReceipt,
  runDuringLookup,
  setUpBackend,
  storePurchases,
} from '../support/inProcessBackend';

jest.mock('firebase-functions/logger');

const FREE = { plan: 'free' };
const LIFETIME = { plan: 'plusLifetime' };
const buildMonthly = (remainingDays) => ({
  plan: 'plusMonthly',
  plusExpiresAt: Date.now() + remainingDays * DAY_MS,
});

let userId;

setUpBackend();

beforeEach(async () => {
  userId = await createUser();
});

function setStoreEntitlement(receipt, entitlement) {
  storePurchases.get(receipt.purchaseToken).entitlement = entitlement;
}

describe('validUntil', () => {
  test('is the expiry of a subscription that ends within the TTL', async () => {
    const monthly = buildMonthly(2);
    await checkEntitlement(userId, createPurchase(monthly));
    expect((await readEntitlementDocument(userId)).validUntil).toBe(monthly.plusExpiresAt);
  });

  test('is limited to the TTL for a lifetime purchase', async () => {
    const startedAt = Date.now();
    await checkEntitlement(userId, createPurchase(LIFETIME));
    const { validUntil } = await readEntitlementDocument(userId);
    expect(validUntil).toBeGreaterThanOrEqual(startedAt + ENTITLEMENT_TTL_MS);
    expect(validUntil).toBeLessThanOrEqual(Date.now() + ENTITLEMENT_TTL_MS);
  });

  test('is extended by a check without a receipt', async () => {
    await checkEntitlement(userId, createPurchase(LIFETIME));
    await getEntitlementRef(userId).update({ validUntil: 0 });
    await checkEntitlement(userId);
    expect((await readEntitlementDocument(userId)).validUntil).toBeGreaterThan(Date.now());
  });
});

describe.each([
  ['with', true],
  ['without', false],
])('a check %s the receipt', (_description, hasReceipt) => {
  let receipt;

  beforeEach(async () => {
    receipt = createPurchase(buildMonthly(2));
    await checkEntitlement(userId, receipt);
  });

  const repeatCheck = () => checkEntitlement(userId, hasReceipt ? receipt : undefined);

  test('revokes Plus after a refund', async () => {
    storePurchases.delete(receipt.purchaseToken);
    expect(await repeatCheck()).toStrictEqual(FREE);
    expect(await readEntitlementDocument(userId)).not.toHaveProperty('validUntil');
  });

  test('restores Plus when a lapsed subscription renews', async () => {
    setStoreEntitlement(receipt, buildMonthly(-1));
    expect(await repeatCheck()).toStrictEqual(FREE);
    const renewed = buildMonthly(30);
    setStoreEntitlement(receipt, renewed);
    expect(await repeatCheck()).toStrictEqual(renewed);
  });

  test('fails without changing the entitlement during a store outage', async () => {
    const expected = await readEntitlementDocument(userId);
    readReceipt.mockRejectedValue(new Error('HTTP 503'));
    await expect(repeatCheck()).rejects.toMatchObject({ code: 'unavailable' });
    expect(await readEntitlementDocument(userId)).toEqual(expected);
  });
});

describe('two purchases', () => {
  test('a lifetime purchase supersedes a subscription', async () => {
    await checkEntitlement(userId, createPurchase(buildMonthly(30)));
    expect(await checkEntitlement(userId, createPurchase(LIFETIME))).toStrictEqual(LIFETIME);
    expect(await readEntitlementDocument(userId)).not.toHaveProperty('plusExpiresAt');
  });

  test('a subscription does not supersede a lifetime purchase', async () => {
    await checkEntitlement(userId, createPurchase(LIFETIME));
    expect(await checkEntitlement(userId, createPurchase(buildMonthly(30)))).toStrictEqual(
      LIFETIME,
    );
  });

  test('the account keeps Plus when another account takes its superseded purchase', async () => {
    const supersededReceipt = createPurchase(buildMonthly(30));
    await checkEntitlement(userId, supersededReceipt);
    await checkEntitlement(userId, createPurchase(LIFETIME));
    await checkEntitlement(await createUser(), supersededReceipt);
    expect(await checkEntitlement(userId)).toStrictEqual(LIFETIME);
  });
});

describe('one purchase', () => {
  let receipt;
  let otherUserId;

  beforeEach(async () => {
    receipt = createPurchase(buildMonthly(30));
    otherUserId = await createUser();
    await checkEntitlement(userId, receipt);
  });

  const createReplacement = (entitlement) =>
    createPurchase(entitlement, { replacedId: receipt.purchaseToken });

  test('moves with a different receipt for the same purchase id', async () => {
    await checkEntitlement(
      otherUserId,
      createPurchase(buildMonthly(60), { id: receipt.purchaseToken }),
    );
    expect(await readEntitlementDocument(userId)).toEqual(FREE);
  });

  test('moves with the purchase that replaces it', async () => {
    await checkEntitlement(otherUserId, createReplacement(buildMonthly(30)));
    expect(await readEntitlementDocument(userId)).toEqual(FREE);
  });

  test('grants nothing once it is replaced', async () => {
    await checkEntitlement(otherUserId, createReplacement(buildMonthly(30)));
    expect(await checkEntitlement(userId, receipt)).toStrictEqual(FREE);
    expect(await checkEntitlement(undefined, receipt)).toStrictEqual(FREE);
  });

  test('is superseded by a replacement that expires earlier', async () => {
    const replacement = buildMonthly(10);
    await checkEntitlement(userId, createReplacement(replacement));
    expect(await checkEntitlement(userId, receipt)).toStrictEqual(replacement);
  });

  test('is not granted again by a check that started before it moved', async () => {
    runDuringLookup(() => checkEntitlement(otherUserId, receipt));
    expect(await checkEntitlement(userId)).toStrictEqual(FREE);
    expect(await readEntitlementDocument(userId)).toEqual(FREE);
  });
});

test('a disabled user is rejected', async () => {
  await getAuth().updateUser(userId, { disabled: true });
  await expect(checkEntitlement(userId)).rejects.toMatchObject({ code: 'unauthenticated' });
});
