import { parsePhone } from '@domain/identity/phone';
import * as calls from '@domain/prospect/calls';
import { offerSubscriptions } from '@domain/prospect/collections';
import { prospectPolicy } from '@domain/prospect/policy';
import { refuse, succeed } from '@domain/result';
import { handle } from '../core/handle';
import { withinLimits } from '../core/rateLimit';
import { transact } from '../core/transact';

export const setOfferSubscription = handle(
  calls.setOfferSubscription,
  async ({ phone: typed, optedIn }, { address, nowMs }) => {
    const parsed = parsePhone(typed);
    if (!parsed.ok) {
      return parsed;
    }
    const phone = parsed.number;
    // Leaving is counted apart, so that nobody can use up a number's way out.
    const limits = optedIn
      ? [
          { key: `opt in ${phone}`, ...prospectPolicy.optInsPerNumber },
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

    await transact(async tx => {
      const doc = offerSubscriptions().doc(phone);
      const [stored] = await tx.read(doc);
      if (optedIn && !stored?.optedIn) {
        tx.put(doc, { phone, optedIn, atMs: nowMs, consentAtMs: nowMs });
      } else if (!optedIn && stored?.optedIn) {
        tx.put(doc, { ...stored, optedIn, atMs: nowMs });
      }
    });
    return succeed({ phone, optedIn });
  },
);
