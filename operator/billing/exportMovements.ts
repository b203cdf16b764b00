import type { Writable } from 'node:stream';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Payment } from '@domain/billing/payment';
import type { Refund } from '@domain/billing/refund';
import type { Activation, Redemption } from '@domain/plan/collections';
import { transferAt, type Transfer } from '@domain/share/transfer';
import { startOfDayMs, wallClock, type Day } from '@domain/time';
import { CENTS_PER_PESO, MB_PER_GB } from '@domain/units';
import { firestore } from '../../functions/src/core/admin';
import { writeCsv } from '../csv/writeCsv';

const COLUMNS = [
  'id',
  'kind',
  'status',
  'created_at',
  'changed_at',
  'number',
  'to_number',
  'data_mb',
  'expires_at',
  'amount',
  'method',
  'item',
] as const;
type Movement = Partial<Record<(typeof COLUMNS)[number], string | number>>;

const moment = (atMs: number) =>
  wallClock(atMs).format('YYYY-MM-DDTHH:mm:ss[-03:00]');

const pesos = (cents: number) => (cents / CENTS_PER_PESO).toFixed(2);

const times = (createdAtMs: number, changedAtMs = createdAtMs) => ({
  created_at: moment(createdAtMs),
  changed_at: moment(changedAtMs),
});

const ofTransfer = (transfer: Transfer): Movement => ({
  id: `transfer:${transfer.id}`,
  kind: transfer.kind,
  status: transfer.status,
  ...times(transfer.createdAtMs, transfer.changedAtMs),
  number: transfer.line,
  to_number: transfer.otherNumber,
  data_mb: transfer.amountGB * MB_PER_GB,
  item: transfer.gift
    .map(part => `${part.dataMB} MB until ${moment(part.expiresAtMs)}`)
    .join(' + '),
});

const ofPayment = ({ target, ...payment }: Payment): Movement => ({
  id: `payment:${payment.id}`,
  kind: `${target.kind}_payment`,
  status: payment.reversedAtMs ? 'reversed' : payment.status,
  ...times(payment.createdAtMs, payment.changedAtMs),
  number: target.line,
  amount: pesos(payment.amountCents),
  method: payment.method.kind,
  ...(target.kind === 'bill' && { item: target.billId }),
  ...(target.kind === 'package' && { item: target.packageId }),
});

const ofActivation = (activation: Activation): Movement => ({
  id: `activation:${activation.id}`,
  kind: activation.kind,
  status: 'done',
  ...times(activation.createdAtMs),
  number: activation.line,
  data_mb: activation.dataMB,
  expires_at: moment(activation.endsAtMs),
  ...(activation.kind === 'package' && {
    item: activation.packageId,
    method: activation.paidWith,
    // A payment's own row has the money, which must add up only once.
    amount:
      activation.paidWith === 'balance' ? pesos(activation.priceCents) : '',
  }),
});

const ofRedemption = (redemption: Redemption): Movement => ({
  id: `redemption:${redemption.code}`,
  kind: 'redemption',
  status: 'done',
  ...times(redemption.createdAtMs),
  item: redemption.benefitId,
});

const ofRefund = (refund: Refund): Movement => ({
  id: `refund:${refund.id}`,
  kind: 'refund_due',
  status: 'due',
  ...times(refund.createdAtMs),
  number: refund.number,
  amount: pesos(refund.amountCents),
  item: refund.cause,
});

async function* rowsOf<T>(query: Query, toRow: (stored: T) => Movement) {
  for await (const doc of query.stream() as AsyncIterable<unknown>) {
    yield toRow((doc as QueryDocumentSnapshot).data() as T);
  }
}

async function* movementsSince(day: Day, nowMs: number) {
  const since = (group: string, field: string) =>
    firestore().collectionGroup(group).where(field, '>=', startOfDayMs(day));
  yield* rowsOf<Transfer>(
    since('transfers', 'changedAtMs').where('role', '==', 'giver'),
    transfer => ofTransfer(transferAt(transfer, nowMs)),
  );
  yield* rowsOf(since('payments', 'changedAtMs'), ofPayment);
  yield* rowsOf(since('activations', 'createdAtMs'), ofActivation);
  yield* rowsOf(since('redemptions', 'createdAtMs'), ofRedemption);
  yield* rowsOf(since('refunds', 'createdAtMs'), ofRefund);
}

/** Whatever was made or changed from that day on, as it now stands. */
export const exportMovements = (since: Day, nowMs: number, output?: Writable) =>
  writeCsv(COLUMNS, movementsSince(since, nowMs), output);
