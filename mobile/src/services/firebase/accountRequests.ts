import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type User,
} from 'firebase/auth';
import { CloudError, type Account } from '../cloud';
import { requestAccountDeletion } from './callables';
import type { FirebaseClients } from './initializeFirebase';
import { toCloudError } from './toCloudError';

function toAccount(user: User): Account {
  return { userId: user.uid, email: user.email ?? '' };
}

/** Waits for the auth-state listener's first report, which restores the persisted sign-in. */
export async function fetchAccount({ auth }: FirebaseClients): Promise<Account | null> {
  await auth.authStateReady();
  return auth.currentUser && toAccount(auth.currentUser);
}

export async function signUp(
  { auth }: FirebaseClients,
  email: string,
  password: string,
): Promise<Account> {
  return toAccount((await createUserWithEmailAndPassword(auth, email, password)).user);
}

export async function signIn(
  { auth }: FirebaseClients,
  email: string,
  password: string,
): Promise<Account> {
  return toAccount((await signInWithEmailAndPassword(auth, email, password)).user);
}

/** Resolves for an unknown address too, so the result does not reveal who has an account. */
export async function sendPasswordReset(
  { auth }: FirebaseClients,
  email: string,
  language: string,
): Promise<void> {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (toCloudError(error).code !== 'invalidCredentials') throw error;
  }
}

export async function deleteAccount(clients: FirebaseClients, password: string): Promise<void> {
  const user = clients.auth.currentUser;
  if (!user?.email) throw new CloudError('refused');
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  await requestAccountDeletion(clients);
  await clients.auth.signOut();
}
