import { useTranslation } from 'react-i18next';
import { fullNameOf, whereaboutsOf } from '@domain/places/search';
import { viewAround } from '@domain/places/views';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { useLeave } from '../../navigation/useLeave';
import { CoverageCard } from './CoverageCard';
import { CoverageMap } from './CoverageMap';
import { SampleCoverageNotice } from './SampleCoverageNotice';
import { towns } from './towns';

export function TownCoverageScreen({ route }: ScreenProps<'TownCoverage'>) {
  const { t } = useTranslation('places');
  const leave = useLeave();
  const town = towns.find(other => fullNameOf(other) === route.params?.town);
  return (
    <Screen title={t('coverage.title')}>
      {town ? (
        <>
          <SampleCoverageNotice />
          <CoverageCard
            point={town}
            title={town.name}
            subtitle={whereaboutsOf(town)}
          />
          <CoverageMap
            view={viewAround(town)}
            towns={[town, ...towns]}
            pins={[{ ...town, id: town.name }]}
          />
          <Text variant="small" color="quiet">
            {t('coverage.caveat')}
          </Text>
        </>
      ) : (
        <EmptyState icon="search" title={t('noMatch')}>
          <Button
            label={t('coverage.search')}
            onPress={() => leave.replace('Coverage')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
