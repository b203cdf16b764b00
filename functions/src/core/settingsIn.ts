import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { SETTINGS_DOC } from '@domain/carrier/collections';
import { DEFAULT_SETTINGS } from '@domain/carrier/settings';

let last = { version: '', settings: DEFAULT_SETTINGS };

/** Every call reads the settings, and parsing them takes longer than a send's own rules. So each version is parsed once. */
export function settingsIn(read: DocumentSnapshot) {
  const version = read.updateTime?.valueOf() ?? '';
  if (version !== last.version) {
    last = { version, settings: SETTINGS_DOC.schema.parse(read.data()) };
  }
  return last.settings;
}
