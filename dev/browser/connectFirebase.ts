import { browserLocalPersistence } from 'firebase/auth';
import { initializeFirebase } from '../../mobile/src/services/firebase/initializeFirebase';
import { connectEmulators, EMULATOR_OPTIONS } from '../standIns/emulators';

export function connectFirebase() {
  return connectEmulators(
    initializeFirebase(EMULATOR_OPTIONS, browserLocalPersistence),
    '127.0.0.1',
  );
}
