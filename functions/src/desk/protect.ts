import { accountOf } from '@domain/account/access';
import { users } from '@domain/account/collections';
import * as calls from '@domain/desk/calls';
import { refuse, succeed } from '@domain/result';
import { endAccountSessions } from '../account/endSessions';
import { handle } from '../core/handle';
import { transact } from '../core/transact';
import { setBarred } from '../share/barSharing';
import { record } from './record';

export const endCustomerSessions = handle(
  calls.endCustomerSessions,
  async ({ uid, reason }, context) => {
    const account = accountOf(uid);
    const reply = await transact(async tx => {
      const [holder] = await tx.read(users().doc(account));
      if (!holder) {
        return refuse('not_found');
      }
      await record(tx, context, {
        action: 'end_sessions',
        dni: holder.dni,
        reason,
      });
      return succeed({});
    });
    if (reply.ok) {
      await endAccountSessions(account, context.nowMs);
    }
    return reply;
  },
);

export const setSharingBar = handle(
  calls.setSharingBar,
  ({ line: number, barred, reason }, context) =>
    transact(async tx => {
      const set = await setBarred(tx, number, barred);
      if (!set.ok) {
        return set;
      }
      const [holder] = await tx.read(users().doc(set.line.owner.uid));
      const action = barred ? 'bar_sharing' : 'allow_sharing';
      await record(tx, context, { action, dni: holder!.dni, number, reason });
      return succeed({});
    }),
);
