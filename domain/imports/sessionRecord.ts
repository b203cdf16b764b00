import { z } from 'zod';
import type { SessionUse } from '../line/usage';
import type { SessionCounter } from '../link/collections';
import { momentSchema } from '../link/entries';
import { linkPolicy } from '../link/policy';
import { checking, countField, numberField, textField } from './fields';
import { refused } from './verdict';

/** A petabyte, which still adds up exactly. */
const MOST_BYTES = 2 ** 50;

/** One session's totals so far. */
export const sessionRecord = z
  .object({
    id: textField,
    number: numberField,
    from: momentSchema,
    to: momentSchema,
    dataBytes: z.number().int().min(0).max(MOST_BYTES),
    minutes: countField.nullish(),
    sms: countField.nullish(),
  })
  .strict()
  .superRefine(
    checking(({ from, to }) => ({
      to: Date.parse(to) < Date.parse(from) && 'is before from',
    })),
  );
export type SessionRecord = z.output<typeof sessionRecord>;

const TOTALS = ['bytes', 'minutes', 'sms'] as const;

export function checkSessionTime({ to }: SessionRecord, nowMs: number) {
  const ageMs = nowMs - Date.parse(to);
  if (ageMs < -linkPolicy.clockSkewMs) {
    return refused('future_date', 'to', 'is in the future');
  }
  return ageMs > linkPolicy.oldestRecordMs
    ? refused('too_old', 'to', "is over 90 days ago: import that day's total")
    : undefined;
}

/** What a record adds to all that its session has been charged for. Null if it is an older one. */
export function excessOf(
  record: SessionRecord,
  stored: SessionCounter | undefined,
) {
  const [fromMs, toMs] = [record.from, record.to].map(Date.parse) as [
    number,
    number,
  ];
  const stated = {
    bytes: record.dataBytes,
    minutes: record.minutes ?? 0,
    sms: record.sms ?? 0,
  };
  if (stored && toMs < stored.toMs) {
    return null;
  }
  // A gateway that restarts may give a new session an old one's id.
  const isNew =
    !stored || (fromMs > stored.toMs && stated.bytes < stored.bytes);
  const before = isNew
    ? { toMs: fromMs, bytes: 0, minutes: 0, sms: 0 }
    : stored;
  const counter = { ...before, toMs };
  const use: Required<SessionUse> = {
    ...stated,
    id: record.id,
    fromMs: Math.max(before.toMs, toMs - linkPolicy.longestSessionMs),
    toMs,
  };
  for (const total of TOTALS) {
    counter[total] = Math.max(before[total], stated[total]);
    use[total] = counter[total] - before[total];
  }
  return {
    counter,
    use,
    isNews: isNew || TOTALS.some(total => use[total] > 0),
  };
}
