import { z } from 'zod';
import { entrySchema, type Entry } from '../books/entry';
import { isoMoment } from '../time';

export const momentSchema = z.string().datetime({ offset: true });

/** What the carrier is told of a journal entry, in an event and in the journal alike. */
export const changeFields = z.object({
  number: z.string(),
  seq: z.number().int(),
  ref: z
    .string()
    .nullable()
    .describe(
      'The transfer, payment, call, adjustment, session or day behind it.',
    ),
  dataMB: z.number().int().describe('The signed change.'),
  balanceCents: z.number().int().describe('The signed change.'),
  parts: z
    .array(z.object({ dataMB: z.number().int(), expiresAt: momentSchema }))
    .describe('The data that came or went, by its expiry.'),
  remainingMB: z.number().int().describe('What the line held afterwards.'),
  remainingCents: z.number().int().describe('Its balance afterwards.'),
});

export const changeOf = (entry: Entry): z.infer<typeof changeFields> => ({
  number: entry.number,
  seq: entry.seq,
  ref: entry.ref,
  dataMB: entry.dataMB,
  balanceCents: entry.balanceCents,
  parts: (entry.parts ?? []).map(({ dataMB, expiresAtMs }) => ({
    dataMB,
    expiresAt: isoMoment(expiresAtMs),
  })),
  remainingMB: entry.remainingMB,
  remainingCents: entry.remainingCents,
});

export const publicEntrySchema = changeFields.extend({
  kind: entrySchema.shape.kind,
  at: momentSchema,
  recordedAt: momentSchema,
});

export const publicEntryOf = (
  entry: Entry,
): z.infer<typeof publicEntrySchema> => ({
  ...changeOf(entry),
  kind: entry.kind,
  at: isoMoment(entry.atMs),
  recordedAt: isoMoment(entry.recordedAtMs),
});
