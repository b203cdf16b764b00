import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/places/geometry';
import { fullNameOf, searchOver, type Place } from '@domain/places/search';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { SearchBox } from '../../components/SearchBox';
import { Text } from '../../components/Text';

interface Props<T> {
  places: readonly T[];
  here: Point | null | undefined;
  keyOf(place: T): string;
  /** `from` is where distances are measured from. */
  renderItem(place: T, from: Point | null | undefined): ReactElement;
  /** Finds what was typed when none of `places` matches it, to list those nearest. */
  locate?(query: string): Place | undefined;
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
  keyOf,
  renderItem,
  locate,
}: Props<T>) {
  const { t } = useTranslation('places');
  const [query, setQuery] = useState('');
  const search = useMemo(() => searchOver(places, here), [places, here]);
  const { found, near } = useMemo(() => {
    const matches = search(query);
    const town = matches.length === 0 ? locate?.(query) : undefined;
    return { found: town ? searchOver(places, town)('') : matches, near: town };
  }, [search, query, locate, places]);
  const searching = query.trim() !== '';
  const byName = here === null ? 'order.noLocation' : 'order.byName';

  return (
    <>
      <SearchBox label={searchLabel} query={query} onChange={setQuery} />
      <List
        // New results start at the top.
        key={query.trim()}
        keyOf={keyOf}
        renderItem={place => renderItem(place, near ?? here)}
        items={found}
        header={
          <>
            {notice}
            {near && (
              <Text variant="label" color="quiet" role="status">
                {t('order.near', { place: fullNameOf(near) })}
              </Text>
            )}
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
