import type { Driver, DriverIssue } from '@fleet/contract/drivers';
import type { Shift } from '@fleet/contract/shifts';
import { canEndShift } from '@fleet/domain/driver-status';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getDriver, lockDriver, updateDriverState, type DriverKey } from '../drivers/driver-queries.ts';
import { flagDriverIssue } from '../drivers/driver-service.ts';
import { publishDriverChange } from '../drivers/publish-driver-change.ts';
import { declineOffer, withDriverLock } from '../trips/driver-trip-service.ts';
import { findOpenTrip } from '../trips/trip-queries.ts';
import { redactTrip } from '../trips/trip-visibility.ts';

function getOwnDriverKey({ orgId, userId }: Actor): DriverKey {
  return { orgId, driverId: userId };
}

export async function getShift({ database }: Dependencies, actor: Actor): Promise<Shift> {
  const driverKey = getOwnDriverKey(actor);
  const [driver, openTrip] = await Promise.all([getDriver(database, driverKey), findOpenTrip(database, driverKey)]);
  return { ...driver, openTrip: openTrip ? redactTrip(actor, openTrip) : null };
}

/** Changes nothing when the shift has already started. */
export async function startShift(dependencies: Dependencies, actor: Actor): Promise<Shift> {
  const driverKey = getOwnDriverKey(actor);
  await dependencies.database.transaction().execute(async (transaction) => {
    // Deactivation locks the same row, so a deactivated driver is never left on shift.
    const driver = await lockDriver(transaction, driverKey);
    if (!driver.active) throw new ApplicationError('unauthenticated', `driverId=${driver.id} is deactivated`);
    if (driver.shiftStartedAt !== null) return;
    await updateDriverState(transaction, driverKey, { shiftStartedAt: dependencies.clock.now().toISOString() });
    await publishDriverChange(transaction, driverKey);
  });
  return getShift(dependencies, actor);
}

/** The driver thereby declines a pending offer. A manager can end the shift only when there is no open trip. */
export function endDriverShift(dependencies: Dependencies, actor: Actor, driverId: string): Promise<Driver> {
  const driverKey = { orgId: actor.orgId, driverId };
  // Acceptance takes the same locks, so no trip is accepted between the check and the update.
  return withDriverLock(dependencies, driverKey, async (transaction, openTrip) => {
    if (openTrip && (actor.role !== 'driver' || !canEndShift(openTrip.state))) {
      const message = `cannot end shift: tripId=${openTrip.id} has state=${openTrip.state}`;
      throw new ApplicationError('trip_in_progress', message);
    }
    if (openTrip) await declineOffer(dependencies, transaction, actor, openTrip);
    await updateDriverState(transaction, driverKey, { shiftStartedAt: null });
    await publishDriverChange(transaction, driverKey);
    return getDriver(transaction, driverKey);
  });
}

export async function endShift(dependencies: Dependencies, actor: Actor): Promise<Shift> {
  await endDriverShift(dependencies, actor, actor.userId);
  return getShift(dependencies, actor);
}

export async function reportIssue(dependencies: Dependencies, actor: Actor, issue: DriverIssue): Promise<Shift> {
  await flagDriverIssue(dependencies, actor, actor.userId, issue);
  return getShift(dependencies, actor);
}
