import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, relative } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { watchFunctions } from './bundleFunctions';
import { DEMO_PROJECT, emulatorEnv } from '../../operator/emulatorEnv';
import { HOST, type Ports } from './ports';
import { fail, SetupError } from './programs';
import { argsToKeepData, keepSaving } from './savedData';
import { serveFunctions } from './serveFunctions';
import { spawnCli } from './spawnCli';

const FUNCTIONS_SETTINGS = {
  FUNCTIONS_DISCOVERY_TIMEOUT: '90',
  // Each call or trigger under way takes a process, and the default allows 50.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
};

interface Options {
  /** The working folder, which gets the log. */
  folder: string;
  ports: Ports;
  /** Loads the data saved in the working folder, and keeps saving it there. */
  keepData?: boolean;
  functionsEntry?: string;
}

function firebaseConfig(ports: Ports, source: string) {
  const at = (name: keyof Ports) => ({ host: HOST, port: ports[name] });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source },
    emulators: {
      auth: at('auth'),
      firestore: { ...at('firestore'), websocketPort: ports.websocket },
      functions: at('functionsPool'),
      hub: at('hub'),
      logging: at('logging'),
      eventarc: at('eventarc'),
      tasks: at('tasks'),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

async function layOut({ folder, ports, functionsEntry }: Options) {
  // The emulator sees no edit in a folder whose name starts with a dot.
  const source = `dist/emulated/${basename(folder)}`;
  [folder, source].forEach(one => mkdirSync(one, { recursive: true }));
  copyFileSync('firestore.rules', `${folder}/firestore.rules`);
  copyFileSync('functions/package.json', `${source}/package.json`);
  writeFileSync(
    `${folder}/firebase.json`,
    JSON.stringify(firebaseConfig(ports, relative(folder, source))),
  );
  await watchFunctions(source, functionsEntry);
}

/** Undefined until the hub answers and has started Firestore's emulator. */
const javaPid = (hubUrl: string): Promise<number | undefined> =>
  fetch(`${hubUrl}/emulators`)
    .then(async response => (await response.json()).firestore?.pid)
    .catch(() => undefined);

/** Starts the Auth, Firestore and Functions emulators, until the script ends. Gives their environment. */
export async function startEmulators(options: Options) {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError(
      'The Firestore emulator needs Java: install a JRE, version 17 or later, and try again.',
    );
  }
  await layOut(options);

  const { folder, ports, keepData } = options;
  const env = emulatorEnv(ports);
  const log = `${folder}/emulators.log`;
  const hubUrl = `http://${HOST}:${ports.hub}`;
  const cli = spawnCli(
    [
      ...['emulators:start', '--only', 'auth,firestore,functions'],
      ...['--project', DEMO_PROJECT],
      ...(keepData ? argsToKeepData(folder) : []),
    ],
    { cwd: folder, env: { ...env, ...FUNCTIONS_SETTINGS }, log },
  );
  let running = true;
  const exited = cli.exited.then(() => (running = false));

  let java: number | undefined;
  while (running) {
    const printed = readFileSync(log, 'utf8');
    if (!java && (java = await javaPid(hubUrl))) {
      cli.adoptJava(java);
    }
    if (printed.includes('Failed to load function definition')) {
      break;
    }
    if (printed.includes('All emulators ready')) {
      exited.then(() =>
        fail(new SetupError(`The emulators stopped: see ${log}.`)),
      );
      if (keepData) {
        keepSaving(folder, hubUrl);
      }
      await serveFunctions(ports);
      return env;
    }
    await sleep(200);
  }
  throw new SetupError(`The emulators did not start: see ${log}.`);
}
