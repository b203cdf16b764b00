import { z } from 'zod';
import {
  applyEdit,
  type Contact,
  type ContactChange,
} from '@domain/contacts/contact';
import { contactsPolicy } from '@domain/contacts/policy';
import {
  queuedEditSchema,
  queueEdit,
  redate,
  type QueuedEdit,
} from '@domain/contacts/queuedEdit';
import { refuse, succeed } from '@domain/result';
import { serverNowMs, useClock } from '../clock';
import { createStored } from '../storedState';
import { contactCopy } from './contactCopy';

/** The last unsent edit of each contact. */
export const useContactOutbox = createStored(
  'outbox',
  'contacts',
  z.object({ edits: z.array(queuedEditSchema) }),
  { edits: [] },
);

export const unsentEdits = () => useContactOutbox.getState().edits;

export const unsentEditOf = (id: string) =>
  unsentEdits().find(({ contact }) => contact.id === id);

const serverClock = () => ({
  nowMs: serverNowMs(),
  offsetMs: useClock.getState().offsetMs,
});

const replaceEdit = (id: string, edit: QueuedEdit | undefined) =>
  useContactOutbox.save(({ edits }) => ({
    edits: edits.filter(({ contact }) => contact.id !== id).concat(edit ?? []),
  }));

/** Succeeds once the change is on disk. */
export async function queueChange(change: ContactChange) {
  const { id } = change;
  const earlier = unsentEditOf(id);
  if (!earlier && unsentEdits().length >= contactsPolicy.mostUnsentEdits) {
    return refuse('too_many_unsent');
  }
  const seen = { synced: contactCopy.find(id), queued: earlier?.contact };
  if (await replaceEdit(id, queueEdit(change, seen, serverClock()))) {
    return succeed({});
  }
  replaceEdit(id, earlier);
  return refuse('storage_full');
}

/** Call it just after measuring the clock. */
export const redateEdits = () =>
  useContactOutbox.save(({ edits }) => ({
    edits: edits.map(edit => redate(edit, serverClock())),
  }));

/** Forgets the edits that the server's `versions` show to have arrived, or to have lost. */
export function dropSettledEdits(versions: readonly Contact[]) {
  const byId = new Map(versions.map(version => [version.id, version]));
  const edits = unsentEdits().filter(({ contact }) => {
    const version = byId.get(contact.id);
    return applyEdit(version, contact) !== version;
  });
  if (edits.length < unsentEdits().length) {
    useContactOutbox.save({ edits });
  }
}
