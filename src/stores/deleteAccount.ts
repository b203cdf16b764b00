import { succeed } from '@domain/result';
import { requestAccountDeletion } from '@domain/settings/calls';
import { removeStored } from '../services/deviceStorage';
import { callFunction } from '../services/firebase/callFunction';
import { expireSession, signOut, useSession } from './session';
import { storageKey } from './storedState';

/**
 * Asks for the account's deletion, and wipes the device. The server ends the
 * session before it replies, so that ending is proof enough if the reply is lost.
 */
export async function deleteAccount() {
  const outbox = storageKey('outbox', '');
  const preferences = storageKey('device', 'preferences');
  let ended = false;
  const stopWatching = useSession.subscribe(({ uid }) => {
    if (uid === null) {
      ended = true;
      stopWatching();
      useSession.save({ expired: false });
      removeStored(key => key.startsWith(outbox) || key === preferences);
    }
  });

  const reply = await callFunction(requestAccountDeletion, {});
  if (reply.ok && !ended) {
    await signOut();
  }
  stopWatching();
  if (reply.ok || (ended && reply.reason === 'unreachable')) {
    return succeed({});
  }
  if (reply.reason === 'not_signed_in' && !ended) {
    await expireSession();
  }
  return reply;
}
