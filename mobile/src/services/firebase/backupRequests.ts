import type { RecordBatch } from '@tsumoru/domain/merge';
import { epochSchema, type AccountEpoch, type CollectionName } from '@tsumoru/schema';
import {
  collection as getCollection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  writeBatch,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import type { BackupPage } from '../cloud';
import { fromDocumentFields, toDocumentFields } from './cloudDocuments';
import type { FirebaseClients } from './initializeFirebase';

const PAGE_SIZE = 1000;

/** `syncedAt` is the request time, so a slow write can become visible after a later one. */
const COMMIT_DELAY_SECONDS = 10;

/** The format is `<seconds>/<nanoseconds>[/<document id>]`. */
function createCursor(lastDocument: QueryDocumentSnapshot, isLastPage: boolean): string {
  const { seconds, nanoseconds } = lastDocument.get('syncedAt') as Timestamp;
  const isRecent = Timestamp.now().seconds - seconds < COMMIT_DELAY_SECONDS;
  if (isLastPage && isRecent) return `${seconds - COMMIT_DELAY_SECONDS}/0`;
  return `${seconds}/${nanoseconds}/${lastDocument.id}`;
}

function parseCursor(cursor: string) {
  const [seconds, nanoseconds, ...documentIds] = cursor.split('/');
  return startAfter(new Timestamp(Number(seconds), Number(nanoseconds)), ...documentIds);
}

export async function fetchEpoch({ firestore }: FirebaseClients, userId: string): Promise<number> {
  const entitlement = await getDoc(doc(firestore, 'entitlements', userId));
  return epochSchema.parse(entitlement.get('epoch') ?? 0);
}

export async function downloadPage(
  { firestore }: FirebaseClients,
  userId: string,
  collection: CollectionName,
  cursor?: string,
): Promise<BackupPage> {
  const { docs } = await getDocs(
    query(
      getCollection(firestore, 'users', userId, collection),
      orderBy('syncedAt'),
      orderBy(documentId()),
      ...(cursor ? [parseCursor(cursor)] : []),
      limit(PAGE_SIZE),
    ),
  );
  const lastDocument = docs.at(-1);
  const hasMore = docs.length === PAGE_SIZE;
  return {
    batch: {
      collection,
      versions: docs.map((document) => fromDocumentFields(collection, document.data())),
    },
    cursor: lastDocument ? createCursor(lastDocument, !hasMore) : cursor,
    hasMore,
  };
}

export async function uploadBatch(
  { firestore }: FirebaseClients,
  { userId, epoch }: AccountEpoch,
  { collection, versions }: RecordBatch,
): Promise<void> {
  const batch = writeBatch(firestore);
  for (const version of versions) {
    batch.set(doc(firestore, 'users', userId, collection, version.id), {
      ...toDocumentFields(version, epoch),
      syncedAt: serverTimestamp(),
    });
  }
  await batch.commit();
}
