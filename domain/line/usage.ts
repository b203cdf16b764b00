import { sumOf } from '../sum';
import { spanOfDay, type Day, type Span } from '../time';
import { BYTES_PER_MB } from '../units';
import type { UsageDay } from './collections';
import { lineAt } from './lineAt';
import { MEASURES, type Line, type Measure } from './product';
import {
  bytesOf,
  NO_USAGE,
  stretchesOf,
  usedOn,
  withUsed,
  type Stretch,
  type UsageBook,
} from './usageBook';

/** A number's totals for one day so far. A measure that is left out stays as it was. */
export type DayTotal = { day: Day } & Partial<Record<Measure, number | null>>;

/** What a session used since its last report. */
export interface SessionUse extends Span {
  id: string;
  bytes: number;
  minutes?: number;
  sms?: number;
}

export type UsageReport = DayTotal | SessionUse;

export const USAGE_OUTCOMES = [
  'recorded',
  'corrected',
  'unchanged',
  'beforeHandover',
] as const;
export type UsageOutcome = (typeof USAGE_OUTCOMES)[number];

interface Recorded {
  book: UsageBook;
  outcome: UsageOutcome;
}

/** The line as reports at `nowMs` find it: just after all that it has seen, so that their spans take that in. */
export const lineForReports = (stored: Line, nowMs: number) =>
  lineAt(stored, Math.max(nowMs, stored.asOfMs + 1));

/** A report's span, which is never empty and never reaches past the line's time. */
export function spanOf({ asOfMs }: Line, report: UsageReport): Span {
  const stated = 'day' in report ? spanOfDay(report.day) : report;
  const toMs = Math.min(Math.max(stated.toMs, stated.fromMs + 1), asOfMs);
  return { fromMs: Math.min(stated.fromMs, toMs - 1), toMs };
}

/** What falls in `part` of an amount that was used evenly over `span`. Adjoining parts add up exactly. */
function portion(amount: number, span: Span, part: Span) {
  const upTo = (atMs: number) =>
    Math.round(
      amount * Math.max(0, (atMs - span.fromMs) / (span.toMs - span.fromMs)),
    );
  return Math.max(0, upTo(part.toMs) - upTo(part.fromMs));
}

const startingAt = (stretch: Stretch, fromMs = 0) => ({
  ...stretch,
  fromMs: Math.max(stretch.fromMs, fromMs),
});

function withSession(opened: UsageBook, session: SessionUse): UsageBook {
  const span = spanOf(opened.line, session);
  return stretchesOf(opened.line, span).reduce((book, stretch) => {
    const was: UsageDay = usedOn(book, stretch) ?? NO_USAGE;
    // A day's total already has whatever was used before it was reported.
    const untotalled = (measure: Measure) =>
      startingAt(stretch, was.totalToMs?.[measure]);
    const added = (measure: Measure, amount = 0) =>
      portion(amount, span, untotalled(measure));
    const bytes = bytesOf(was) + added('dataMB', session.bytes);
    const minutes = was.minutes + added('minutes', session.minutes);
    const sms = was.sms + added('sms', session.sms);
    if (bytes === bytesOf(was) && minutes === was.minutes && sms === was.sms) {
      return book;
    }
    const used = {
      ...was,
      bytes,
      dataMB: Math.round(bytes / BYTES_PER_MB),
      minutes,
      sms,
    };
    return withUsed(book, untotalled('dataMB'), used, session.id);
  }, opened);
}

/** By how much each stated measure differs from what all of the day's holders have been charged. */
function changesIn(book: UsageBook, stretches: Stretch[], total: DayTotal) {
  const { handover } = book.line;
  const known = [
    ...new Set(stretches.map(stretch => usedOn(book, stretch))),
    handover?.day === total.day ? handover.used : undefined,
  ];
  return MEASURES.flatMap(measure => {
    const stated = total[measure] ?? null;
    const charged = sumOf(known, used => used?.[measure] ?? 0);
    return stated === null ? [] : { measure, amount: stated - charged };
  });
}

/**
 * Only the difference is charged or given back, so what sessions or earlier
 * totals told of the time of use still stands.
 */
function withDayTotal(opened: UsageBook, total: DayTotal): Recorded {
  const span = spanOf(opened.line, total);
  const stretches = stretchesOf(opened.line, span);
  if (stretches.length === 0) {
    return { book: opened, outcome: 'beforeHandover' };
  }
  const known = stretches.map(stretch => usedOn(opened, stretch));
  const changes = changesIn(opened, stretches, total);
  const isRepeat =
    known.some(Boolean) &&
    changes.every(
      ({ measure, amount }) =>
        amount === 0 &&
        (measure !== 'dataMB' ||
          known.every(used => used?.bytes === undefined)),
    );
  if (isRepeat) {
    return { book: opened, outcome: 'unchanged' };
  }
  const outcome = changes.some(({ amount }) => amount < 0)
    ? 'corrected'
    : 'recorded';

  // Once a total has covered the whole day, more may have been used at any time in it.
  const since = (measure: Measure) => {
    const lastMs = Math.max(
      span.fromMs,
      ...known.map(used => used?.totalToMs?.[measure] ?? 0),
    );
    return { ...span, fromMs: lastMs < span.toMs ? lastMs : span.fromMs };
  };
  const book = stretches.reduceRight((current, stretch) => {
    const was: UsageDay = usedOn(current, stretch) ?? NO_USAGE;
    // Fields are added to both, which is slow after a spread.
    const totalToMs = Object.assign({}, was.totalToMs);
    const used: UsageDay = Object.assign({}, was, { totalToMs });
    for (const change of changes) {
      const { measure, amount } = change;
      const excess = since(measure);
      if (amount >= 0) {
        used[measure] += portion(amount, excess, stretch);
      } else {
        change.amount = Math.min(0, amount + used[measure]);
        used[measure] = Math.max(0, amount + used[measure]);
      }
      totalToMs[measure] = span.toMs;
      if (measure === 'dataMB') {
        delete used.bytes;
      }
    }
    const { fromMs } = since('dataMB');
    const usedIn =
      fromMs < stretch.toMs ? startingAt(stretch, fromMs) : stretch;
    return withUsed(current, usedIn, used, total.day);
  }, opened);
  return { book, outcome };
}

/** The book, whose line came through `lineForReports`, after the network reports usage. */
export const withUsage = (book: UsageBook, report: UsageReport): Recorded =>
  'day' in report
    ? withDayTotal(book, report)
    : { book: withSession(book, report), outcome: 'recorded' };
