import { z } from 'zod';
import { defineCall } from '../contract';

/** It ends the caller's own session too, so a repeat gives `not_signed_in`. */
export const requestAccountDeletion = defineCall({
  name: 'requestAccountDeletion',
  access: 'holder',
  input: z.object({}),
  output: z.object({}),
  reasons: [],
});
