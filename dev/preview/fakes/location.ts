import { getDistanceM } from '@fleet/domain/geo';
import type { Coordinates } from '@fleet/domain/geo';
import type { LocationFix, LocationFixHandler, LocationService } from '@fleet/mobile/platform/location';
import { z } from 'zod';
import type { PreviewControls, PreviewOptions } from '../preview-globals';

const FIX_INTERVAL_MS = 5000;
const SPEED_MPS = 25;
const STATE_KEY = 'location';
/** Plaza de Cagancha, Montevideo. */
const START_POSITION = { lat: -34.90589, lng: -56.19128 };

const stateSchema = z.object({
  position: z.object({ lat: z.number(), lng: z.number() }),
  isParked: z.boolean(),
  isTracking: z.boolean(),
  areServicesEnabled: z.boolean(),
  permission: z.enum(['undetermined', 'denied', 'blocked', 'approximate', 'precise']),
});
type LocationState = z.infer<typeof stateSchema>;

export type DestinationSource = () => Coordinates | undefined;

interface FakeLocation {
  service: LocationService;
  setDestinationSource: (findDestination: DestinationSource) => void;
  controls: Pick<
    PreviewControls,
    'setPosition' | 'setLocationPermission' | 'setLocationServicesEnabled' | 'interruptTracking'
  >;
}

/** As on a phone, the permission and the tracking registration outlive a restart of the app. */
export function createLocation(options: PreviewOptions): FakeLocation {
  let state = loadState(options);
  let findDestination: DestinationSource | undefined;
  let fixHandler: LocationFixHandler | undefined;

  function updateState(changes: Partial<LocationState>): void {
    state = { ...state, ...changes };
    sessionStorage.setItem(STATE_KEY, JSON.stringify(state));
  }

  function hasPermission(): boolean {
    return state.permission === 'precise' || state.permission === 'approximate';
  }

  function createFix(previousPosition: Coordinates): LocationFix {
    const distanceM = getDistanceM(previousPosition, state.position);
    return {
      ...state.position,
      accuracyM: state.permission === 'precise' ? 8 : 3000,
      // iOS reports -1 for the heading and speed of a stationary device.
      heading: distanceM > 0 ? getBearing(previousPosition, state.position) : -1,
      speedMps: distanceM > 0 ? distanceM / (FIX_INTERVAL_MS / 1000) : -1,
      timestampMs: Date.now() + 0.25,
      isMocked: false,
    };
  }

  function emitFix(): void {
    if (!state.isTracking || !state.areServicesEnabled || !hasPermission()) return;
    const previousPosition = state.position;
    const destination = findDestination?.();
    if (destination && !state.isParked) updateState({ position: moveToward(previousPosition, destination) });
    void fixHandler?.([createFix(previousPosition)]);
  }

  setInterval(emitFix, FIX_INTERVAL_MS);

  return {
    service: {
      getPermission: async () => state.permission,
      async requestPermission() {
        if (state.permission === 'undetermined') updateState({ permission: options.locationPermission ?? 'precise' });
        return state.permission;
      },
      areServicesEnabled: async () => state.areServicesEnabled,
      async getCurrentFix() {
        if (!hasPermission() || !state.areServicesEnabled) {
          throw new Error(`no fix: permission=${state.permission} areServicesEnabled=${state.areServicesEnabled}`);
        }
        return createFix(state.position);
      },
      setFixHandler(handler) {
        fixHandler = handler;
      },
      async startTracking() {
        if (!hasPermission()) throw new Error(`cannot start tracking: permission=${state.permission}`);
        updateState({ isTracking: true });
      },
      stopTracking: async () => updateState({ isTracking: false }),
      isTracking: async () => state.isTracking,
    },
    setDestinationSource(source) {
      findDestination = source;
    },
    controls: {
      setPosition(position) {
        updateState({ position, isParked: true });
        emitFix();
      },
      setLocationPermission: (permission) => updateState({ permission }),
      setLocationServicesEnabled: (areServicesEnabled) => updateState({ areServicesEnabled }),
      interruptTracking: () => updateState({ isTracking: false }),
    },
  };
}

function loadState(options: PreviewOptions): LocationState {
  const savedState = sessionStorage.getItem(STATE_KEY);
  if (savedState) return stateSchema.parse(JSON.parse(savedState));
  return {
    position: options.position ?? START_POSITION,
    isParked: options.position !== undefined,
    isTracking: false,
    areServicesEnabled: options.areLocationServicesEnabled ?? true,
    permission: 'undetermined',
  };
}

function moveToward(from: Coordinates, to: Coordinates): Coordinates {
  const fraction = Math.min(1, (SPEED_MPS * FIX_INTERVAL_MS) / 1000 / getDistanceM(from, to));
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

function getBearing(from: Coordinates, to: Coordinates): number {
  const eastward = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(eastward, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}
