import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { startCrashReports } from './src/services/crashReports/crashReports';
import { listenForNoticeTaps } from './src/services/notices/noticeDisplay';

startCrashReports();
listenForNoticeTaps();
// Required late, so that an error while the app's modules load is reported too.
AppRegistry.registerComponent(name, () => require('./App').default);
