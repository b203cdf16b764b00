import { randomUUID } from 'node:crypto';
import { auditLog, type AuditRecord } from '@domain/desk/collections';
import { deskPolicy } from '@domain/desk/policy';
import { agents } from '@domain/support/collections';
import type { Context } from '../core/handle';
import { countUse } from '../core/rateLimit';
import type { Tx } from '../core/transact';

type Deed = Omit<AuditRecord, 'atMs' | 'agent'>;

/** Puts what an agent did in the audit log, in the commit that does it. */
export async function record(
  tx: Tx,
  { caller, nowMs }: Context,
  deed: Deed,
  id: string = randomUUID(),
) {
  const [agent] = await tx.read(agents().doc(caller.uid));
  tx.put(auditLog().doc(id), { ...deed, atMs: nowMs, agent: agent!.email });
}

/** The same for a look, before anything is shown. False past the agent's limit. */
export async function recordLook(tx: Tx, context: Context, deed: Deed) {
  const limit = {
    key: `look-ups ${context.caller.uid}`,
    ...deskPolicy.lookUps,
  };
  const allowed = await countUse(tx, [limit], context.nowMs);
  if (allowed) {
    await record(tx, context, deed);
  }
  return allowed;
}
