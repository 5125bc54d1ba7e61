import { SECOND_MS } from '@fleet/domain/time';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { lightColors } from '../../ui/tokens';
import type { LocationFix, LocationPermission, LocationService } from '../location';

const TASK_NAME = 'shift-location';

// The options never change, because Android refuses to change them from the background.
const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5 * SECOND_MS,
  // With Android's default distance, a parked driver would send nothing and look stale.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs no background location permission.
  foregroundService: {
    notificationTitle: 'You are on shift',
    notificationBody: 'Your location is shared with dispatch until you end your shift.',
    notificationColor: lightColors.brand,
  },
};

// Android would otherwise offer to enable network location, in a system dialog, on every request.
const CURRENT_FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
};

function toFix({ coords, timestamp, mocked = false }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    heading: coords.heading,
    speedMps: coords.speed,
    timestampMs: timestamp,
    isMocked: mocked,
  };
}

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) {
    const isPrecise = response.android?.accuracy === 'fine' || response.ios?.accuracy === 'full';
    return isPrecise ? 'precise' : 'approximate';
  }
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function isTracking(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(TASK_NAME);
}

export const location: LocationService = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  areServicesEnabled: () => Location.hasServicesEnabledAsync(),
  getCurrentFix: async () => toFix(await Location.getCurrentPositionAsync(CURRENT_FIX_OPTIONS)),
  setFixHandler(handler) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      // An error event, such as iOS's "location unknown", has no fixes, and the updates continue after it.
      if (!error) await handler(data.locations.map(toFix));
    });
  },
  startTracking: () => Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS),
  async stopTracking() {
    // Stopping a task that is not registered rejects.
    if (await isTracking()) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
  isTracking,
};
