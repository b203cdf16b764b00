import { z } from 'zod';
import { signOutOfFirebase } from '../services/firebase/signIn';
import { createStored, switchStoredUser } from './storedState';

/** The app's own record of who is signed in: Firebase needs the network to restore its one. */
export const useSession = createStored(
  'device',
  'session',
  z.object({
    uid: z.string().nullable(),
    /** The last touch, while a sensitive screen is open. */
    idleSinceMs: z.number().nullable(),
    /** The last session ended without the customer asking. */
    expired: z.boolean(),
  }),
  { uid: null, idleSinceMs: null, expired: false },
);

/** For customers' screens, which unmount when the session ends. */
export const useUid = () => useSession(session => session.uid ?? '');

export async function beginSession(uid: string) {
  await switchStoredUser(uid);
  await useSession.save({ uid, idleSinceMs: null, expired: false });
}

async function endSession({ expired }: { expired: boolean }) {
  if (useSession.getState().uid) {
    await Promise.all([
      useSession.save({ uid: null, idleSinceMs: null, expired }),
      switchStoredUser(null, { dropOutbox: !expired }),
      signOutOfFirebase(),
    ]);
  }
}

export const signOut = () => endSession({ expired: false });

/** Unsent work waits for the same customer's return. */
export const expireSession = () => endSession({ expired: true });
