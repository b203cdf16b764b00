import { create } from 'zustand';
import type { Schema } from '@domain/collection';
import {
  followOtherTabs,
  readStored,
  removeStored,
  writeStored,
} from '../services/deviceStorage';

/**
 * - `device` outlives every session.
 * - `copy` is one user's, and is wiped whenever their session ends.
 * - `outbox` is one user's unsent work. It waits for them if the session
 *   expires, and is wiped when they sign out.
 */
type Scope = 'device' | 'copy' | 'outbox';

let owner: string | null = null;
const stores: { key(): string; reload(): void }[] = [];

export const reloadStores = () => stores.forEach(store => store.reload());

// Otherwise this tab's next save would overwrite another's unsent work.
followOtherTabs(key => {
  if (key.startsWith('outbox/')) {
    stores.find(store => store.key() === key)?.reload();
  }
});

export const storageKey = (scope: Scope, name: string) =>
  scope === 'device' ? `device/${name}` : `${scope}/${owner}/${name}`;

/** A zustand store that is kept on the device. Change it with `save`. */
export function createStored<T extends object>(
  scope: Scope,
  name: string,
  schema: Schema<T>,
  initial: NoInfer<T>,
) {
  const key = () => storageKey(scope, name);
  const read = () => readStored(key(), schema) ?? initial;
  const useStore = create<T>(read);
  stores.push({ key, reload: () => useStore.setState(read(), true) });

  /** Resolves once the change is on disk, with false if it could not be stored. */
  async function save(change: Partial<T> | ((state: T) => Partial<T>)) {
    if (scope !== 'device' && !owner) {
      return false;
    }
    useStore.setState(change);
    const state = useStore.getState();
    // An outbox outlasts its session, so an empty one must leave no trace.
    if (
      scope === 'outbox' &&
      JSON.stringify(state) === JSON.stringify(initial)
    ) {
      const emptied = key();
      return removeStored(one => one === emptied).then(
        () => true,
        () => false,
      );
    }
    return writeStored(key(), state);
  }
  return Object.assign(useStore, { save });
}

/** Points every store at one user's data, and wipes everybody else's copy. */
export function switchStoredUser(
  uid: string | null,
  { dropOutbox = false } = {},
) {
  const leftOutbox = storageKey('outbox', '');
  owner = uid;
  const ownCopy = storageKey('copy', '');
  const removal = removeStored(key =>
    key.startsWith('copy/')
      ? !key.startsWith(ownCopy)
      : dropOutbox && key.startsWith(leftOutbox),
  );
  reloadStores();
  return removal;
}
