import { HOST, type Ports } from './ports';

export const DEMO_PROJECT = 'demo-telecom';

/** The environment that points Firebase's server libraries, tests and builds at the emulators. */
export const emulatorEnv = ({
  web,
  auth,
  firestore,
  functions,
}: Pick<Ports, 'web' | 'auth' | 'firestore' | 'functions'>) => ({
  GCLOUD_PROJECT: DEMO_PROJECT,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${firestore}`,
  EMULATOR_PORTS: JSON.stringify({ auth, firestore, functions }),
  WEB_URL: `http://${HOST}:${web}`,
  // Google's libraries otherwise look for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${HOST}:${auth}`,
  NO_UPDATE_NOTIFIER: '1',
});
