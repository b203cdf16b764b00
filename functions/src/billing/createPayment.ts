import { isMember } from '@domain/account/access';
import { OPEN_BILL_STATUSES, type Bill } from '@domain/billing/bill';
import type { Order } from '@domain/billing/calls';
import { cardFaults, cardSummary } from '@domain/billing/card';
import {
  bills,
  charges,
  EMPTY_LEDGER,
  LEDGER_ID,
  payments,
} from '@domain/billing/collections';
import type { Payment } from '@domain/billing/payment';
import { billingPolicy } from '@domain/billing/policy';
import {
  quoteBill,
  quotePackage,
  quoteTopUp,
  type Quote,
} from '@domain/billing/quote';
import { nextBillObstacle } from '@domain/billing/topUp';
import type { Doc } from '@domain/collection';
import { lines } from '@domain/line/collections';
import { packages } from '@domain/plan/collections';
import { refuse, succeed } from '@domain/result';
import { firestore } from '../core/admin';
import type { Context } from '../core/handle';
import { countUse, rateWindowDoc } from '../core/rateLimit';
import type { Tx } from '../core/transact';
import { ownLine } from '../line/lineStore';
import { once } from '../once/once';
import { currentGateway } from './gateway/currentGateway';
import { putPayment } from './putPayment';

/** Prices the order from the server's records. `alongside` joins the same batched read. */
async function readQuote(
  tx: Tx,
  { target, amountCents }: Order,
  context: Context,
  alongside: Doc<unknown>[],
) {
  if (target.kind === 'bill') {
    const doc = bills(context.caller.uid).doc(target.billId);
    const [bill] = await tx.read(doc, ...alongside);
    return quoteBill(bill);
  }
  const packDocs =
    target.kind === 'package' ? [packages().doc(target.packageId)] : [];
  const [stored] = await tx.read(
    lines().doc(target.line),
    ...packDocs,
    ...alongside,
  );
  const line = ownLine(stored, context);
  if (!line && isMember(context.caller.uid)) {
    return refuse('not_your_line');
  }
  return packDocs[0]
    ? quotePackage(line, tx.known(packDocs[0]))
    : quoteTopUp(line, amountCents);
}

async function mayChargeNextBill(tx: Tx, quote: Quote, context: Context) {
  const { uid } = context.caller;
  const ledgerDoc = charges(uid).doc(LEDGER_ID);
  const [{ waiting } = EMPTY_LEDGER] = await tx.read(ledgerDoc);
  const oldest = await firestore()
    .collection(bills(uid).path)
    .where('status', 'in', OPEN_BILL_STATUSES)
    .orderBy('dueOn')
    .limit(1)
    .get();
  const openBills = oldest.docs.map(doc => doc.data() as Bill);
  return !nextBillObstacle(
    { openBills, waiting },
    quote.amountCents,
    tx.settings,
    context.nowMs,
  );
}

/** Why the order cannot be paid as it asks. */
async function checkOrder(
  tx: Tx,
  { amountCents, method }: Order,
  quote: Quote,
  context: Context,
) {
  if (amountCents !== quote.amountCents) {
    return 'amount_mismatch';
  }
  if (method.kind === 'next_bill') {
    return quote.methods.includes('next_bill') &&
      (await mayChargeNextBill(tx, quote, context))
      ? null
      : 'next_bill_unavailable';
  }
  if (method.kind === 'card' && cardFaults(method, context.nowMs).length > 0) {
    return 'invalid_card';
  }
  return currentGateway() ? null : 'payments_unavailable';
}

async function chargeNextBill(tx: Tx, uid: string, payment: Payment) {
  const doc = charges(uid).doc(LEDGER_ID);
  const [ledger = EMPTY_LEDGER] = await tx.read(doc);
  const topUp = {
    paymentId: payment.id,
    line: payment.target.line,
    amountCents: payment.amountCents,
    atMs: payment.createdAtMs,
  };
  tx.put(doc, { ...ledger, waiting: [...ledger.waiting, topUp] });
}

/** Records a payment before any money moves. `isNew` is true for exactly one call with its id. */
export async function createPayment(tx: Tx, order: Order, context: Context) {
  const { caller, nowMs } = context;
  const { id, amountCents } = order;
  const method: Payment['method'] =
    order.method.kind === 'card'
      ? { kind: 'card', ...cardSummary(order.method) }
      : order.method;
  const terms = [order.target, amountCents, method];
  const call = once<Payment>(id, 'payment', terms, context);
  const limit = {
    key: `payments ${caller.uid}`,
    ...billingPolicy.paymentsPerCustomer,
  };

  const alongside = [call.doc, rateWindowDoc(limit)];
  const quote = await readQuote(tx, order, context, alongside);
  const earlier = tx.known(call.doc);
  if (earlier) {
    const payment = await call.replay(tx, earlier);
    return payment ? succeed({ payment, isNew: false }) : refuse('id_conflict');
  }
  if (!quote.ok) {
    return quote;
  }
  const reason = await checkOrder(tx, order, quote, context);
  if (reason) {
    return refuse(reason);
  }
  if (!(await countUse(tx, [limit], nowMs))) {
    return refuse('rate_limited');
  }

  const awaitsGateway = method.kind !== 'next_bill';
  const payment: Payment = {
    id,
    target: quote.target,
    amountCents,
    method,
    status: awaitsGateway ? 'created' : 'succeeded',
    cause: null,
    awaitsGateway,
    createdAtMs: nowMs,
    changedAtMs: nowMs,
  };
  await putPayment(tx, caller.uid, payment, nowMs);
  if (method.kind === 'next_bill') {
    await chargeNextBill(tx, caller.uid, payment);
  }
  call.record(tx, payments(caller.uid).doc(id));
  return succeed({ payment, isNew: true });
}
