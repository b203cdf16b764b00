import type { Context } from '../../functions/src/core/handle';
import { accountForSignIn } from '../../operator/customers/passwordLink';
import type { DemoCustomer } from './customers';

interface Handler {
  invoke(data: unknown, context: Context): Promise<{ ok: boolean }>;
}

/** Makes a real call at a moment of the demo's past, as a customer or as the agent. */
export async function act(
  who: DemoCustomer | { agentUid: string },
  handler: Handler,
  data: object,
  atMs: number,
) {
  const caller =
    'agentUid' in who
      ? { role: 'agent', uid: who.agentUid }
      : { role: 'customer', uid: (await accountForSignIn(who.dni)).uid };
  const reply = await handler.invoke(data, {
    caller: { ...caller, signedInAtMs: atMs },
    address: 'demo',
    nowMs: atMs,
  });
  if (!reply.ok) {
    throw new Error(
      `A demo call was refused: ${JSON.stringify([data, reply])}`,
    );
  }
}
