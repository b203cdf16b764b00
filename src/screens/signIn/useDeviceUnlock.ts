import { useEffect, useState } from 'react';
import { i18n } from '../../i18n/i18n';
import { deviceUnlock } from '../../services/unlock/deviceUnlock';
import { settleConfirmation } from '../../stores/confirmation';
import { resetIdle } from '../../stores/idle';
import { useSession } from '../../stores/session';

async function unlock() {
  const uid = await deviceUnlock.unlock({
    title: i18n.t('signIn:confirm.title'),
  });
  if (uid !== null && uid === useSession.getState().uid) {
    resetIdle();
    settleConfirmation(true);
  }
}

/** Prompts at once, so that it costs no tap. Gives a way to prompt again, or null if the device cannot. */
export function useDeviceUnlock(suffices: boolean) {
  const [enrolled, setEnrolled] = useState(false);
  const usable = suffices && enrolled;
  useEffect(() => {
    deviceUnlock.isEnrolled().then(setEnrolled);
  }, []);
  useEffect(() => {
    if (usable) {
      unlock();
    }
  }, [usable]);
  return usable ? unlock : null;
}
