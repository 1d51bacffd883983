import { applyChange } from '@tsumoru/domain/applyChange';
import { splitIntoChunks } from '@tsumoru/domain/collections';
import { mergeBatch, type RecordBatch } from '@tsumoru/domain/merge';
import { findNextRepair, listRetainedSubjects } from '@tsumoru/domain/repairs';
import { SHARD_CAPACITY } from '@tsumoru/domain/table';
import { COLLECTION_NAMES, type CollectionName } from '@tsumoru/schema';
import { extendRepeatRules } from '../actions/plans';
import { getActiveLink, updateLink, waitUntilStored, type SyncSession } from './syncSession';

/** Subjects come last, so a subject's deletion is judged after the deletions of its records. */
const UPDATE_ORDER: CollectionName[] = [
  ...COLLECTION_NAMES.filter((name) => name !== 'subjects'),
  'subjects',
];

/** Merges in chunks that each fit one journal entry. */
async function mergePage(
  session: SyncSession,
  { collection, versions }: RecordBatch,
): Promise<void> {
  const { store } = session;
  const preferRemote = getActiveLink(session).stage === 'restore' && collection === 'profile';
  for (const chunk of splitIntoChunks(versions, SHARD_CAPACITY)) {
    const batch = { collection, versions: chunk };
    const subjects = listRetainedSubjects(store.getState(), batch);
    const merged = mergeBatch(store.getState(), batch, preferRemote);
    store.replaceData(applyChange(merged, { derive: { subjects } }, store.now()));
    await waitUntilStored(session);
  }
}

async function applyRepairs(session: SyncSession): Promise<void> {
  const { store } = session;
  for (
    let repair = findNextRepair(store.getState());
    repair;
    repair = findNextRepair(store.getState())
  ) {
    store.commit(repair);
    await waitUntilStored(session);
  }
  extendRepeatRules(store);
}

/** Downloads and merges what changed since the stored cursors. An interrupted run resumes. */
export async function downloadChanges(session: SyncSession): Promise<void> {
  const { store, service, target } = session;
  const isFirstRestore = getActiveLink(session).stage === 'restore';
  let recordCount = 0;

  for (const collection of isFirstRestore ? COLLECTION_NAMES : UPDATE_ORDER) {
    let hasMore = true;
    while (hasMore) {
      const { cursors } = getActiveLink(session);
      const page = await service.downloadPage(target.userId, collection, cursors[collection]);
      await mergePage(session, page.batch);
      if (page.cursor !== cursors[collection]) {
        updateLink(session, { cursors: { ...cursors, [collection]: page.cursor } });
      }
      recordCount += page.batch.versions.length;
      if (isFirstRestore && recordCount > 0)
        store.setSession({ syncStatus: { type: 'restoring', recordCount } });
      hasMore = page.hasMore;
    }
  }

  await applyRepairs(session);
  if (isFirstRestore) updateLink(session, { stage: 'synced' });
}
