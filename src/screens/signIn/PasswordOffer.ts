import { useEffect } from 'react';
import { create } from 'zustand';
import { go } from '../../navigation/go';

const useWanted = create(() => false);

/** The sign-in form is gone by the time the session opens, so it leaves word here. */
export const offerPassword = () => useWanted.setState(true);

export function PasswordOffer() {
  const wanted = useWanted();
  useEffect(() => {
    if (wanted) {
      useWanted.setState(false);
      go('SetPassword');
    }
  }, [wanted]);
  return null;
}
