import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs a command and gives what it printed. If it fails, the error holds its output. */
export const outputOf = ([program, ...args]: string[], cwd = '.') =>
  promisify(execFile)(program, args, { cwd, maxBuffer: Infinity }).then(
    ({ stdout }) => stdout,
    error => Promise.reject(new Error(`${error.message}\n${error.stdout}`)),
  );
