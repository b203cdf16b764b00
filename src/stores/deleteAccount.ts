import { z } from 'zod';
import { succeed } from '@domain/result';
import { requestAccountDeletion } from '@domain/settings/calls';
import { removeStored } from '../services/deviceStorage';
import { callFunction } from '../services/firebase/callFunction';
import { expireSession, signOut, useSession } from './session';
import { useSimOrders } from './simOrders';
import { createStored } from './storedState';

/**
 * The server ends the session before it replies, so if the reply is lost, that
 * ending is proof enough: also when it shows only after the network is back.
 */
export const useDeletion = createStored(
  'device',
  'deletion',
  z.object({ state: z.enum(['none', 'asked', 'unsure', 'done']) }),
  { state: 'none' },
);

export const forgetDeletion = () => useDeletion.save({ state: 'none' });

useSession.subscribe(({ uid }, before) => {
  const { state } = useDeletion.getState();
  if (!uid && before.uid && (state === 'asked' || state === 'unsure')) {
    const traces = [
      `outbox/${before.uid}/`,
      'device/preferences',
      'device/simOrders',
    ];
    useDeletion.save({ state: 'done' });
    useSession.save({ expired: false });
    useSimOrders.setState({ orders: [], unconfirmedId: null });
    removeStored(key => traces.some(trace => key.startsWith(trace)));
  }
});

/** Asks for the account's deletion, and wipes the device. */
export async function deleteAccount() {
  await useDeletion.save({ state: 'asked' });
  const reply = await callFunction(requestAccountDeletion, {});
  if (reply.ok || !useSession.getState().uid) {
    await signOut();
    return succeed({});
  }
  await useDeletion.save({
    state: reply.reason === 'unreachable' ? 'unsure' : 'none',
  });
  if (reply.reason === 'not_signed_in') {
    await expireSession();
  }
  return reply;
}
