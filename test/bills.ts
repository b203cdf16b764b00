import type { Bill } from '@domain/billing/bill';
import {
  billPeriods,
  bills,
  sandboxCharges,
} from '@domain/billing/collections';
import type { BillRecord } from '@domain/imports/billRecord';
import { addDays, dayOf } from '@domain/time';
import { transact } from '../functions/src/core/transact';
import { applyBills } from '../functions/src/imports/applyBills';
import { newId, readDoc, type Customer } from './customers';

export const CARDS = {
  succeeds: '4242 4242 4242 4242',
  debit: '4000 0566 5566 5556',
  declined: '4000 0000 0000 0002',
  noFunds: '4000 0000 0000 9995',
  lateSuccess: '4000 0000 0000 0119',
  lateFailure: '4000 0000 0000 0341',
};

export const card = (number = CARDS.succeeds) => ({
  kind: 'card' as const,
  number,
  expiry: '12/99',
  cvv: '737',
  holder: 'Lucía Fernández',
});

/** An unpaid bill of ARS 18,450 for the customer's first product, due in five days. */
export async function seedBill(customer: Customer, fields: Partial<Bill> = {}) {
  const { dueOn = addDays(dayOf(customer.at().nowMs), 5) } = fields;
  const { amountCents = 1_845_000 } = fields;
  const bill: Bill = {
    id: `B-${newId().slice(0, 13)}`,
    number: customer.number,
    productType: 'mobile_postpaid',
    source: 'import',
    periodStart: addDays(dueOn, -45),
    periodEnd: addDays(dueOn, -16),
    dueOn,
    planName: null,
    serviceCents: amountCents,
    topUps: [],
    amountCents,
    status: 'unpaid',
    paymentId: null,
    ...fields,
  };
  const { id, number, periodStart, periodEnd } = bill;
  await transact(async tx => {
    const periodsDoc = billPeriods(customer.uid).doc(number);
    const [{ taken } = { taken: [] }] = await tx.read(periodsDoc);
    tx.put(periodsDoc, { taken: [...taken, { id, periodStart, periodEnd }] });
    tx.put(bills(customer.uid).doc(id), bill);
  });
  return bill;
}

/** Imports a bill again, with these fields changed. */
export function reimport(bill: Bill, changes: Partial<BillRecord>) {
  const { id, number, periodStart, periodEnd } = bill;
  const record = {
    id,
    number,
    periodStart,
    periodEnd,
    dueDate: bill.dueOn,
    amountCents: bill.serviceCents,
  };
  return applyBills([{ ...record, ...changes }], { nowMs: Date.now() });
}

export const billOrder = (bill: Bill, method: object = card()) => ({
  id: newId(),
  target: { kind: 'bill', billId: bill.id },
  amountCents: bill.amountCents,
  method,
});

export const topUpOrder = (
  line: string,
  amountCents: number,
  method: object = card(),
) => ({ id: newId(), target: { kind: 'topup', line }, amountCents, method });

export const readCharge = (id: string) => readDoc(sandboxCharges().doc(id));
