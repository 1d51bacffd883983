import { splitIntoChunks } from '@tsumoru/domain/collections';
import { writeRows } from '@tsumoru/domain/data';
import { findVersions, isSameVersion } from '@tsumoru/domain/merge';
import { getPartition, listPartitionRows, listRows, type Row } from '@tsumoru/domain/table';
import { COLLECTION_NAMES, type CollectionName } from '@tsumoru/schema';
import { CloudError, getCloudErrorCode } from '../../services/cloud';
import { getActiveLink, updateLink, waitUntilStored, type SyncSession } from './syncSession';

const BATCH_SIZE = 500;
const ENQUEUE_CHUNK_SIZE = 5000;
/** More refused records than this means that the account is refused, not the records. */
const MAX_REFUSED_RECORD_COUNT = 3;

/** Textbooks come last, so another phone never sees moved-back progress before the log's edit. */
const UPLOAD_ORDER: CollectionName[] = [
  ...COLLECTION_NAMES.filter((name) => name !== 'textbooks'),
  'textbooks',
];

interface PendingBatch {
  collection: CollectionName;
  ids: string[];
}

export async function enqueueAllRecords(session: SyncSession): Promise<void> {
  const { store } = session;
  const state = store.getState();
  const entries = [
    ...COLLECTION_NAMES.flatMap((collection) =>
      listRows<Row>(state[collection]).map(({ id }) => ({ id, collection })),
    ),
    ...listRows(state.deletions).map(({ id, collection }) => ({ id, collection })),
  ];
  for (const chunk of splitIntoChunks(entries, ENQUEUE_CHUNK_SIZE)) {
    store.replaceData(writeRows(store.getState(), 'outbox', chunk));
    await waitUntilStored(session);
  }
  updateLink(session, { stage: 'restore' });
}

async function uploadBatch(session: SyncSession, { collection, ids }: PendingBatch): Promise<void> {
  const { store, service, target } = session;
  getActiveLink(session);
  const sentVersions = findVersions(store.getState(), collection, ids);
  await service.upload(target, { collection, versions: [...sentVersions.values()] });
  getActiveLink(session);

  // A record that was edited during the upload stays in the outbox.
  const currentVersions = findVersions(store.getState(), collection, ids);
  const settledIds = ids.filter((id) => {
    const sent = sentVersions.get(id);
    const current = currentVersions.get(id);
    return !sent || !current || isSameVersion(sent, current);
  });
  store.replaceData(writeRows(store.getState(), 'outbox', [], settledIds));
  await waitUntilStored(session);
}

/**
 * Uploads the outbox. With `splitsRefusedBatches`, a refused batch is halved until the refused
 * records are isolated, so the rest are still sent. Rejects if any record was refused.
 */
export async function uploadOutbox(
  session: SyncSession,
  splitsRefusedBatches: boolean,
): Promise<void> {
  const { store } = session;
  const { outbox } = store.getState();
  const totalCount = listRows(outbox).length;
  const queue = UPLOAD_ORDER.flatMap((collection) => {
    const unsentIds = listPartitionRows(getPartition(outbox, collection)).map(({ id }) => id);
    return splitIntoChunks(unsentIds, BATCH_SIZE).map((ids) => ({ collection, ids }));
  });
  let sentCount = 0;
  let refusedCount = 0;

  for (
    let batch = queue.shift();
    batch && refusedCount <= MAX_REFUSED_RECORD_COUNT;
    batch = queue.shift()
  ) {
    const { collection, ids } = batch;
    store.setSession({ syncStatus: { type: 'uploading', sentCount, totalCount } });
    try {
      await uploadBatch(session, batch);
      sentCount += ids.length;
    } catch (error) {
      if (!splitsRefusedBatches || getCloudErrorCode(error) !== 'refused') throw error;
      if (ids.length === 1) refusedCount++;
      else
        queue.unshift(
          ...splitIntoChunks(ids, Math.ceil(ids.length / 2)).map((half) => ({
            collection,
            ids: half,
          })),
        );
    }
  }

  if (refusedCount > 0) throw new CloudError('refused');
  updateLink(session, { lastBackupAt: store.now() });
}
