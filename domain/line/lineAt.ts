import { LATEST_REPORT_DAYS } from '../books/ledger';
import { settledTo } from '../books/replay';
import { DAY_MS, dayOf, startOfDayMs } from '../time';
import { booksFor } from './booksFor';
import { post, TIME_PASSES } from './post';
import { inService, type Booked, type Product } from './product';
import { renew } from './renewal';
import { sharingAt } from './sharing';

const renewalMs = ({ cycle }: Product) => startOfDayMs(cycle.renewsOn);

/** When time next changes what a line holds: an expiry, or its renewal. */
export const nextChangeMs = (line: Product) =>
  inService(line)
    ? Math.min(renewalMs(line), line.parts[0]?.expiresAtMs ?? Infinity)
    : Infinity;

/**
 * The line as it stands at `nowMs`, however long ago it was last written. If it
 * has seen a later time, as when a call starts over, it stays there.
 */
export function lineAt<L extends Booked>(stored: L, nowMs: number): L {
  const asOfMs = Math.max(nowMs, stored.asOfMs);
  let line = stored;
  for (let atMs; (atMs = nextChangeMs(line)) <= asOfMs;) {
    line = post(line, TIME_PASSES, { asOfMs: atMs });
    if (atMs === renewalMs(line)) {
      line = renew(line);
    }
  }
  const horizonMs = startOfDayMs(dayOf(asOfMs)) - LATEST_REPORT_DAYS * DAY_MS;
  const ledgers = line.books.ledgers.map(one => settledTo(one, horizonMs));
  return {
    ...line,
    asOfMs,
    books: { ...line.books, ledgers },
    sharing: sharingAt(line.sharing, asOfMs),
  };
}

/** The same for an owner's copy. */
export function productAt(stored: Product, nowMs: number): Product {
  const asOfMs = Math.max(nowMs, stored.asOfMs);
  // Screens ask on every render, and nearly always nothing has expired.
  if (nextChangeMs(stored) > asOfMs) {
    return { ...stored, asOfMs, sharing: sharingAt(stored.sharing, asOfMs) };
  }
  const line: Product & Partial<Booked> = lineAt(
    { ...stored, books: booksFor(stored, '') },
    nowMs,
  );
  delete line.books;
  return line;
}
