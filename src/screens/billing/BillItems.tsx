import { useTranslation } from 'react-i18next';
import { ivaIncludedCents, type Bill } from '@domain/billing/bill';
import { billingPolicy } from '@domain/billing/policy';
import { dayOf } from '@domain/time';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDay, formatMoney } from '../../i18n/format';

export function BillItems({ bill }: { bill: Bill }) {
  const { t } = useTranslation('billing');
  return (
    <Card title={t('bill.items')}>
      <Fact
        label={bill.planName ?? t('service')}
        value={formatMoney(bill.serviceCents)}
      />
      {bill.topUps.map(({ paymentId, atMs, amountCents }) => (
        <Fact
          key={paymentId}
          label={t('bill.topUpOn', { day: formatDay(dayOf(atMs)) })}
          value={formatMoney(amountCents)}
        />
      ))}
      <Row accessible wrap justify="space-between">
        <Text variant="strong">{t('bill.total')}</Text>
        <Text variant="strong">{formatMoney(bill.amountCents)}</Text>
      </Row>
      <Fact
        label={t('bill.iva', { percent: billingPolicy.ivaPercent })}
        value={formatMoney(ivaIncludedCents(bill))}
      />
    </Card>
  );
}
