import { useEffect } from 'react';
import { onForeground } from '../services/deviceEvents';
import { syncClock } from '../stores/clock';
import { settleLeftoverCalls } from '../stores/pendingCalls';
import { useUser } from './useAccount';

/** What a customer's session needs done whichever screen is open. */
export function useSessionUpkeep() {
  // The rules deny this document once the server has ended the session.
  useUser();

  useEffect(() => {
    syncClock();
    settleLeftoverCalls();
    return onForeground(syncClock);
  }, []);
}
