import type { Coordinates } from '@fleet/domain/geo';

const MAX_DEGREES = { lat: 90, lng: 180 };
const COORDINATE_PAIR_PATTERN = /^\(?([+−-]?\d{1,3}[.,]\d+)°?\s*([NS])?[\s,;]+([+−-]?\d{1,3}[.,]\d+)°?\s*([EW])?\)?$/i;

/** Decimal degrees with a decimal point or comma. Returns `undefined` for other text and out of range. */
export function parseCoordinate(text: string, axis: keyof Coordinates): number | undefined {
  const normalizedText = text.replace(',', '.').replace('−', '-');
  if (!/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(normalizedText)) return undefined;
  const degrees = Number(normalizedText);
  return Math.abs(degrees) <= MAX_DEGREES[axis] ? degrees : undefined;
}

/** A position as map apps copy it: "-34.9057, -56.1862" or "34.9057° S, 56.1862° W". */
export function parseCoordinatePair(text: string): Coordinates | undefined {
  const [, latText = '', latHemisphere = '', lngText = '', lngHemisphere = ''] =
    COORDINATE_PAIR_PATTERN.exec(text) ?? [];
  const lat = parseCoordinate(latText, 'lat');
  const lng = parseCoordinate(lngText, 'lng');
  if (lat === undefined || lng === undefined) return undefined;
  return {
    lat: latHemisphere.toUpperCase() === 'S' ? -Math.abs(lat) : lat,
    lng: lngHemisphere.toUpperCase() === 'W' ? -Math.abs(lng) : lng,
  };
}
