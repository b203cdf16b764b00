import { closeLine } from '../line/closeLine';
import { newLine } from '../line/newLine';
import { isMobile, MEASURES, type Line, type Plan } from '../line/product';
import { reviseLine } from '../line/reviseLine';
import type { ProductRecord } from './productRecord';

export const PRODUCT_OUTCOMES = [
  'created',
  'updated',
  'moved',
  'cancelled',
  'unchanged',
] as const;
export type ProductOutcome = (typeof PRODUCT_OUTCOMES)[number];

const amountOf = (allowance: ProductRecord['dataMB']) =>
  typeof allowance === 'number' ? allowance : 0;

function planOf(record: ProductRecord): Plan {
  const unlimited = MEASURES.filter(measure => record[measure] === 'unlimited');
  return {
    name: record.plan,
    priceCents: record.priceCents,
    dataMB: amountOf(record.dataMB),
    minutes: amountOf(record.minutes),
    sms: amountOf(record.sms),
    ...(isMobile(record) && unlimited.length > 0 && { unlimited }),
  };
}

const termsOf = (record: ProductRecord) => ({
  type: record.type,
  plan: planOf(record),
  cycleStart: record.cycleStart,
  ...(record.status &&
    record.status !== 'cancelled' && { status: record.status }),
});

/** The line that a record starts, after the number's `closed` one if it had any. */
export function openedBy(
  record: ProductRecord,
  owner: Line['owner'],
  nowMs: number,
  closed?: Line,
): Line {
  const hasEnded = record.status === 'cancelled';
  const line = newLine(
    {
      number: record.number,
      owner,
      status: 'active',
      balanceCents: hasEnded ? 0 : (record.balanceCents ?? 0),
      ...termsOf(record),
    },
    nowMs,
    closed,
  );
  // It ended before it came here, and is kept only so that its bills can follow.
  return hasEnded ? { ...closeLine(line), unbilled: [] } : line;
}

export const revisedBy = (record: ProductRecord, line: Line) =>
  reviseLine(line, termsOf(record));
