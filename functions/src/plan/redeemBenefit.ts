import { customAlphabet } from 'nanoid';
import { hasExpired } from '@domain/plan/benefits';
import * as calls from '@domain/plan/calls';
import { benefits, redemptions } from '@domain/plan/collections';
import { refuse, succeed } from '@domain/result';
import { handle } from '../core/handle';
import { transact } from '../core/transact';

// Codes are read aloud at a till, so the alphabet has no look-alikes.
const codeGroup = customAlphabet('23456789CDFGHJKMNPQRTWXZ', 5);

export const redeemBenefit = handle(
  calls.redeemBenefit,
  ({ benefitId }, context) =>
    transact(async tx => {
      const { caller, nowMs } = context;
      const doc = redemptions(caller.uid).doc(benefitId);
      const benefitDoc = benefits().doc(benefitId);
      const [benefit, earlier] = await tx.read(benefitDoc, doc);
      // One with a shared code has nothing to redeem.
      if (!benefit || benefit.code) {
        return refuse('benefit_unavailable');
      }
      if (hasExpired(benefit, nowMs)) {
        return refuse('benefit_expired');
      }
      if (earlier) {
        return succeed({ redemption: earlier });
      }
      const code = `${codeGroup()}-${codeGroup()}`;
      const redemption = { benefitId, code, createdAtMs: nowMs };
      tx.put(doc, redemption);
      return succeed({ redemption });
    }),
);
