import type { LateUsage } from '../books/collections';
import { periodAt } from '../books/ledger';
import { withLessUsed, withReport } from '../books/reports';
import { addDays, dayOf, spanOfDay, type Day, type Span } from '../time';
import { BYTES_PER_MB } from '../units';
import { usageMonths, type UsageDay, type UsageMonth } from './collections';
import { planStateOf } from './cycle';
import { FORECAST_DAYS } from './forecast';
import { post } from './post';
import type { Line, Usage } from './product';

export const NO_USAGE: Usage = { dataMB: 0, minutes: 0, sms: 0 };

/** All that a report can change. */
export interface UsageBook {
  line: Line;
  /** By path: the history of each holder and month that the report falls in. */
  months: Record<string, UsageMonth | undefined>;
  late: Pick<LateUsage, 'uid' | 'day' | 'dataMB'>[];
}

/** The part of a span that lies in one day and one holder's time. */
export interface Stretch extends Span {
  day: Day;
  /** The index of that holder's ledger. */
  holder: number;
}

/** Cuts a span at midnights and handovers. */
export function stretchesOf({ books: { ledgers } }: Line, span: Span) {
  return ledgers.flatMap((ledger, holder) => {
    const stretches: Stretch[] = [];
    const endMs = Math.min(span.toMs, ledgers[holder + 1]?.fromMs ?? Infinity);
    for (let fromMs = Math.max(span.fromMs, ledger.fromMs); fromMs < endMs;) {
      const day = dayOf(fromMs);
      const toMs = Math.min(endMs, spanOfDay(day).toMs);
      stretches.push({ fromMs, toMs, day, holder });
      fromMs = toMs;
    }
    return stretches;
  });
}

export const monthDocOf = ({ number, books }: Line, { holder, day }: Stretch) =>
  usageMonths(books.ledgers[holder]!.uid).doc(`${number}_${day.slice(0, 7)}`);

/** What a stretch's holder has been charged for on its day, if it has been reported. */
export function usedOn(
  { line, months }: UsageBook,
  stretch: Stretch,
): UsageDay | undefined {
  const month = months[monthDocOf(line, stretch).path];
  return month?.peaks?.[stretch.day] ?? month?.days[stretch.day];
}

export const bytesOf = (used: UsageDay) =>
  used.bytes ?? used.dataMB * BYTES_PER_MB;

function withHistory(
  { line, months }: UsageBook,
  stretch: Stretch,
  used: UsageDay,
) {
  const { day } = stretch;
  const { path } = monthDocOf(line, stretch);
  const { days, peaks: allPeaks = {} } = months[path] ?? {};
  const peaks = Object.entries(allPeaks).filter(([on]) => on !== day);
  const month: UsageMonth = {
    number: line.number,
    month: day.slice(0, 7),
    days: { ...days, [day]: used },
    ...(peaks.length > 0 && { peaks: Object.fromEntries(peaks) }),
  };
  return { ...months, [path]: month };
}

/** The cycle's totals and the forecast's days, which follow the present holder's history. */
function withCounts(
  line: Line,
  { day, holder }: Stretch,
  was: Usage,
  used: Usage,
): Line {
  const { cycle, books, asOfMs } = line;
  if (holder < books.ledgers.length - 1) {
    return line;
  }
  const oldest = addDays(dayOf(asOfMs), -FORECAST_DAYS);
  const recentMB = Object.fromEntries(
    Object.entries({ ...line.recentMB, [day]: used.dataMB }).filter(
      ([on]) => on >= oldest,
    ),
  );
  if (day < cycle.startsOn || planStateOf(line) === 'upcoming') {
    return { ...line, recentMB };
  }
  return {
    ...line,
    recentMB,
    cycle: {
      ...cycle,
      usedMB: cycle.usedMB + used.dataMB - was.dataMB,
      usedMinutes: cycle.usedMinutes + used.minutes - was.minutes,
      usedSms: cycle.usedSms + used.sms - was.sms,
    },
  };
}

/**
 * Sets what a holder used on a day. More data than before was used within the
 * stretch, and less gives the latest back.
 */
export function withUsed(
  book: UsageBook,
  stretch: Stretch,
  used: UsageDay,
  ref: string,
): UsageBook {
  const { day, holder, fromMs, toMs } = stretch;
  const was = usedOn(book, stretch) ?? NO_USAGE;
  const line = withCounts(book.line, stretch, was, used);
  const noted = { ...book, line, months: withHistory(book, stretch, used) };

  const ledger = line.books.ledgers[holder]!;
  const bytes = bytesOf(used) - bytesOf(was);
  const dataMB = used.dataMB - was.dataMB;
  if (bytes === 0 || !periodAt(ledger, fromMs)?.metered) {
    return noted;
  }
  if (fromMs < ledger.settledToMs) {
    const late = dataMB === 0 ? [] : [{ uid: ledger.uid, day, dataMB }];
    return { ...noted, late: [...book.late, ...late] };
  }
  const charged = post(
    line,
    { kind: bytes > 0 ? 'usage' : 'correction', ref, atMs: toMs - 1 },
    {
      ledger,
      edit: () =>
        bytes > 0
          ? withReport(ledger, { fromMs, toMs, bytes })
          : withLessUsed(ledger, day, -bytes),
    },
  );
  return { ...noted, line: charged };
}
