import type { Ping } from '@fleet/contract/pings';
import { isAccurateEnough, normalizeTelemetry } from '@fleet/domain/ping-filter';
import { getElapsedMs, SECOND_MS } from '@fleet/domain/time';
import type { ShiftStore } from '../driver/shift-store';
import type { LocationFix } from '../platform/location';
import type { PingQueue } from './ping-queue';

const SHIFT_INTERVAL_MS = 15 * SECOND_MS;
const TRIP_INTERVAL_MS = 5 * SECOND_MS;
/** A fix that is requested every 5 s can arrive slightly early, and must not be skipped for it. */
const INTERVAL_TOLERANCE_MS = 500;
const KMH_PER_MPS = 3.6;

/** A fix whose accuracy is known. `recordedAt` is the server's time. */
export type ValidFix = Omit<LocationFix, 'timestampMs'> & { accuracyM: number; recordedAt: Date };

/** Queues a ping for `fix` if one is due. `batteryLevel` is a fraction from 0 to 1. */
export type PingRecorder = (fix: ValidFix, batteryLevel: number | null) => void;

function toTelemetry(fix: ValidFix, batteryLevel: number | null): Pick<Ping, 'heading' | 'speedKmh' | 'battery'> {
  return normalizeTelemetry({
    heading: fix.heading,
    speedKmh: fix.speedMps === null ? null : fix.speedMps * KMH_PER_MPS,
    battery: batteryLevel === null ? null : batteryLevel * 100,
  });
}

/** The system's update interval cannot be changed in the background, so fixes are downsampled by their timestamps. */
export function createPingRecorder(shift: ShiftStore, pingQueue: PingQueue): PingRecorder {
  let lastPing = { recordedAt: new Date(0), shiftStartedAt: '' };

  return (fix, batteryLevel) => {
    const shiftStartedAt = shift.store.getState().shift?.shiftStartedAt;
    if (!shiftStartedAt || !isAccurateEnough(fix.accuracyM)) return;

    // The first fix can be a cached one from long before the shift.
    const { recordedAt } = fix;
    if (getElapsedMs(recordedAt, shiftStartedAt) > SHIFT_INTERVAL_MS) return;

    const trip = shift.findActiveTrip();
    const intervalMs = trip ? TRIP_INTERVAL_MS : SHIFT_INTERVAL_MS;
    // The absolute difference keeps recording when the device clock is set back.
    const isDue = Math.abs(getElapsedMs(lastPing.recordedAt, recordedAt)) >= intervalMs - INTERVAL_TOLERANCE_MS;
    if (!isDue && lastPing.shiftStartedAt === shiftStartedAt) return;

    pingQueue.enqueue({
      lat: fix.lat,
      lng: fix.lng,
      accuracyM: fix.accuracyM,
      recordedAt: recordedAt.toISOString(),
      tripId: trip?.id,
      ...toTelemetry(fix, batteryLevel),
    });
    lastPing = { recordedAt, shiftStartedAt };
  };
}
