import { createHash } from 'node:crypto';
import {
  checkSessionTime,
  excessOf,
  type SessionRecord,
} from '@domain/imports/sessionRecord';
import { recorded, unchanged, unknownNumber } from '@domain/imports/verdict';
import { lines } from '@domain/line/collections';
import type { UsageReport } from '@domain/line/usage';
import { sessionCounters } from '@domain/link/collections';
import type { Tx } from '../core/transact';
import { recordUsage, type LineReports } from '../line/recordUsage';
import type { Import } from './Import';
import { inBatches, type Group } from './inBatches';

const counterDocOf = ({ number, id }: SessionRecord) =>
  sessionCounters(number).doc(
    createHash('sha256').update(id).digest('base64url'),
  );

/** Moves the session's counter on, and adds to `reports` what is to be charged. */
function count(tx: Tx, record: SessionRecord, reports: UsageReport[]) {
  const doc = counterDocOf(record);
  const excess = excessOf(record, tx.known(doc));
  if (excess) {
    tx.put(doc, excess.counter);
  }
  if (!excess?.isNews) {
    return unchanged('unchanged');
  }
  reports.push(excess.use);
  return recorded('recorded');
}

async function recordSessions(
  tx: Tx,
  groups: Group<SessionRecord>[],
  nowMs: number,
) {
  await tx.read(
    ...groups.map(([{ number }]) => lines().doc(number)),
    ...groups.flat().map(counterDocOf),
  );
  const batch: LineReports[] = [];
  const verdicts = groups.map(group => {
    const line = tx.known(lines().doc(group[0].number));
    if (!line) {
      return group.map(({ number }) => unknownNumber(number));
    }
    const reports: UsageReport[] = [];
    batch.push({ line, reports });
    return group.map(
      record => checkSessionTime(record, nowMs) ?? count(tx, record, reports),
    );
  });
  await recordUsage(tx, batch, nowMs);
  return verdicts;
}

export const applySessions: Import<SessionRecord, 'recorded' | 'unchanged'> = (
  records,
  run,
) =>
  inBatches<SessionRecord, 'recorded' | 'unchanged'>(records, run, {
    keyOf: ({ number }) => number,
    writesOf: group => 4 + 2 * group.length,
    work: (tx, groups) => recordSessions(tx, groups, run.nowMs),
  });
