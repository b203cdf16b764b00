import { onRequest } from 'firebase-functions/https';
import { users } from '@domain/account/collections';
import { sessionIsOpen } from '@domain/account/session';
import { pdfNameOf } from '@domain/billing/bill';
import { bills } from '@domain/billing/collections';
import { logFailure } from '../../core/logFailure';
import { RUNTIME } from '../../core/runtime';
import { transact } from '../../core/transact';
import { linkKeyDoc, readGrant } from './linkToken';
import { renderBill } from './renderBill';

/** Null if the link was altered, has expired, or outlived its session. */
export const followLink = (token: string, nowMs: number) =>
  transact(async tx => {
    const [stored] = await tx.read(linkKeyDoc);
    const grant = stored && readGrant(token, stored.key);
    if (!grant || grant.expiresAtMs <= nowMs) {
      return null;
    }
    const { caller, billId } = grant;
    const [user, bill] = await tx.read(
      users().doc(caller.uid),
      bills(caller.uid).doc(billId),
    );
    return user && bill && sessionIsOpen(user, caller) ? { user, bill } : null;
  });

export const billPdf = onRequest(
  // Each bill being drawn holds its own copy of the fonts.
  { ...RUNTIME, concurrency: 10, cors: true },
  async ({ query: { token } }, response) => {
    response.set('Cache-Control', 'private, no-store');
    try {
      const found =
        typeof token === 'string' && (await followLink(token, Date.now()));
      if (found) {
        const pdf = await renderBill(found.bill, found.user);
        response.attachment(pdfNameOf(found.bill)).send(pdf);
      } else {
        response
          .status(403)
          .type('text')
          .send('El enlace venció o no es válido. Pedí otro desde la app.');
      }
    } catch (error) {
      logFailure('billPdf', error);
      response.sendStatus(500);
    }
  },
);
