import { createHash } from 'node:crypto';
import type { AdjustmentRecord } from '@domain/imports/adjustmentRecord';
import { adjustments } from '@domain/imports/collections';
import {
  decideAdjustment,
  factsOf,
  type AdjustmentOutcome,
} from '@domain/imports/importedAdjustment';
import { unknownNumber } from '@domain/imports/verdict';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';
import type { Import } from './Import';
import { inBatches } from './inBatches';

// An id may hold a slash, and ids that count upwards would all land on one of Firestore's servers.
const docsOf = ({ id, number }: AdjustmentRecord) =>
  [
    lines().doc(number),
    adjustments().doc(createHash('sha256').update(id).digest('hex')),
  ] as const;

function applyAdjustment(tx: Tx, record: AdjustmentRecord, nowMs: number) {
  const [lineDoc, takenDoc] = docsOf(record);
  const stored = tx.known(lineDoc);
  if (!stored) {
    return unknownNumber(record.number);
  }
  const { verdict, line } = decideAdjustment(
    lineAt(stored, nowMs),
    record,
    tx.known(takenDoc),
  );
  if (line) {
    putLine(tx, line);
    tx.put(takenDoc, factsOf(record));
  }
  return verdict;
}

export const applyAdjustments: Import<AdjustmentRecord, AdjustmentOutcome> = (
  records,
  run,
) =>
  inBatches(records, run, {
    keyOf: ({ number }) => number,
    writesOf: group => 2 + 3 * group.length,
    async work(tx, groups) {
      await tx.read(...groups.flat().flatMap(docsOf));
      return groups.map(group =>
        group.map(record => applyAdjustment(tx, record, run.nowMs)),
      );
    },
  });
