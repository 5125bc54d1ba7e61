import { DOT_SPACING, type MapLineProps } from '@fleet/mobile/platform/map';
import type { GeoJSONSource } from 'maplibre-gl';
import { useEffect, useId } from 'react';
import { useMap } from './map-context';

export function MapLine({ coordinates, color, width, isDotted = false }: MapLineProps): null {
  const map = useMap();
  const id = useId();

  useEffect(() => {
    map.addLayer({
      id,
      type: 'line',
      source: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
      layout: { 'line-cap': 'round', 'line-join': 'round' },
    });
    return () => {
      // A removed map has no layers.
      if (map.getLayer(id)) map.removeLayer(id).removeSource(id);
    };
  }, [map, id]);

  useEffect(() => {
    map.setPaintProperty(id, 'line-color', color);
    map.setPaintProperty(id, 'line-width', width);
    map.setPaintProperty(id, 'line-dasharray', isDotted ? [0, DOT_SPACING] : undefined);
  }, [map, id, color, width, isDotted]);

  useEffect(() => {
    const positions = coordinates.map(({ lat, lng }) => [lng, lat]);
    void map.getSource<GeoJSONSource>(id)?.setData({ type: 'LineString', coordinates: positions });
  }, [map, id, coordinates]);

  return null;
}
