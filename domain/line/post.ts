import { changesBetween, type BookChange, type Cause } from '../books/entry';
import type { Ledger } from '../books/ledger';
import { standingOf } from '../books/replay';
import { sumOf } from '../sum';
import { startOfDayMs } from '../time';
import { partsOf, totalMB } from './allowance';
import type { Booked, Books } from './product';

export const presentLedger = ({ books }: Booked) => books.ledgers.at(-1)!;

/** The books with these changes as their next entries, after a line that holds what `line` does. */
export function withEntries(
  line: Booked,
  uid: string,
  changes: BookChange[],
): Books {
  const unwritten = [...line.books.unwritten];
  let { seq } = line.books;
  let remainingMB = totalMB(line.parts);
  let remainingCents = line.balanceCents;
  for (const change of changes) {
    remainingMB += change.dataMB;
    remainingCents += change.balanceCents;
    // The spread goes last: V8 is thirty times slower to add fields after a leading one.
    unwritten.push({
      number: line.number,
      seq: ++seq,
      uid,
      remainingMB,
      remainingCents,
      ...change,
    });
  }
  return { ...line.books, seq, unwritten };
}

/** The cause of what merely follows from the passing of time. */
export const TIME_PASSES: Cause = { kind: 'expiry' };

interface Posting {
  /** Adds the fact to the ledger. */
  edit?(ledger: Ledger): Ledger;
  /** Whose, for late news of an earlier holder. */
  ledger?: Ledger;
  /** Moves the line's time on. */
  asOfMs?: number;
}

/**
 * The one way in which a line's data or balance changes. It replays the ledger
 * with the new fact, and puts the difference in the journal.
 */
export function post<L extends Booked>(
  line: L,
  cause: Cause,
  { edit, ledger = presentLedger(line), asOfMs = line.asOfMs }: Posting = {},
): L {
  const edited = edit?.(ledger) ?? ledger;
  const after = standingOf(edited, asOfMs);
  const changes = changesBetween(standingOf(ledger, line.asOfMs), after, {
    atMs: asOfMs,
    ...cause,
  });
  const books = {
    ...withEntries(line, ledger.uid, changes),
    ledgers: line.books.ledgers.map(one => (one === ledger ? edited : one)),
  };
  if (ledger !== presentLedger(line)) {
    return { ...line, books };
  }
  const { cycle } = line;
  const startMs = startOfDayMs(cycle.startsOn);
  const overageMB = sumOf(after.periods, period =>
    period.fromMs >= startMs ? period.overageMB : 0,
  );
  return {
    ...line,
    asOfMs,
    books,
    parts: partsOf(after.held),
    owedMB: after.owedMB,
    balanceCents: line.balanceCents + (cause.balanceCents ?? 0),
    cycle: {
      ...cycle,
      usedMB: cycle.usedMB + cycle.overageMB - overageMB,
      overageMB,
    },
  };
}

/** Where the written journal must stand for a line's unwritten entries to follow on from it. */
export function writtenTotalsOf(line: Booked | undefined) {
  const { seq = 0, unwritten = [] } = line?.books ?? {};
  return {
    seq: seq - unwritten.length,
    dataMB: totalMB(line?.parts ?? []) - sumOf(unwritten, one => one.dataMB),
    balanceCents:
      (line?.balanceCents ?? 0) - sumOf(unwritten, one => one.balanceCents),
  };
}
