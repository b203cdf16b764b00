import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { mapColors } from '../../theme/mapColors';
import { space } from '../../theme/tokens';
import { useColors, useScheme } from '../../theme/useColors';
import { RoundButton } from '../RoundButton';
import { Stack } from '../Stack';
import {
  createMap,
  showLabels,
  showPins,
  showTiles,
  showZones,
} from './leafletLayers';
import type { MapCanvasProps } from './MapCanvasProps';

export const canDrawMap = () => true;

export function MapCanvas({ view, towns, pins, zones, here }: MapCanvasProps) {
  const { t } = useTranslation('places');
  const colors = useColors();
  const scheme = useScheme();
  const element = useRef<HTMLDivElement>(null);
  const [firstView] = useState(view);
  const [map, setMap] = useState<ReturnType<typeof createMap>>();

  useEffect(() => map && showTiles(map, scheme), [map, scheme]);
  useEffect(() => map && showZones(map, colors, zones), [map, colors, zones]);
  useEffect(() => map && showLabels(map, colors, towns), [map, colors, towns]);
  useEffect(
    () => map && showPins(map, colors, pins, here),
    [map, colors, pins, here],
  );
  // Last, so that the layers leave before the map does.
  useEffect(() => {
    const created = createMap(element.current!, firstView);
    setMap(created);
    return () => {
      created.remove();
    };
  }, [firstView]);

  const ground = { flex: 1, zIndex: 0, background: mapColors[scheme].water };
  return (
    <>
      <div ref={element} aria-hidden style={ground} />
      <Stack gap="sm" style={styles.zoom}>
        <RoundButton
          icon="plus"
          tone="quiet"
          label={t('map.zoomIn')}
          onPress={() => map?.zoomIn()}
        />
        <RoundButton
          icon="minus"
          tone="quiet"
          label={t('map.zoomOut')}
          onPress={() => map?.zoomOut()}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm },
});
