import { randomBytes } from 'node:crypto';
import * as calls from '@domain/billing/calls';
import { bills } from '@domain/billing/collections';
import { billingPolicy } from '@domain/billing/policy';
import { refuse, succeed } from '@domain/result';
import { handle } from '../../core/handle';
import { transact } from '../../core/transact';
import { linkKeyDoc, signGrant } from './linkToken';

export const billPdfLink = handle(calls.billPdfLink, ({ billId }, context) =>
  transact(async tx => {
    const { caller, nowMs } = context;
    const billDoc = bills(caller.uid).doc(billId);
    const [bill, stored] = await tx.read(billDoc, linkKeyDoc);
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
