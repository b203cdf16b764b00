import { z } from 'zod';
import { callId, defineCall } from '../contract';

/** With `outcome: 'done'` the reply also carries what the original call returns. */
export const settleCall = defineCall({
  name: 'settleCall',
  access: 'customer',
  harmless: true,
  anyVersion: true,
  input: z.object({ id: callId }),
  output: z.object({ outcome: z.enum(['done', 'voided']) }).passthrough(),
  reasons: ['id_conflict'],
});
