import type { Unlocker } from './Unlocker';

/** A browser's customer confirms by signing in. */
export const deviceUnlock: Unlocker = {
  async enrol() {},
  async forget() {},
  isEnrolled: async () => false,
  unlock: async () => null,
};
