import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import { getBackupRef, getEntitlementRef } from './documents';
import { deleteEntitlement } from './entitlements';

/** Returns the caller's user id. An ID token outlives its user by up to an hour. */
export async function authenticateCaller({ auth }: CallableRequest<unknown>): Promise<string> {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token.');
  const [user] = (await getAuth().getUsers([{ uid: auth.uid }])).users;
  if (!user) {
    // An interrupted account deletion, or a check that overlapped one, leaves an entitlement.
    await deleteEntitlement(auth.uid);
    throw new HttpsError('unauthenticated', `User ${auth.uid} is deleted.`);
  }
  if (user.disabled) throw new HttpsError('unauthenticated', `User ${auth.uid} is disabled.`);
  return user.uid;
}

/** The backup is deleted before the Auth user, so the student can retry an interrupted call. */
export async function deleteUserAccount(userId: string): Promise<void> {
  await getEntitlementRef(userId).set({ isDeleting: true }, { merge: true });
  await getFirestore().recursiveDelete(getBackupRef(userId));
  await getAuth().deleteUser(userId);
  await deleteEntitlement(userId);
}
