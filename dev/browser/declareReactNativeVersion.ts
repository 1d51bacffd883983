import { Platform } from 'react-native';

// gifted-charts reads this at import. From 0.87 it needs no native gradient module.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });
