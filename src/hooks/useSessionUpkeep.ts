import { useEffect } from 'react';
import { onForeground } from '../services/deviceEvents';
import { syncClock } from '../stores/clock';
import { forgetDeletion, useDeletion } from '../stores/deleteAccount';
import { settleLeftoverCalls } from '../stores/pendingCalls';
import { useUser } from './useAccount';

/** What a customer's session needs done whichever screen is open. */
export function useSessionUpkeep() {
  // The rules deny this document once the server has ended the session.
  const { live } = useUser();
  useEffect(() => {
    // So a deletion whose reply was lost never arrived.
    if (live && useDeletion.getState().state !== 'done') {
      forgetDeletion();
    }
  }, [live]);

  useEffect(() => {
    syncClock();
    settleLeftoverCalls();
    return onForeground(syncClock);
  }, []);
}
