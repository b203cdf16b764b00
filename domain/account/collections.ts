import { z } from 'zod';
import { collection } from '../collection';

/** Somebody who can sign in. */
const personFields = z.object({
  name: z.string(),
  /** Gets their sign-in codes. A holder's may be another carrier's line. */
  mobile: z.string().nullable(),
  /** The random address that stands for them in password sign-in. */
  alias: z.string(),
  /** Sessions that began earlier are over, whatever their token says. */
  sessionsFromMs: z.number(),
  /** When the holder last had the account deleted. What is older belongs to that past. */
  erasedAtMs: z.number().optional(),
  createdAtMs: z.number(),
});

const userSchema = personFields.extend({
  dni: z.string(),
  email: z.string().nullable(),
  /** For the agents' search. Format 1 has none until `operator index-names`. */
  nameKeys: z.array(z.string()).optional(),
  gainedLineAtMs: z.number().optional(),
});
export type User = z.infer<typeof userSchema>;

const memberSchema = personFields.extend({
  /** The holder's given name. */
  holderName: z.string(),
  /** The account's line that the holder carried when the member joined: whom to ask first. */
  holderLine: z.string().nullable(),
});
export type Member = z.infer<typeof memberSchema>;
export type Person = User | Member;

/** Accounts, each with its holder. For any person's uid, go through `accountOf`. */
export const users = () => collection('users', userSchema);

/** The same collection, with its members too. */
export const people = () =>
  collection('users', z.union([userSchema, memberSchema]));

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
