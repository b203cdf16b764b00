import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';
import { Platform } from 'react-native';
import { emulators } from '../../config/backend';
import { onForeground, watchConnection } from '../deviceEvents';
import { app } from './app';

export const firestore = getFirestore(app);

if (emulators) {
  connectFirestoreEmulator(
    firestore,
    emulators.host,
    emulators.ports.firestore,
  );
}

const reconnect = () =>
  disableNetwork(firestore).then(() => enableNetwork(firestore));

// The SDK notices these two moments only in a browser. On a phone it would keep
// a dead connection, or wait out a back-off of up to a minute.
if (Platform.OS !== 'web') {
  let wasConnected = true;
  onForeground(reconnect);
  watchConnection(connected => {
    if (connected && !wasConnected) {
      reconnect();
    }
    wasConnected = connected;
  });
}
