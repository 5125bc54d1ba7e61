import type { Coordinates } from '@fleet/domain/geo';
import type { LatLng, Region } from 'react-native-maps';
import type { MapCamera, MapPadding } from '../map';
import { getCoordinatesAtOffset, getPaddedCamera, getWorldSize, type MapSize } from '../map-projection';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

// Both native maps describe the area inside `mapPadding` as a region, whereas a `MapCamera` covers the whole view.

export function toRegion(camera: MapCamera, { width, height }: MapSize, padding: MapPadding): Region {
  const northWest = getCoordinatesAtOffset(camera, padding.left - width / 2, padding.top - height / 2);
  const southEast = getCoordinatesAtOffset(camera, width / 2 - padding.right, height / 2 - padding.bottom);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: (northWest.lng + southEast.lng) / 2,
    latitudeDelta: Math.abs(northWest.lat - southEast.lat),
    longitudeDelta: Math.abs(southEast.lng - northWest.lng),
  };
}

export function toCamera(region: Region, { width }: MapSize, padding: MapPadding): MapCamera {
  const worldSize = ((width - padding.left - padding.right) * 360) / region.longitudeDelta;
  return getPaddedCamera({ center: toCoordinates(region), zoom: Math.log2(worldSize / getWorldSize(0)) }, padding);
}
