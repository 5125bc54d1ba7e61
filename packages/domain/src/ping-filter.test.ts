import { expect, it } from 'vitest';
import { findPingErrorCode, normalizeTelemetry } from './ping-filter.ts';

const NOW = '2027-01-11T13:00:00.000Z';
const FIX = { lat: -34.9, lng: -56.16, accuracyM: 8, recordedAt: NOW };

it.each([
  [{ accuracyM: 0 }, 'invalid_accuracy'],
  [{ accuracyM: 100.1 }, 'invalid_accuracy'],
  [{ lat: 91 }, 'invalid_coordinates'],
  [{ lng: -180.1 }, 'invalid_coordinates'],
  [{ lat: 0, lng: 0 }, 'invalid_coordinates'],
  [{ recordedAt: '2027-01-11T13:02:00.001Z' }, 'future_timestamp'],
  [{ recordedAt: '2027-01-04T12:59:59.999Z' }, 'expired_timestamp'],
])('rejects a fix with %o as %s', (overrides, errorCode) => {
  expect(findPingErrorCode({ ...FIX, ...overrides }, NOW)).toBe(errorCode);
});

it.each([
  { accuracyM: 100 },
  { lat: 0 },
  { lat: -90, lng: 180 },
  { recordedAt: '2027-01-11T13:02:00.000Z' },
  { recordedAt: '2027-01-04T13:00:00.000Z' },
])('accepts a fix at the limit %o', (overrides) => {
  expect(findPingErrorCode({ ...FIX, ...overrides }, NOW)).toBeUndefined();
});

it('replaces telemetry that is out of range with null', () => {
  const telemetry = normalizeTelemetry({ heading: 361, speedKmh: -1, battery: 101 });

  expect(telemetry).toEqual({ heading: null, speedKmh: null, battery: null });
});

it('rounds telemetry to the stored precision', () => {
  const telemetry = normalizeTelemetry({ heading: 0, speedKmh: 38.26, battery: 79.6 });

  expect(telemetry).toEqual({ heading: 0, speedKmh: 38.3, battery: 80 });
});
