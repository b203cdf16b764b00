import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '@domain/share/transfer';
import { dayOf } from '@domain/time';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LiveList } from '../../../components/LiveList';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatMonth } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { CycleTotals } from './CycleTotals';
import { HistoryFilters } from './HistoryFilters';
import type { HistoryView } from './historyQuery';
import { MonthSheet } from './MonthSheet';
import { TransferRow } from './TransferRow';
import { useHistory } from './useHistory';

const monthOf = (transfer?: Transfer) =>
  transfer && formatMonth(dayOf(transfer.createdAtMs));

export function HistoryScreen() {
  const { t } = useTranslation(['shareHistory', 'share']);
  const [view, setView] = useState<HistoryView>({});
  const [typed, setTyped] = useState('');
  const [choosingMonth, setChoosingMonth] = useState(false);
  const { live, query, tooManyPeople } = useHistory(view, typed);
  const change = (part: HistoryView) => setView({ ...view, ...part });

  function showEverything() {
    setView({});
    setTyped('');
  }

  return (
    <Screen
      title={t('share:history')}
      scroll={false}
      action={
        <RoundButton
          icon="calendar"
          tone="quiet"
          label={t('month.choose')}
          onPress={() => setChoosingMonth(true)}
        />
      }
    >
      <SearchBox label={t('search')} query={typed} onChange={setTyped} />
      <LiveList
        // Another month or search starts at its top.
        key={`${view.month} ${query}`}
        live={live}
        keyOf={({ id }) => id}
        header={
          <>
            {!query && !view.month && <CycleTotals line={view.line} />}
            <HistoryFilters view={view} onChange={change} />
            {tooManyPeople && <Banner tone="caution" text={t('tooMany')} />}
          </>
        }
        renderItem={(transfer, index) => (
          <Stack gap="sm">
            {monthOf(transfer) !== monthOf(live.data?.[index - 1]) && (
              <Text variant="label" color="quiet" role="heading">
                {monthOf(transfer)}
              </Text>
            )}
            <TransferRow stored={transfer} />
          </Stack>
        )}
        empty={
          query || view.month || view.line ? (
            <EmptyState
              icon="search"
              title={t('noMatch')}
              hint={query ? t('noMatchHint') : undefined}
            >
              <Button
                variant="secondary"
                label={t('showEverything')}
                onPress={showEverything}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="repeat"
              title={t(`empty.${view.filter ?? 'all'}`)}
              hint={t('emptyHint')}
            >
              <Button label={t('share:title')} onPress={() => go('Share')} />
            </EmptyState>
          )
        }
      />
      {choosingMonth && (
        <MonthSheet
          chosen={view.month}
          onChoose={month => change({ month })}
          onClose={() => setChoosingMonth(false)}
        />
      )}
    </Screen>
  );
}
