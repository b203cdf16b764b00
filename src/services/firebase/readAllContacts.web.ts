import { refuse } from '@domain/result';
import type * as Shared from './readAllContacts';

// Keeps Firestore out of the first load, as watch.web.ts does.
export const readAllContacts: typeof Shared.readAllContacts = uid =>
  import('./readAllContacts.js').then(
    code => code.readAllContacts(uid),
    () => refuse('unreachable'),
  );
