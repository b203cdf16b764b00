import { SECOND_MS } from '@domain/time';
import { onForeground, watchConnection } from '../services/deviceEvents';
import { loadDeviceStorage } from '../services/deviceStorage';
import {
  backendAnswers,
  PROBE_EVERY_MS,
} from '../services/firebase/backendAnswers';
import {
  signOutOfFirebase,
  watchFirebaseUser,
} from '../services/firebase/signIn';
import { syncClock } from './clock';
import { useBackendAnswers, useOnline } from './connection';
import { checkIdle, IDLE_STEP_MS } from './idle';
import { expireSession, useSession } from './session';
import { reloadStores, switchStoredUser } from './storedState';

const OFFLINE_PROBE_MS = 15 * SECOND_MS;

/** All that the first screen waits for. None of it needs the network. */
export async function restoreFromDevice() {
  await loadDeviceStorage();
  reloadStores();
  const { uid } = useSession.getState();
  await switchStoredUser(uid);
  if (uid) {
    checkIdle();
  } else {
    signOutOfFirebase();
  }
}

/** Keeps the session, the connection state and the clock true while the app runs. */
export function watchDevice() {
  const timers = [
    setInterval(checkIdle, IDLE_STEP_MS),
    setInterval(
      async () =>
        useBackendAnswers.setState(
          !useSession.getState().uid || (await backendAnswers()),
        ),
      PROBE_EVERY_MS,
    ),
    // NetInfo can be wrong, as on a line that reaches only the carrier's hosts.
    setInterval(() => useOnline.getState() || syncClock(), OFFLINE_PROBE_MS),
  ];
  const stops = [
    watchConnection(connected => {
      useOnline.setState(connected);
      if (useSession.getState().uid) {
        syncClock();
      }
    }),
    onForeground(checkIdle),
    watchFirebaseUser(uid => {
      if (uid !== useSession.getState().uid) {
        expireSession();
      }
    }),
  ];
  return () => {
    timers.forEach(timer => clearInterval(timer));
    stops.forEach(stop => stop());
  };
}
