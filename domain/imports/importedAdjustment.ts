import { withAdjustment, type Adjustment } from '../line/adjustment';
import type { Line } from '../line/product';
import { spanOfDay } from '../time';
import type { AdjustmentRecord } from './adjustmentRecord';
import type { TakenAdjustment } from './collections';
import {
  futureDate,
  recorded,
  refused,
  unchanged,
  type Verdict,
} from './verdict';

export const ADJUSTMENT_OUTCOMES = ['recorded', 'unchanged'] as const;
export type AdjustmentOutcome = (typeof ADJUSTMENT_OUTCOMES)[number];

const FAULTS = {
  line_cancelled: ['number', 'is cancelled: settle this with its last holder'],
  before_handover: [
    'date',
    'is before the number went to its present holder: settle this with the earlier one',
  ],
  not_started: ['dataMB', "cannot be taken before the line's first cycle"],
} as const;

/** What an id stands for. Its note may be reworded. */
export const factsOf = (record: AdjustmentRecord): TakenAdjustment => ({
  number: record.number,
  date: record.date,
  amountCents: record.amountCents ?? 0,
  dataMB: record.dataMB ?? 0,
  expires: record.expires ?? null,
});

function adjustmentOf(record: AdjustmentRecord): Adjustment {
  const { date, amountCents, dataMB, expires } = factsOf(record);
  return {
    id: record.id,
    day: date,
    ...(record.note && { note: record.note }),
    ...(dataMB
      ? { dataMB, ...(expires && { expiresAtMs: spanOfDay(expires).toMs }) }
      : { amountCents }),
  };
}

function repeated(record: AdjustmentRecord, taken: TakenAdjustment) {
  const [field] =
    Object.entries(factsOf(record)).find(
      ([name, value]) => value !== taken[name as keyof TakenAdjustment],
    ) ?? [];
  const cause = `differs from what was imported as ${record.id}: correct an adjustment with another, under a new id`;
  return field ? refused('id_conflict', field, cause) : unchanged('unchanged');
}

/** What an adjustment does to a line as of now. `taken` is what its id already stands for. */
export function decideAdjustment(
  current: Line,
  record: AdjustmentRecord,
  taken?: TakenAdjustment,
): { verdict: Verdict<AdjustmentOutcome>; line?: Line } {
  const verdict = taken
    ? repeated(record, taken)
    : futureDate(record.date, current.asOfMs);
  if (verdict || !(record.amountCents || record.dataMB)) {
    return { verdict: verdict ?? unchanged('unchanged') };
  }
  const adjusted = withAdjustment(current, adjustmentOf(record));
  if (!adjusted.ok) {
    const [field, cause] = FAULTS[adjusted.reason];
    return { verdict: refused(adjusted.reason, field, cause) };
  }
  return { verdict: recorded('recorded'), line: adjusted.line };
}
