import { create } from 'zustand';
import { contactsPolicy } from '@domain/contacts/policy';
import { SECOND_MS } from '@domain/time';
import { watchContactChanges } from '../../services/firebase/cloudContacts';
import { readAllContacts } from '../../services/firebase/readAllContacts';
import type { SyncedContact } from '../../services/firebase/syncedContact';
import { serverNowMs } from '../clock';
import { expireSession, useSession } from '../session';
import { contactCopy } from './contactCopy';
import { dropSettledEdits } from './contactOutbox';

const RETRY_MS = 30 * SECOND_MS;

/** Each new `attempt` starts `receiveContacts` afresh. */
export const useContactSync = create(() => ({ failed: false, attempt: 0 }));

export const retryContactSync = () =>
  useContactSync.setState(({ attempt }) => ({ attempt: attempt + 1 }));

/**
 * Keeps the device's copy current until the returned function is called. It
 * reads everything once, and from then on only what has changed. Contacts from
 * before `erasedAtMs` are on their way out, and are left unread.
 */
export function receiveContacts(uid: string, erasedAtMs: number) {
  let stopped = false;
  let stopWaiting = () => {};
  const isCurrent = () => !stopped && useSession.getState().uid === uid;

  function fail(denied: boolean) {
    if (isCurrent()) {
      useContactSync.setState({ failed: true });
      const timer = setTimeout(retryContactSync, RETRY_MS);
      stopWaiting = () => clearTimeout(timer);
      if (denied) {
        expireSession();
      }
    }
  }

  function take(changes: SyncedContact[], syncedToMs?: number) {
    const versions = changes
      .filter(change => change.syncedAtMs >= erasedAtMs)
      .map(change => change.contact);
    contactCopy.merge(versions, syncedToMs);
    dropSettledEdits(versions);
  }

  const settledUpTo = (newestMs: number) =>
    Math.min(newestMs, serverNowMs() - contactsPolicy.commitLagMs);

  function listen(afterMs: number) {
    let newestMs = afterMs;
    let caughtUp = false;
    stopWaiting = watchContactChanges(uid, afterMs, {
      onError: fail,
      onChanges(changes, complete) {
        if (!isCurrent()) {
          return;
        }
        for (const { syncedAtMs } of changes) {
          newestMs = Math.max(newestMs, syncedAtMs);
        }
        // Moving the mark rewrites the whole copy, so it moves only once a launch.
        if (complete && !caughtUp) {
          caughtUp = true;
          take(changes, Math.max(afterMs, settledUpTo(newestMs)));
        } else {
          take(changes);
        }
      },
    });
  }

  async function readAllThenListen() {
    const reply = await readAllContacts(uid);
    if (!reply.ok) {
      fail(reply.reason === 'denied');
    } else if (isCurrent()) {
      const syncedToMs = settledUpTo(reply.newestMs);
      take(reply.all, syncedToMs);
      listen(syncedToMs);
    }
  }

  useContactSync.setState({ failed: false });
  const syncedToMs = contactCopy.syncedToMs();
  if (syncedToMs === null) {
    readAllThenListen();
  } else {
    listen(syncedToMs);
  }
  return () => {
    stopped = true;
    stopWaiting();
  };
}
