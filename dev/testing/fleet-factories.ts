import type { TripRow } from '@fleet/server/features/trips/trip-queries';
import { KNOWN_ADDRESSES } from '../fakes/fake-geocoder.ts';
import { createTrip, type TripOptions } from './trip-factories.ts';
import {
  createAdmin,
  createDriver,
  type DriverOptions,
  type FactoryDependencies,
  type TestUser,
} from './user-factories.ts';

/** On shift with a fresh fix, by default 2 km from the default pickup. */
export function createAvailableDriver(
  dependencies: FactoryDependencies,
  orgId: string,
  options: DriverOptions = {},
): Promise<TestUser> {
  return createDriver(dependencies, orgId, { isOnShift: true, position: KNOWN_ADDRESSES.nearDriver, ...options });
}

/** A new organisation with one driver and one trip, which the driver holds unless it is unassigned. */
export async function createFleetWithTrip(
  dependencies: FactoryDependencies,
  { state = 'unassigned', ...options }: TripOptions = {},
): Promise<{ admin: TestUser; driver: TestUser; trip: TripRow }> {
  const admin = await createAdmin(dependencies);
  const driver = await createAvailableDriver(dependencies, admin.orgId);
  const trip = await createTrip(dependencies, admin, { ...(state !== 'unassigned' && { driver }), state, ...options });
  return { admin, driver, trip };
}
