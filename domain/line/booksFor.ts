import { newLedger, withGrants, withPeriod, type Grant } from '../books/ledger';
import { startOfDayMs } from '../time';
import { BYTES_PER_MB } from '../units';
import { datedData, totalMB } from './allowance';
import { cyclePart } from './cycle';
import { asGrants } from './holdings';
import { withEntries } from './post';
import { isUnlimited, type Books, type Product } from './product';

/**
 * Books that open with what a product holds, where its past is unknown. The
 * cycle's usage so far is one report, with plan data of its own to match, so
 * that a lower total can still give it back.
 */
export function booksFor(
  product: Product,
  uid: string,
  { fromMs = 0, shared = [] as Grant[] } = {},
): Books {
  const { cycle, parts, asOfMs, balanceCents } = product;
  const startMs = startOfDayMs(cycle.startsOn);
  const metered = !isUnlimited(product, 'dataMB');
  const usedMB = metered ? cycle.usedMB : 0;
  const bytes = (usedMB + cycle.overageMB) * BYTES_PER_MB;
  const ledger = withGrants(
    withPeriod(
      {
        ...newLedger(uid, fromMs),
        // What is owed now was not owed when these grants arrived.
        settledToMs: product.owedMB > 0 ? asOfMs + 1 : 0,
        reports:
          bytes > 0
            ? [{ kind: 'opening', fromMs: startMs, toMs: startMs + 1, bytes }]
            : [],
      },
      { fromMs: startMs, metered, incurredMB: product.owedMB },
    ),
    [
      ...asGrants([cyclePart('plan', usedMB, cycle)], { fromMs: startMs }),
      ...asGrants(parts, { fromMs: startMs + 1 }),
      ...shared,
    ],
  );
  const empty = {
    parts: [],
    balanceCents: 0,
    books: { ledgers: [ledger], seq: 0, unwritten: [] },
  };
  return withEntries({ ...product, ...empty }, uid, [
    {
      kind: 'opening',
      atMs: asOfMs,
      ref: null,
      dataMB: totalMB(parts),
      balanceCents,
      parts: datedData(parts),
    },
  ]);
}
