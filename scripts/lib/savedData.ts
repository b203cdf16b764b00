import { cpSync, existsSync, rmSync } from 'node:fs';
import { SECOND_MS } from '@domain/time';
import { beforeExit } from './programs';

const SAVE_EVERY_MS = 10 * SECOND_MS;
const LOADING = 'loading';

export const savedDataIn = (folder: string) => `${folder}/data`;

/**
 * Interrupted as they start, the emulators save what they have loaded so far.
 * So they load a copy, which stays until a start succeeds.
 */
export function argsToKeepData(folder: string) {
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

/** For emulators that have started. Killed ones save nothing on their way out. */
export function keepSaving(folder: string, hubUrl: string) {
  rmSync(`${folder}/${LOADING}`, { recursive: true, force: true });
  // What `firebase emulators:export` asks of the hub, which logs any failure.
  const save = () =>
    fetch(`${hubUrl}/_admin/export`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ path: savedDataIn('.') }),
    }).catch(() => {});
  let saving: Promise<unknown> = Promise.resolve();
  const timer = setInterval(() => (saving = saving.then(save)), SAVE_EVERY_MS);
  beforeExit(() => {
    clearInterval(timer);
    return saving;
  });
}
