import { signInPolicy } from '@domain/account/policy';
import { succeed } from '@domain/result';
import { rateWindowDoc, withinLimits } from '../core/rateLimit';
import { transact } from '../core/transact';
import { sendCode, type CodeRequest } from './identityToolkit';

/**
 * Texts a sign-in code. Anybody can use up an ID's texts, so past the limit
 * nobody is refused: starts share the code that its owner has just been sent.
 */
export async function textCode(
  login: string,
  mobile: string,
  request: CodeRequest,
  nowMs: number,
) {
  // By what was typed: a count for the account would tie its DNI to its numbers.
  const limit = { key: `codes for ${login}`, ...signInPolicy.codesPerLogin };
  if (await withinLimits([limit], nowMs)) {
    return sendCode(mobile, request);
  }
  const doc = rateWindowDoc({ ...limit, key: `shared code for ${login}` });
  const [shared] = await transact(tx => tx.read(doc));
  if (shared?.sessionInfo && shared.endsAtMs > nowMs) {
    return succeed({ sessionInfo: shared.sessionInfo });
  }
  const sent = await sendCode(mobile, request);
  if (sent.ok) {
    const { sessionInfo } = sent;
    const endsAtMs = nowMs + signInPolicy.sharedCodeMs;
    await transact(async tx =>
      tx.put(doc, { count: 1, endsAtMs, sessionInfo }),
    );
  }
  return sent;
}
