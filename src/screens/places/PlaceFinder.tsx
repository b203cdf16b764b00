import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/places/geometry';
import { searchOver, type Place } from '@domain/places/search';
import { EmptyState } from '../../components/EmptyState';
import { List, type ListProps } from '../../components/List';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';

interface Props<T> extends Pick<ListProps<T>, 'keyOf' | 'renderItem'> {
  places: readonly T[];
  here: Point | null | undefined;
  searchLabel: string;
  /** Heads the list, during a search too. */
  notice: ReactNode;
  /** The map. It gives way during a search, so that results show above the keyboard. */
  children: ReactNode;
}

/** A search box over places, which are listed by distance or else by name. */
export function PlaceFinder<T extends Place>({
  places,
  here,
  searchLabel,
  notice,
  children,
  ...rows
}: Props<T>) {
  const { t } = useTranslation('places');
  const [query, setQuery] = useState('');
  const search = useMemo(() => searchOver(places, here), [places, here]);
  const found = useMemo(() => search(query), [search, query]);
  const searching = query.trim() !== '';
  const byName = here === null ? 'order.noLocation' : 'order.byName';

  return (
    <>
      <SearchBox label={searchLabel} query={query} onChange={setQuery} />
      <List
        // New results start at the top.
        key={query.trim()}
        {...rows}
        items={found}
        header={
          <>
            {notice}
            {!searching && (
              <>
                {children}
                <Text variant="label" color="quiet">
                  {t(here ? 'order.byDistance' : byName)}
                </Text>
              </>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="search"
            title={t('noMatch')}
            hint={t('noMatchHint')}
          />
        }
      />
    </>
  );
}
