import { z } from 'zod';
import { defineCall, typedNumber } from '../contract';

export const startSignIn = defineCall({
  name: 'startSignIn',
  access: 'anyone',
  input: z.object({
    login: typedNumber,
    method: z.enum(['code', 'password']),
    recaptchaToken: z.string().max(8192).nullish(),
    /** The caller can ask Firebase for the code itself, if it typed the holder's mobile. */
    canRequestCode: z.boolean().nullish(),
  }),
  output: z.discriminatedUnion('method', [
    z.object({
      method: z.literal('code'),
      /** Null when the caller is to request the code. */
      sessionInfo: z.string().nullable(),
      lastDigits: z.string(),
    }),
    z.object({ method: z.literal('password'), alias: z.string() }),
  ]),
  reasons: [
    'invalid_login',
    'missing_area_code',
    'unknown_login',
    'no_mobile',
    'sign_in_refused',
  ],
});

export const serverTime = defineCall({
  name: 'serverTime',
  access: 'anyone',
  input: z.object({}),
  output: z.object({ nowMs: z.number() }),
  reasons: [],
});
