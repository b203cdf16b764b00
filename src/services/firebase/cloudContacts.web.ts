import type * as Shared from './cloudContacts';
import { watchOnceLoaded } from './watchOnceLoaded';

// Keeps Firestore out of the first load, as watch.web.ts does.
const load = () => import('./cloudContacts.js');

export const sendContactEdit: typeof Shared.sendContactEdit = (uid, edit) =>
  load().then(
    code => code.sendContactEdit(uid, edit),
    () => null,
  );

export const watchContactChanges: typeof Shared.watchContactChanges = (
  uid,
  afterMs,
  observer,
) =>
  watchOnceLoaded(
    load(),
    code => ({ stop: code.watchContactChanges(uid, afterMs, observer) }),
    observer,
  ).stop;
