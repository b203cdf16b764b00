import { memberOf } from '@domain/account/access';
import { people } from '@domain/account/collections';
import { sessionIsOpen } from '@domain/account/session';
import { parsePhone } from '@domain/identity/phone';
import { products } from '@domain/line/collections';
import * as calls from '@domain/prospect/calls';
import { offerSubscriptions } from '@domain/prospect/collections';
import { prospectPolicy } from '@domain/prospect/policy';
import { refuse, succeed } from '@domain/result';
import { checkCode, sendCode } from '../account/identityToolkit';
import { handle, type Context } from '../core/handle';
import { withinLimits } from '../core/rateLimit';
import { transact, Tx } from '../core/transact';

/** The mobile that gets the caller's sign-in codes, or one of their lines that nobody else carries. */
async function isCallersOwn(phone: string, { caller }: Context) {
  if (caller.role !== 'customer') {
    return false;
  }
  const [person, line] = await new Tx().read(
    people().doc(caller.uid),
    products(caller.uid).doc(phone),
  );
  return (
    !!person &&
    sessionIsOpen(person, caller) &&
    (person.mobile === phone || (!!line && !memberOf(line)))
  );
}

export const setOfferSubscription = handle(
  calls.setOfferSubscription,
  async ({ phone: typed, optedIn, proof, ...request }, context) => {
    const { address, nowMs } = context;
    const parsed = parsePhone(typed);
    if (!parsed.ok) {
      return parsed;
    }
    const phone = parsed.number;
    // Leaving is counted apart, so that nobody can use up a number's way out.
    const limits = optedIn
      ? [
          {
            key: `opt in ${phone} ${proof ? 'tries' : 'texts'}`,
            ...prospectPolicy.optInsPerNumber,
          },
          { key: `opt in from ${address}`, ...prospectPolicy.optInsPerCaller },
        ]
      : [
          {
            key: `opt out from ${address}`,
            ...prospectPolicy.optOutsPerCaller,
          },
        ];
    if (!(await withinLimits(limits, nowMs))) {
      return refuse('rate_limited');
    }

    const provedBy =
      optedIn && (await isCallersOwn(phone, context)) ? 'session' : 'code';
    if (optedIn && provedBy === 'code') {
      if (!proof) {
        const sent = await sendCode(phone, request);
        return sent.ok
          ? succeed({ phone, optedIn: false, sessionInfo: sent.sessionInfo })
          : sent;
      }
      const checked = await checkCode(phone, proof);
      if (!checked.ok) {
        return checked;
      }
    }

    await transact(async tx => {
      const doc = offerSubscriptions().doc(phone);
      const [stored] = await tx.read(doc);
      if (optedIn && !(stored?.optedIn && stored.provedBy)) {
        tx.put(doc, {
          phone,
          optedIn,
          provedBy,
          atMs: nowMs,
          consentAtMs: nowMs,
        });
      } else if (!optedIn && stored?.optedIn) {
        tx.put(doc, { ...stored, optedIn, atMs: nowMs });
      }
    });
    return succeed({ phone, optedIn });
  },
);
