import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createCloudServices } from '../../mobile/src/services/firebase/createCloudServices';
import { phoneServices } from '../../mobile/src/services/phone/phoneServices';
import type { Services } from '../../mobile/src/services/types';
import { PlaceholderAd } from '../standIns/PlaceholderAd';
import { createStandInPurchases } from '../standIns/purchases';
import { loggingPushChannel } from '../standIns/pushChannel';

export const devPhoneServices: Services = {
  ...phoneServices,
  cloud: createCloudServices(async () =>
    (await import('./createEmulatorClients')).createEmulatorClients(),
  ),
  purchases: createStandInPurchases(createAsyncStorage('stand-ins'), () => 'succeeds'),
  AdBanner: PlaceholderAd,
  push: loggingPushChannel,
};
