import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { PhoneShell } from './PhoneShell';

AppRegistry.registerComponent(appName, () => PhoneShell);
