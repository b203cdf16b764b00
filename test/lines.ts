import { DEFAULT_SETTINGS } from '@domain/carrier/settings';
import { booksFor } from '@domain/line/booksFor';
import { newLine, type Opening } from '@domain/line/newLine';
import type { Line } from '@domain/line/product';
import { lineForReports, withUsage } from '@domain/line/usage';
import { BYTES_PER_MB, MB_PER_GB } from '@domain/units';

export const GB = MB_PER_GB;

/** An instant by the clock in Buenos Aires: `at('2027-01-10 12:00')`. */
export const at = (time: string) =>
  Date.parse(`${time.replace(' ', 'T')}-03:00`);

export const NOW = at('2027-01-10 12:30');

/** A new line with any of its fields replaced. Given its `parts` or `cycle`, its books open with those. */
export function lineWith(
  fields: Omit<Opening, 'cycleStart' | 'status'> & Partial<Line>,
  anchorDay: number,
  nowMs: number,
): Line {
  const cycleStart = `2000-01-${String(anchorDay).padStart(2, '0')}`;
  const line = {
    ...newLine({ ...fields, status: 'active', cycleStart }, nowMs),
    ...fields,
  };
  return fields.parts || fields.cycle
    ? { ...line, books: booksFor(line, line.owner.uid) }
    : line;
}

/** A postpaid line as of `NOW`, which renews on the 18th. */
export const aLine = (
  number: string,
  {
    gb = 15,
    anchorDay = 18,
    ...fields
  }: Partial<Line> & { gb?: number; anchorDay?: number } = {},
) =>
  lineWith(
    {
      number,
      type: 'mobile_postpaid',
      plan: {
        name: 'Plan',
        priceCents: 100,
        dataMB: gb * GB,
        minutes: 100,
        sms: 50,
      },
      balanceCents: 0,
      owner: { uid: `owner-of-${number}`, initials: 'AB' },
      ...fields,
    },
    anchorDay,
    NOW,
  );

/** The line after it uses data in an instant: at `atMs`, or at its own time. Its history is left out. */
export function afterUsing(stored: Line, mb: number, atMs = stored.asOfMs) {
  const line = lineForReports(stored, atMs);
  const use = {
    id: 'session',
    fromMs: line.asOfMs,
    toMs: line.asOfMs,
    bytes: mb * BYTES_PER_MB,
  };
  return withUsage({ line, months: {}, late: [] }, use).book.line;
}

export const RULES = DEFAULT_SETTINGS.sharing;
