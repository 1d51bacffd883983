import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../mobile/src/services/firebase/initializeFirebase';

export const EMULATOR_OPTIONS: FirebaseOptions = { projectId: 'demo-tsumoru', apiKey: 'demo' };

/** The ports are those of test/emulators/firebase.json. */
export function connectEmulators(clients: FirebaseClients, host: string): FirebaseClients {
  connectAuthEmulator(clients.auth, `http://${host}:9099`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, 8080);
  connectFunctionsEmulator(clients.functions, host, 5001);
  return clients;
}
