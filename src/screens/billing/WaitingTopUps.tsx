import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import { dayOf } from '@domain/time';
import { ListCard } from '../../components/ListCard';
import { formatDay, formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useWaitingTopUps } from './useBills';

export function WaitingTopUps() {
  const { t } = useTranslation('billing');
  return useWaitingTopUps().map(({ paymentId, line, atMs, amountCents }) => (
    <ListCard
      key={paymentId}
      icon="plus-circle"
      title={t('bill.topUpOn', { day: formatDay(dayOf(atMs)) })}
      subtitle={`${formatPhone(line)}\n${t('waiting.hint')}`}
      value={formatMoney(amountCents)}
      badge={{ label: t('waiting.badge'), tone: 'caution' }}
      onPress={() => go('Receipt', { id: paymentId })}
    />
  ));
}
