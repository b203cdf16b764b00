import type { Contact } from '@domain/contacts/contact';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { sendContactEdit } from '../../services/firebase/cloudContacts';
import { syncClock } from '../clock';
import { useSession } from '../session';
import { contactCopy } from './contactCopy';
import {
  dropSettledEdits,
  redateEdits,
  unsentEditOf,
  unsentEdits,
  useContactOutbox,
} from './contactOutbox';

const EDITS_AT_ONCE = 25;
const LONGEST_WAIT_MS = MINUTE_MS;

/**
 * Empties the outbox, now and whenever it fills, until the returned function
 * is called. Edits from before `erasedAtMs` went with the deleted account.
 */
export function sendContacts(uid: string, erasedAtMs: number) {
  let stopped = false;
  let sending = false;
  let waitMs = SECOND_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const isCurrent = () => !stopped && useSession.getState().uid === uid;

  async function send(edit: Contact) {
    const standing = await sendContactEdit(uid, edit);
    // If the listener has settled the edit, it may also have seen a later deletion.
    if (standing && isCurrent() && unsentEditOf(edit.id)) {
      contactCopy.merge([standing]);
      dropSettledEdits([standing]);
    }
    return standing !== null;
  }

  /** False if none got through. */
  async function sendSome() {
    if (!(await syncClock()) || !isCurrent()) {
      return false;
    }
    redateEdits();
    const next = unsentEdits().slice(0, EDITS_AT_ONCE);
    const sent = await Promise.all(next.map(edit => send(edit.contact)));
    return sent.includes(true);
  }

  async function sendAll() {
    if (sending) {
      return;
    }
    sending = true;
    clearTimeout(retry);
    while (isCurrent() && unsentEdits().length > 0) {
      if (!(await sendSome())) {
        retry = setTimeout(sendAll, waitMs);
        waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS);
        break;
      }
      waitMs = SECOND_MS;
    }
    sending = false;
  }

  dropSettledEdits(
    unsentEdits()
      .map(edit => edit.contact)
      .filter(contact => contact.updatedAt < erasedAtMs),
  );
  const stopWatching = useContactOutbox.subscribe(sendAll);
  sendAll();
  return () => {
    stopped = true;
    clearTimeout(retry);
    stopWatching();
  };
}
