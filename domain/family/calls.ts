import { z } from 'zod';
import { defineCall, lineNumber } from '../contract';

/** Changes only the fields given, so it is safe to repeat. */
export const setLineAccess = defineCall({
  name: 'setLineAccess',
  access: 'holder',
  input: z.object({
    line: lineNumber,
    /** Null or blank for none. */
    name: z.string().max(200).nullish(),
    ownSignIn: z.boolean().optional(),
    /** With `ownSignIn`: the line's last member is back, and finds what was theirs. */
    samePerson: z.boolean().optional(),
  }),
  output: z.object({}),
  reasons: [
    'not_your_line',
    'not_a_mobile_line',
    'line_name_too_long',
    'is_sign_in_mobile',
  ],
});
