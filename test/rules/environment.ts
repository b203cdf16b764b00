import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { NO_SESSIONS } from '@domain/account/session';
import { firestore } from '../../functions/src/core/admin';

export const SIGNED_IN_AT_MS = 1_000_000;

const as = (role?: string) => ({ role, auth_time: SIGNED_IN_AT_MS / 1000 });

// Through JSON, because the Admin SDK does not take the client's timestamps.
const seed = (path: string, data: object) =>
  firestore()
    .doc(path)
    .set(JSON.parse(JSON.stringify(data)));

/** Loads the rules into this test file's project, and gives a client for each kind of caller. */
export function withRules() {
  let environment;
  const clients: Record<string, any> = {};

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: process.env.GCLOUD_PROJECT,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    const user = (uid, role?) =>
      environment.authenticatedContext(uid, as(role)).firestore();
    Object.assign(clients, {
      'signed out': environment.unauthenticatedContext().firestore(),
      // The owner's own uid, so that only the missing role can be what denies it.
      'no role': user('owner'),
      'another customer': user('another', 'customer'),
      owner: user('owner', 'customer'),
      agent: user('agent', 'agent'),
      "the owner's member": user('owner_child', 'customer'),
      'an ended member': user('owner_former', 'customer'),
    });
  });

  beforeEach(() =>
    Promise.all([
      seed('users/owner', { sessionsFromMs: 0 }),
      seed('users/another', { sessionsFromMs: 0 }),
      seed('users/owner_child', { sessionsFromMs: 0 }),
      seed('users/owner_sibling', { sessionsFromMs: 0 }),
      seed('users/owner_former', { sessionsFromMs: NO_SESSIONS }),
      seed('agents/agent', {}),
    ]),
  );

  afterAll(() => environment.cleanup());

  return { clients, seed };
}

export const isAllowed = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
