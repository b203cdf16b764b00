import { z } from 'zod';
import { signOutOfFirebase } from '../services/firebase/signIn';
import { deviceUnlock } from '../services/unlock/deviceUnlock';
import { createStored, switchStoredUser } from './storedState';

/** The app's own record of who is signed in: Firebase needs the network to restore its one. */
export const useSession = createStored(
  'device',
  'session',
  z.object({
    uid: z.string().nullable(),
    /** The last touch. Null once the customer has been away too long, until they confirm who they are. */
    idleSinceMs: z.number().nullable(),
    /** The last session ended without the customer asking. */
    expired: z.boolean(),
  }),
  { uid: null, idleSinceMs: null, expired: false },
);

/** For customers' screens, which unmount when the session ends. */
export const useUid = () => useSession(session => session.uid ?? '');

/** After any sign-in. For the user whose session is open, all stays as it was. */
export async function beginSession(uid: string) {
  if (uid !== useSession.getState().uid) {
    await switchStoredUser(uid);
  }
  deviceUnlock.enrol(uid);
  await useSession.save({ uid, idleSinceMs: Date.now(), expired: false });
}

async function endSession({ expired }: { expired: boolean }) {
  if (useSession.getState().uid) {
    await Promise.all([
      useSession.save({ uid: null, idleSinceMs: null, expired }),
      switchStoredUser(null, { dropOutbox: !expired }),
      signOutOfFirebase(),
      deviceUnlock.forget(),
    ]);
  }
}

export const signOut = () => endSession({ expired: false });

let renewing = false;

/** Unsent work waits for the same customer's return. */
export async function expireSession() {
  if (!renewing) {
    await endSession({ expired: true });
  }
}

/** Runs work that ends this session and signs in again. Denials in between mean nothing. */
export function whileRenewing<Result>(work: () => Promise<Result>) {
  renewing = true;
  return work().finally(() => {
    renewing = false;
  });
}
