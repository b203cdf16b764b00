import { z } from 'zod';
import { adjustmentRecord } from '../imports/adjustmentRecord';
import { billRecord } from '../imports/billRecord';
import { productRecord } from '../imports/productRecord';
import { sessionRecord } from '../imports/sessionRecord';
import { billSchema } from '../billing/bill';
import { refundSchema } from '../billing/refund';
import { MEASURES, productSchema } from '../line/product';
import { publicEntrySchema } from './entries';

/** By path under `/v1`, what each POST's records are. */
export const RECORDS = {
  usage: sessionRecord,
  products: productRecord,
  bills: billRecord,
  adjustments: adjustmentRecord,
};

export const resultsSchema = z.object({
  results: z.array(
    z.object({
      status: z.enum(['recorded', 'unchanged', 'refused']),
      reason: z
        .string()
        .optional()
        .describe('Why it was refused, such as `unknown_number`.'),
      detail: z
        .string()
        .optional()
        .describe('The cause of a refusal, or a note, for people.'),
    }),
  ),
});

export const shownLineSchema = productSchema.extend({
  holder: z
    .object({
      dni: z.string(),
      name: z.string(),
      mobile: z.string().nullable(),
    })
    .optional(),
  remainingMB: z.number().int(),
  unlimited: z.array(z.enum(MEASURES)),
  planState: z.enum(['running', 'unpaid', 'upcoming']),
  seq: z.number().int().describe("The journal's last entry."),
  bills: z.array(
    billSchema
      .pick({
        id: true,
        amountCents: true,
        periodStart: true,
        periodEnd: true,
        dueOn: true,
      })
      .extend({
        status: z.enum([...billSchema.shape.status.options, 'overdue']),
      }),
  ),
  refundsDue: z.array(refundSchema),
});
export type ShownLine = z.infer<typeof shownLineSchema>;

export const journalQuery = z.object({
  after: z.coerce.number().int().min(0).max(9_999_999_999).default(0),
});

export const journalSchema = z.object({
  entries: z.array(publicEntrySchema),
  hasMore: z.boolean(),
});

/** RFC 9457. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number().int(),
  detail: z.string(),
});
