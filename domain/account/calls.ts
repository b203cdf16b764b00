import { z } from 'zod';
import { defineCall, typedNumber } from '../contract';
import { signInPolicy } from './policy';

const password = z.string().max(signInPolicy.passwordLength.max);

/** No reply to a DNI has anything in common with the reply to one of its numbers. */
export const startSignIn = defineCall({
  name: 'startSignIn',
  access: 'anyone',
  input: z.object({
    login: typedNumber,
    method: z.enum(['code', 'password']),
    recaptchaToken: z.string().max(8192).nullish(),
    /** The caller can ask Firebase for the code itself, if it typed the number that gets it. */
    canRequestCode: z.boolean().nullish(),
    /** The language of the text message, such as `es-419`. */
    locale: z
      .string()
      .regex(/^[a-z]{2}(-\w{2,3})?$/)
      .nullish(),
    password: password.nullish(),
  }),
  output: z.discriminatedUnion('method', [
    z.object({
      method: z.literal('code'),
      /** Null when the caller is to request the code. */
      sessionInfo: z.string().nullable(),
      /** Empty unless the caller typed the number that gets the code. */
      lastDigits: z.string(),
    }),
    z.object({
      method: z.literal('password'),
      /** For a number, null until the right `password` comes with it. */
      alias: z.string().nullable(),
      hasMobile: z.boolean(),
    }),
  ]),
  reasons: [
    'invalid_login',
    'missing_area_code',
    'unknown_login',
    'no_mobile',
    'check_failed',
    'wrong_password',
    'sign_in_refused',
  ],
});

/** Ends every session, the caller's too: a second later they can sign in with `alias` and the new password. */
export const setPassword = defineCall({
  name: 'setPassword',
  access: 'customer',
  input: z.object({ password }),
  output: z.object({ alias: z.string() }),
  reasons: ['weak_password', 'sign_in_again'],
});

export const signOutEverywhere = defineCall({
  name: 'signOutEverywhere',
  access: 'customer',
  anyVersion: true,
  input: z.object({}),
  output: z.object({}),
  reasons: [],
});

export const serverTime = defineCall({
  name: 'serverTime',
  access: 'anyone',
  input: z.object({}),
  output: z.object({ nowMs: z.number() }),
  reasons: [],
});
