import { useEffect } from 'react';
import { createCloudServices } from '../../mobile/src/services/firebase/createCloudServices';
import { systemClock } from '../../mobile/src/services/systemClock';
import type {
  AdBannerProps,
  FileSharing,
  Network,
  Services,
} from '../../mobile/src/services/types';
import { PlaceholderAd } from '../standIns/PlaceholderAd';
import { createStandInPurchases } from '../standIns/purchases';
import { loggingPushChannel } from '../standIns/pushChannel';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { getPreviewTime, useControls } from './controlsStore';
import { browserNotifications } from './notifications';
import { browserStorage, database } from './storage';

function isOnline(): boolean {
  return navigator.onLine && !useControls.getState().isOffline;
}

// The Offline control must also stop the requests that Firebase sends.
const sendRequest = window.fetch.bind(window);
window.fetch = (...request) =>
  isOnline() ? sendRequest(...request) : Promise.reject(new TypeError('Simulated offline'));

const network: Network = {
  isOnline: () => Promise.resolve(isOnline()),
  subscribe(listener) {
    const notify = () => listener(isOnline());
    const unsubscribe = useControls.subscribe(notify);
    window.addEventListener('online', notify);
    return () => {
      unsubscribe();
      window.removeEventListener('online', notify);
    };
  },
};

const downloads: FileSharing = {
  shareCsvFiles(files) {
    for (const { name, content } of files) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    }
    return Promise.resolve();
  },
  deleteCachedFiles: () => Promise.resolve(),
};

function BrowserAdBanner({ onLoadError }: AdBannerProps) {
  const doesAdFail = useControls((controls) => controls.doesAdFail);
  useEffect(() => {
    if (doesAdFail) onLoadError();
  }, [doesAdFail, onLoadError]);
  return <PlaceholderAd />;
}

export const browserServices: Services = {
  storage: browserStorage,
  clock: { ...systemClock, now: getPreviewTime },
  network,
  notifications: browserNotifications,
  files: downloads,
  DateTimePicker: BrowserDateTimePicker,
  getLocale: () => navigator.language,
  playHaptic: () => {},
  hideSplash: () => {},
  setSystemAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  cloud: createCloudServices(async () => (await import('./connectFirebase')).connectFirebase()),
  purchases: createStandInPurchases(database, () => useControls.getState().purchaseOutcome),
  AdBanner: BrowserAdBanner,
  push: loggingPushChannel,
};
