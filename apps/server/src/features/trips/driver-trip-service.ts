// What shift and account changes do to a driver's open trip.
import { randomUUID } from 'node:crypto';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import type { Actor } from '../../actor.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockDriver, type DriverKey } from '../drivers/driver-queries.ts';
import { raiseTripEventAlert } from './trip-notification-service.ts';
import { findOpenTrip, findTrip, lockTripRow, type TripRow } from './trip-queries.ts';
import { applyTransition, type TransitionEvent } from './trip-transition-service.ts';

/**
 * Runs `action` in a transaction that locks the driver's open trip and then the driver.
 * Starts a new transaction when the open trip changes before both locks are held.
 */
export async function withDriverLock<Result>(
  dependencies: Dependencies,
  driverKey: DriverKey,
  action: (transaction: Transaction, openTrip: TripRow | undefined) => Promise<Result>,
): Promise<Result> {
  const attempt = await dependencies.database.transaction().execute(async (transaction) => {
    const expectedTrip = await findOpenTrip(transaction, driverKey);
    if (expectedTrip) await lockTripRow(transaction, expectedTrip);
    const driver = await lockDriver(transaction, driverKey);
    if (driver.openTripId !== (expectedTrip?.id ?? null)) return undefined;
    const openTrip = expectedTrip && (await findTrip(transaction, expectedTrip));
    return { result: await action(transaction, openTrip) };
  });
  return attempt ? attempt.result : withDriverLock(dependencies, driverKey, action);
}

/** Applies a transition at the current time and alerts the managers. The caller holds the lock of `trip`. */
export async function takeTripFromDriver(
  dependencies: Dependencies,
  transaction: Transaction,
  trip: TripRow,
  cause: Pick<TransitionEvent, 'type' | 'actorId' | 'note'>,
): Promise<void> {
  const event = { ...cause, id: randomUUID(), at: dependencies.clock.now().toISOString() };
  await applyTransition(transaction, trip, event);
  await raiseTripEventAlert(dependencies, transaction, trip, event);
}

/** For a shift that ends while an offer is pending. */
export function declineOffer(
  dependencies: Dependencies,
  transaction: Transaction,
  actor: Actor,
  trip: TripRow,
): Promise<void> {
  const cause = { type: 'declined', actorId: actor.userId, note: 'The shift ended' } as const;
  return takeTripFromDriver(dependencies, transaction, trip, cause);
}

/** For a deactivated driver: the trip returns to `unassigned` before pickup, and fails after it. */
export function releaseTrip(
  dependencies: Dependencies,
  transaction: Transaction,
  actor: Actor,
  trip: TripRow,
): Promise<void> {
  const type = hasGoodsOnBoard(trip.state) ? 'failed' : 'unassigned';
  const note = 'The driver was deactivated';
  return takeTripFromDriver(dependencies, transaction, trip, { type, actorId: actor.userId, note });
}
