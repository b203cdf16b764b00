import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { beforeExit, SetupError } from './programs';

/**
 * Starts a command on the processor time that others leave. The function that
 * it gives waits for the command, and only then prints its output.
 */
export function runInBackground(command: string[], log: string) {
  const output = openSync(log, 'w');
  // In a group of its own, so that an interrupt also reaches what it started.
  const child = spawn('nice', command, {
    detached: true,
    stdio: ['ignore', output, output],
  });
  const exited = once(child, 'exit');
  beforeExit(async () => {
    if (child.pid && child.exitCode === null && child.signalCode === null) {
      process.kill(-child.pid, 'SIGINT');
      await exited;
    }
  });
  return async () => {
    const [code] = await exited;
    console.log(readFileSync(log, 'utf8'));
    if (code !== 0) {
      throw new SetupError(`Failed: ${command.join(' ')}`);
    }
  };
}
