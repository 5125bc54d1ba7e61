export const DISTANCE_UNITS = {
  km: { lengthM: 1000, speedSymbol: 'km/h', minorUnit: { symbol: 'm', lengthM: 1 } },
  mi: { lengthM: 1609.344, speedSymbol: 'mph', minorUnit: { symbol: 'ft', lengthM: 0.3048 } },
} as const;

type DistanceUnit = keyof typeof DISTANCE_UNITS;

/** For example `120 m`, `3.3 km` or `2.1 mi`. */
export function formatDistance(distanceM: number, distanceUnit: DistanceUnit): string {
  const { lengthM, minorUnit } = DISTANCE_UNITS[distanceUnit];
  const minorUnitCount = Math.round(distanceM / minorUnit.lengthM);
  if (minorUnitCount < 1000) return `${minorUnitCount} ${minorUnit.symbol}`;

  const unitCount = distanceM / lengthM;
  return `${unitCount < 100 ? unitCount.toFixed(1) : Math.round(unitCount).toLocaleString('en-US')} ${distanceUnit}`;
}

export function formatSpeed(speedKmh: number, distanceUnit: DistanceUnit): string {
  const { lengthM, speedSymbol } = DISTANCE_UNITS[distanceUnit];
  return `${Math.round((speedKmh * 1000) / lengthM)} ${speedSymbol}`;
}
