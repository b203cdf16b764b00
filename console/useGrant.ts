import { useEffect } from 'react';
import { agents } from '@domain/support/collections';
import { useLiveDoc } from '../src/hooks/useLive';
import { expireSession, useUid } from '../src/stores/session';

/** Clears the screen the moment the agent is revoked. */
export function useGrant() {
  const revoked = useLiveDoc(agents().doc(useUid())).data === null;
  useEffect(() => {
    if (revoked) {
      expireSession();
    }
  }, [revoked]);
}
