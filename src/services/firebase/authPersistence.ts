import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import * as Keychain from 'react-native-keychain';

/**
 * Keeps the Auth session in the keychain, one service a key. The iOS keychain
 * outlives an uninstall; a launch with no stored user signs Auth out.
 */
export const authPersistence: Persistence = getReactNativePersistence({
  async getItem(service) {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async setItem(service, value) {
    await Keychain.setGenericPassword('session', value, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(service) {
    await Keychain.resetGenericPassword({ service });
  },
});
