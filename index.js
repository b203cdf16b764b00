import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { listenForNoticeTaps } from './src/services/notices/noticeDisplay';

listenForNoticeTaps();
AppRegistry.registerComponent(name, () => App);
