import type { LocationPermission, LocationService } from '../platform/location';

/** Why the device cannot supply precise fixes. */
export type LocationProblem = 'permission_required' | 'permission_blocked' | 'approximate' | 'services_off';

const PROBLEM_BY_PERMISSION: Record<LocationPermission, LocationProblem | undefined> = {
  undetermined: 'permission_required',
  denied: 'permission_required',
  blocked: 'permission_blocked',
  approximate: 'approximate',
  precise: undefined,
};

export async function findLocationProblem(location: LocationService): Promise<LocationProblem | undefined> {
  // iOS reports a denied permission while location services are off, so they are checked first.
  if (!(await location.areServicesEnabled())) return 'services_off';
  return PROBLEM_BY_PERMISSION[await location.getPermission()];
}
