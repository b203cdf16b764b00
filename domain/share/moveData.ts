import { take, type Part } from '../line/allowance';
import { withParts } from '../line/lineAt';
import type { Line } from '../line/product';
import { refuse, succeed } from '../result';
import { dayOf } from '../time';
import { MB_PER_GB } from '../units';
import { withSharing, type Pair } from './change';
import { asGift, describeGift } from './gift';
import { checkGiving, checkLine, headroomOf } from './limits';
import { sharePolicy } from './policy';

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

/**
 * The one place where data changes hands, for sends and accepted requests.
 * With an `undoId`, both lines keep what it takes to reverse the move.
 */
export function moveData(
  { giver, receiver }: Pair,
  { gb, undoId }: { gb: number; undoId?: string },
  nowMs: number,
) {
  const reason = checkGiving(giver, receiver.number, gb) ?? checkLine(receiver);
  if (reason) {
    return refuse(reason);
  }
  const mb = gb * MB_PER_GB;
  const { taken, left } = take(giver.parts, mb);
  const undo = undoId
    ? { id: undoId, untilMs: undoDeadlineMs(taken, nowMs) }
    : null;
  const gift = asGift(taken, nowMs).map(part =>
    undo ? { ...part, undo } : part,
  );
  const filled = withParts(receiver, gift, nowMs);
  if (headroomOf(filled).gifts < 0) {
    return refuse('recipient_full');
  }

  const undoable = giver.undoable.filter(send => send.untilMs > nowMs);
  if (undo) {
    undoable.push({ ...undo, parts: taken });
  }
  const { today } = giver.sharing;
  const drained = withSharing(
    { ...giver, parts: left, undoable },
    { today: { ...today, sends: today.sends + 1 } },
  );
  return succeed({
    pair: {
      giver: tally(drained, 'sentMB', mb, nowMs),
      receiver: tally(filled, 'receivedMB', mb, nowMs),
    },
    gift: describeGift(gift),
    undoUntilMs: undo?.untilMs ?? null,
  });
}

/** Data returns as it was, so it cannot return after its original expiry. */
const undoDeadlineMs = (taken: readonly Part[], nowMs: number) =>
  Math.min(
    nowMs + sharePolicy.undoWindowMs,
    ...taken.map(part => part.expiresAtMs),
  );
