import * as Keychain from 'react-native-keychain';
import type { Unlocker } from './Unlocker';

const service = 'device-unlock';
const accessControl = Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;

async function store(uid: string) {
  // Android's key is void once the lock is removed, and only a reset makes another.
  await Keychain.resetGenericPassword({ service });
  if (await Keychain.isPasscodeAuthAvailable()) {
    await Keychain.setGenericPassword('user', uid, {
      service,
      accessControl,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      // Android's other guarded cipher also prompts to write.
      storage: Keychain.STORAGE_TYPE.RSA,
    });
  }
}

/**
 * An entry that the system gives back only after its unlock. It is written at
 * sign-in, so a lock that somebody sets later opens nothing. Wherever the
 * keychain fails, the customer can still confirm by signing in.
 */
export const deviceUnlock: Unlocker = {
  enrol: uid => store(uid).catch(() => {}),
  async forget() {
    await Keychain.resetGenericPassword({ service }).catch(() => {});
  },
  isEnrolled: () => Keychain.hasGenericPassword({ service }).catch(() => false),
  unlock: authenticationPrompt =>
    Keychain.getGenericPassword({
      service,
      accessControl,
      authenticationPrompt,
    }).then(
      entry => (entry ? entry.password : null),
      () => null,
    ),
};
