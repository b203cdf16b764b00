import type { SharingRules } from '../carrier/settings';
import { datedData, type Part } from '../line/allowance';
import { addData, shareData } from '../line/holdings';
import type { Line } from '../line/product';
import { refuse, succeed } from '../result';
import { dayOf } from '../time';
import { MB_PER_GB } from '../units';
import { checkGiftFits, seenFrom, withPartner } from './admission';
import { withSharing, type Pair } from './change';
import { asGift } from './gift';
import { checkGiving, checkLine, mayBeShared } from './limits';
import { sharePolicy } from './policy';

/** Adds to each line's totals for its cycle, unless the data moved in an earlier one. */
export function tally(
  { giver, receiver }: Pair,
  mb: number,
  movedAtMs: number,
): Pair {
  const withinMB = seenFrom(giver, receiver).isInAccount ? mb : 0;
  const add = (line: Line, way: 'sent' | 'received'): Line =>
    dayOf(movedAtMs) < line.cycle.startsOn
      ? line
      : {
          ...line,
          cycle: {
            ...line.cycle,
            [`${way}MB`]: line.cycle[`${way}MB`] + mb,
            // Format 1 did not count it, so an undo may find nothing.
            [`${way}WithinMB`]: Math.max(
              0,
              line.cycle[`${way}WithinMB`] + withinMB,
            ),
          },
        };
  return { giver: add(giver, 'sent'), receiver: add(receiver, 'received') };
}

/** The one place where data is given, for sends and accepted requests. Only a send can be undone. */
export function moveData(
  { giver, receiver }: Pair,
  {
    id,
    gb,
    wasAskedFor = false,
  }: { id: string; gb: number; wasAskedFor?: boolean },
  rules: SharingRules,
) {
  const reason =
    checkGiving(giver, seenFrom(giver, receiver), gb, rules) ??
    checkLine(receiver, rules);
  if (reason) {
    return refuse(reason);
  }
  const nowMs = giver.asOfMs;
  const mb = gb * MB_PER_GB;
  const { line: drained, taken } = shareData(
    giver,
    { kind: 'gift_sent', ref: id, otherNumber: receiver.number },
    mb,
    mayBeShared(rules),
  );
  const undoUntilMs = wasAskedFor ? null : undoDeadlineMs(taken, nowMs);
  const gift = asGift(taken, nowMs).map(part => ({ ...part, ref: id }));
  const filled = addData(
    receiver,
    { kind: 'gift_received', ref: id, otherNumber: giver.number },
    gift,
    undoUntilMs ? { undoUntilMs } : {},
  );
  const full = checkGiftFits(
    filled,
    seenFrom(receiver, giver),
    { wasAskedFor },
    rules,
  );
  if (full) {
    return refuse(full);
  }

  const { today } = giver.sharing;
  const counted = withSharing(drained, {
    today: { ...today, sends: today.sends + 1 },
  });
  const pair = {
    giver: withPartner(counted, 'gaveTo', receiver.number),
    receiver: withPartner(filled, 'gotFrom', giver.number),
  };
  return succeed({
    pair: tally(pair, mb, nowMs),
    gift: datedData(gift),
    undoUntilMs,
  });
}

/** Data returns as it was, so it cannot return after its original expiry. */
const undoDeadlineMs = (taken: readonly Part[], nowMs: number) =>
  Math.min(
    nowMs + sharePolicy.undoWindowMs,
    ...taken.map(part => part.expiresAtMs),
  );
