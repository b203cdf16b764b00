import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

/** Something that the person at the terminal can mend. It is shown as one line. */
export class SetupError extends Error {}

export const findOnPath = (program: string) =>
  spawnSync('which', [program], { encoding: 'utf8' }).stdout?.trim() || null;

export async function run(
  [program = '', ...args]: string[],
  env: Record<string, string> = {},
) {
  const child = spawn(program, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) {
    throw new SetupError(`Failed: ${[program, ...args].join(' ')}`);
  }
}

const cleanups: (() => unknown)[] = [];

/** Runs when the script ends, by itself or by Ctrl-C. */
export const beforeExit = (cleanup: () => unknown) => cleanups.unshift(cleanup);

export const untilInterrupted = () =>
  new Promise<never>(() => setInterval(() => {}, 2 ** 30));

let exiting = false;

async function exit(code: number) {
  if (!exiting) {
    exiting = true;
    // A step that was under way may add a cleanup meanwhile.
    while (cleanups.length > 0) {
      await cleanups.shift()?.();
    }
    process.exit(code);
  }
}

/** Ends the script. What fails because it is already ending is not shown. */
export function fail(error: unknown) {
  if (!exiting) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  exit(1);
}

export function script(main: () => Promise<unknown>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exit(130));
  }
  main().then(() => exit(0), fail);
}
