import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { LiveList } from '../../components/LiveList';
import { Screen } from '../../components/Screen';
import { formatMoment, formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import { describePurchase, outcomeOf } from './labels';
import { usePayments } from './usePayments';

export function PaymentsScreen() {
  const { t } = useTranslation('billing');
  const live = usePayments();
  return (
    <Screen title={t('history.title')} scroll={false}>
      <LiveList
        live={live}
        keyOf={payment => payment.id}
        empty={
          <EmptyState
            icon="credit-card"
            title={t('history.empty')}
            hint={t('history.emptyHint')}
          />
        }
        renderItem={payment => {
          const { icon, title, service } = describePurchase(payment.target);
          const { name, tone } = outcomeOf(payment);
          return (
            <ListCard
              icon={icon}
              title={title}
              subtitle={`${service}\n${formatMoment(payment.createdAtMs)}`}
              value={formatMoney(payment.amountCents)}
              badge={{ label: t(`history.statuses.${name}`), tone }}
              onPress={() => go('Receipt', { id: payment.id })}
            />
          );
        }}
      />
    </Screen>
  );
}
