import { useTranslation } from 'react-i18next';
import type { MethodKind } from '@domain/billing/payment';
import type { Quote } from '@domain/billing/quote';
import { nextBillCeilingCents } from '@domain/billing/topUp';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { Circle } from '../../components/Circle';
import { DiscardGuard } from '../../components/DiscardGuard';
import type { IconName } from '../../components/Icon';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Screen } from '../../components/Screen';
import { useCarrierSettings } from '../../hooks/useCarrierSettings';
import { formatMoney } from '../../i18n/format';
import { useLeave } from '../../navigation/useLeave';
import { useOnline } from '../../stores/connection';
import { AmountRow } from './AmountRow';
import { CardFields } from './CardFields';
import { describePurchase } from './labels';
import { PendingPurchases } from './PendingPurchases';
import { usePaymentForm } from './usePaymentForm';

const METHOD_ICONS: Record<MethodKind, IconName> = {
  card: 'credit-card',
  wallet: 'smartphone',
  next_bill: 'file-text',
};

interface Props {
  quote: Quote;
  forPackageId?: string;
}

export function PaymentForm({ quote, forPackageId }: Props) {
  const { t } = useTranslation(['billing', 'common']);
  const settings = useCarrierSettings();
  const online = useOnline();
  const leave = useLeave();
  const { form, kind, busy, ...payment } = usePaymentForm(quote, id =>
    leave.replace('Receipt', forPackageId ? { id, forPackageId } : { id }),
  );
  const { icon, title, service } = describePurchase(quote.target);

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
          <Button
            icon="lock"
            label={t(kind === 'next_bill' ? 'payment.charge' : 'payment.pay', {
              amount: formatMoney(quote.amountCents),
            })}
            busy={busy}
            disabled={!online}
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
      </Card>
      {!busy && <PendingPurchases line={quote.target.line} />}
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
      <DiscardGuard when={form.dirty && !busy} />
    </Screen>
  );
}
