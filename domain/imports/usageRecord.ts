import { z } from 'zod';
import { countField, dayField, numberField } from './fields';

/** One day's totals so far. A total that is absent keeps what was reported before. */
export const usageRecord = z
  .object({
    number: numberField,
    date: dayField,
    dataMB: countField.nullish(),
    minutes: countField.nullish(),
    sms: countField.nullish(),
  })
  .strict();
export type UsageRecord = z.output<typeof usageRecord>;
