import { getProfile } from '@tsumoru/domain/data';
import { findRow, listRows } from '@tsumoru/domain/table';
import { createMemoryCloud, createSignedInPhone } from '../../../../test/unit/memoryCloud';
import {
  buildLog,
  buildProfile,
  buildSubject,
  buildTextbook,
  ENGLISH,
} from '../../../../test/unit/records';
import { CloudError } from '../../services/cloud';
import { deleteAllData, resolveSyncConflict, setAccount } from '../actions/account';
import { commitLog } from '../actions/logs';
import { updateProfile } from '../actions/settings';
import { removeSubject } from '../actions/subjects';
import { saveTextbook } from '../actions/textbooks';
import { selectIsBackupPending } from '../state';
import { syncWithCloud } from './syncWithCloud';

const offlineServices = {
  network: { isOnline: async () => false },
  files: { deleteCachedFiles: async () => {} },
};
const textbook = buildTextbook({ id: 'book' });

let cloud, store;

const countLogs = (phoneStore) => listRows(phoneStore.getState().logs).length;

async function syncInOrder(...stores) {
  for (const phoneStore of stores) await syncWithCloud(phoneStore, cloud, 'full');
}

/** A cloud that calls `listener` while each request of `methodName` is in flight. */
function interceptRequests(methodName, listener) {
  return {
    ...cloud,
    async [methodName](...args) {
      const response = await cloud[methodName](...args);
      await listener(...args);
      return response;
    },
  };
}

async function createSecondPhone() {
  const phone = await createSignedInPhone();
  await syncInOrder(phone.store);
  phone.clock.advanceBy(1000);
  return phone.store;
}

beforeEach(async () => {
  cloud = createMemoryCloud();
  const logs = Array.from({ length: 500 }, () => buildLog());
  ({ store } = await createSignedInPhone({
    logs,
    textbooks: [textbook],
    profile: [buildProfile({ stage: 'examPrep' })],
  }));
  await syncInOrder(store);
});

describe('a new phone with its own Math and one log', () => {
  let newStore;

  beforeEach(async () => {
    const phone = await createSignedInPhone({
      subjects: [buildSubject({ id: 'new-math' })],
      logs: [buildLog({ subjectId: 'new-math' })],
    });
    newStore = phone.store;
    phone.clock.advanceBy(1000);
    updateProfile(newStore, { stage: 'middle' });
    await syncInOrder(newStore);
  });

  test('ends with 501 logs on both sides', () => {
    expect([countLogs(newStore), cloud.listRecords('logs').length]).toEqual([501, 501]);
  });

  test('has every log under one Math', () => {
    expect(new Set(cloud.listRecords('logs').map((log) => log.subjectId))).toEqual(
      new Set(['math']),
    );
    expect(
      cloud
        .listRecords('subjects')
        .map((subject) => subject.name)
        .sort(),
    ).toEqual(['English', 'Math']);
  });

  test('takes the cloud profile although its own is newer', () => {
    expect(getProfile(newStore.getState()).stage).toBe('examPrep');
  });
});

test('a free student restores but does not upload', async () => {
  const phone = await createSignedInPhone({ logs: [buildLog()] }, 'free');
  await syncInOrder(phone.store);
  expect([countLogs(phone.store), cloud.listRecords('logs').length]).toEqual([501, 500]);
});

test('one new log uploads only the records it changed', async () => {
  const uploadedIds = [];
  commitLog(store, buildLog({ id: 'new', textbookId: 'book', pageTo: 5 }));
  await syncWithCloud(
    store,
    interceptRequests('upload', (_target, batch) =>
      uploadedIds.push(...batch.versions.map(({ id }) => id)),
    ),
    'upload',
  );
  expect(uploadedIds).toEqual(['new', 'book']);
});

test('an edit made during an upload stays pending', async () => {
  commitLog(store, buildLog({ id: 'new' }));
  await syncWithCloud(
    store,
    interceptRequests('upload', () => commitLog(store, buildLog({ id: 'new', minutes: 5 }))),
    'upload',
  );
  expect(selectIsBackupPending(store.getState())).toBe(true);
});

test('a refused record does not block the rest of its batch', async () => {
  for (const id of ['a', 'b', 'refused', 'c']) commitLog(store, buildLog({ id }));
  const upload = (target, batch) =>
    batch.versions.some(({ id }) => id === 'refused')
      ? Promise.reject(new CloudError('refused'))
      : cloud.upload(target, batch);
  await syncWithCloud(store, { ...cloud, upload }, 'upload');
  expect(listRows(store.getState().outbox).map(({ id }) => id)).toEqual(['refused']);
});

test('textbook progress is recomputed when a rename elsewhere outranks it', async () => {
  const otherStore = await createSecondPhone();
  commitLog(store, buildLog({ textbookId: 'book', pageTo: 80 }));
  saveTextbook(otherStore, { ...textbook, title: 'Renamed' });
  await syncInOrder(otherStore, store);
  expect(cloud.listRecords('textbooks')).toMatchObject([{ title: 'Renamed', current: 80 }]);
});

test('logging pages does not revert an earlier edit of the textbook on another phone', async () => {
  const otherStore = await createSecondPhone();
  saveTextbook(store, { ...textbook, total: 500 });
  commitLog(otherStore, buildLog({ textbookId: 'book', pageTo: 10 }));
  await syncInOrder(store, otherStore);
  expect(cloud.listRecords('textbooks')).toMatchObject([{ total: 500, current: 10 }]);
});

test('a subject deleted elsewhere is archived if this phone has logged to it', async () => {
  const otherStore = await createSecondPhone();
  removeSubject(otherStore, ENGLISH);
  commitLog(store, buildLog({ subjectId: 'english' }));
  await syncInOrder(otherStore, store, otherStore);
  expect(findRow(otherStore.getState().subjects, 'english').archived).toBe(true);
});

test('signing in to another account asks before it syncs', async () => {
  setAccount(store, { userId: 'other-user', email: '' });
  await syncInOrder(store);
  expect(store.getState().syncStatus).toMatchObject({ type: 'conflict', cause: 'otherAccount' });
});

describe('"Delete all data" while offline', () => {
  test('empties the cloud at the next sync instead of restoring', async () => {
    await deleteAllData(store, offlineServices);
    await syncInOrder(store);
    expect([countLogs(store), cloud.listRecords('logs').length]).toEqual([0, 0]);
  });

  test('discards a download that was in flight', async () => {
    const phone = await createSignedInPhone();
    const service = interceptRequests(
      'downloadPage',
      (_userId, collection) => collection === 'logs' && deleteAllData(phone.store, offlineServices),
    );
    await syncWithCloud(phone.store, service, 'full');
    expect(countLogs(phone.store)).toBe(0);
  });

  test('is not applied to another account', async () => {
    await deleteAllData(store, offlineServices);
    setAccount(store, { userId: 'other-user', email: '' });
    await syncInOrder(store);
    expect(cloud.listRecords('logs')).toHaveLength(500);
  });

  test('removes quarantined values and every record from storage', async () => {
    const phone = await createSignedInPhone({ logs: [buildLog()] });
    phone.storage.values.set('tsumoru:logs:2026-01:0', 'unreadable');
    await phone.store.load();
    await deleteAllData(phone.store, offlineServices);
    await phone.store.flush();
    expect([...phone.storage.values.keys()].sort()).toEqual([
      'tsumoru:backup',
      'tsumoru:format',
      'tsumoru:plus',
    ]);
  });
});

describe('after "Delete all data" on another phone', () => {
  beforeEach(async () => {
    await cloud.deleteAll({ epoch: 0 });
    commitLog(store, buildLog());
    await syncWithCloud(store, cloud, 'upload');
  });

  test('nothing is uploaded before the student chooses', () => {
    expect(cloud.listRecords('logs')).toEqual([]);
  });

  test.each([
    ['merge', 501],
    ['replace', 0],
  ])('choosing %s leaves %i logs on both sides', async (choice, expectedCount) => {
    resolveSyncConflict(store, choice);
    await syncInOrder(store);
    expect([countLogs(store), cloud.listRecords('logs').length]).toEqual([
      expectedCount,
      expectedCount,
    ]);
  });
});
