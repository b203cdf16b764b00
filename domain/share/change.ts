import { initialsOfLine } from '../account/access';
import { lineAt } from '../line/lineAt';
import type { Line } from '../line/product';
import { succeed } from '../result';
import type { Sharing, TransferRole } from '../line/sharing';
import type { HistoryFilter, Transfer } from './transfer';

export type Pair = Record<TransferRole, Line>;

/** What one step of a transfer leaves on each side. All of it is committed together. */
export type Change = Record<TransferRole, { line: Line; transfer: Transfer }>;

/** What both copies of a transfer have in common. */
export type TransferFacts = Omit<
  Transfer,
  'line' | 'role' | 'otherNumber' | 'otherInitials' | 'filters'
>;

export const pairOf = (ownRole: TransferRole, own: Line, other: Line): Pair =>
  ownRole === 'giver'
    ? { giver: own, receiver: other }
    : { giver: other, receiver: own };

/** Both lines at one moment: `nowMs`, or a later one that either has seen. A step of a transfer happens then. */
export function pairAt({ giver, receiver }: Pair, nowMs: number): Pair {
  const atMs = Math.max(nowMs, giver.asOfMs, receiver.asOfMs);
  return { giver: lineAt(giver, atMs), receiver: lineAt(receiver, atMs) };
}

/** All that one side learns about the other. */
export function otherSide(pair: Pair, role: TransferRole) {
  const other = role === 'giver' ? pair.receiver : pair.giver;
  return { otherNumber: other.number, otherInitials: initialsOfLine(other) };
}

function filtersOf({ kind, status }: TransferFacts, role: TransferRole) {
  const filters: HistoryFilter[] = kind === 'request' ? ['requests'] : [];
  if (kind === 'send' || status === 'accepted') {
    filters.push(role === 'giver' ? 'sent' : 'received');
  }
  return filters;
}

export function changed(pair: Pair, facts: TransferFacts) {
  const side = (role: TransferRole) => ({
    line: pair[role],
    transfer: {
      ...facts,
      line: pair[role].number,
      role,
      ...otherSide(pair, role),
      filters: filtersOf(facts, role),
    },
  });
  const change: Change = { giver: side('giver'), receiver: side('receiver') };
  return succeed({ change });
}

/** The step had already taken effect. */
export const repeated = succeed({ change: null });

export const withSharing = (line: Line, fields: Partial<Sharing>): Line => ({
  ...line,
  sharing: { ...line.sharing, ...fields },
});
