import type { FirebaseOptions } from 'firebase/app';
import settings from './firebase.json';

/** `undefined` until `firebase.json` is filled in. The app then runs without Plus or accounts. */
export const firebaseOptions: FirebaseOptions | undefined = settings.projectId
  ? settings
  : undefined;
