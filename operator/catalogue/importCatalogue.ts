import { applyCatalogue } from '../../functions/src/imports/applyCatalogue';
import { printNote } from '../output';
import { readCatalogue } from './readCatalogue';

/** Each list that the file has replaces the stored one. Lists that it leaves out stay as they are. */
export async function importCatalogue(text: string, { dryRun = false } = {}) {
  const changes = await applyCatalogue(readCatalogue(text), {
    isRehearsal: dryRun,
  });
  for (const change of dryRun ? changes : []) {
    for (const outcome of ['added', 'changed', 'removed'] as const) {
      change[outcome].forEach(id =>
        printNote(`${change.list}: ${id}: ${outcome}`),
      );
    }
  }
  return Object.fromEntries(
    changes.map(({ list, added, changed, unchanged, removed }) => [
      list,
      {
        added: added.length,
        changed: changed.length,
        unchanged: unchanged.length,
        removed,
      },
    ]),
  );
}
