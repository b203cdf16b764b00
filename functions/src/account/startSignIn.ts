import * as calls from '@domain/account/calls';
import { logins, users } from '@domain/account/collections';
import { signInPolicy } from '@domain/account/policy';
import { parseLogin } from '@domain/identity/login';
import { lines } from '@domain/line/collections';
import { isMobile } from '@domain/line/product';
import { refuse, succeed } from '@domain/result';
import { handle } from '../core/handle';
import { withinLimits } from '../core/rateLimit';
import { transact } from '../core/transact';
import { sendCode } from './sendCode';
import { syncSignIn } from './syncSignIn';

/** A number that gets one holder's codes is theirs, even if somebody else pays for the line. */
export const findAccount = (login: string) =>
  transact(async tx => {
    const [known, line] = await tx.read(
      logins().doc(login),
      lines().doc(login),
    );
    const uid = known?.uid ?? (line && isMobile(line) ? line.owner.uid : null);
    if (!uid) {
      return null;
    }
    const [user] = await tx.read(users().doc(uid));
    return user ? { uid, user } : null;
  });

export const startSignIn = handle(
  calls.startSignIn,
  async (input, { address, nowMs }) => {
    const parsed = parseLogin(input.login);
    if (!parsed.ok) {
      return parsed;
    }
    const { login } = parsed;
    const limits = [
      { key: `sign-in as ${login}`, ...signInPolicy.startsPerLogin },
      { key: `sign-in from ${address}`, ...signInPolicy.startsPerCaller },
    ];
    if (!(await withinLimits(limits, nowMs))) {
      return refuse('rate_limited');
    }
    const account = await findAccount(login);
    if (!account) {
      return refuse('unknown_login');
    }
    await syncSignIn(account.uid, account.user);

    const { method } = input;
    const { alias, mobile } = account.user;
    if (method === 'password') {
      return succeed({ method, alias });
    }
    if (!mobile) {
      return refuse('no_mobile');
    }
    const sent =
      input.canRequestCode && login === mobile
        ? succeed({ sessionInfo: null })
        : await sendCode(mobile, input.recaptchaToken);
    return sent.ok ? { ...sent, method, lastDigits: mobile.slice(-2) } : sent;
  },
);
