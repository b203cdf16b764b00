import { isDeepStrictEqual } from 'node:util';
import { firestore } from '../../functions/src/core/admin';
import { readCatalogue } from './readCatalogue';

interface Changes {
  added: number;
  changed: number;
  unchanged: number;
  removed: string[];
}

/**
 * Makes each list that the file has the whole of that catalogue, in one commit.
 * Lists that it leaves out stay as they are.
 */
export async function importCatalogue(text: string) {
  const lists = readCatalogue(text);
  const batch = firestore().batch();
  const report: Record<string, Changes> = {};
  for (const { collection, items } of lists) {
    const ref = firestore().collection(collection.path);
    const { docs } = await ref.get();
    const unlisted = new Map(docs.map(doc => [doc.id, doc.data()]));
    const counts = { added: 0, changed: 0, unchanged: 0 };
    for (const item of items) {
      const stored = unlisted.get(item.id);
      unlisted.delete(item.id);
      if (isDeepStrictEqual(stored, item)) {
        counts.unchanged++;
      } else {
        counts[stored ? 'changed' : 'added']++;
        batch.set(ref.doc(item.id), item);
      }
    }
    const removed = [...unlisted.keys()];
    removed.forEach(id => batch.delete(ref.doc(id)));
    report[collection.path] = { ...counts, removed };
  }
  await batch.commit();
  return report;
}
