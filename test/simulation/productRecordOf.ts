import { GB } from '../lines';

export const dniOf = (account: number) => String(30_000_000 + account);

export const productRecordOf = ({
  account,
  number,
  isPrepaid,
  gb,
  priceCents,
  anchorDay,
  balanceCents,
}) => ({
  dni: dniOf(account),
  name: 'Lucía Fernández',
  type: isPrepaid ? 'mobile_prepaid' : 'mobile_postpaid',
  number,
  plan: 'Plan',
  priceCents,
  dataMB: gb * GB,
  minutes: 0,
  sms: 0,
  cycleStart: `2026-01-${String(anchorDay).padStart(2, '0')}`,
  balanceCents,
});

/** The carrier's word on a bill that the app wrote. */
export const newsOf = (bill, { amountCents, status }) => ({
  id: bill.id,
  number: bill.number,
  periodStart: bill.periodStart,
  periodEnd: bill.periodEnd,
  dueDate: bill.dueOn,
  amountCents,
  status,
});

export const isBillFor = (number: string, periodStart: string) => bill =>
  bill.number === number &&
  bill.periodStart === periodStart &&
  bill.serviceCents > 0;
