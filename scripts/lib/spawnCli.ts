import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { beforeExit, findOnPath } from './programs';

// As a devDependency it would shadow an installed one, and download the emulator again.
const PINNED_CLI = ['npx', '--yes', 'firebase-tools@14.27.0'];

// A pipe closes however its holder ends. This script holds the first, which
// brings the ids of the CLI and of Java. The CLI holds the second.
const STOPPER = `
  set -- $(cat);  kill -s INT -- -$1
  read _ <&3;     kill -s KILL -- -$1 $2`;

interface Options {
  cwd: string;
  env: Record<string, string>;
  log: string;
}

/** Starts the Firebase CLI. Nothing of it outlives the script, even if either is killed. */
export function spawnCli(args: string[], { cwd, env, log }: Options) {
  // The CLI finds its siblings through the temporary folder; one each keeps runs apart.
  const TMPDIR = mkdtempSync(join(tmpdir(), 'emu-'));
  const stopper = spawn('sh', ['-c', STOPPER], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore', 'pipe'],
  });
  const stopped = once(stopper, 'exit');
  const [ours, , , theirs] = stopper.stdio as Writable[];
  const [program = '', ...before] = findOnPath('firebase')
    ? ['firebase']
    : PINNED_CLI;
  const output = openSync(log, 'w');
  // In a group of its own it gets one interrupt, from the stopper: a second would skip the export.
  const cli = spawn(program, [...before, ...args], {
    cwd,
    detached: true,
    stdio: ['ignore', output, output, theirs],
    env: { ...process.env, ...env, TMPDIR },
  });
  theirs?.destroy();
  const tellStopper = (pid?: number) => ours?.write(`${pid}\n`);
  tellStopper(cli.pid);
  beforeExit(async () => {
    ours?.destroy();
    await stopped;
    rmSync(TMPDIR, { recursive: true, force: true });
  });
  return {
    exited: once(cli, 'exit'),
    /** The CLI starts Java in another group, where no signal to its own arrives. */
    adoptJava: tellStopper,
  };
}
