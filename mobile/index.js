// Must be first: uuid needs `crypto.getRandomValues`, which Hermes does not implement.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { registerNotificationHandlers } from './src/services/phone/notifications';
import { phoneServices } from './src/services/phone/phoneServices';

function Root() {
  return <App services={phoneServices} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => Root);
