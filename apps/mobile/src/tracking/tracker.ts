import { isAccurateEnough } from '@fleet/domain/ping-filter';
import { MINUTE_MS } from '@fleet/domain/time';
import { Mutex, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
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

function isValidFix(fix: LocationFix): fix is ValidFix {
  return fix.accuracyM !== null && fix.accuracyM > 0;
}

export function createTracker(
  { location, battery }: Pick<HeadlessPlatform, 'location' | 'battery'>,
  shift: ShiftStore,
  recordPing: PingRecorder,
): Tracker {
  const store = createStore<TrackerState>(() => ({ fix: undefined, problem: undefined }));
  const reconcileMutex = new Mutex();
  /** Device time of the last accurate fix, or of the start of tracking. */
  let lastProgressAtMs = Date.now();

  function isOnShift(): boolean {
    return Boolean(shift.store.getState().shift?.shiftStartedAt);
  }

  function findRecentFix(): ValidFix | undefined {
    const { fix } = store.getState();
    return fix && Date.now() - fix.timestampMs < MAX_FIX_AGE_MS ? fix : undefined;
  }

  async function recordFixes(fixes: LocationFix[]): Promise<void> {
    const batteryLevel = await battery.getLevel().catch(() => null);
    if (!isOnShift()) return;

    for (const fix of fixes.filter(isValidFix)) {
      recordPing(fix, batteryLevel);
      store.setState({ fix });
      if (isAccurateEnough(fix.accuracyM)) {
        lastProgressAtMs = Date.now();
        store.setState({ problem: undefined });
      }
    }
  }

  async function stopTracking(): Promise<void> {
    store.setState({ fix: undefined });
    if (await location.isTracking()) await location.stopTracking();
  }

  async function startTracking(): Promise<TrackingProblem | undefined> {
    const locationProblem = await findLocationProblem(location);
    if (locationProblem) return locationProblem;

    const wasTracking = await location.isTracking();
    if (!wasTracking) lastProgressAtMs = Date.now();
    // The registration can outlive a service that the system has killed, so silence also causes a restart.
    const isSilent = Date.now() - lastProgressAtMs >= MAX_FIX_AGE_MS;
    if (!wasTracking || isSilent) await location.startTracking();
    // Not awaited, because it has no timeout. A failure shows up as silence.
    if (!findRecentFix())
      location
        .getCurrentFix()
        .then((fix) => recordFixes([fix]))
        .catch(noop);
    return isSilent ? 'stopped' : undefined;
  }

  return {
    store,
    recordFixes,
    findRecentFix,

    async reconcile() {
      await reconcileMutex.acquire();
      try {
        if (!isOnShift()) await stopTracking();
        store.setState({ problem: isOnShift() ? await startTracking() : undefined });
      } catch {
        store.setState({ problem: isOnShift() ? 'stopped' : undefined });
      } finally {
        reconcileMutex.release();
      }
    },
  };
}
