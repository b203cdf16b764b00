import { randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { deleteApp, getApps } from 'firebase-admin/app';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('These tests need the emulators: run `npm run backend`.');
}

// Each test file has an empty database of its own, so it can move the clock freely.
process.env.GCLOUD_PROJECT = `demo-${randomUUID().slice(0, 8)}`;

// `npm test` afterwards asks the emulator which indexes and rules each project used.
if (process.env.PROJECTS_FILE) {
  appendFileSync(process.env.PROJECTS_FILE, `${process.env.GCLOUD_PROJECT}\n`);
}

afterAll(() => Promise.all(getApps().map(deleteApp)));
