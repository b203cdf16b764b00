import { z } from 'zod';
import { billId } from '../billing/bill';
import { LONGEST_PERIOD_DAYS } from '../billing/billBook';
import { daysBetween } from '../time';
import { checking, dayField, numberField, signedCentsField } from './fields';

export const BILL_RECORD_STATUSES = [
  'paid',
  'unpaid',
  'overdue',
  'reversed',
  'void',
] as const;

/** One of the carrier's own bills, or news of one. */
export const billRecord = z
  .object({
    id: billId,
    number: numberField,
    periodStart: dayField,
    periodEnd: dayField,
    amountCents: signedCentsField,
    dueDate: dayField,
    status: z.enum(BILL_RECORD_STATUSES).nullish(),
  })
  .strict()
  .superRefine(
    checking(({ periodStart, periodEnd, dueDate }) => {
      const days = daysBetween(periodStart, periodEnd);
      return {
        periodEnd:
          (days < 0 || days >= LONGEST_PERIOD_DAYS) &&
          'is not within a year after period_start',
        dueDate: dueDate < periodStart && 'is before period_start',
      };
    }),
  );
export type BillRecord = z.output<typeof billRecord>;
