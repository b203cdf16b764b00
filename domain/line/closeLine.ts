import { addDays, dayOf, type Day } from '../time';
import { billedUntil } from './cycle';
import { editingGrants } from './holdings';
import { post, presentLedger } from './post';
import type { Line } from './product';
import { startPeriod } from './renewal';

/**
 * Ends a holder's time with a line, for a cancellation or a handover. Its days up
 * to today are left in `unbilled`; the caller bills them, and refunds the balance.
 */
export function closeLine(line: Line): Line {
  const { asOfMs, balanceCents } = line;
  const tomorrow = addDays(dayOf(asOfMs), 1);
  const emptied = post(
    billedUntil(line, tomorrow),
    { kind: 'closing', balanceCents: 0 - balanceCents },
    {
      edit: editingGrants(grant => ({
        ...grant,
        expiresAtMs: Math.min(grant.expiresAtMs, asOfMs),
      })),
    },
  );
  return {
    ...startPeriod(emptied, asOfMs, false),
    status: 'cancelled',
    name: null,
    member: null,
    billedFrom: tomorrow,
  };
}

/** The day on which the number went to its present holder, unless they are its first. */
export function handedOverOn(line: Line): Day | null {
  const { ledgers } = line.books;
  const { uid } = presentLedger(line);
  const { fromMs } = ledgers.find((_, at) =>
    ledgers.slice(at).every(one => one.uid === uid),
  )!;
  return fromMs > 0 ? dayOf(fromMs) : null;
}
