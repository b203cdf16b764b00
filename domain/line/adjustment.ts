import { periodAt } from '../books/ledger';
import { withReport } from '../books/reports';
import { refuse, succeed } from '../result';
import { spanOfDay, type Day } from '../time';
import { BYTES_PER_MB } from '../units';
import { handedOverOn } from './closeLine';
import { addData } from './holdings';
import { lineAt } from './lineAt';
import { post, presentLedger } from './post';
import { inService, type Line } from './product';

/** Something that changed a line's balance or data outside the app. */
export type Adjustment = {
  id: string;
  /** Without one, it happens now. */
  day?: Day;
  note?: string;
  goodwill?: true;
} & (
  | { amountCents: number }
  /** A credit needs its expiry. A debit takes no more than the line held. */
  | { dataMB: number; expiresAtMs?: number }
);

/** The line with an adjustment, which counts from its own day where the books are still open for that. */
export function withAdjustment(current: Line, adjustment: Adjustment) {
  const { id, day, note, goodwill } = adjustment;
  if (!inService(current)) {
    return refuse('line_cancelled');
  }
  if (day && day < (handedOverOn(current) ?? day)) {
    return refuse('before_handover');
  }
  // A debit's span must take in what arrived at this very moment.
  const line = lineAt(current, current.asOfMs + 1);
  const ledger = presentLedger(line);
  const now = { fromMs: current.asOfMs, toMs: line.asOfMs };
  const span = day ? spanOfDay(day) : now;
  const dated = {
    fromMs: Math.min(Math.max(span.fromMs, ledger.fromMs), now.fromMs),
    toMs: Math.min(span.toMs, now.toMs),
  };
  const cause = {
    kind: 'adjustment' as const,
    ref: id,
    atMs: dated.toMs - 1,
    ...(note && { note }),
    ...(goodwill && { goodwill }),
  };
  if ('amountCents' in adjustment) {
    return succeed({
      line: post(line, { ...cause, balanceCents: adjustment.amountCents }),
    });
  }

  const { dataMB, expiresAtMs = 0 } = adjustment;
  if (dataMB > 0) {
    const credit = {
      kind: 'package',
      remainingMB: dataMB,
      expiresAtMs,
    } as const;
    // One that ended before the books were settled must not pay what is owed since.
    const fromMs = Math.min(
      Math.max(dated.fromMs, ledger.settledToMs),
      expiresAtMs - 1,
    );
    return succeed({ line: addData(line, cause, [credit], { fromMs }) });
  }
  const open = [dated, now].find(
    ({ fromMs, toMs }) =>
      fromMs < toMs && fromMs >= ledger.settledToMs && periodAt(ledger, fromMs),
  );
  if (!open) {
    return refuse('not_started');
  }
  const debit = {
    kind: 'debit',
    ...open,
    bytes: -dataMB * BYTES_PER_MB,
  } as const;
  return succeed({
    line: post(line, cause, { edit: books => withReport(books, debit) }),
  });
}
