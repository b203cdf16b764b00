import { standingOf } from '../books/replay';
import type { Format } from '../collection';
import { startOfDayMs } from '../time';
import { partsOf, type Part } from './allowance';
import { booksFor } from './booksFor';
import { asGrants } from './holdings';
import {
  isPrepaid,
  isUnlimited,
  type Books,
  type Line,
  type Product,
} from './product';
import { newSharing } from './sharing';

type Part1 = Part & { undo?: { id: string } };

type Product1 = Omit<
  Product,
  'name' | 'member' | 'asOfMs' | 'owedMB' | 'billedFrom' | 'parts'
> & {
  parts: Part1[];
};

type Line1 = Product1 &
  Pick<Line, 'owner' | 'handover' | 'dueAtMs'> & {
    /** The data of recent sends as it was. */
    undoable?: { id: string; untilMs: number; parts: Part1[] }[];
  };

const partFrom1 = ({ undo, ...part }: Part1): Part =>
  undo ? { ...part, ref: undo.id } : part;

function productFrom1<P extends Product1>(stored: P) {
  const { cycle } = stored;
  const blank = newSharing(cycle.startsOn).sharing;
  const sharing = {
    ...blank,
    ...stored.sharing,
    settings: { ...blank.settings, ...stored.sharing?.settings },
  };
  // Format 1 counted all of an unlimited plan's usage as overage.
  const overageMB = isUnlimited(stored, 'dataMB') ? 0 : cycle.overageMB;
  return {
    ...stored,
    name: null,
    member: null,
    // It kept only the day on which it was last written.
    asOfMs: startOfDayMs(sharing.today.day),
    cycle: {
      ...cycle,
      planFrom: cycle.startsOn,
      usedMB: cycle.usedMB + cycle.overageMB - overageMB,
      overageMB,
      sentWithinMB: 0,
      receivedWithinMB: 0,
    },
    parts: stored.parts.map(partFrom1),
    owedMB: 0,
    billedFrom: isPrepaid(stored) ? cycle.renewsOn : cycle.startsOn,
    sharing,
  };
}

function lineFrom1({ undoable = [], ...stored }: Line1): Line {
  const product = productFrom1(stored);
  const { cycle, handover, owner } = product;
  const shared = undoable.flatMap(({ id, untilMs, parts }) =>
    asGrants(parts.map(partFrom1), {
      fromMs: startOfDayMs(cycle.startsOn) + 1,
    }).map(grant => ({
      ...grant,
      shares: [{ ref: id, atMs: untilMs, mb: grant.mb }],
    })),
  );
  const fromMs = handover ? startOfDayMs(handover.day) : 0;
  return {
    ...newSharing(cycle.startsOn),
    ...product,
    owner: { uid: owner.uid, initials: owner.initials },
    books: booksFor(product, owner.uid, { fromMs, shared }),
  };
}

export const productFormat: Format<Product> = {
  readers: [productFrom1<Product1>, stored => stored],
};

/**
 * The books are one text, which Firestore moves many times faster than the same
 * in fields. Parts are derived and not stored, so that a format 1 function that
 * is still running during a deploy fails, where it would write past the books.
 */
type Line2 = Omit<Line, 'parts' | 'books'> & { books: string };

function lineFrom2(stored: Line2): Line {
  const books: Books = JSON.parse(stored.books);
  const { held } = standingOf(books.ledgers.at(-1)!, stored.asOfMs);
  return {
    parts: partsOf(held),
    ...newSharing(stored.cycle.startsOn),
    ...stored,
    books,
  };
}

export const lineFormat: Format<Line> = {
  readers: [lineFrom1, lineFrom2],
  write: ({ parts: _, books, ...line }): Line2 => ({
    books: JSON.stringify(books),
    ...line,
  }),
};
