import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import type { Bounds, Point, Zone } from '@domain/places/geometry';
import { labelsIn } from '@domain/places/labels';
import type { Place } from '@domain/places/search';
import { bundledTiles, MAPPED, tileName, ZOOM } from '@domain/places/tiles';
import type { Palette } from '../../theme/palettes';
import { ZONE_ALPHA, type Pin } from './MapCanvasProps';

const cornersOf = ({ south, west, north, east }: Bounds) =>
  L.latLngBounds([south, west], [north, east]);

export function createMap(element: HTMLElement, view: Bounds) {
  const map = L.map(element, {
    minZoom: ZOOM.widest,
    maxZoom: ZOOM.closest,
    maxBounds: cornersOf(MAPPED),
    maxBoundsViscosity: 1,
    attributionControl: false,
    zoomControl: false,
    keyboard: false,
    // The wheel scrolls the list that the map is in.
    scrollWheelZoom: false,
    // Its timer throws if the screen closes in mid-zoom.
    zoomAnimation: false,
  }).fitBounds(cornersOf(view));
  // Leaflet watches only the window, and a screen under another has no size.
  const resizes = new ResizeObserver(() => map.invalidateSize());
  resizes.observe(element);
  return map.on('unload', () => resizes.disconnect());
}

/** Adds a layer, and gives the function that takes it away. */
function show(map: L.Map, layer: L.Layer) {
  layer.addTo(map);
  return () => {
    layer.remove();
  };
}

export function showTiles(map: L.Map, scheme: string) {
  const names = new Set(bundledTiles().map(tile => tileName(scheme, tile)));
  const layer = L.tileLayer('', { maxNativeZoom: ZOOM.sharpest });
  layer.getTileUrl = tile => {
    const name = tileName(scheme, tile);
    // Vite copies every file that this pattern can name.
    return names.has(name)
      ? new URL(`../../assets/map/tiles/${name}.png?no-inline`, import.meta.url)
          .href
      : L.Util.emptyImageUrl;
  };
  return show(map, layer);
}

export const showZones = (
  map: L.Map,
  colors: Palette,
  zones: readonly Zone[] = [],
) =>
  show(
    map,
    L.layerGroup(
      zones.map(zone =>
        L.polygon(zone, {
          color: colors.good,
          weight: 1,
          fillColor: colors.good + ZONE_ALPHA,
          fillOpacity: 1,
          smoothFactor: 0.3,
          interactive: false,
        }),
      ),
    ),
  );

export function showPins(
  map: L.Map,
  colors: Palette,
  pins: readonly Pin[] = [],
  here?: Point | null,
) {
  const dot = (point: Point, fillColor: string, radius: number) =>
    L.circleMarker(point, {
      // Above the labels.
      pane: 'tooltipPane',
      radius,
      fillColor,
      fillOpacity: 1,
      color: colors.card,
      weight: 2,
    });
  return show(
    map,
    L.layerGroup([
      ...(here ? [dot(here, colors.text, 5)] : []),
      ...pins.map(pin =>
        dot(pin, colors.brand, 7).on('click', () => pin.onPress?.()),
      ),
    ]),
  );
}

function labelOf(town: Place, colors: Palette) {
  const html = document.createElement('span');
  html.textContent = town.name;
  Object.assign(html.style, {
    position: 'absolute',
    transform: 'translate(-50%, 7px)',
    whiteSpace: 'nowrap',
    font: '500 11px -apple-system, Roboto, sans-serif',
    color: colors.text,
    textShadow: `0 0 2px ${colors.card}, 0 0 2px ${colors.card}`,
  });
  return L.marker(town, {
    icon: L.divIcon({ html, className: '', iconSize: [0, 0] }),
    interactive: false,
    keyboard: false,
  });
}

export function showLabels(
  map: L.Map,
  colors: Palette,
  towns: readonly Place[],
) {
  const labels = L.layerGroup();
  function place() {
    const shown = map.getBounds();
    const { lat: south, lng: west } = shown.getSouthWest();
    const { lat: north, lng: east } = shown.getNorthEast();
    labels.clearLayers();
    for (const town of labelsIn({ south, west, north, east }, towns)) {
      labelOf(town, colors).addTo(labels);
    }
  }
  place();
  map.on('moveend', place);
  labels.on('remove', () => map.off('moveend', place));
  return show(map, labels);
}
