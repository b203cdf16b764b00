import type { Writable } from 'node:stream';
import type { Query } from 'firebase-admin/firestore';
import { isMember } from '@domain/account/access';
import type { Payment } from '@domain/billing/payment';
import type { Refund } from '@domain/billing/refund';
import { lateUsage, type LateUsage } from '@domain/books/collections';
import type { Movement as JournalRow } from '@domain/books/movement';
import type { Activation, Redemption } from '@domain/plan/collections';
import { transferAt, type Transfer } from '@domain/share/transfer';
import { isoMoment, startOfDayMs, type Day } from '@domain/time';
import { MB_PER_GB } from '@domain/units';
import { firestore } from '../../functions/src/core/admin';
import { parentOf, streamOf } from '../../functions/src/core/streamOf';
import { pesos, writeCsv, type Row } from '../csv/writeCsv';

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
type Movement = Row<(typeof COLUMNS)[number]>;

const times = (createdAtMs: number, changedAtMs = createdAtMs) => ({
  created_at: isoMoment(createdAtMs),
  changed_at: isoMoment(changedAtMs),
});

const ofGiving = (transfer: Transfer): Movement => ({
  id: `transfer:${transfer.id}`,
  kind: transfer.kind,
  status: transfer.status,
  ...times(
    transfer.createdAtMs,
    transfer.returned?.givenAtMs ?? transfer.changedAtMs,
  ),
  number: transfer.line,
  to_number: transfer.otherNumber,
  data_mb: transfer.amountGB * MB_PER_GB,
  item: transfer.gift
    .map(part => `${part.dataMB} MB until ${isoMoment(part.expiresAtMs)}`)
    .join(' + '),
});

function ofTransfer(transfer: Transfer): Movement[] {
  const { id, returned, changedAtMs, line, otherNumber } = transfer;
  const back = returned && {
    id: `return:${id}`,
    kind: 'return',
    status: 'done',
    ...times(changedAtMs),
    number: otherNumber,
    to_number: line,
    data_mb: returned.dataMB,
  };
  return [ofGiving(transfer), ...(back ? [back] : [])];
}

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
  expires_at: isoMoment(activation.endsAtMs),
  ...(activation.kind === 'package' && {
    item: activation.packageId,
    method: activation.paidWith,
    // A payment's own row has the money, which must add up only once.
    amount:
      activation.paidWith === 'balance' ? pesos(activation.priceCents) : '',
  }),
  ...(activation.kind === 'renewal' && {
    method: 'balance',
    amount: pesos(activation.priceCents),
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

const ofLateUsage = (late: LateUsage): Movement => ({
  id: `late_usage:${late.id}`,
  kind: 'late_usage',
  status: 'done',
  ...times(late.recordedAtMs),
  number: late.number,
  data_mb: late.dataMB,
  item: late.day,
});

/** What the books tell the carrier and no other row does. A day's overage is one row, as it now stands. */
function ofBooks(row: JournalRow, uid: string): Movement[] {
  const { id, kind, number, atMs, dataMB, balanceCents, forCarrier } = row;
  const common = {
    id: `${kind}:${kind === 'overage' ? `${uid}:` : ''}${id}`,
    status: row.unpaid ? 'unpaid' : 'done',
    ...times(atMs, forCarrier?.atMs),
    number,
    data_mb: dataMB,
  };
  if (kind === 'overage') {
    return [{ ...common, kind, item: row.cycleStartsOn }];
  }
  const expiresAtMs = row.parts?.[0]?.expiresAtMs;
  return [
    {
      ...common,
      kind:
        { adjustment: 'goodwill', closing: 'balance_owed' }[kind as string] ??
        kind,
      expires_at: expiresAtMs ? isoMoment(expiresAtMs) : '',
      amount: balanceCents ? pesos(Math.abs(balanceCents)) : '',
      method: kind === 'renewal' && balanceCents ? 'balance' : '',
      item: row.note,
    },
  ];
}

async function* rowsOf<T>(
  query: Query,
  toRows: (stored: T, uid: string) => Movement | Movement[],
) {
  for await (const doc of streamOf(query)) {
    yield* [toRows(doc.data() as T, parentOf(doc))].flat();
  }
}

/** A member's copy of a transfer or a row repeats the holder's. */
const once =
  <T>(toRows: (stored: T, uid: string) => Movement[]) =>
  (stored: T, uid: string) =>
    isMember(uid) ? [] : toRows(stored, uid);

async function* movementsSince(day: Day, nowMs: number) {
  const since = (
    group: string,
    field: string,
    from: unknown = startOfDayMs(day),
  ) =>
    firestore().collectionGroup(group).where(field, '>=', from).orderBy(field);
  yield* rowsOf(
    since('transfers', 'changedAtMs').where('role', '==', 'giver'),
    once((transfer: Transfer) => ofTransfer(transferAt(transfer, nowMs))),
  );
  yield* rowsOf(since('payments', 'changedAtMs'), ofPayment);
  yield* rowsOf(since('activations', 'createdAtMs'), ofActivation);
  yield* rowsOf(since('redemptions', 'createdAtMs'), ofRedemption);
  yield* rowsOf(since('refunds', 'createdAtMs'), ofRefund);
  yield* rowsOf(since('movements', 'forCarrier.day', day), once(ofBooks));
  yield* rowsOf(
    firestore()
      .collection(lateUsage().path)
      .where('recordedOn', '>=', day)
      .orderBy('recordedOn'),
    ofLateUsage,
  );
}

/** Whatever was made or changed from that day on, as it now stands. */
export const exportMovements = (since: Day, nowMs: number, output?: Writable) =>
  writeCsv(COLUMNS, movementsSince(since, nowMs), output);
