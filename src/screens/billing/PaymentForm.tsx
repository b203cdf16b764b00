import { useTranslation } from 'react-i18next';
import type { MethodKind } from '@domain/billing/payment';
import { nextBillCeilingCents } from '@domain/billing/topUp';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Circle } from '../../components/Circle';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Fact } from '../../components/Fact';
import type { IconName } from '../../components/Icon';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Screen } from '../../components/Screen';
import { useCarrierSettings } from '../../hooks/useCarrierSettings';
import { formatMoney } from '../../i18n/format';
import { useLeave } from '../../navigation/useLeave';
import { useOnline } from '../../stores/connection';
import { AmountRow } from './AmountRow';
import { CardFields } from './CardFields';
import { describePurchase, periodLabel } from './labels';
import { PendingPurchases } from './PendingPurchases';
import { usePaymentForm } from './usePaymentForm';
import type { Offer, QuoteRefusal } from './useQuote';

const METHOD_ICONS: Record<MethodKind, IconName> = {
  card: 'credit-card',
  wallet: 'smartphone',
  next_bill: 'file-text',
};

interface Props {
  quote: Offer;
  /** Why it can no longer be paid for. */
  refusal: QuoteRefusal;
  forPackageId?: string;
}

export function PaymentForm({ quote, refusal, forPackageId }: Props) {
  const { t } = useTranslation(['billing', 'common']);
  const settings = useCarrierSettings();
  const online = useOnline();
  const leave = useLeave();
  const { form, kind, busy, ...payment } = usePaymentForm(
    quote,
    refusal,
    id => {
      leave.forget('TopUp');
      leave.replace('Receipt', forPackageId ? { id, forPackageId } : { id });
    },
  );
  const { target, earlierCents } = quote;
  const { icon, title, service } = describePurchase(target);

  return (
    <Screen
      title={t('payment.title')}
      footer={
        <>
          {payment.unsure ? (
            <Banner tone="caution" text={t('common:pending.unsure')} />
          ) : (
            <NeedsConnection />
          )}
          {online && payment.problem && (
            <Banner tone="bad" text={payment.problem} />
          )}
          {earlierCents !== undefined && !refusal && (
            <Banner
              tone="caution"
              text={t('payment.changed', {
                from: formatMoney(earlierCents),
                to: formatMoney(quote.amountCents),
              })}
            />
          )}
          <Button
            icon="lock"
            label={t(kind === 'next_bill' ? 'payment.charge' : 'payment.pay', {
              amount: formatMoney(quote.amountCents),
            })}
            busy={busy}
            disabled={!online || refusal !== null}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Card>
        <AmountRow
          caption={`${title} · ${service}`}
          amountCents={quote.amountCents}
        >
          <Circle icon={icon} />
        </AmountRow>
        {target.kind === 'bill' && target.dates && (
          <Fact label={t('bill.period')} value={periodLabel(target.dates)} />
        )}
      </Card>
      {!busy && <PendingPurchases line={target.line} />}
      <Chips
        label={t('payment.method')}
        value={kind}
        onChange={payment.choose}
        options={payment.methods.map(value => ({
          value,
          label: t(`payment.methods.${value}`),
          icon: METHOD_ICONS[value],
        }))}
      />
      {kind === 'card' ? (
        <CardFields form={form} />
      ) : (
        <Banner tone="brand" text={t(`payment.about.${kind}`)} />
      )}
      {payment.obstacle && (
        <Banner
          tone="quiet"
          text={t(`payment.obstacles.${payment.obstacle}`, {
            limit: formatMoney(nextBillCeilingCents(settings)),
          })}
        />
      )}
      <DiscardGuard when={form.dirty && !busy && !refusal} />
    </Screen>
  );
}
