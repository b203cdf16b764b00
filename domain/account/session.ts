import { SECOND_MS } from '../time';

/** A token outlives its session by up to an hour, so its word is never enough. */
export const sessionIsOpen = (
  { sessionsFromMs }: { sessionsFromMs: number },
  { signedInAtMs }: { signedInAtMs: number },
) => signedInAtMs >= sessionsFromMs;

/** The `sessionsFromMs` of somebody who can no longer sign in. */
export const NO_SESSIONS = Number.MAX_SAFE_INTEGER;

/** The `sessionsFromMs` that ends every session so far. A token tells its sign-in only to the second. */
export const sessionCutoffMs = (nowMs: number) =>
  (Math.floor(nowMs / SECOND_MS) + 1) * SECOND_MS;
