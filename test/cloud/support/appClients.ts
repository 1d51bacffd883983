import { randomUUID } from 'node:crypto';
import { FUNCTIONS_REGION } from '@tsumoru/schema';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { connectEmulators, EMULATOR_OPTIONS } from '../../../dev/standIns/emulators';
import { signUp, uploadBatch } from '../../../mobile/src/services/firebase/requests';
import { buildCompleteRecord } from './completeRecords';
import { getDecision } from './getDecision';

// The SDK logs every denied write.
setLogLevel('silent');

/** The Firebase clients of one signed-out phone. Named apps let several coexist in a process. */
export function createPhone() {
  const app = initializeApp(EMULATOR_OPTIONS, randomUUID());
  const clients = {
    auth: getAuth(app),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  return connectEmulators(clients, '127.0.0.1');
}

export async function createSignedInPhone() {
  const phone = createPhone();
  const password = randomUUID();
  return { ...phone, password, ...(await signUp(phone, `${randomUUID()}@example.com`, password)) };
}

export function closePhones() {
  return Promise.all(getApps().map(deleteApp));
}

/** Uploads one record, and resolves to `allowed` or `denied`. */
export function attemptBackup(phone, { epoch = 0, collection = 'logs' } = {}) {
  const batch = { collection, versions: [buildCompleteRecord(collection)] };
  return getDecision(uploadBatch(phone, { userId: phone.userId, epoch }, batch));
}
