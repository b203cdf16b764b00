import { collection } from '../collection';
import { carrierSettingsSchema } from './settings';

export const carrier = () => collection('carrier', carrierSettingsSchema);

/** Holds only the keys that were set: parse it to fill in the defaults. */
export const SETTINGS_DOC = carrier().doc('settings');
