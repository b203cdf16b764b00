import { z } from 'zod';
import {
  checking,
  dayField,
  numberField,
  signedCentsField,
  signedCountField,
  textField,
} from './fields';

/** Money or data that a line gained or lost outside the app. */
export const adjustmentRecord = z
  .object({
    id: textField,
    number: numberField,
    date: dayField,
    amountCents: signedCentsField.nullish(),
    dataMB: signedCountField.nullish(),
    /** The last day on which credited data can be used. */
    expires: dayField.nullish(),
    note: textField.nullish(),
  })
  .strict()
  .superRefine(
    checking(({ date, amountCents = null, dataMB = null, expires }) => ({
      amountCents:
        amountCents === null &&
        dataMB === null &&
        'is empty: an adjustment has an amount or data',
      dataMB:
        Boolean(amountCents && dataMB) &&
        'comes with an amount: give each its own adjustment',
      expires:
        (dataMB ?? 0) > 0 &&
        (expires
          ? expires < date && 'is before date'
          : 'is empty: credited data needs its last day'),
    })),
  );
export type AdjustmentRecord = z.output<typeof adjustmentRecord>;
