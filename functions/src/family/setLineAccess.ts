import { memberOf, memberUidOf } from '@domain/account/access';
import { logins, people, users } from '@domain/account/collections';
import { sessionCutoffMs } from '@domain/account/session';
import * as calls from '@domain/family/calls';
import { editAccess } from '@domain/family/lineAccess';
import { familyPolicy } from '@domain/family/policy';
import { lines } from '@domain/line/collections';
import type { Line } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { givenNameOf } from '@domain/text';
import { newSignIn, randomId } from '../account/newAccount';
import { handle } from '../core/handle';
import { countUse, rateWindowDoc } from '../core/rateLimit';
import { transact, type Tx } from '../core/transact';
import { ownLine, putLine, readOwnedLines } from '../line/lineStore';
import { memberNameOf, putNamedLine } from '../line/putCopies';

async function admitMember(tx: Tx, line: Line, uid: string, nowMs: number) {
  const doc = people().doc(uid);
  const [returning, holder] = await tx.read(doc, users().doc(line.owner.uid));
  const owned = await readOwnedLines(tx, line.owner.uid);
  tx.put(doc, {
    ...(returning
      ? { ...returning, sessionsFromMs: sessionCutoffMs(nowMs) }
      : newSignIn(nowMs)),
    name: memberNameOf(line),
    mobile: line.number,
    holderName: givenNameOf(holder!.name),
    holderLine:
      owned.find(one => one.number === holder!.mobile)?.number ?? null,
  });
  // Format 1 listed no lines.
  owned.forEach(one => putNamedLine(tx, one));
}

export const setLineAccess = handle(
  calls.setLineAccess,
  ({ line: number, ...edit }, context) =>
    transact(async tx => {
      const { caller, nowMs } = context;
      const limit = {
        key: `members of ${caller.uid}`,
        ...familyPolicy.grantsPerAccount,
      };
      const [stored, login] = await tx.read(
        lines().doc(number),
        logins().doc(number),
        rateWindowDoc(limit),
      );
      const before = ownLine(stored, context);
      if (!before) {
        return refuse('not_your_line');
      }
      const edited = editAccess(before, edit, {
        isSignInMobile: Boolean(login),
        newUid: memberUidOf(caller.uid, randomId()),
      });
      if (!edited.ok) {
        return edited;
      }
      const admitted = memberOf(before) ? null : memberOf(edited.line);
      if (admitted && !(await countUse(tx, [limit], nowMs))) {
        return refuse('rate_limited');
      }
      const line = putLine(tx, edited.line);
      if (admitted) {
        await admitMember(tx, line, admitted.uid, nowMs);
      }
      return succeed({});
    }),
);
