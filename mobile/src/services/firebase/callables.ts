import {
  DELETION_TIMEOUT_SECONDS,
  entitlementSchema,
  type AccountEpoch,
  type Entitlement,
  type Receipt,
} from '@tsumoru/schema';
import { httpsCallable } from 'firebase/functions';
import type { FirebaseClients } from './initializeFirebase';

const DELETION_OPTIONS = { timeout: DELETION_TIMEOUT_SECONDS * 1000 };

export async function checkEntitlement(
  { auth, functions }: FirebaseClients,
  receipt?: Receipt,
): Promise<Entitlement> {
  // The Functions SDK sends a call without credentials if the token cannot be refreshed, and the
  // server's answer for a signed-out caller would then downgrade a signed-in student.
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
  const response = await httpsCallable(functions, 'checkEntitlement')(receipt ? { receipt } : {});
  return entitlementSchema.parse(response.data);
}

export async function deleteCloudData(
  { functions }: FirebaseClients,
  target: AccountEpoch,
): Promise<void> {
  await httpsCallable(functions, 'deleteCloudData', DELETION_OPTIONS)(target);
}

export async function requestAccountDeletion({ functions }: FirebaseClients): Promise<void> {
  await httpsCallable(functions, 'deleteAccount', DELETION_OPTIONS)({});
}
