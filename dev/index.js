import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../app.json';
import { nativeAdapters } from '../src/platform/native/nativeAdapters';
import { PhoneShell } from './PhoneShell';

const adapters = {
  ...nativeAdapters,
  apiUrl: Config.DEV_API_URL || 'http://localhost:3000',
};

AppRegistry.registerComponent(appName, () => () => (
  <PhoneShell adapters={adapters} />
));
