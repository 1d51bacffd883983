import type { AccountEpoch } from '@tsumoru/schema';
import {
  getFirestore,
  type CollectionReference,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { getBackupRef, getEntitlementRef, type EntitlementDocument } from './documents';

const PAGE_SIZE = 500;

/** Runs `update` in a transaction, or resolves to `undefined` if the account is not at `epoch`. */
function runAtEpoch<Result>(
  { userId, epoch }: AccountEpoch,
  update: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result | undefined> {
  return getFirestore().runTransaction(async (transaction) => {
    const account = (await transaction.get(getEntitlementRef(userId))).data();
    return (account?.epoch ?? 0) === epoch ? update(transaction) : undefined;
  });
}

async function updateEntitlement(target: AccountEpoch, fields: EntitlementDocument): Promise<void> {
  await runAtEpoch(target, (transaction) =>
    transaction.set(getEntitlementRef(target.userId), fields, { merge: true }),
  );
}

async function deleteCollection(
  target: AccountEpoch,
  collection: CollectionReference,
): Promise<void> {
  const firstPage = collection.select().limit(PAGE_SIZE);
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    cursor = await runAtEpoch(target, async (transaction) => {
      const { docs } = await transaction.get(cursor ? firstPage.startAfter(cursor) : firstPage);
      for (const document of docs) transaction.delete(document.ref);
      return docs.length === PAGE_SIZE ? docs.at(-1) : undefined;
    });
  } while (cursor);
}

/**
 * Blocks writes, deletes the backup and increments the epoch. Every step is conditional on
 * `target.epoch`, so a retry resumes the deletion. `recursiveDelete` has no such condition: a call
 * that overlaps its own retry would delete records uploaded at the next epoch.
 */
export async function deleteBackup(target: AccountEpoch): Promise<void> {
  await updateEntitlement(target, { isDeleting: true });
  for (const collection of await getBackupRef(target.userId).listCollections()) {
    await deleteCollection(target, collection);
  }
  await updateEntitlement(target, { isDeleting: false, epoch: target.epoch + 1 });
}
