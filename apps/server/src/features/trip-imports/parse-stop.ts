import type { ImportDefaults } from '@fleet/contract/trip-imports';
import type { Coordinates } from '@fleet/domain/geo';
import type { StopKind } from '@fleet/domain/trip-stops';
import { parseCoordinate } from '../geocoding/coordinates.ts';
import { quoteCell } from './cell.ts';
import type { CellByField } from './map-row.ts';
import { createInvalidPart, createMissingPart, mergeParts, type TripPart } from './parsed-trip.ts';

export function createStopPart(
  kind: StopKind,
  address: string | undefined,
  { lat, lng }: Partial<Coordinates> = {},
): TripPart {
  return kind === 'pickup'
    ? { values: { pickupAddress: address, pickupLat: lat, pickupLng: lng } }
    : { values: { dropoffAddress: address, dropoffLat: lat, dropoffLng: lng } };
}

function getDefaultStop(kind: StopKind, defaults: ImportDefaults): TripPart {
  const address = defaults[`${kind}Address`];
  if (!address) return createMissingPart(`${kind}Address`, 'No address');
  return createStopPart(kind, address, { lat: defaults[`${kind}Lat`], lng: defaults[`${kind}Lng`] });
}

/** The stop's address, and its position where the row or the defaults state one. */
export function parseStop(kind: StopKind, cells: CellByField, defaults: ImportDefaults): TripPart {
  const address = cells[`${kind}Address`]?.toString().replace(/\s+/g, ' ');
  const latText = String(cells[`${kind}Lat`] ?? '');
  const lngText = String(cells[`${kind}Lng`] ?? '');
  const lat = parseCoordinate(latText, 'lat');
  const lng = parseCoordinate(lngText, 'lng');

  // Other systems export 0, 0 for an address without a position.
  const hasPosition = latText + lngText !== '' && !(lat === 0 && lng === 0);
  if (!hasPosition) return address ? createStopPart(kind, address) : getDefaultStop(kind, defaults);
  if (lat === undefined || lng === undefined) {
    const message = `${quoteCell(`${latText}, ${lngText}`)} isn't a latitude and longitude`;
    return mergeParts(createStopPart(kind, address), createInvalidPart(`${kind}Address`, message));
  }
  return createStopPart(kind, address ?? `${lat}, ${lng}`, { lat, lng });
}
