import { mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { checkFirestoreUse } from './firestoreUse/checkFirestoreUse';
import { browserOptions } from './lib/browser';
import { DEMO_PROJECT } from '../operator/emulatorEnv';
import { startEmulators } from './lib/emulators';
import { claimPorts } from './lib/ports';
import { run, script } from './lib/programs';
import { runInBackground } from './lib/runInBackground';

const FOLDER = '.run/test';
const PROJECTS_FILE = `${FOLDER}/projects.txt`;
// Each takes about a gigabyte.
const WORKERS = String(Math.min(4, Math.max(2, availableParallelism())));

// In a run this short, Java's optimising compiler costs more than it saves.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

script(async () => {
  // Says at once if there is no browser, and not after every other step.
  browserOptions();
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(PROJECTS_FILE, `${DEMO_PROJECT}\n`);

  // The other tests often wait for the emulators, and bundling fills those gaps.
  const finishReleaseChecks = runInBackground(
    ['playwright', 'test', '--config', 'release'],
    `${FOLDER}/release.log`,
  );
  const [env] = await Promise.all([
    startEmulators({ folder: FOLDER, ports: await claimPorts() }),
    run(['npm', 'run', 'lint']),
    run(['npm', 'run', 'types']),
  ]);
  await run(['jest', '--maxWorkers', WORKERS], { ...env, PROJECTS_FILE });
  await run(['playwright', 'test', '--workers', WORKERS], env);
  await checkFirestoreUse(env.FIRESTORE_EMULATOR_HOST, PROJECTS_FILE);
  await finishReleaseChecks();
});
