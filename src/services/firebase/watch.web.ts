import type * as Shared from './watch';
import { watchOnceLoaded } from './watchOnceLoaded';

// Firestore is a quarter of the script, and neither sign-in nor a stored Home
// needs it. The extension names the shared file instead of this one.
const load = () => import('./watch.js');

export const watchDoc: typeof Shared.watchDoc = (path, observer) =>
  watchOnceLoaded(load(), code => code.watchDoc(path, observer), observer);

export const watchList: typeof Shared.watchList = (path, query, observer) =>
  watchOnceLoaded(
    load(),
    code => code.watchList(path, query, observer),
    observer,
  );
