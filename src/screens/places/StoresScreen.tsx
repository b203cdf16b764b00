import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Store } from '@domain/places/collections';
import { viewOfNearest } from '@domain/places/views';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { PlaceMap } from '../../components/map/PlaceMap';
import { Screen } from '../../components/Screen';
import { formatDistance } from './formatDistance';
import { PlaceFinder } from './PlaceFinder';
import { StoreSheet } from './StoreSheet';
import { findTown, towns } from './towns';
import { useHere } from './useHere';
import { useStores } from './useStores';

export function StoresScreen() {
  const { t } = useTranslation('places');
  const stores = useStores();
  const here = useHere();
  const [chosen, choose] = useState<Store | null>(null);
  const pins = useMemo(
    () => stores.map(store => ({ ...store, onPress: () => choose(store) })),
    [stores],
  );

  return (
    <Screen title={t('stores.title')} scroll={false}>
      <PlaceFinder
        places={stores}
        here={here}
        locate={findTown}
        searchLabel={t('stores.search')}
        notice={
          stores.some(store => store.sample) && (
            <Banner tone="caution" text={t('stores.sample')} />
          )
        }
        keyOf={store => store.id}
        renderItem={(store, from) => (
          <ListCard
            icon="map-pin"
            title={store.name}
            subtitle={store.address}
            value={formatDistance(from, store)}
            onPress={() => choose(store)}
          />
        )}
      >
        <PlaceMap
          view={viewOfNearest(stores, here)}
          towns={towns}
          pins={pins}
          here={here}
        />
      </PlaceFinder>
      {chosen && <StoreSheet store={chosen} onClose={() => choose(null)} />}
    </Screen>
  );
}
