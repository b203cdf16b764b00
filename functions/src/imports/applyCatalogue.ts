import { isDeepStrictEqual } from 'node:util';
import { firestore } from '../core/admin';
import type { Run } from './Import';

interface List {
  collection: { path: string };
  items: { id: string }[];
}

/**
 * Makes each list the whole of its catalogue, in one commit, and gives the ids
 * by what became of them.
 */
export async function applyCatalogue(
  lists: List[],
  { isRehearsal }: Pick<Run, 'isRehearsal'>,
) {
  const batch = firestore().batch();
  async function replace({ collection: { path }, items }: List) {
    const ref = firestore().collection(path);
    const { docs } = await ref.get();
    const unlisted = new Map(docs.map(doc => [doc.id, doc.data()]));
    const ids: Record<'added' | 'changed' | 'unchanged', string[]> = {
      added: [],
      changed: [],
      unchanged: [],
    };
    for (const item of items) {
      const stored = unlisted.get(item.id);
      unlisted.delete(item.id);
      if (isDeepStrictEqual(stored, item)) {
        ids.unchanged.push(item.id);
      } else {
        ids[stored ? 'changed' : 'added'].push(item.id);
        batch.set(ref.doc(item.id), item);
      }
    }
    const removed = [...unlisted.keys()];
    removed.forEach(id => batch.delete(ref.doc(id)));
    return { list: path, ...ids, removed };
  }

  const changes = await Promise.all(lists.map(replace));
  if (!isRehearsal) {
    await batch.commit();
  }
  return changes;
}
