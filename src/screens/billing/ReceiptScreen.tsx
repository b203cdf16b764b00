import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { EmptyState } from '../../components/EmptyState';
import { Fact } from '../../components/Fact';
import { LastUpdated } from '../../components/LastUpdated';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useProducts } from '../../hooks/useAccount';
import { usePackageActivating } from '../../hooks/useActivating';
import { formatMoney, formatReference } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/params';
import {
  describePurchase,
  fullMoment,
  methodLabel,
  outcomeOf,
  periodLabel,
  refundSentence,
} from './labels';
import { ReceiptActions } from './ReceiptActions';
import { useTellsFailure } from './seenFailures';
import { Suspension } from './Suspension';
import { usePayment } from './usePayments';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation(['billing', 'common']);
  const { id, forPackageId } = route.params;
  const live = usePayment(id);
  const payment = live.data;
  const product = useProducts().data?.find(
    ({ number }) => number === payment?.target.line,
  );
  useTellsFailure(payment);
  const activating = usePackageActivating(
    payment?.target.kind === 'package' && payment.status === 'succeeded'
      ? id
      : undefined,
  );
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

  const { target, cause, refund, method } = payment;
  const delivery = method.kind === 'next_bill' ? method.kind : target.kind;
  const outcome = outcomeOf(payment);
  const { title, service } = describePurchase(target);
  const hint = {
    pending: t('receipt.pendingHint'),
    succeeded: refund
      ? refundSentence(refund)
      : t(
          activating
            ? 'common:activating.package'
            : `receipt.delivered.${delivery}`,
        ),
    reversed: t('receipt.reversedHint'),
    failed: cause && t(`causes.${cause}`),
    unknown: t('common:unknown.sentence'),
  }[outcome.name];
  return (
    <Screen
      title={t('receipt.title')}
      footer={<ReceiptActions payment={payment} forPackageId={forPackageId} />}
    >
      <LastUpdated live={live} />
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
      {target.kind === 'bill' && outcome.name === 'succeeded' && (
        <Suspension product={product} />
      )}
      <Card>
        <Fact label={t('receipt.for')} value={title} />
        <Fact label={t('service')} value={service} />
        {target.kind === 'bill' && (
          <Fact label={t('bill.number')} value={target.billId} />
        )}
        {target.kind === 'bill' && target.dates && (
          <Fact label={t('bill.period')} value={periodLabel(target.dates)} />
        )}
        <Fact label={t('payment.method')} value={methodLabel(method)} />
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
