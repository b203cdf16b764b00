import type { Context } from '../functions/src/core/handle';
import { grantAgent } from '../functions/src/support/agentAccounts';
import { newId, PASSWORD } from './customers';

/** An agent who can sign in to the console with `PASSWORD`. */
export async function seedAgent(nowMs = Date.now()) {
  const granted = await grantAgent(`${newId()}@agents.example`, PASSWORD);
  if (!granted.ok) {
    throw new Error(granted.reason);
  }
  const { uid, email } = granted;
  return {
    uid,
    email,
    /** The context of a call that this agent makes, for a handler's `invoke`. */
    at: (atMs = nowMs): Context => ({
      caller: { uid, role: 'agent', signedInAtMs: nowMs },
      address: uid,
      nowMs: atMs,
    }),
  };
}
