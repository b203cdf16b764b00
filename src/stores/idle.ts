import { signInPolicy } from '@domain/account/policy';
import { SECOND_MS } from '@domain/time';
import { useSession } from './session';

/** How finely idleness is stored and checked. */
export const IDLE_STEP_MS = 5 * SECOND_MS;

// Setting the clock back must not buy time.
const msSince = (atMs: number) => Math.abs(Date.now() - atMs);

/** True from when the customer has been away too long until they confirm who they are. */
export function checkIdle() {
  const { idleSinceMs } = useSession.getState();
  if (idleSinceMs === null) {
    return true;
  }
  const tooLong = msSince(idleSinceMs) >= signInPolicy.idleLimitMs;
  if (tooLong) {
    useSession.save({ idleSinceMs: null });
  }
  return tooLong;
}

export const resetIdle = () => useSession.save({ idleSinceMs: Date.now() });

export function noteActivity() {
  const { idleSinceMs } = useSession.getState();
  if (!checkIdle() && msSince(idleSinceMs ?? 0) >= IDLE_STEP_MS) {
    resetIdle();
  }
}
