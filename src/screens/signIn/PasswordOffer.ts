import { useEffect } from 'react';
import { go } from '../../navigation/go';

let wanted = false;

/** The sign-in screen is gone by the time the session opens, so it leaves word here. */
export function offerPasswordAfterSignIn(offer: boolean) {
  wanted = offer;
}

export function PasswordOffer() {
  useEffect(() => {
    if (wanted) {
      wanted = false;
      go('SetPassword');
    }
  }, []);
  return null;
}
