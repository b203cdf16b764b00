import { z } from 'zod';
import { collection } from '../collection';

const userSchema = z.object({
  dni: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  /** Gets the holder's sign-in codes. It may be another carrier's line. */
  mobile: z.string().nullable(),
  /** The random address that stands for the account in password sign-in. */
  alias: z.string(),
  /** Sessions that began earlier are over, whatever their token says. */
  sessionsFromMs: z.number(),
  /** When the holder last had the account deleted. What is older belongs to that past. */
  erasedAtMs: z.number().optional(),
  gainedLineAtMs: z.number().optional(),
  createdAtMs: z.number(),
});
export type User = z.infer<typeof userSchema>;

export const users = () => collection('users', userSchema);

/** By DNI, and by the holder's mobile. */
export const logins = () => collection('logins', z.object({ uid: z.string() }));

export const rateWindows = () =>
  collection(
    'rateWindows',
    z.object({
      count: z.number(),
      endsAtMs: z.number(),
      /** The sign-in code that stands for as long as this window does. */
      sessionInfo: z.string().optional(),
    }),
  );
