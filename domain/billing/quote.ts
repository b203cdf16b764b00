import { isMobile, type Product } from '../line/product';
import type { Package } from '../plan/collections';
import { checkPackage } from '../plan/packages';
import { refuse, succeed } from '../result';
import type { Bill } from './bill';
import { purchaseOf, type MethodKind, type Purchase } from './payment';
import { isTopUpAmount } from './topUp';

/** Something that can be paid for: its price, and the ways to pay. */
export interface Quote {
  target: Purchase;
  amountCents: number;
  methods: MethodKind[];
}

type Found<T> = T | null | undefined;

const quote = (target: Purchase, amountCents: number, ...more: MethodKind[]) =>
  succeed<Quote>({ target, amountCents, methods: ['card', 'wallet', ...more] });

export function quoteBill(bill: Found<Bill>) {
  if (!bill) {
    return refuse('not_found');
  }
  switch (bill.status) {
    case 'unpaid':
      return quote(purchaseOf(bill), bill.amountCents);
    case 'pending':
      return refuse('payment_in_progress');
    case 'paid':
      return refuse('already_paid');
    default:
      return refuse('not_owed');
  }
}

export function quoteTopUp(line: Found<Product>, amountCents: number) {
  if (!line || !isMobile(line)) {
    return refuse('not_found');
  }
  if (line.status === 'suspended') {
    return refuse('line_suspended');
  }
  if (!isTopUpAmount(amountCents)) {
    return refuse('amount_out_of_range');
  }
  const target: Purchase = { kind: 'topup', line: line.number };
  return line.type === 'mobile_postpaid'
    ? quote(target, amountCents, 'next_bill')
    : quote(target, amountCents);
}

export function quotePackage(line: Found<Product>, pack: Found<Package>) {
  if (!line || !pack) {
    return refuse('not_found');
  }
  const reason = checkPackage(line, pack);
  return reason
    ? refuse(reason)
    : quote(
        { kind: 'package', line: line.number, packageId: pack.id, pack },
        pack.priceCents,
      );
}
