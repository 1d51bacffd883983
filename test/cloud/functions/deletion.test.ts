import { getAuth } from 'firebase-admin/auth';
import { DocumentReference, getFirestore, Transaction } from 'firebase-admin/firestore';
import { getBackupRef, getPurchaseRef } from '../../../backend/src/documents';
import {
  checkEntitlement,
  createPurchase,
  createUser,
  readEntitlementDocument,
  runCallable,
  runDuringLookup,
  setUpBackend,
} from '../support/inProcessBackend';

let userId;

setUpBackend();

beforeEach(async () => {
  userId = await createUser();
});

const deleteCloudData = () => runCallable('deleteCloudData', userId, { userId, epoch: 0 });
const deleteAccount = () => runCallable('deleteAccount', userId);
const getLogsRef = (ownerId) => getBackupRef(ownerId).collection('logs');

function seedLogs(ownerId, logCount) {
  const batch = getFirestore().batch();
  for (let index = 0; index < logCount; index++) batch.set(getLogsRef(ownerId).doc(), {});
  return batch.commit();
}

async function countLogs(ownerId) {
  return (await getLogsRef(ownerId).get()).size;
}

describe.each([
  ['deleteCloudData', deleteCloudData],
  ['deleteAccount', deleteAccount],
])('%s', (_name, runDeletion) => {
  test('deletes more than one page of documents', async () => {
    await seedLogs(userId, 501);
    await runDeletion();
    expect(await countLogs(userId)).toBe(0);
  });

  test('keeps the documents of other accounts', async () => {
    const otherUserId = await createUser();
    await Promise.all([seedLogs(userId, 1), seedLogs(otherUserId, 1)]);
    await runDeletion();
    expect(await countLogs(otherUserId)).toBe(1);
  });
});

describe('after deleteCloudData fails part way', () => {
  beforeEach(async () => {
    await seedLogs(userId, 2);
    jest.spyOn(Transaction.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Simulated crash');
    });
    await expect(deleteCloudData()).rejects.toThrow('Simulated crash');
  });

  test('writes stay blocked at the same epoch', async () => {
    expect(await readEntitlementDocument(userId)).toEqual({ isDeleting: true });
  });

  test('an entitlement check does not unblock writes', async () => {
    await checkEntitlement(userId, createPurchase({ plan: 'plusLifetime' }));
    expect((await readEntitlementDocument(userId)).isDeleting).toBe(true);
  });

  test('a retry completes the deletion', async () => {
    await deleteCloudData();
    expect(await countLogs(userId)).toBe(0);
    expect(await readEntitlementDocument(userId)).toEqual({ isDeleting: false, epoch: 1 });
  });
});

test('deleteCloudData keeps documents uploaded after a concurrent retry completed', async () => {
  jest.spyOn(DocumentReference.prototype, 'listCollections').mockImplementationOnce(async () => {
    await deleteCloudData();
    await seedLogs(userId, 1);
    return [getLogsRef(userId)];
  });
  await deleteCloudData();
  expect(await countLogs(userId)).toBe(1);
  expect(await readEntitlementDocument(userId)).toEqual({ isDeleting: false, epoch: 1 });
});

describe('deleteAccount with a purchase', () => {
  let receipt;

  beforeEach(async () => {
    receipt = createPurchase({ plan: 'plusLifetime' });
    await checkEntitlement(userId, receipt);
  });

  test('deletes the entitlement', async () => {
    await deleteAccount();
    expect(await readEntitlementDocument(userId)).toBeUndefined();
  });

  test('releases the purchase', async () => {
    const { purchaseHash } = await readEntitlementDocument(userId);
    await deleteAccount();
    expect((await getPurchaseRef(purchaseHash).get()).exists).toBe(false);
  });

  test('can be retried after a failure', async () => {
    jest.spyOn(getAuth(), 'deleteUser').mockRejectedValueOnce(new Error('Simulated crash'));
    await expect(deleteAccount()).rejects.toThrow('Simulated crash');
    await deleteAccount();
    await expect(getAuth().getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('leaves no entitlement when it overlaps a check', async () => {
    runDuringLookup(deleteAccount);
    await expect(checkEntitlement(userId, receipt)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(await readEntitlementDocument(userId)).toBeUndefined();
  });
});
