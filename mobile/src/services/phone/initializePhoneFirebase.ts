// React Native's `URL` accepts any text, so the Functions SDK would take the region for a domain.
import 'react-native-url-polyfill/auto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { initializeFirebase, type FirebaseClients } from '../firebase/initializeFirebase';

// Firebase's React Native build exports this function, but TypeScript resolves the web typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Import this module dynamically, so that launch does not evaluate Firebase. */
export function initializePhoneFirebase(options: FirebaseOptions): FirebaseClients {
  return initializeFirebase(options, getReactNativePersistence(AsyncStorage));
}
