import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { emulators, firebaseOptions } from '../../config/backend';
import { authPersistence } from './authPersistence';

// The console can share the app's origin; a name of its own keeps their sign-ins apart.
export const app = initializeApp(
  firebaseOptions,
  process.env.APP_NAME ?? 'app',
);

export const auth = initializeAuth(app, { persistence: authPersistence });

if (emulators) {
  connectAuthEmulator(
    auth,
    `http://${emulators.host}:${emulators.ports.auth}`,
    {
      disableWarnings: true,
    },
  );
}
