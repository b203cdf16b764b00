import { randomBytes } from 'node:crypto';
import { users } from '@domain/account/collections';
import * as calls from '@domain/billing/calls';
import { bills } from '@domain/billing/collections';
import { billingPolicy } from '@domain/billing/policy';
import { refuse, succeed } from '@domain/result';
import { handle, sessionIsOpen } from '../../core/handle';
import { transact } from '../../core/transact';
import { linkKeyDoc, signGrant } from './linkToken';

export const billPdfLink = handle(
  calls.billPdfLink,
  ({ billId }, { caller, nowMs }) =>
    transact(async tx => {
      const [user, bill, stored] = await tx.read(
        users().doc(caller.uid),
        bills(caller.uid).doc(billId),
        linkKeyDoc,
      );
      if (!user || !sessionIsOpen(user, caller)) {
        return refuse('not_signed_in');
      }
      if (!bill) {
        return refuse('not_found');
      }
      const key = stored?.key ?? randomBytes(32).toString('hex');
      if (!stored) {
        tx.put(linkKeyDoc, { key });
      }
      const expiresAtMs = nowMs + billingPolicy.pdfLinkLifeMs;
      const token = signGrant({ caller, billId, expiresAtMs }, key);
      return succeed({ path: `billPdf?token=${token}`, expiresAtMs });
    }),
);
