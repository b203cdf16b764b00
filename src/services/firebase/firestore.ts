import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { emulators } from '../../config/backend';
import { app } from './app';

export const firestore = getFirestore(app);

if (emulators) {
  connectFirestoreEmulator(
    firestore,
    emulators.host,
    emulators.ports.firestore,
  );
}
