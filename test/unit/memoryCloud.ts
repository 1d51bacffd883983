import { CloudError } from '../../mobile/src/services/cloud';
import {
  fromDocumentFields,
  toDocumentFields,
} from '../../mobile/src/services/firebase/cloudDocuments';
import { NOW } from './records';
import { createTestStore } from './store';

const PAGE_SIZE = 40;

/** One account's backup, with the epoch and version checks of the Firestore rules. */
export function createMemoryCloud() {
  const documents = new Map();
  let epoch = 0;
  let sequenceNumber = 0;

  function listDocuments(collection) {
    return [...documents.values()]
      .filter((document) => document.collection === collection)
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
  }

  return {
    listRecords: (collection) =>
      listDocuments(collection)
        .map(({ fields }) => fields)
        .filter((fields) => !fields.deleted),
    fetchEpoch: async () => epoch,
    async downloadPage(_userId, collection, cursor = '0') {
      const page = listDocuments(collection)
        .filter((document) => document.sequenceNumber > Number(cursor))
        .slice(0, PAGE_SIZE);
      return {
        batch: {
          collection,
          versions: page.map(({ fields }) => fromDocumentFields(collection, fields)),
        },
        cursor: String(page.at(-1)?.sequenceNumber ?? cursor),
        hasMore: page.length === PAGE_SIZE,
      };
    },
    async upload(target, { collection, versions }) {
      const hasOlderVersion = versions.some(
        ({ id, updatedAt }) => updatedAt < documents.get(id)?.fields.updatedAt,
      );
      if (target.epoch !== epoch || hasOlderVersion) throw new CloudError('refused');
      for (const version of versions) {
        const fields = JSON.parse(JSON.stringify(toDocumentFields(version, epoch)));
        documents.set(version.id, { collection, fields, sequenceNumber: ++sequenceNumber });
      }
    },
    async deleteAll(target) {
      if (target.epoch !== epoch) return;
      documents.clear();
      epoch++;
    },
  };
}

export function createSignedInPhone(records = {}, plan = 'plusLifetime') {
  return createTestStore(records, {
    plus: { isReceiptUnverified: false, lastCheck: { plan, checkedAt: NOW } },
    backup: { userId: 'user', pendingDeletions: [] },
  });
}
