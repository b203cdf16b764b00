import { AppState } from 'react-native';
import { SECOND_MS } from '@domain/time';
import { emulators } from '../../config/backend';

const ORIGIN = emulators
  ? `http://${emulators.host}:${emulators.ports.firestore}`
  : 'https://firestore.googleapis.com';

export const PROBE_EVERY_MS = 5 * SECOND_MS;

/**
 * Firestore's client retries a broken channel in silence for up to a minute, so
 * an app in front asks by itself. Any answer will do, and none is a billed read.
 */
export async function backendAnswers() {
  if (AppState.currentState === 'background') {
    return true;
  }
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(), PROBE_EVERY_MS - SECOND_MS);
  return fetch(ORIGIN, {
    method: 'HEAD',
    mode: 'no-cors',
    signal: giveUp.signal,
  })
    .then(
      () => true,
      () => false,
    )
    .finally(() => clearTimeout(timer));
}
