import type { z } from 'zod';
import { refused, type Verdict } from '@domain/imports/verdict';
import { RECORDS, type resultsSchema } from '@domain/link/api';
import { linkPolicy } from '@domain/link/policy';
import { applyAdjustments } from '../../imports/applyAdjustments';
import { applyBills } from '../../imports/applyBills';
import { applyProducts } from '../../imports/applyProducts';
import { applySessions } from '../../imports/applySessions';
import type { Import } from '../../imports/Import';
import { BUSY } from '../../imports/inBatches';
import { Problem } from './Problem';

const LONGEST_DETAIL = 300;

let recordsUnderWay = 0;

function resultOf(verdict: Verdict<string>) {
  if (verdict.status !== 'refused') {
    return {
      status: verdict.status,
      ...(verdict.note && { detail: verdict.note }),
    };
  }
  const { status, reason, field, cause } = verdict;
  return {
    status,
    reason,
    detail: `${field}: ${cause}`.slice(0, LONGEST_DETAIL),
  };
}

function refusalOf({ issues: [issue] }: z.ZodError) {
  return refused(
    'invalid_record',
    String(issue?.path[0] ?? 'record'),
    String(issue?.message),
  );
}

const taking =
  <R>(schema: z.ZodType<R, z.ZodTypeDef, unknown>, apply: Import<R, string>) =>
  async (records: unknown[]): Promise<z.infer<typeof resultsSchema>> => {
    if (recordsUnderWay + records.length > linkPolicy.mostRecordsUnderWay) {
      throw new Problem(
        429,
        'Too many records are under way. Nothing was written.',
      );
    }
    const parsed = records.map(record => schema.safeParse(record));
    recordsUnderWay += records.length;
    const verdicts = await apply(
      parsed.flatMap(({ success, data }) => (success ? [data] : [])),
      { nowMs: Date.now() },
    ).finally(() => (recordsUnderWay -= records.length));
    // A refusal would tell the carrier to drop a record that is sound.
    if (verdicts.includes(BUSY)) {
      throw new Problem(
        503,
        'A line kept changing. Send the same request again.',
      );
    }
    const inOrder = verdicts.values();
    return {
      results: parsed.map(({ error }) =>
        resultOf(error ? refusalOf(error) : inOrder.next().value!),
      ),
    };
  };

/** By path under `/v1`. These are the files' own imports. */
export const TAKE: Record<keyof typeof RECORDS, ReturnType<typeof taking>> = {
  usage: taking(RECORDS.usage, applySessions),
  products: taking(RECORDS.products, applyProducts),
  bills: taking(RECORDS.bills, applyBills),
  adjustments: taking(RECORDS.adjustments, applyAdjustments),
};
