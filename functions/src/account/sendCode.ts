import { z } from 'zod';
import { authPhoneOf } from '@domain/identity/login';
import { refuse, succeed } from '@domain/result';

const sentSchema = z.object({ sessionInfo: z.string() });

/** Has Firebase Auth text a one-time code, without the caller learning the number. */
export async function sendCode(mobile: string, recaptchaToken?: string | null) {
  const emulator = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  const origin = emulator ? `http://${emulator}/` : 'https://';
  const key = emulator ? 'demo' : process.env.WEB_API_KEY;
  if (!key) {
    throw new Error('WEB_API_KEY is not set');
  }
  const response = await fetch(
    `${origin}identitytoolkit.googleapis.com/v1/accounts:sendVerificationCode?key=${key}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        phoneNumber: authPhoneOf(mobile),
        recaptchaToken: recaptchaToken ?? undefined,
      }),
    },
  );
  if (response.ok) {
    return succeed(sentSchema.parse(await response.json()));
  }
  const throttled = /TOO_MANY_ATTEMPTS|QUOTA/.test(await response.text());
  return refuse(throttled ? 'rate_limited' : 'sign_in_refused');
}
