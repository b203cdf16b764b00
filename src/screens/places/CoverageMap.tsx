import { useTranslation } from 'react-i18next';
import type { MapCanvasProps } from '../../components/map/MapCanvasProps';
import { PlaceMap } from '../../components/map/PlaceMap';
import { coverage } from './coverage';

export function CoverageMap(props: Omit<MapCanvasProps, 'zones'>) {
  const { t } = useTranslation('places');
  return (
    <PlaceMap {...props} zones={coverage.zones} legend={t('coverage.yes')} />
  );
}
