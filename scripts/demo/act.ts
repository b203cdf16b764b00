import { NOBODY, type Context } from '../../functions/src/core/handle';
import { accountForSignIn } from '../../operator/customers/passwordLink';
import type { DemoCustomer } from './customers';

interface Handler {
  invoke(data: unknown, context: Context): Promise<{ ok: boolean }>;
}

/** Null is somebody who is not signed in. */
type Actor = DemoCustomer | { agentUid: string } | null;

async function callerOf(who: Actor) {
  if (!who) {
    return NOBODY;
  }
  return 'agentUid' in who
    ? { role: 'agent', uid: who.agentUid }
    : { role: 'customer', uid: (await accountForSignIn(who.dni)).uid };
}

/** Makes a real call at a moment of the demo's past. */
export async function act(
  who: Actor,
  handler: Handler,
  data: object,
  atMs: number,
) {
  const reply = await handler.invoke(data, {
    caller: { ...(await callerOf(who)), signedInAtMs: atMs },
    address: 'demo',
    nowMs: atMs,
  });
  if (!reply.ok) {
    throw new Error(
      `A demo call was refused: ${JSON.stringify([data, reply])}`,
    );
  }
}
