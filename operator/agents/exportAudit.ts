import type { Writable } from 'node:stream';
import { auditLog, type AuditRecord } from '@domain/desk/collections';
import { isoMoment, startOfDayMs, type Day } from '@domain/time';
import { firestore } from '../../functions/src/core/admin';
import { streamOf } from '../../functions/src/core/streamOf';
import { writeCsv } from '../csv/writeCsv';

const COLUMNS = [
  'at',
  'agent',
  'action',
  'dni',
  'number',
  'detail',
  'reason',
] as const;

async function* rowsSince(since?: Day) {
  const records = firestore()
    .collection(auditLog().path)
    .where('atMs', '>=', since ? startOfDayMs(since) : 0)
    .orderBy('atMs');
  for await (const doc of streamOf(records)) {
    const { atMs, ...deed } = doc.data() as AuditRecord;
    yield { ...deed, at: isoMoment(atMs) };
  }
}

export const exportAudit = (since?: Day, output?: Writable) =>
  writeCsv(COLUMNS, rowsSince(since), output);
