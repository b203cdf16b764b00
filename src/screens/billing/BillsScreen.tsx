import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { LiveList } from '../../components/LiveList';
import { PRODUCT_ICONS } from '../../components/ProductSwitcher';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatMoney } from '../../i18n/format';
import { go } from '../../navigation/go';
import { AmountDue } from './AmountDue';
import { billBadge, hasDueDate, periodLabel, serviceLabel } from './labels';
import { Refunds } from './Refunds';
import { useBills, useOpenBills } from './useBills';
import { WaitingTopUps } from './WaitingTopUps';

export function BillsScreen() {
  const { t } = useTranslation('billing');
  const live = useBills();
  const openBills = useOpenBills().data;
  const nowMs = useNow();

  return (
    <Screen
      title={t('bills.title')}
      scroll={false}
      action={
        <RoundButton
          icon="clock"
          tone="quiet"
          label={t('history.title')}
          onPress={() => go('Payments')}
        />
      }
    >
      <LiveList
        live={live}
        keyOf={bill => bill.id}
        header={
          <>
            {openBills && !!live.data?.length && (
              <Card>
                <AmountDue openBills={openBills} namesService />
              </Card>
            )}
            <WaitingTopUps />
            <Refunds />
          </>
        }
        empty={
          <EmptyState
            icon="file-text"
            title={t('bills.empty')}
            hint={t('bills.emptyHint')}
          />
        }
        renderItem={bill => (
          <ListCard
            icon={PRODUCT_ICONS[bill.productType]}
            title={serviceLabel(bill.productType, bill.number)}
            subtitle={
              !hasDueDate(bill)
                ? periodLabel(bill)
                : `${periodLabel(bill)}\n${t('bills.dueDate', { day: formatDay(bill.dueOn) })}`
            }
            value={formatMoney(bill.amountCents)}
            badge={billBadge(bill, nowMs)}
            onPress={() => go('BillDetail', { id: bill.id })}
          />
        )}
      />
    </Screen>
  );
}
