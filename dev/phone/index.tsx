// Must be first: uuid needs `crypto.getRandomValues`, which Hermes does not implement.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '../../mobile/App';
import { name as appName } from '../../mobile/app.json';
import { registerNotificationHandlers } from '../../mobile/src/services/phone/notifications';
import { devPhoneServices } from './services';

function Root() {
  return <App services={devPhoneServices} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
