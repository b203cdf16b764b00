import { signInPolicy } from '@domain/account/policy';
import { SECOND_MS } from '@domain/time';
import { expireSession, useSession } from './session';

/** How finely idleness is stored and checked. */
export const IDLE_STEP_MS = 5 * SECOND_MS;

function idleMs() {
  const { idleSinceMs } = useSession.getState();
  // Setting the clock back must not buy time.
  return idleSinceMs === null ? 0 : Math.abs(Date.now() - idleSinceMs);
}

export function expireIfIdle() {
  if (idleMs() >= signInPolicy.idleLimitMs) {
    expireSession();
  }
}

export function noteActivity() {
  expireIfIdle();
  if (idleMs() >= IDLE_STEP_MS) {
    useSession.save({ idleSinceMs: Date.now() });
  }
}

/** Idleness counts only while a sensitive screen is the open one. */
export function noteScreen(sensitive: boolean) {
  expireIfIdle();
  const { uid } = useSession.getState();
  useSession.save({ idleSinceMs: uid && sensitive ? Date.now() : null });
}
