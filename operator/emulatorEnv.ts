export const HOST = '127.0.0.1';

export const DEMO_PROJECT = 'demo-telecom';

export const DEMO_PORTS = {
  web: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
};

/** The environment that points Firebase's server libraries, tests and builds at the emulators. */
export const emulatorEnv = ({
  web,
  auth,
  firestore,
  functions,
}: typeof DEMO_PORTS) => ({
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
