import { memberOf } from '@domain/account/access';
import * as calls from '@domain/account/calls';
import { logins, people, type Person } from '@domain/account/collections';
import { signInPolicy } from '@domain/account/policy';
import type { InputOf } from '@domain/contract';
import { parseLogin } from '@domain/identity/login';
import { parsePhone } from '@domain/identity/phone';
import { lines } from '@domain/line/collections';
import { inService, isMobile } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { HOUR_MS } from '@domain/time';
import { readSettings } from '../carrier/carrierSettings';
import { handle, type Context } from '../core/handle';
import { withinLimits } from '../core/rateLimit';
import { transact } from '../core/transact';
import { checkPassword } from './identityToolkit';
import { syncSignIn } from './syncSignIn';
import { textCode } from './textCode';

/** A number that gets one holder's codes is theirs, even if somebody else pays for the line. */
export const findAccount = (login: string) =>
  transact(async tx => {
    const [known, stored] = await tx.read(
      logins().doc(login),
      lines().doc(login),
    );
    const line = stored && isMobile(stored) ? inService(stored) : undefined;
    const uid = (known ?? memberOf(line) ?? line?.owner)?.uid;
    if (!uid) {
      return null;
    }
    const [user] = await tx.read(people().doc(uid));
    return user ? { uid, user } : null;
  });

type Start = InputOf<typeof calls.startSignIn>;

/** A DNI and its numbers share one alias, so a number gets it only for the right password. */
async function startByPassword(
  { login, password }: Start,
  { alias, mobile }: Person,
  { address, nowMs }: Context,
) {
  const started = { method: 'password' as const, hasMobile: mobile !== null };
  if (!parsePhone(login).ok) {
    return succeed({ ...started, alias });
  }
  if (!password) {
    return succeed({ ...started, alias: null });
  }
  const limit = {
    key: `passwords for ${login} from ${address}`,
    ...signInPolicy.passwordTriesPerNumberAndAddress,
  };
  const checked = (await withinLimits([limit], nowMs))
    ? await checkPassword(alias, password)
    : refuse('rate_limited');
  return checked.ok ? succeed({ ...started, alias }) : checked;
}

async function startByCode(
  start: Start,
  { mobile }: Person,
  { nowMs }: Context,
) {
  if (!mobile) {
    return refuse('no_mobile');
  }
  const typedIt = start.login === mobile;
  const sent =
    typedIt && start.canRequestCode
      ? succeed({ sessionInfo: null })
      : await textCode(start.login, mobile, start, nowMs);
  const lastDigits = typedIt ? mobile.slice(-2) : '';
  return sent.ok ? { ...sent, method: 'code' as const, lastDigits } : sent;
}

export const startSignIn = handle(calls.startSignIn, async (input, context) => {
  const parsed = parseLogin(input.login);
  if (!parsed.ok) {
    return parsed;
  }
  const limit = {
    key: `sign-in from ${context.address}`,
    most: (await readSettings()).signIn.hourlyStartsPerAddress,
    windowMs: HOUR_MS,
  };
  if (!(await withinLimits([limit], context.nowMs))) {
    return refuse('rate_limited');
  }
  const { login } = parsed;
  const account = await findAccount(login);
  if (!account) {
    return refuse('unknown_login');
  }
  await syncSignIn(account.uid, account.user);
  const start = input.method === 'code' ? startByCode : startByPassword;
  return start({ ...input, login }, account.user, context);
});
