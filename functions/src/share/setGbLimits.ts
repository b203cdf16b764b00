import { isMember } from '@domain/account/access';
import { parsePhone } from '@domain/identity/phone';
import { lines } from '@domain/line/collections';
import { inService } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import * as calls from '@domain/share/calls';
import { sharePolicy } from '@domain/share/policy';
import { editSettings } from '@domain/share/settings';
import { handle } from '../core/handle';
import { countUse, rateWindowDoc } from '../core/rateLimit';
import { transact } from '../core/transact';
import { ownLine, putLine } from '../line/lineStore';
import { cutTiesWith } from './cutTies';

export const setGbLimits = handle(
  calls.setGbLimits,
  ({ line: number, ...edit }, context) =>
    transact(async tx => {
      const { caller, nowMs } = context;
      const byMember = isMember(caller.uid);
      // By person, so that a member cannot use up the holder's.
      const limit = {
        key: `limits ${caller.uid} ${number}`,
        ...sharePolicy.settingsEdits,
      };
      const phone = parsePhone(edit.block ?? '');
      const blocked = phone.ok ? phone.number : null;
      const [stored, , other] = await tx.read(
        lines().doc(number),
        rateWindowDoc(limit),
        ...(blocked ? [lines().doc(blocked)] : []),
      );
      const line = ownLine(stored, context);
      if (!line) {
        return refuse('not_your_line');
      }
      if (byMember && inService(other)?.owner.uid === line.owner.uid) {
        return refuse('holder_only');
      }
      const edited = editSettings(
        line,
        edit,
        { byMember },
        tx.settings.sharing,
      );
      if (!edited.ok) {
        return edited;
      }
      if (!(await countUse(tx, [limit], nowMs))) {
        return refuse('rate_limited');
      }
      putLine(tx, edited.line);
      if (blocked) {
        await cutTiesWith(tx, number, blocked, line.asOfMs);
      }
      return succeed({});
    }),
);
