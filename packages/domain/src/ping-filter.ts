import type { Coordinates } from './geo.ts';
import { DAY_MS, getElapsedMs, MINUTE_MS, type Instant } from './time.ts';

const MAX_ACCURACY_M = 100;
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;
const MAX_PING_AGE_MS = 7 * DAY_MS;
const MAX_SPEED_KMH = 1000;

export type PingErrorCode = 'invalid_accuracy' | 'invalid_coordinates' | 'future_timestamp' | 'expired_timestamp';

interface Fix extends Coordinates {
  accuracyM: number;
  recordedAt: Instant;
}

export interface Telemetry {
  heading: number | null;
  speedKmh: number | null;
  battery: number | null;
}

export function isAccurateEnough(accuracyM: number): boolean {
  return accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

/** A receiver without a fix reports exactly 0,0. */
function hasValidCoordinates({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** Returns `undefined` for a ping that is accepted. */
export function findPingErrorCode(fix: Fix, now: Instant): PingErrorCode | undefined {
  const ageMs = getElapsedMs(fix.recordedAt, now);
  if (!isAccurateEnough(fix.accuracyM)) return 'invalid_accuracy';
  if (!hasValidCoordinates(fix)) return 'invalid_coordinates';
  if (ageMs < -MAX_CLOCK_SKEW_MS) return 'future_timestamp';
  if (ageMs > MAX_PING_AGE_MS) return 'expired_timestamp';
  return undefined;
}

function roundWithinRange(value: number | null | undefined, max: number, decimalCount: number): number | null {
  return typeof value === 'number' && value >= 0 && value <= max ? Number(value.toFixed(decimalCount)) : null;
}

/** Phones report an unknown value as a negative number. Any value out of range becomes null. */
export function normalizeTelemetry({ heading, speedKmh, battery }: Partial<Telemetry>): Telemetry {
  return {
    heading: roundWithinRange(heading, 360, 1),
    speedKmh: roundWithinRange(speedKmh, MAX_SPEED_KMH, 1),
    battery: roundWithinRange(battery, 100, 0),
  };
}
