import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isMobile } from '@domain/line/product';
import type { Transfer } from '@domain/share/transfer';
import { dayOf } from '@domain/time';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { EmptyState } from '../../../components/EmptyState';
import { LiveList } from '../../../components/LiveList';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSelectedProduct } from '../../../hooks/useAccount';
import { formatMonth } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { CycleTotals } from './CycleTotals';
import { TransferRow } from './TransferRow';
import { FILTERS, useHistory, type Filter } from './useHistory';

const monthOf = (transfer?: Transfer) =>
  transfer && formatMonth(dayOf(transfer.createdAtMs));

export function HistoryScreen() {
  const { t } = useTranslation('share');
  const [filter, setFilter] = useState<Filter>('all');
  const history = useHistory(filter);
  const { choices: lines } = useSelectedProduct(isMobile);
  return (
    <Screen title={t('history.title')} scroll={false}>
      <LiveList
        live={history}
        keyOf={({ id, role }) => `${id}.${role}`}
        header={
          <>
            <CycleTotals lines={lines} />
            <Chips
              scroll
              label={t('history.show')}
              value={filter}
              onChange={setFilter}
              options={FILTERS.map(value => ({
                value,
                label: t(`history.filters.${value}`),
              }))}
            />
          </>
        }
        renderItem={(transfer, index) => (
          <Stack gap="sm">
            {monthOf(transfer) !== monthOf(history.data?.[index - 1]) && (
              <Text variant="label" color="quiet" role="heading">
                {monthOf(transfer)}
              </Text>
            )}
            <TransferRow stored={transfer} showLine={lines.length > 1} />
          </Stack>
        )}
        empty={
          <EmptyState
            icon="repeat"
            title={t(`history.empty.${filter}`)}
            hint={t('history.emptyHint')}
          >
            <Button label={t('title')} onPress={() => go('Share')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
