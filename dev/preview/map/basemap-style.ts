import type { MapCamera } from '@fleet/mobile/platform/map';
import { inRange, keyBy } from 'es-toolkit';
import type { ExpressionSpecification, LayerSpecification, Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';

const PALETTES = {
  light: {
    land: '#F3F4F1',
    water: '#CFE0EE',
    park: '#DFEBD9',
    road: '#FFFFFF',
    casing: '#E3E5E2',
    border: '#D5DAD8',
    label: '#7C8591',
  },
  dark: {
    land: '#1A202B',
    water: '#0D1420',
    park: '#1B2926',
    road: '#343E50',
    casing: '#161B25',
    border: '#2A3241',
    label: '#7F8A9C',
  },
};
/** Below this zoom the map shows countries, and from it the one city that the basemap covers. */
const CITY_MIN_ZOOM = 8;
/** Continues the sea from the points where the coast leaves the basemap. */
const OPEN_SEA_RING = [
  [-56.33789, -34.8731],
  [-56.336, -34.956],
  [-55.988, -34.956],
  [-55.98633, -34.85636],
  [-55.7, -34.78],
  [-54.5, -34.95],
  [-54.5, -36.3],
  [-57.2, -35.5],
  [-57.6, -34.45],
  [-56.5, -34.78],
  [-56.33789, -34.8731],
];
const SOURCE_NAMES = ['countries', 'roads', 'water', 'waterways', 'green', 'places'];
const IS_MAJOR_ROAD: ExpressionSpecification = ['in', ['get', 'class'], ['literal', ['trunk', 'primary', 'secondary']]];

function getLineWidth(widthAtZoom11: number, widthAtZoom17: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], 11, widthAtZoom11, 17, widthAtZoom17];
}

function createLayers(colorScheme: 'light' | 'dark'): LayerSpecification[] {
  const palette = PALETTES[colorScheme];
  const labelPaint = { 'text-color': palette.label, 'text-halo-color': palette.land, 'text-halo-width': 1.2 };

  const cityLayers: LayerSpecification[] = [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    {
      id: 'open-sea',
      type: 'fill',
      source: 'open-sea',
      paint: { 'fill-color': palette.water },
    },
    { id: 'green', type: 'fill', source: 'green', paint: { 'fill-color': palette.park, 'fill-antialias': false } },
    { id: 'water', type: 'fill', source: 'water', paint: { 'fill-color': palette.water } },
    {
      id: 'waterways',
      type: 'line',
      source: 'waterways',
      paint: { 'line-color': palette.water, 'line-width': getLineWidth(1, 6) },
    },
    {
      id: 'minor-roads',
      type: 'line',
      source: 'roads',
      minzoom: 10.5,
      filter: ['all', ['!', IS_MAJOR_ROAD], ['!=', ['get', 'class'], 'service']],
      paint: { 'line-color': palette.road, 'line-width': getLineWidth(0.5, 11) },
    },
    {
      id: 'major-road-casings',
      type: 'line',
      source: 'roads',
      filter: IS_MAJOR_ROAD,
      paint: { 'line-color': palette.casing, 'line-width': getLineWidth(2.4, 21) },
    },
    {
      id: 'major-roads',
      type: 'line',
      source: 'roads',
      filter: IS_MAJOR_ROAD,
      paint: { 'line-color': palette.road, 'line-width': getLineWidth(1.4, 18) },
    },
    {
      id: 'road-labels',
      type: 'symbol',
      source: 'roads',
      minzoom: 14.5,
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': ['Inter_500Medium'],
        'text-size': 10.5,
        'text-padding': 24,
        'symbol-spacing': 400,
      },
      paint: labelPaint,
    },
    {
      id: 'place-labels',
      type: 'symbol',
      source: 'places',
      minzoom: 10.5,
      filter: ['==', ['get', 'class'], 'suburb'],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['Inter_600SemiBold'],
        'text-size': 10,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.06,
        'text-padding': 18,
      },
      paint: labelPaint,
    },
  ];
  const worldLayers: LayerSpecification[] = [
    { id: 'ocean', type: 'background', paint: { 'background-color': palette.water } },
    { id: 'countries', type: 'fill', source: 'countries', paint: { 'fill-color': palette.land } },
    { id: 'borders', type: 'line', source: 'countries', paint: { 'line-color': palette.border, 'line-width': 0.7 } },
  ];

  return [
    ...worldLayers.map((layer) => ({ ...layer, maxzoom: CITY_MIN_ZOOM })),
    ...cityLayers.map((layer) => ({ minzoom: CITY_MIN_ZOOM, ...layer })),
  ];
}

/** False when the camera is zoomed in outside the city, where the map is plain land. */
export function hasBasemapData({ center: { lat, lng }, zoom }: MapCamera): boolean {
  return zoom < CITY_MIN_ZOOM || (inRange(lat, -35, -34.75) && inRange(lng, -56.4, -55.95));
}

/** The style has no `glyphs` URL, so labels are drawn with the fonts that the app has loaded. */
export function createBasemapStyle(colorScheme: 'light' | 'dark'): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      'open-sea': { type: 'geojson', data: { type: 'Polygon', coordinates: [OPEN_SEA_RING] } },
      ...Object.fromEntries(
        SOURCE_NAMES.map((name) => [
          name,
          { type: 'geojson', data: `${location.origin}/generated/${name}.json`, maxzoom: 15, buffer: 32 },
        ]),
      ),
    },
    layers: createLayers(colorScheme),
  };
}

/** MapLibre applies only the difference, so the sources and the lines' layers stay loaded. */
export function applyColorScheme(map: MapLibreMap, colorScheme: 'light' | 'dark'): void {
  const newLayers = keyBy(createLayers(colorScheme), ({ id }) => id);
  const style = map.getStyle();
  map.setStyle({ ...style, layers: style.layers.map((layer) => newLayers[layer.id] ?? layer) });
}
