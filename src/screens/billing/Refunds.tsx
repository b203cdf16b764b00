import { useTranslation } from 'react-i18next';
import { billingPolicy } from '@domain/billing/policy';
import { formatPhone } from '@domain/identity/phone';
import { dayOf } from '@domain/time';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatMoney } from '../../i18n/format';
import { refundSentence } from './labels';
import { useRefunds } from './useBills';

/** What the carrier owes the customer. The app never learns that it was paid, so each shows for a time. */
export function Refunds() {
  const { t } = useTranslation('billing');
  const sinceMs = useNow() - billingPolicy.refundShownMs;
  return useRefunds()
    .filter(({ createdAtMs }) => createdAtMs > sinceMs)
    .map(refund => (
      <ListCard
        key={refund.id}
        icon="corner-up-left"
        tone="good"
        title={t('refund.title')}
        subtitle={`${formatPhone(refund.number)} · ${formatDay(dayOf(refund.createdAtMs))}`}
        value={formatMoney(refund.amountCents)}
      >
        <Text variant="small" color="quiet">
          {refundSentence(refund)}
        </Text>
      </ListCard>
    ));
}
