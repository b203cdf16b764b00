import type { Writable } from 'node:stream';
import { journal } from '@domain/books/collections';
import type { Entry } from '@domain/books/entry';
import { isoMoment } from '@domain/time';
import { firestore } from '../../functions/src/core/admin';
import { streamOf } from '../../functions/src/core/streamOf';
import { catchUp } from '../../functions/src/line/readJournal';
import { pesos, writeCsv } from '../csv/writeCsv';
import { OperatorError } from '../OperatorError';

const COLUMNS = [
  'seq',
  'at',
  'kind',
  'data_mb',
  'amount',
  'ref',
  'remaining_mb',
  'balance',
] as const;

async function* rowsOf(number: string) {
  for await (const doc of streamOf(
    firestore().collection(journal(number).path),
  )) {
    const entry = doc.data() as Entry;
    yield {
      seq: entry.seq,
      at: isoMoment(entry.atMs),
      kind: entry.kind,
      data_mb: entry.dataMB,
      amount: pesos(entry.balanceCents),
      ref: entry.ref,
      remaining_mb: entry.remainingMB,
      balance: pesos(entry.remainingCents),
    };
  }
}

export async function writeStatement(
  number: string,
  nowMs: number,
  output?: Writable,
) {
  if (!(await catchUp(number, nowMs))) {
    throw new OperatorError(`No product has the number ${number}.`);
  }
  await writeCsv(COLUMNS, rowsOf(number), output);
}
