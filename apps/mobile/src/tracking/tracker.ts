import { isAccurateEnough } from '@fleet/domain/ping-filter';
import { getElapsedMs, MINUTE_MS, type Instant } from '@fleet/domain/time';
import { Mutex, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ServerClock } from '../api/server-clock';
import type { ShiftStore } from '../driver/shift-store';
import type { LocationFix } from '../platform/location';
import type { HeadlessPlatform } from '../platform/headless-platform';
import { findLocationProblem, type LocationProblem } from './location-problem';
import type { PingRecorder, ValidFix } from './ping-recorder';

const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

/** `stopped`: the device's settings allow tracking, but it cannot be started or yields no accurate fixes. */
export type TrackingProblem = LocationProblem | 'stopped';

interface TrackerState {
  /** The newest fix of this shift. */
  fix: ValidFix | undefined;
  problem: TrackingProblem | undefined;
}

export interface Tracker {
  store: StoreApi<TrackerState>;
  recordFixes: (fixes: LocationFix[]) => Promise<void>;
  /** The position to attach to a step or a proof. */
  findRecentFix: () => ValidFix | undefined;
  /** Starts or stops the system's tracking to match the shift, and updates `problem`. Never rejects. */
  reconcile: () => Promise<void>;
}

interface TrackerOptions {
  platform: Pick<HeadlessPlatform, 'location' | 'battery'>;
  clock: ServerClock;
  shift: ShiftStore;
  recordPing: PingRecorder;
}

export function createTracker({ platform: { location, battery }, clock, shift, recordPing }: TrackerOptions): Tracker {
  const store = createStore<TrackerState>(() => ({ fix: undefined, problem: undefined }));
  const reconcileMutex = new Mutex();
  /** When the last accurate fix arrived, or the tracking started. */
  let awaitingFixSince = clock.now();

  /** An instant is in the future after the device's clock is set back. */
  function isRecent(instant: Instant): boolean {
    return Math.abs(getElapsedMs(instant, clock.now())) < MAX_FIX_AGE_MS;
  }

  function findRecentFix(): ValidFix | undefined {
    const { fix } = store.getState();
    return fix && isRecent(fix.recordedAt) ? fix : undefined;
  }

  function recordFix(fix: ValidFix, batteryLevel: number | null): void {
    recordPing(fix, batteryLevel);
    const recentFix = findRecentFix();
    if (!recentFix || fix.recordedAt >= recentFix.recordedAt) store.setState({ fix });
    if (isAccurateEnough(fix.accuracyM)) {
      awaitingFixSince = clock.now();
      store.setState({ problem: undefined });
    }
  }

  async function recordFixes(fixes: LocationFix[]): Promise<void> {
    const batteryLevel = await battery.getLevel().catch(() => null);
    if (!shift.isOnShift()) return;

    for (const { accuracyM, timestampMs, ...fix } of fixes) {
      if (accuracyM === null || accuracyM <= 0) continue;
      recordFix({ ...fix, accuracyM, recordedAt: clock.correctFixTime(timestampMs) }, batteryLevel);
    }
  }

  async function recordCurrentFix(): Promise<void> {
    await recordFixes([await location.getCurrentFix()]);
  }

  async function stopTracking(): Promise<void> {
    store.setState({ fix: undefined });
    await location.stopTracking();
  }

  async function startTracking(): Promise<TrackingProblem | undefined> {
    const locationProblem = await findLocationProblem(location);
    if (locationProblem) return locationProblem;

    const wasTracking = await location.isTracking();
    if (!wasTracking) awaitingFixSince = clock.now();
    // The registration can outlive a service that the system has killed, so a fix timeout also causes a restart.
    const hasTimedOut = !isRecent(awaitingFixSince);
    // Android delivers nothing to a registration that it restored without permission or location services.
    const hadProblem = store.getState().problem !== undefined;
    if (!wasTracking || hasTimedOut || hadProblem) await location.startTracking();
    // Not awaited, because it can take indefinitely. A failure leads to the fix timeout.
    if (!findRecentFix()) recordCurrentFix().catch(noop);
    return hasTimedOut ? 'stopped' : undefined;
  }

  return {
    store,
    recordFixes,
    findRecentFix,

    async reconcile() {
      await reconcileMutex.acquire();
      try {
        if (!shift.isOnShift()) await stopTracking();
        store.setState({ problem: shift.isOnShift() ? await startTracking() : undefined });
      } catch {
        store.setState({ problem: shift.isOnShift() ? 'stopped' : undefined });
      } finally {
        reconcileMutex.release();
      }
    },
  };
}
