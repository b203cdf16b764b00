import { useTranslation } from 'react-i18next';
import { fullNameOf, whereaboutsOf } from '@domain/places/search';
import { viewAround } from '@domain/places/views';
import { Screen } from '../../components/Screen';
import { go } from '../../navigation/go';
import { CoverageCard } from './CoverageCard';
import { CoverageMap } from './CoverageMap';
import { formatDistance } from './formatDistance';
import { PlaceFinder } from './PlaceFinder';
import { SampleCoverageNotice } from './SampleCoverageNotice';
import { towns } from './towns';
import { useHere } from './useHere';

export function CoverageScreen() {
  const { t } = useTranslation('places');
  const here = useHere();
  return (
    <Screen title={t('coverage.title')} scroll={false}>
      <PlaceFinder
        places={towns}
        here={here}
        searchLabel={t('coverage.search')}
        notice={<SampleCoverageNotice />}
        keyOf={fullNameOf}
        renderItem={town => (
          <CoverageCard
            point={town}
            title={town.name}
            subtitle={[whereaboutsOf(town), formatDistance(here, town)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => go('TownCoverage', { town: fullNameOf(town) })}
          />
        )}
      >
        <CoverageMap view={viewAround(here)} towns={towns} here={here} />
        {here && <CoverageCard point={here} title={t('coverage.here')} />}
      </PlaceFinder>
    </Screen>
  );
}
