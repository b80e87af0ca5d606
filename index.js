import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from './app.json';
import { App } from './src/App';
import { parseApiUrl } from './src/platform/apiUrl';
import { nativeAdapters } from './src/platform/native/nativeAdapters';
import { unavailableBilling } from './src/platform/native/unavailableBilling';

const platform = {
  ...nativeAdapters,
  apiUrl: parseApiUrl(Config.API_URL),
  billing: unavailableBilling,
};

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
