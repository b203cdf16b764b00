import { sumOf } from '../sum';
import type { Span } from '../time';

export const GRANT_KINDS = ['plan', 'package', 'trial', 'gift'] as const;

/** How many days back a report is still charged. */
export const LATEST_REPORT_DAYS = 35;

/** Data that left a grant for another line. */
export interface Share {
  /** The transfer. */
  ref: string;
  atMs: number;
  mb: number;
  /** How much of it the line turned out to have used first. */
  owedMB?: number;
}

/** Data that a line was given, valid from `fromMs` until it expires. */
export interface Grant {
  kind: (typeof GRANT_KINDS)[number];
  /** Its size, less what was charged to it before `settledToMs`. Shares are still in it. */
  mb: number;
  fromMs: number;
  expiresAtMs: number;
  shares: Share[];
  /** A gift's transfer. */
  ref?: string;
  undoUntilMs?: number;
}

/** Data used within one day. */
export interface Report extends Span {
  bytes: number;
  /** `debit` takes what there is and is never owed. `opening` is what format 1 had charged to its cycle. */
  kind?: 'debit' | 'opening';
}

/** A cycle, or the time after a line's end. It lasts until the next one starts. */
export interface Period {
  fromMs: number;
  /** False where usage costs no data. */
  metered: boolean;
  /** All that became owed, and the part of it that no longer is. */
  incurredMB: number;
  settledMB: number;
  overageMB: number;
  /** What debits did not find. */
  lapsedMB: number;
}

/**
 * The facts about one holder's data on a line, from which `replay` derives what
 * is left. Those before `settledToMs` can no longer change, and are folded in.
 */
export interface Ledger {
  uid: string;
  /** When the number became theirs; 0 for its first holder. */
  fromMs: number;
  settledToMs: number;
  /** What rounding to whole MB has left over. */
  carryBytes: number;
  grants: Grant[];
  /** In the order in which their spans end. */
  reports: Report[];
  periods: Period[];
}

export const newLedger = (uid: string, fromMs: number): Ledger => ({
  uid,
  fromMs,
  settledToMs: 0,
  carryBytes: 0,
  grants: [],
  reports: [],
  periods: [],
});

export const withGrants = (
  ledger: Ledger,
  grants: readonly Omit<Grant, 'shares'>[],
): Ledger => ({
  ...ledger,
  grants: [
    ...ledger.grants,
    ...grants.filter(({ mb }) => mb > 0).map(one => ({ shares: [], ...one })),
  ],
});

export const withPeriod = (
  ledger: Ledger,
  period: Pick<Period, 'fromMs' | 'metered'> & Partial<Period>,
): Ledger => ({
  ...ledger,
  periods: [
    ...ledger.periods,
    { incurredMB: 0, settledMB: 0, overageMB: 0, lapsedMB: 0, ...period },
  ],
});

/** None before the line's first cycle. */
export const periodAt = ({ periods }: Pick<Ledger, 'periods'>, atMs: number) =>
  periods.filter(({ fromMs }) => fromMs <= atMs).at(-1);

export const unsharedMB = ({ mb, shares }: Grant) =>
  mb - sumOf(shares, share => share.mb);

/** On a tie: the line's own data, then gifts, and last what a sender could take back. */
const tieRank = ({ kind, undoUntilMs = 1 }: Grant) =>
  kind === 'gift' ? undoUntilMs : 0;

export const spendingOrder = (a: Grant, b: Grant) =>
  a.expiresAtMs - b.expiresAtMs || tieRank(a) - tieRank(b);
