import { SECOND_MS } from '@domain/time';
import { DEMO_PORTS, DEMO_PROJECT, emulatorEnv } from './emulatorEnv';
import { OperatorError } from './OperatorError';

const isFirestoreEmulator = (host?: string) =>
  fetch(`http://${host}/`, { signal: AbortSignal.timeout(10 * SECOND_MS) })
    .then(async response => (await response.text()).trim() === 'Ok')
    .catch(() => false);

/** Points Firebase's libraries at a project. A `demo-` one exists only on the emulators. */
export async function connect(project = DEMO_PROJECT) {
  process.env.GCLOUD_PROJECT = project;
  process.env.GOOGLE_CLOUD_PROJECT = project;
  // A project named there would come first.
  delete process.env.FIREBASE_CONFIG;
  if (!project.startsWith('demo-')) {
    return;
  }
  for (const [name, value] of Object.entries(emulatorEnv(DEMO_PORTS))) {
    process.env[name] ||= value;
  }
  // Firestore's client would retry a closed port for minutes.
  if (!(await isFirestoreEmulator(process.env.FIRESTORE_EMULATOR_HOST))) {
    throw new OperatorError(
      'The demo is not running: start it with `npm run demo`, or name a project with --project.',
    );
  }
}
