import { useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  UrlTile,
  type Region,
} from 'react-native-maps';
import type { Bounds, Point } from '@domain/places/geometry';
import { labelsIn } from '@domain/places/labels';
import { fullNameOf } from '@domain/places/search';
import { TILE_PIXELS, ZOOM } from '@domain/places/tiles';
import project from '../../config/project.json';
import { useTileTemplate } from '../../hooks/useTileTemplate';
import { useColors, useScheme } from '../../theme/useColors';
import { Text } from '../Text';
import { ZONE_ALPHA, type MapCanvasProps } from './MapCanvasProps';

/** Google's map view crashes without a key, even when it draws only our tiles. */
export const canDrawMap = () =>
  Platform.OS !== 'android' || project.androidMapsKey !== '';

const CENTRED = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }: Point) => ({
  latitude: lat,
  longitude: lng,
});

const regionOf = ({ south, west, north, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const boundsOf = (region: Region): Bounds => ({
  south: region.latitude - region.latitudeDelta / 2,
  north: region.latitude + region.latitudeDelta / 2,
  west: region.longitude - region.longitudeDelta / 2,
  east: region.longitude + region.longitudeDelta / 2,
});

export function MapCanvas({ view, towns, pins, zones, here }: MapCanvasProps) {
  const colors = useColors();
  const scheme = useScheme();
  const tileTemplate = useTileTemplate(scheme);
  const [shown, setShown] = useState(view);

  const polygons = useMemo(
    () =>
      zones?.map(([outline = [], ...holes], index) => (
        <Polygon
          key={index}
          coordinates={outline.map(coordinateOf)}
          holes={holes.map(hole => hole.map(coordinateOf))}
          strokeColor={colors.good}
          fillColor={colors.good + ZONE_ALPHA}
        />
      )),
    [zones, colors],
  );

  if (!tileTemplate) {
    return null;
  }
  return (
    <MapView
      aria-hidden
      style={StyleSheet.absoluteFill}
      // iOS has no empty map type: there the tiles replace Apple's.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={scheme}
      initialRegion={regionOf(view)}
      onRegionChangeComplete={region => setShown(boundsOf(region))}
      minZoomLevel={ZOOM.widest}
      maxZoomLevel={ZOOM.closest}
      showsUserLocation={Boolean(here)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
    >
      <UrlTile
        urlTemplate={tileTemplate}
        tileSize={TILE_PIXELS}
        maximumNativeZ={ZOOM.sharpest}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {polygons}
      {labelsIn(shown, towns).map(town => (
        <Marker
          key={fullNameOf(town)}
          coordinate={coordinateOf(town)}
          anchor={CENTRED}
        >
          <Text variant="tag" allowFontScaling={false} style={styles.label}>
            {town.name}
          </Text>
        </Marker>
      ))}
      {pins?.map(pin => (
        <Marker
          key={pin.id}
          identifier={pin.id}
          coordinate={coordinateOf(pin)}
          pinColor={colors.brand}
          zIndex={1}
          onPress={pin.onPress}
        />
      ))}
    </MapView>
  );
}

// The name sits under its point, clear of a pin there.
const styles = StyleSheet.create({ label: { paddingTop: 20 } });
