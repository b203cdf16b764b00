import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { authPhoneOf } from '@domain/identity/login';
import { refuse, succeed } from '@domain/result';
import { auth } from '../core/admin';

const DEFAULT_LOCALE = 'es-419';

const THROTTLED = ['TOO_MANY_ATTEMPTS_TRY_LATER', 'QUOTA_EXCEEDED'];

const failureSchema = z.object({ error: z.object({ message: z.string() }) });
const sentSchema = z.object({ sessionInfo: z.string() });

/** Calls Firebase Auth's public API. The errors in `expected.codes` are the customer's to mend. */
async function post<const Reason extends string>(
  method: string,
  fields: object,
  expected: { codes: string[]; reason: Reason },
  locale?: string | null,
) {
  const emulator = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const origin = emulator ? `http://${emulator}/` : 'https://';
  const key = emulator ? 'demo' : process.env.WEB_API_KEY;
  if (!key) {
    throw new Error('WEB_API_KEY is not set');
  }
  const response = await fetch(
    `${origin}identitytoolkit.googleapis.com/v1/accounts:${method}?key=${key}`,
    {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-firebase-locale': locale ?? DEFAULT_LOCALE,
      },
      body: JSON.stringify(fields),
    },
  );
  const body: unknown = await response.json();
  if (response.ok) {
    return succeed({ body });
  }
  // What follows the code can name the number.
  const [code = ''] = failureSchema.parse(body).error.message.split(' : ');
  if (expected.codes.includes(code)) {
    return refuse(expected.reason);
  }
  logger.warn(`Firebase Auth refused ${method}`, { code });
  return refuse(THROTTLED.includes(code) ? 'rate_limited' : 'sign_in_refused');
}

export interface CodeRequest {
  recaptchaToken?: string | null;
  locale?: string | null;
}

/** Has Firebase Auth text a one-time code, without the caller learning the number. */
export async function sendCode(
  mobile: string,
  { recaptchaToken, locale }: CodeRequest,
) {
  const reply = await post(
    'sendVerificationCode',
    {
      phoneNumber: authPhoneOf(mobile),
      recaptchaToken: recaptchaToken ?? undefined,
    },
    { codes: ['CAPTCHA_CHECK_FAILED'], reason: 'check_failed' },
    locale,
  );
  return reply.ok ? succeed(sentSchema.parse(reply.body)) : reply;
}

export async function checkPassword(alias: string, password: string) {
  const reply = await post(
    'signInWithPassword',
    { email: alias, password },
    {
      codes: [
        'INVALID_PASSWORD',
        'INVALID_LOGIN_CREDENTIALS',
        'EMAIL_NOT_FOUND',
      ],
      reason: 'wrong_password',
    },
  );
  return reply.ok ? succeed({}) : reply;
}

const verifiedSchema = z.object({
  phoneNumber: z.string(),
  localId: z.string(),
  isNewUser: z.boolean().optional(),
});

/** Whether a code is the one that was texted to a number. It signs nobody in. */
export async function checkCode(
  mobile: string,
  proof: { sessionInfo: string; code: string },
) {
  const reply = await post('signInWithPhoneNumber', proof, {
    codes: [
      'INVALID_CODE',
      'INVALID_SESSION_INFO',
      'SESSION_EXPIRED',
      'MISSING_CODE',
    ],
    reason: 'wrong_code',
  });
  if (!reply.ok) {
    return reply;
  }
  const { phoneNumber, localId, isNewUser } = verifiedSchema.parse(reply.body);
  if (isNewUser) {
    await auth().deleteUser(localId);
  }
  return phoneNumber === authPhoneOf(mobile)
    ? succeed({})
    : refuse('wrong_code');
}
