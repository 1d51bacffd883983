import { COLLECTION_NAMES } from '@tsumoru/schema';
import {
  collection as getCollection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';
import { buildCompleteRecord } from '../support/completeRecords';
import { getDecision } from '../support/getDecision';
import {
  createAccount,
  createClient,
  getRecordRef,
  PLUS_ENTITLEMENT,
  setUpRulesEnvironment,
  uploadVersions,
  writeAsServer,
} from '../support/rulesEnvironment';

const NO_ACCESS = {
  get: 'denied',
  list: 'denied',
  create: 'denied',
  update: 'denied',
  delete: 'denied',
};
const READ_ACCESS = { ...NO_ACCESS, get: 'allowed', list: 'allowed' };
const WRITE_ACCESS = { ...READ_ACCESS, create: 'allowed', update: 'allowed' };

setUpRulesEnvironment();

describe.each(COLLECTION_NAMES)('%s', (collection) => {
  const record = buildCompleteRecord(collection);

  async function getAccess(account) {
    const recordRef = getRecordRef(account, collection, record.id);
    const create = await getDecision(uploadVersions(account, collection, [record]));
    await writeAsServer(recordRef.path, record);
    return {
      create,
      get: await getDecision(getDoc(recordRef)),
      list: await getDecision(getDocs(recordRef.parent)),
      update: await getDecision(uploadVersions(account, collection, [record])),
      delete: await getDecision(deleteDoc(recordRef)),
    };
  }

  test('a signed-out client has no access', async () => {
    const { userId } = await createAccount(PLUS_ENTITLEMENT);
    expect(await getAccess({ userId, firestore: createClient() })).toEqual(NO_ACCESS);
  });

  test('another Plus user has no access', async () => {
    const { userId } = await createAccount(PLUS_ENTITLEMENT);
    const { firestore } = await createAccount(PLUS_ENTITLEMENT);
    expect(await getAccess({ userId, firestore })).toEqual(NO_ACCESS);
  });

  test('a Plus owner can do everything but delete', async () => {
    expect(await getAccess(await createAccount(PLUS_ENTITLEMENT))).toEqual(WRITE_ACCESS);
  });

  test.each([
    ['no entitlement', undefined],
    ['the free plan', { plan: 'free' }],
    ['lapsed Plus', { plan: 'plusMonthly', validUntil: Date.now() - 1000 }],
    ['a deletion in progress', { ...PLUS_ENTITLEMENT, isDeleting: true }],
  ])('an owner with %s can only read', async (_description, entitlement) => {
    expect(await getAccess(await createAccount(entitlement))).toEqual(READ_ACCESS);
  });

  test('entitlement fields in a record grant nothing', async () => {
    const upload = uploadVersions(await createAccount(), collection, [record], PLUS_ENTITLEMENT);
    expect(await getDecision(upload)).toBe('denied');
  });

  test.each([
    [1, 'denied'],
    [2, 'allowed'],
    [3, 'denied'],
    [undefined, 'denied'],
  ])('at epoch 2, a write with epoch %s is %s', async (epoch, expected) => {
    const account = await createAccount({ ...PLUS_ENTITLEMENT, epoch: 2 });
    expect(await getDecision(uploadVersions(account, collection, [record], { epoch }))).toBe(
      expected,
    );
  });
});

describe('entitlements', () => {
  test.each([
    ['an existing', PLUS_ENTITLEMENT],
    ['a missing', undefined],
  ])('the owner can read %s document', async (_description, entitlement) => {
    const { firestore, userId } = await createAccount(entitlement);
    expect((await getDoc(doc(firestore, 'entitlements', userId))).data()).toEqual(entitlement);
  });

  test.each([
    ['a signed-out client', undefined],
    ['another user', 'other-user'],
  ])('%s cannot read', async (_description, readerId) => {
    const { userId } = await createAccount(PLUS_ENTITLEMENT);
    const entitlementRef = doc(createClient(readerId), 'entitlements', userId);
    expect(await getDecision(getDoc(entitlementRef))).toBe('denied');
  });

  test.each([
    ['creating', undefined],
    ['updating', { plan: 'free' }],
  ])('the owner cannot gain Plus by %s the document', async (_description, entitlement) => {
    const { firestore, userId } = await createAccount(entitlement);
    const write = setDoc(doc(firestore, 'entitlements', userId), PLUS_ENTITLEMENT);
    expect(await getDecision(write)).toBe('denied');
  });

  test('the owner cannot reset the epoch by deleting the document', async () => {
    const { firestore, userId } = await createAccount({ epoch: 1 });
    expect(await getDecision(deleteDoc(doc(firestore, 'entitlements', userId)))).toBe('denied');
  });
});

describe('other paths', () => {
  let account;

  beforeAll(async () => {
    account = await createAccount(PLUS_ENTITLEMENT);
  });

  describe.each([
    'purchases/hash',
    'users/{userId}',
    'users/{userId}/notes/note',
    'users/{userId}/logs/log/logs/nested',
  ])('%s', (path) => {
    const getRef = () => doc(account.firestore, path.replace('{userId}', account.userId));

    test('cannot be read', async () => {
      expect(await getDecision(getDoc(getRef()))).toBe('denied');
    });

    test('cannot be written', async () => {
      expect(await getDecision(setDoc(getRef(), { userId: account.userId }))).toBe('denied');
    });
  });

  test('a deletion marker in an unknown collection is denied', async () => {
    const marker = { collection: 'notes', id: 'note', updatedAt: 1 };
    expect(await getDecision(uploadVersions(account, 'notes', [marker]))).toBe('denied');
  });

  test.each(['users', 'entitlements', 'purchases'])('%s cannot be listed', async (path) => {
    expect(await getDecision(getDocs(getCollection(account.firestore, path)))).toBe('denied');
  });

  test('a collection group query is denied', async () => {
    expect(await getDecision(getDocs(collectionGroup(account.firestore, 'logs')))).toBe('denied');
  });
});
