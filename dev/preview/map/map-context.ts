import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

export const MapContext = createContext<MapLibreMap | undefined>(undefined);

export function useMap(): MapLibreMap {
  const map = use(MapContext);
  if (!map) throw new Error('useMap was called outside MapContext');
  return map;
}
