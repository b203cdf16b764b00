import { useTranslation } from 'react-i18next';
import { payments } from '@domain/billing/collections';
import { callId } from '@domain/contract';
import { Awaiting } from '../../components/Awaiting';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { EmptyState } from '../../components/EmptyState';
import { Fact } from '../../components/Fact';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLinkedDoc } from '../../hooks/useLinkedDoc';
import { formatMoney, formatReference } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useUid } from '../../stores/session';
import { describePurchase, fullMoment, methodLabel, outcomeOf } from './labels';
import { ReceiptActions } from './ReceiptActions';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation(['billing', 'common']);
  const { id, forPackageId } = route.params;
  const live = useLinkedDoc(payments(useUid()), callId, id);
  const payment = live.data;
  if (!payment) {
    return (
      <Screen title={t('receipt.title')}>
        {payment === null ? (
          <EmptyState icon="credit-card" title={t('reasons.not_found')} />
        ) : (
          <Awaiting live={live} />
        )}
      </Screen>
    );
  }

  const { target, cause } = payment;
  const outcome = outcomeOf(payment);
  const { title, service } = describePurchase(target);
  const hint = {
    pending: t('receipt.pendingHint'),
    succeeded: t(`receipt.delivered.${target.kind}`),
    failed: cause && t(`causes.${cause}`),
    unknown: t('common:unknown.sentence'),
  }[outcome.name];
  return (
    <Screen
      title={t('receipt.title')}
      footer={<ReceiptActions payment={payment} forPackageId={forPackageId} />}
    >
      <Stack gap="sm" role="status" aria-live="polite">
        <Stack align="center">
          <Circle icon={outcome.icon} tone={outcome.tone} size={72} />
        </Stack>
        <Text variant="title" align="center">
          {t(`receipt.headings.${outcome.name}`)}
        </Text>
        <Text variant="display" align="center">
          {formatMoney(payment.amountCents)}
        </Text>
        <Text variant="small" color="quiet" align="center">
          {hint}
        </Text>
      </Stack>
      <Card>
        <Fact label={t('receipt.for')} value={title} />
        <Fact label={t('service')} value={service} />
        {target.kind === 'bill' && (
          <Fact label={t('bill.number')} value={target.billId} />
        )}
        <Fact label={t('payment.method')} value={methodLabel(payment.method)} />
        <Fact
          label={t('receipt.date')}
          value={fullMoment(payment.createdAtMs)}
        />
        <Fact
          label={t('receipt.reference')}
          value={formatReference(payment.id)}
        />
      </Card>
    </Screen>
  );
}
