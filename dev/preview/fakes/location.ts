import type { Coordinates } from '@fleet/domain/geo';
import type { LocationFix, LocationFixHandler, LocationService } from '@fleet/mobile/platform/location';
import { z } from 'zod';
import { createStationaryFix, type RouteFix } from '../../demo/route-trace';
import type { PreviewControls, PreviewOptions } from '../preview-globals';
import { createVehicle, FIX_INTERVAL_MS } from './vehicle';

const KMH_PER_MPS = 3.6;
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
  const vehicle = createVehicle(options.routeUrl ?? process.env.EXPO_PUBLIC_ROUTE_URL);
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

  function toLocationFix({ lat, lng, heading, speedKmh }: RouteFix): LocationFix {
    return {
      lat,
      lng,
      accuracyM: state.permission === 'precise' ? 8 : 3000,
      // iOS reports -1 for the heading and speed of a stationary device, and a fractional timestamp.
      heading: heading ?? -1,
      speedMps: speedKmh > 0 ? speedKmh / KMH_PER_MPS : -1,
      timestampMs: Date.now() + 0.25,
      isMocked: false,
    };
  }

  async function emitFix(): Promise<void> {
    if (!state.isTracking || !state.areServicesEnabled || !hasPermission()) return;
    const fix = await vehicle.drive(state.position, state.isParked ? undefined : findDestination?.());
    updateState({ position: { lat: fix.lat, lng: fix.lng } });
    await fixHandler?.([toLocationFix(fix)]);
  }

  setInterval(() => void emitFix(), FIX_INTERVAL_MS);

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
        return toLocationFix(createStationaryFix(state.position));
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
        void emitFix();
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
