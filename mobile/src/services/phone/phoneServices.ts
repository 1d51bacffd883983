import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { Appearance, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { firebaseOptions } from '../../config/firebase';
import type { CloudServices } from '../cloud';
import { createCloudServices } from '../firebase/createCloudServices';
import { systemClock } from '../systemClock';
import type { Services } from '../types';
import { fileSharing } from './fileSharing';
import { playHaptic } from './haptics';
import { network } from './network';
import { notifications } from './notifications';
import { AndroidDateTimePicker } from './picker/AndroidDateTimePicker';
import { IosDateTimePicker } from './picker/IosDateTimePicker';

function createPhoneCloud(options: FirebaseOptions): CloudServices {
  return createCloudServices(async () =>
    (await import('./initializePhoneFirebase')).initializePhoneFirebase(options),
  );
}

export const phoneServices: Services = {
  // The default export, because iOS never backs up a database from `createAsyncStorage`.
  storage: AsyncStorage,
  clock: systemClock,
  network,
  notifications,
  files: fileSharing,
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  playHaptic,
  hideSplash: () => void BootSplash.hide({ fade: true }),
  setSystemAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  cloud: firebaseOptions && createPhoneCloud(firebaseOptions),
};
