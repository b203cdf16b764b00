import { billStatusAt, type Bill, type BillStatus } from '@domain/billing/bill';
import type { Period } from '@domain/billing/billBook';
import {
  isPending,
  type Payment,
  type Purchase,
} from '@domain/billing/payment';
import { billingPolicy } from '@domain/billing/policy';
import type { Refund } from '@domain/billing/refund';
import { formatPhone } from '@domain/identity/phone';
import { isMobile, type ProductType } from '@domain/line/product';
import { wallClock } from '@domain/time';
import type { IconName } from '../../components/Icon';
import { brand } from '../../config/brand';
import { formatDay, formatMoney } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../theme/palettes';

const BILL_TONES: Record<BillStatus, Tone> = {
  unpaid: 'brand',
  pending: 'caution',
  paid: 'good',
  overdue: 'bad',
  credit: 'good',
  void: 'quiet',
};

export function billBadge(bill: Bill, nowMs: number) {
  const status = billStatusAt(bill, nowMs);
  return {
    label: i18n.t(`billing:bills.statuses.${status}`),
    tone: BILL_TONES[status],
  };
}

export const hasDueDate = ({ status }: Bill) =>
  status !== 'credit' && status !== 'void';

export const periodLabel = ({ periodStart, periodEnd }: Period) =>
  `${formatDay(periodStart)} – ${formatDay(periodEnd)}`;

/** For a receipt, whose screenshot must still make sense next year. */
export const fullMoment = (atMs: number) =>
  wallClock(atMs)
    .locale(i18n.language)
    .format(`${i18n.t('format.dayAndYear')}, H:mm`);

export const serviceLabel = (type: ProductType, number: string) =>
  isMobile({ type })
    ? formatPhone(number)
    : `${i18n.t(`productTypes.${type}`)} ${formatPhone(number)}`;

export function describePurchase(target: Purchase): {
  icon: IconName;
  title: string;
  service: string;
} {
  const service = formatPhone(target.line);
  switch (target.kind) {
    case 'bill':
      return {
        icon: 'file-text',
        title: i18n.t('billing:bill.title'),
        service: serviceLabel(target.productType, target.line),
      };
    case 'topup':
      return {
        icon: 'plus-circle',
        title: i18n.t('billing:topUp.title'),
        service,
      };
    case 'package':
      return { icon: 'package', title: target.pack.name, service };
    default:
      return { icon: 'credit-card', title: i18n.t('unknown.label'), service };
  }
}

export const methodLabel = (method: Payment['method']) =>
  method.kind === 'card'
    ? i18n.t('billing:card.ending', method)
    : i18n.t(`billing:payment.methods.${method.kind}`);

const OUTCOMES = {
  pending: { name: 'pending', icon: 'clock', tone: 'caution' },
  succeeded: { name: 'succeeded', icon: 'check', tone: 'good' },
  failed: { name: 'failed', icon: 'x', tone: 'bad' },
  reversed: { name: 'reversed', icon: 'rotate-ccw', tone: 'caution' },
  unknown: { name: 'unknown', icon: 'help-circle', tone: 'quiet' },
} as const;

export function outcomeOf(payment: Payment) {
  if (isPending(payment)) {
    return OUTCOMES.pending;
  }
  if (payment.reversedAtMs) {
    return OUTCOMES.reversed;
  }
  const { status } = payment;
  return status === 'failed' || status === 'succeeded'
    ? OUTCOMES[status]
    : OUTCOMES.unknown;
}

export const topUpRange = () => ({
  min: formatMoney(billingPolicy.topUp.minCents),
  max: formatMoney(billingPolicy.topUp.maxCents),
});

export const refundSentence = ({
  amountCents,
  cause,
}: Pick<Refund, 'amountCents' | 'cause'>) =>
  i18n.t('billing:refund.sentence', {
    why: i18n.t(`billing:refund.causes.${cause}`),
    amount: formatMoney(amountCents),
    help: brand.helpNumbers.fromAnywhere,
  });
