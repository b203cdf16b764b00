import { z } from 'zod';
import { transferSchema } from '@domain/share/transfer';
import { createStored } from '../../stores/storedState';

const draftSchema = z.object({
  kind: transferSchema.shape.kind,
  line: z.string(),
  otherNumber: z.string(),
  /** The holder's, once the server has told them. */
  otherInitials: z.string(),
  gb: z.number(),
});
export type Draft = z.infer<typeof draftSchema>;

/**
 * What the form hands to Review. It stays out of the address, so that no link
 * can put a send one tap away, and Back cannot offer a finished one again.
 */
export const useDraft = createStored(
  'copy',
  'share/draft',
  z.object({
    draft: draftSchema.nullable(),
    /** The form starts afresh whenever this changes. */
    lastMadeId: z.string(),
  }),
  { draft: null, lastMadeId: '' },
);
