// These tests send the app's own requests to the dev functions in the Functions emulator.
import { DAY_MS } from '@tsumoru/domain/days';
import { COLLECTION_NAMES, PRODUCT_IDS } from '@tsumoru/schema';
import { createStandInReceipt } from '../../../dev/standIns/receipts';
import { requestAccountDeletion } from '../../../mobile/src/services/firebase/callables';
import {
  checkEntitlement,
  deleteCloudData,
  downloadPage,
  fetchEpoch,
  signIn,
} from '../../../mobile/src/services/firebase/requests';
import {
  attemptBackup,
  closePhones,
  createPhone,
  createSignedInPhone,
} from '../support/appClients';

const FREE = { plan: 'free' };
const LIFETIME = { plan: 'plusLifetime' };
const FORGED_RECEIPT = {
  store: 'google',
  productId: PRODUCT_IDS.plusLifetime,
  purchaseToken: 'forged',
};
const EXPIRED_RECEIPT = createStandInReceipt('plusMonthly', Date.now() - DAY_MS);
const UNAUTHENTICATED = { code: 'functions/unauthenticated' };

let phone;
let receipt;

beforeEach(async () => {
  phone = await createSignedInPhone();
  receipt = createStandInReceipt('plusLifetime');
});

afterEach(closePhones);

const deleteAtEpoch = (epoch, caller = phone) =>
  deleteCloudData(caller, { userId: phone.userId, epoch });

async function countRecords() {
  const pages = await Promise.all(
    COLLECTION_NAMES.map((collection) => downloadPage(phone, phone.userId, collection)),
  );
  return pages.flatMap((page) => page.batch.versions).length;
}

describe('checkEntitlement', () => {
  test('verifies the receipt of a signed-out caller', async () => {
    expect(await checkEntitlement(createPhone(), receipt)).toEqual(LIFETIME);
  });

  test('returns the expiry of a subscription', async () => {
    const plusExpiresAt = Date.now() + DAY_MS;
    const entitlement = await checkEntitlement(
      phone,
      createStandInReceipt('plusMonthly', plusExpiresAt),
    );
    expect(entitlement).toEqual({ plan: 'plusMonthly', plusExpiresAt });
  });

  test('enables backup for a signed-in caller', async () => {
    await checkEntitlement(phone, receipt);
    expect(await attemptBackup(phone)).toBe('allowed');
  });

  test('rejects a malformed receipt', async () => {
    await expect(checkEntitlement(phone, { store: 'apple' })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  describe.each([
    ['no receipt', undefined],
    ['a forged receipt', FORGED_RECEIPT],
    ['an expired receipt', EXPIRED_RECEIPT],
  ])('with %s', (_description, invalidReceipt) => {
    test('a signed-out caller is free', async () => {
      expect(await checkEntitlement(createPhone(), invalidReceipt)).toEqual(FREE);
    });

    test('a free account stays free', async () => {
      expect(await checkEntitlement(phone, invalidReceipt)).toEqual(FREE);
      expect(await attemptBackup(phone)).toBe('denied');
    });

    test('a Plus account keeps Plus', async () => {
      await checkEntitlement(phone, receipt);
      expect(await checkEntitlement(phone, invalidReceipt)).toEqual(LIFETIME);
      expect(await attemptBackup(phone)).toBe('allowed');
    });
  });

  test('moves a purchase to the account that presented it last', async () => {
    const otherPhone = await createSignedInPhone();
    await checkEntitlement(phone, receipt);
    await checkEntitlement(otherPhone, receipt);
    expect(await attemptBackup(otherPhone)).toBe('allowed');
    expect(await attemptBackup(phone)).toBe('denied');
    expect(await checkEntitlement(phone)).toEqual(FREE);
  });

  test('enables backup for one of two accounts that present a receipt concurrently', async () => {
    const phones = [phone, await createSignedInPhone()];
    await Promise.all(phones.map((caller) => checkEntitlement(caller, receipt)));
    const decisions = await Promise.all(phones.map((caller) => attemptBackup(caller)));
    expect(decisions.sort()).toEqual(['allowed', 'denied']);
  });

  test('leaves a purchase with its account after a signed-out check', async () => {
    await checkEntitlement(phone, receipt);
    await checkEntitlement(createPhone(), receipt);
    expect(await attemptBackup(phone)).toBe('allowed');
  });
});

describe('deleteCloudData', () => {
  beforeEach(async () => {
    await checkEntitlement(phone, receipt);
    await attemptBackup(phone);
  });

  test('deletes every collection', async () => {
    await Promise.all(COLLECTION_NAMES.map((collection) => attemptBackup(phone, { collection })));
    expect(await countRecords()).toBe(COLLECTION_NAMES.length);
    await deleteAtEpoch(0);
    expect(await countRecords()).toBe(0);
  });

  test('causes a late write with the old epoch to be denied', async () => {
    await deleteAtEpoch(0);
    expect(await attemptBackup(phone, { epoch: 0 })).toBe('denied');
  });

  test('allows backup at the next epoch', async () => {
    await deleteAtEpoch(0);
    expect(await attemptBackup(phone, { epoch: 1 })).toBe('allowed');
  });

  test('ignores a request for a stale epoch', async () => {
    await deleteAtEpoch(0);
    await attemptBackup(phone, { epoch: 1 });
    await deleteAtEpoch(0);
    expect(await countRecords()).toBe(1);
    expect(await fetchEpoch(phone, phone.userId)).toBe(1);
  });

  test('does not require Plus', async () => {
    await checkEntitlement(await createSignedInPhone(), receipt);
    await deleteAtEpoch(0);
    expect(await countRecords()).toBe(0);
  });

  test('keeps its epoch when the account loses and regains Plus', async () => {
    await deleteAtEpoch(0);
    await checkEntitlement(await createSignedInPhone(), receipt);
    await checkEntitlement(phone, receipt);
    expect(await fetchEpoch(phone, phone.userId)).toBe(1);
  });

  test.each([
    ['a signed-out caller', createPhone, 'functions/unauthenticated'],
    ['another user', createSignedInPhone, 'functions/permission-denied'],
  ])('rejects %s', async (_description, createCaller, code) => {
    await expect(deleteAtEpoch(0, await createCaller())).rejects.toMatchObject({ code });
    expect(await countRecords()).toBe(1);
  });
});

test('deleteAccount rejects a signed-out caller', async () => {
  await expect(requestAccountDeletion(createPhone())).rejects.toMatchObject(UNAUTHENTICATED);
});

describe('after deleteAccount', () => {
  beforeEach(async () => {
    await checkEntitlement(phone, receipt);
    await attemptBackup(phone);
    await requestAccountDeletion(phone);
  });

  test('the backup is empty', async () => {
    expect(await countRecords()).toBe(0);
  });

  test('sign-in fails', async () => {
    await expect(signIn(createPhone(), phone.email, phone.password)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('the unexpired ID token cannot write a backup', async () => {
    expect(await attemptBackup(phone)).toBe('denied');
  });

  test.each([
    ['checkEntitlement', () => checkEntitlement(phone, receipt)],
    ['deleteCloudData', () => deleteAtEpoch(0)],
    ['deleteAccount', () => requestAccountDeletion(phone)],
  ])('%s rejects the unexpired ID token', async (_name, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject(UNAUTHENTICATED);
  });
});
