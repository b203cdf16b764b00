import { datedData, type Part } from '../line/allowance';
import { addData, shareData } from '../line/holdings';
import { presentLedger } from '../line/post';
import type { Line } from '../line/product';
import { refuse, succeed } from '../result';
import { dayOf } from '../time';
import { MB_PER_GB } from '../units';
import { withSharing, type Pair } from './change';
import { asGift } from './gift';
import { checkGiving, checkLine, headroomOf } from './limits';
import { sharePolicy } from './policy';

/** A ledger remembers each gift while late usage can still be charged to it, and must fit one document. */
export const MOST_RECENT_GRANTS = 2000;

/** Adds to a total of the current cycle, unless the data moved in an earlier one. */
export function tally(
  line: Line,
  total: 'sentMB' | 'receivedMB',
  mb: number,
  movedAtMs: number,
): Line {
  const { cycle } = line;
  return dayOf(movedAtMs) < cycle.startsOn
    ? line
    : { ...line, cycle: { ...cycle, [total]: cycle[total] + mb } };
}

/** The one place where data changes hands, for sends and accepted requests. */
export function moveData(
  { giver, receiver }: Pair,
  { id, gb, undoable }: { id: string; gb: number; undoable?: boolean },
) {
  const reason = checkGiving(giver, receiver.number, gb) ?? checkLine(receiver);
  if (reason) {
    return refuse(reason);
  }
  const nowMs = giver.asOfMs;
  const mb = gb * MB_PER_GB;
  const { line: drained, taken } = shareData(
    giver,
    { kind: 'gift_sent', ref: id, otherNumber: receiver.number },
    mb,
  );
  const undoUntilMs = undoable ? undoDeadlineMs(taken, nowMs) : null;
  const gift = asGift(taken, nowMs).map(part => ({ ...part, ref: id }));
  const filled = addData(
    receiver,
    { kind: 'gift_received', ref: id, otherNumber: giver.number },
    gift,
    undoUntilMs ? { undoUntilMs } : {},
  );
  if (
    headroomOf(filled).gifts < 0 ||
    presentLedger(filled).grants.length > MOST_RECENT_GRANTS
  ) {
    return refuse('recipient_full');
  }

  const { today } = giver.sharing;
  const counted = withSharing(drained, {
    today: { ...today, sends: today.sends + 1 },
  });
  return succeed({
    pair: {
      giver: tally(counted, 'sentMB', mb, nowMs),
      receiver: tally(filled, 'receivedMB', mb, nowMs),
    },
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
