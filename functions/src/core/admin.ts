import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

// Started on first use, so that the operator command can choose the project first.
const app = () =>
  getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();

export const firestore = () => getFirestore(app());
export const auth = () => getAuth(app());

/** True only for a `demo-` project on the emulators, which no real data can be in. */
export const onEmulator = () =>
  Boolean(
    process.env.FIRESTORE_EMULATOR_HOST &&
    process.env.GCLOUD_PROJECT?.startsWith('demo-'),
  );
