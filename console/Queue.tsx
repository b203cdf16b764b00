import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../src/components/Chips';
import { EmptyState } from '../src/components/EmptyState';
import { ListCard } from '../src/components/ListCard';
import { LiveList } from '../src/components/LiveList';
import { Stack } from '../src/components/Stack';
import type { Live } from '../src/hooks/useLive';
import { radius } from '../src/theme/tokens';
import { themedStyles } from '../src/theme/useColors';
import type { Filter } from './queues';
import type { ItemKey, QueueProps } from './SplitView';

interface Props<T> extends QueueProps {
  filters: readonly Filter[];
  useItems(filter: Filter): Live<T[]>;
  cardOf(item: T): ComponentProps<typeof ListCard>;
}

/** A list of work under its filters, with the open item marked. */
export function Queue<T extends ItemKey>({
  open,
  onOpen,
  filters,
  useItems,
  cardOf,
}: Props<T>) {
  const { t } = useTranslation('agentConsole');
  const styles = useStyles();
  const [filter, setFilter] = useState<Filter>('toDo');
  return (
    <LiveList
      live={useItems(filter)}
      header={
        <Chips
          label={t('filter')}
          value={filter}
          onChange={setFilter}
          options={filters.map(value => ({
            value,
            label: t(`filters.${value}`),
          }))}
        />
      }
      keyOf={({ uid, id }) => `${uid}/${id}`}
      empty={
        <EmptyState icon="inbox" title={t('empty')} hint={t('emptyHint')} />
      }
      renderItem={item => (
        <Stack style={item.id === open?.id && styles.open}>
          <ListCard
            {...cardOf(item)}
            onPress={() => onOpen({ uid: item.uid, id: item.id })}
          />
        </Stack>
      )}
    />
  );
}

const useStyles = themedStyles(colors => ({
  open: {
    borderRadius: radius.control,
    boxShadow: `0 0 0 2px ${colors.brand}`,
  },
}));
