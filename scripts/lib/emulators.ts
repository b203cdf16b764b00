import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import {
  copyFileSync,
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { bundleFunctions } from './bundleFunctions';
import { DEMO_PROJECT, emulatorEnv } from './emulatorEnv';
import { HOST, type Ports } from './ports';
import { beforeExit, fail, findOnPath, SetupError } from './programs';

// As a devDependency it would shadow an installed one, and download the emulator again.
const PINNED_CLI = ['npx', '--yes', 'firebase-tools@14.27.0'];

interface Options {
  /** The working folder, which gets the log. */
  folder: string;
  ports: Ports;
  /** Loads the data saved in the working folder, and saves it on the way out. */
  keepData?: boolean;
  functionsEntry?: string;
}

export const savedDataIn = (folder: string) => `${folder}/data`;

const LOADING = 'loading';

/**
 * Interrupted as they start, the emulators save what they have loaded so far.
 * So they load a copy, which stays until a start succeeds.
 */
function keepingData(folder: string) {
  const saving = ['--export-on-exit', savedDataIn('.')];
  const copy = `${folder}/${LOADING}`;
  if (!existsSync(savedDataIn(folder))) {
    return saving;
  }
  if (!existsSync(copy)) {
    cpSync(savedDataIn(folder), copy, { recursive: true });
  }
  return [...saving, '--import', LOADING];
}

function firebaseConfig(ports: Ports) {
  const at = (name: keyof Ports) => ({ host: HOST, port: ports[name] });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: at('auth'),
      firestore: { ...at('firestore'), websocketPort: ports.websocket },
      functions: at('functions'),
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
  mkdirSync(`${folder}/functions`, { recursive: true });
  for (const file of ['firestore.rules', 'functions/package.json']) {
    copyFileSync(file, `${folder}/${file}`);
  }
  writeFileSync(
    `${folder}/firebase.json`,
    JSON.stringify(firebaseConfig(ports)),
  );
  const bundler = await bundleFunctions(`${folder}/functions`, functionsEntry);
  await bundler.watch();
}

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
  // The CLI finds its siblings through the temporary folder; one each keeps runs apart.
  const TMPDIR = mkdtempSync(join(tmpdir(), 'emu-'));
  const [cli = '', ...args] = [
    ...(findOnPath('firebase') ? ['firebase'] : PINNED_CLI),
    ...['emulators:start', '--only', 'auth,firestore,functions'],
    ...['--project', DEMO_PROJECT],
    ...(keepData ? keepingData(folder) : []),
  ];
  const output = openSync(log, 'w');
  // In a group of its own it gets one interrupt, from us: a second would skip the export.
  const child = spawn(cli, args, {
    cwd: folder,
    detached: true,
    stdio: ['ignore', output, output],
    env: { ...process.env, ...env, TMPDIR, FUNCTIONS_DISCOVERY_TIMEOUT: '90' },
  });
  // The pipe closes however this script ends, so even a killed one stops the emulators.
  const stopper = spawn('sh', ['-c', `read _; kill -s INT -- -${child.pid}`], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  let running = true;
  let wanted = true;
  const exited = once(child, 'exit').then(() => (running = false));
  beforeExit(async () => {
    wanted = false;
    stopper.stdin.end();
    await exited;
    rmSync(TMPDIR, { recursive: true, force: true });
  });

  while (running) {
    const printed = readFileSync(log, 'utf8');
    if (printed.includes('Failed to load function definition')) {
      break;
    }
    if (printed.includes('All emulators ready')) {
      rmSync(`${folder}/${LOADING}`, { recursive: true, force: true });
      exited.then(
        () =>
          wanted && fail(new SetupError(`The emulators stopped: see ${log}.`)),
      );
      return env;
    }
    await sleep(200);
  }
  throw new SetupError(`The emulators did not start: see ${log}.`);
}
