import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Fact } from '../../components/Fact';
import { LastUpdated } from '../../components/LastUpdated';
import { NeedsConnection } from '../../components/NeedsConnection';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/params';
import { useOnline } from '../../stores/connection';
import { AmountRow } from './AmountRow';
import { BillItems } from './BillItems';
import { BillPdfButton } from './BillPdfButton';
import { billBadge, hasDueDate, periodLabel, serviceLabel } from './labels';
import { useBill } from './useBills';

export function BillDetailScreen({ route }: ScreenProps<'BillDetail'>) {
  const { t } = useTranslation('billing');
  const online = useOnline();
  const nowMs = useNow();
  const live = useBill(route.params.id);
  const bill = live.data;
  if (!bill) {
    return (
      <Screen title={t('bill.title')}>
        {bill === null ? (
          <EmptyState icon="file-text" title={t('reasons.not_found')} />
        ) : (
          <Awaiting live={live} />
        )}
      </Screen>
    );
  }

  const { id, status, paymentId } = bill;
  return (
    <Screen
      title={t('bill.title')}
      footer={
        status === 'unpaid' && (
          <>
            <NeedsConnection />
            <Button
              label={t('pay')}
              disabled={!online}
              onPress={() => go('Payment', { billId: id })}
            />
          </>
        )
      }
    >
      <LastUpdated live={live} />
      {status === 'pending' && (
        <Banner tone="caution" icon="clock" text={t('receipt.pendingHint')} />
      )}
      {status === 'unpaid' && bill.reversed && (
        <Banner tone="caution" text={t('bill.about.reversed')} />
      )}
      {(status === 'credit' || status === 'void') && (
        <Banner tone="brand" text={t(`bill.about.${status}`)} />
      )}
      <Card>
        <AmountRow
          caption={serviceLabel(bill.productType, bill.number)}
          amountCents={bill.amountCents}
        >
          <Badge {...billBadge(bill, nowMs)} />
        </AmountRow>
        <Fact label={t('bill.period')} value={periodLabel(bill)} />
        {hasDueDate(bill) && (
          <Fact label={t('bill.dueDate')} value={formatDay(bill.dueOn)} />
        )}
        <Fact label={t('bill.number')} value={id} />
      </Card>
      <BillItems bill={bill} />
      <BillPdfButton bill={bill} />
      {paymentId !== null && (
        <Button
          variant="link"
          label={t('bill.seePayment')}
          onPress={() => go('Receipt', { id: paymentId })}
        />
      )}
    </Screen>
  );
}
