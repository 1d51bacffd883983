import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { initializeFirebase } from '../mobile/src/services/firebase/initializeFirebase';
import { checkEntitlement, signUp } from '../mobile/src/services/firebase/requests';
import { connectEmulators, EMULATOR_OPTIONS } from './standIns/emulators';
import { createStandInReceipt } from './standIns/receipts';
import { TEST_LOGINS } from './testLogins';

/** Signs up and buys Plus through the app's own requests. The emulators must be running. */
export async function seedTestLogins(): Promise<void> {
  const clients = initializeFirebase(EMULATOR_OPTIONS, inMemoryPersistence);
  connectEmulators(clients, '127.0.0.1');
  for (const { email, password, hasPlus } of TEST_LOGINS) {
    await signUp(clients, email, password);
    if (hasPlus) await checkEntitlement(clients, createStandInReceipt('plusLifetime'));
  }
  await deleteApp(clients.auth.app);
}
