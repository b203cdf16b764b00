import type { UsageRecord } from '@domain/imports/usageRecord';
import {
  futureDate,
  recorded,
  unchanged,
  unknownNumber,
} from '@domain/imports/verdict';
import { lines } from '@domain/line/collections';
import type { DayTotal, UsageOutcome } from '@domain/line/usage';
import type { Tx } from '../core/transact';
import { recordUsage } from '../line/recordUsage';
import { existing } from './existing';
import type { Check, Import } from './Import';
import { inBatches, type Group } from './inBatches';

const VERDICTS = {
  recorded: recorded('recorded'),
  corrected: recorded('corrected'),
  unchanged: unchanged('unchanged'),
  beforeHandover: unchanged('beforeHandover'),
};

const refusalOf = (record: UsageRecord, isKnown: boolean, nowMs: number) =>
  isKnown ? futureDate(record.date, nowMs) : unknownNumber(record.number);

const totalOf = ({ date, dataMB, minutes, sms }: UsageRecord): DayTotal => ({
  day: date,
  dataMB,
  minutes,
  sms,
});

async function recordTotals(
  tx: Tx,
  groups: Group<UsageRecord>[],
  nowMs: number,
) {
  const stored = await tx.read(
    ...groups.map(([{ number }]) => lines().doc(number)),
  );
  const batch = groups.flatMap((group, at) => {
    const line = stored[at];
    const taken = group.filter(record => !refusalOf(record, !!line, nowMs));
    return line ? { line, reports: taken.map(totalOf) } : [];
  });
  const outcomes = (await recordUsage(tx, batch, nowMs)).flat().values();
  return groups.map((group, at) =>
    group.map(
      record =>
        refusalOf(record, !!stored[at], nowMs) ??
        VERDICTS[outcomes.next().value!],
    ),
  );
}

export const applyUsage: Import<UsageRecord, UsageOutcome> = (records, run) =>
  inBatches<UsageRecord, UsageOutcome>(records, run, {
    keyOf: ({ number }) => number,
    writesOf: group => 3 + 2 * group.length,
    work: (tx, groups) => recordTotals(tx, groups, run.nowMs),
  });

export const checkUsage: Check<UsageRecord> = async (records, { nowMs }) => {
  const numbers = records.map(({ number }) => number);
  const known = await existing(lines(), numbers);
  return records.map(one => refusalOf(one, known.has(one.number), nowMs));
};
