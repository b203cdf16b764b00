import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { Command } from 'commander';
import { SECOND_MS } from '@domain/time';
import { indexNames } from '../functions/src/desk/indexNames';
import { runDue } from '../functions/src/schedule/runDue';
import { connect } from '../operator/connect';
import { DEMO_PORTS } from '../operator/emulatorEnv';
import { loadDemo } from './demo/loadDemo';
import { forgetStandIn, runNetwork } from './demo/network';
import { welcomeText } from './demo/welcomeText';
import { startEmulators } from './lib/emulators';
import { claimPorts } from './lib/ports';
import { beforeExit, script } from './lib/programs';
import { savedDataIn } from './lib/savedData';
import { serveWeb } from './lib/web';

const FOLDER = '.run/demo';
// Ctrl-C saves whatever is there, a half-loaded demo too.
const LOADED_MARK = `${FOLDER}/loaded`;
const SCHEDULE_EVERY_MS = 15 * SECOND_MS;

const { reset, network } = new Command('npm run demo --')
  .option('--reset', 'drop the saved data and start over')
  .option('--network', 'run a stand-in carrier on the public API')
  .parse()
  .opts();

async function runScheduledWork() {
  let stopped = false;
  beforeExit(() => (stopped = true));
  while (!stopped) {
    await runDue(Date.now()).catch(error => console.error(error.message));
    await sleep(SCHEDULE_EVERY_MS);
  }
}

script(async () => {
  // First, so that a second demo cannot reset the one that is running.
  const ports = await claimPorts(DEMO_PORTS);
  const saved = [LOADED_MARK, savedDataIn(FOLDER)];
  const isKept = !reset && saved.every(path => existsSync(path));
  if (!isKept) {
    saved.forEach(path => rmSync(path, { recursive: true, force: true }));
  }

  console.log('Starting the emulators…');
  const env = await startEmulators({ folder: FOLDER, ports, keepData: true });
  Object.assign(process.env, env);
  await connect();
  if (!isKept) {
    console.log('Loading the demo data…');
    await loadDemo(Date.now());
    writeFileSync(LOADED_MARK, '');
  }
  await Promise.all([indexNames(), forgetStandIn()]);

  console.log('Building the app…');
  await serveWeb(`${FOLDER}/web`, env);
  console.log(welcomeText(env.WEB_URL));
  await Promise.all([runScheduledWork(), network && runNetwork()]);
});
