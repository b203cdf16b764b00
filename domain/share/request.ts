import type { SharingRules } from '../carrier/settings';
import type { Line } from '../line/product';
import { refuse } from '../result';
import { checkInbox, seenFrom } from './admission';
import { changed, otherSide, repeated, withSharing, type Pair } from './change';
import { checkAsking, checkLine } from './limits';
import { moveData } from './moveData';
import { sharePolicy } from './policy';
import type { TransferRole } from '../line/sharing';
import type { Transfer } from './transfer';

// Lines come through `pairAt` and transfers through `transferAt`.

export function request(
  pair: Pair,
  { id, gb }: { id: string; gb: number },
  rules: SharingRules,
) {
  const { giver, receiver } = pair;
  const nowMs = giver.asOfMs;
  const reason =
    checkAsking(receiver, seenFrom(receiver, giver), gb, rules) ??
    checkLine(giver, rules) ??
    checkInbox(giver, seenFrom(giver, receiver), rules);
  if (reason) {
    return refuse(reason);
  }
  const expiresAtMs = nowMs + sharePolicy.requestLifeMs;
  const openFor = (role: TransferRole) => [
    ...pair[role].sharing.openRequests,
    { id, role, ...otherSide(pair, role), amountGB: gb, expiresAtMs },
  ];
  const { today } = receiver.sharing;
  return changed(
    {
      giver: withSharing(giver, { openRequests: openFor('giver') }),
      receiver: withSharing(receiver, {
        openRequests: openFor('receiver'),
        today: { ...today, requests: today.requests + 1 },
      }),
    },
    {
      id,
      kind: 'request',
      status: 'pending',
      amountGB: gb,
      requestedGB: gb,
      createdAtMs: nowMs,
      changedAtMs: nowMs,
      expiresAtMs,
      undoUntilMs: null,
      gift: [],
    },
  );
}

function withoutRequest(pair: Pair, id: string): Pair {
  const close = (line: Line) =>
    withSharing(line, {
      openRequests: line.sharing.openRequests.filter(open => open.id !== id),
    });
  return { giver: close(pair.giver), receiver: close(pair.receiver) };
}

/**
 * A request is open only while both lines list it. A call from just before the
 * deadline can land after one from just past it, which has dropped it.
 */
const isOpen = (pair: Pair, { id, status }: Transfer) =>
  status === 'pending' &&
  Object.values(pair).every(line =>
    line.sharing.openRequests.some(open => open.id === id),
  );

const tooLate = ({ status }: Transfer) =>
  refuse(
    status === 'expired' || status === 'pending'
      ? 'request_expired'
      : 'already_settled',
  );

/** Gives `partGB`, or all that was asked for. */
export function accept(
  pair: Pair,
  transfer: Transfer,
  partGB: number | null | undefined,
  rules: SharingRules,
) {
  const { id, status, requestedGB } = transfer;
  if (requestedGB === null) {
    return refuse('not_found');
  }
  const gb = partGB ?? requestedGB;
  if (!isOpen(pair, transfer)) {
    const same = status === 'accepted' && transfer.amountGB === gb;
    return same ? repeated : tooLate(transfer);
  }
  if (gb > requestedGB) {
    return refuse('invalid_input');
  }
  const moved = moveData(
    withoutRequest(pair, id),
    { id, gb, wasAskedFor: true },
    rules,
  );
  if (!moved.ok) {
    return moved;
  }
  return changed(moved.pair, {
    ...transfer,
    status: 'accepted',
    amountGB: gb,
    changedAtMs: pair.giver.asOfMs,
    gift: moved.gift,
  });
}

function withAskerWaiting({ giver, receiver }: Pair, nowMs: number): Pair {
  const wait = {
    number: giver.number,
    untilMs: nowMs + sharePolicy.waitAfterDeclineMs,
  };
  const declinedBy = [...receiver.sharing.declinedBy, wait];
  return { giver, receiver: withSharing(receiver, { declinedBy }) };
}

/** Ends a request with no data moving. Outside the account, whoever is declined waits before asking again. */
export function dismiss(
  pair: Pair,
  transfer: Transfer,
  status: 'declined' | 'cancelled' | 'expired',
  nowMs: number,
) {
  if (transfer.kind !== 'request') {
    return refuse('not_found');
  }
  if (!isOpen(pair, transfer)) {
    return transfer.status === status ? repeated : tooLate(transfer);
  }
  const closed = withoutRequest(pair, transfer.id);
  const waits =
    status === 'declined' && !seenFrom(pair.giver, pair.receiver).isInAccount;
  return changed(waits ? withAskerWaiting(closed, nowMs) : closed, {
    ...transfer,
    status,
    changedAtMs: nowMs,
  });
}
