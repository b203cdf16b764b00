import { z } from 'zod';
import { collection } from '../collection';

const namedLineSchema = z.object({
  number: z.string(),
  name: z.string().nullable(),
});
export type NamedLine = z.infer<typeof namedLineSchema>;

/** By number: all that a member knows of the account's other mobile lines. */
export const namedLines = (account: string) =>
  collection(`users/${account}/namedLines`, namedLineSchema);
