import type { Driver } from '@fleet/contract/drivers';
import { getDriverStatus } from '@fleet/domain/driver-status';
import { OPEN_TRIP_STATES } from '@fleet/domain/trip-state';
import { sql, type InferResult, type Updateable } from 'kysely';
import { createNotFoundError } from '../../application-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import type { DriverStates } from '../../database/generated/tables.d.ts';

export interface DriverKey {
  orgId: string;
  driverId: string;
}

interface DriverFilter {
  ids?: string[] | undefined;
  afterId?: string | undefined;
  limit?: number;
}

function selectDrivers(database: Database, orgId: string) {
  return database
    .selectFrom('driverStates')
    .innerJoin('users', 'users.id', 'driverStates.driverId')
    .leftJoin('vehicles', 'vehicles.id', 'driverStates.vehicleId')
    .leftJoin('driverPositions', 'driverPositions.driverId', 'driverStates.driverId')
    .leftJoin('trips', (join) =>
      join.onRef('trips.driverId', '=', 'driverStates.driverId').on('trips.state', 'in', OPEN_TRIP_STATES),
    )
    .select((eb) => [
      'users.id',
      'users.name',
      eb.fn.coalesce('users.email', sql.lit('')).as('email'),
      'users.phone',
      'users.active',
      eb('users.passwordHash', 'is', null).$castTo<boolean>().as('isInvitationPending'),
      'driverStates.shiftStartedAt',
      'driverStates.issueReason',
      'driverStates.issueRaisedAt',
      'driverStates.vehicleId',
      'vehicles.plate as vehiclePlate',
      'vehicles.makeModel as vehicleMakeModel',
      'trips.id as openTripId',
      'trips.state as openTripState',
      'driverPositions.lat',
      'driverPositions.lng',
      'driverPositions.heading',
      'driverPositions.speedKmh',
      'driverPositions.battery',
      'driverPositions.fixAt',
    ])
    .where('driverStates.orgId', '=', orgId)
    .where('users.deletedAt', 'is', null);
}

function toDriver({ openTripState, ...row }: InferResult<ReturnType<typeof selectDrivers>>[number]): Driver {
  const hasOpenIssue = row.issueReason !== null;
  return { ...row, status: getDriverStatus({ hasOpenIssue, isOnShift: row.shiftStartedAt !== null, openTripState }) };
}

/** Ordered by id. Includes deactivated drivers and omits deleted accounts. */
export async function listDriverRows(
  database: Database,
  orgId: string,
  { ids, afterId, limit }: DriverFilter,
): Promise<Driver[]> {
  let query = selectDrivers(database, orgId).orderBy('driverStates.driverId');
  if (ids) query = query.where(sql<boolean>`driver_states.driver_id = any(${ids})`);
  if (afterId) query = query.where('driverStates.driverId', '>', afterId);
  if (limit) query = query.limit(limit);
  return (await query.execute()).map(toDriver);
}

export async function getDriver(database: Database, { orgId, driverId }: DriverKey): Promise<Driver> {
  const [driver] = await listDriverRows(database, orgId, { ids: [driverId] });
  if (!driver) throw createNotFoundError('driverId', driverId);
  return driver;
}

/** Take this lock after a trip's or a vehicle's, and before the user's. Does nothing for a user who is not a driver. */
export async function lockDriverRow(transaction: Transaction, { orgId, driverId }: DriverKey): Promise<void> {
  await transaction
    .selectFrom('driverStates')
    .select('driverId')
    .where('orgId', '=', orgId)
    .where('driverId', '=', driverId)
    .forNoKeyUpdate()
    .execute();
}

/** Reads in a second statement, whose snapshot includes the changes of the previous lock holder. */
export async function lockDriver(transaction: Transaction, driverKey: DriverKey): Promise<Driver> {
  await lockDriverRow(transaction, driverKey);
  return getDriver(transaction, driverKey);
}

export async function insertDriverState(database: Database, driverKey: DriverKey): Promise<void> {
  await database.insertInto('driverStates').values(driverKey).execute();
}

export async function updateDriverState(
  database: Database,
  { orgId, driverId }: DriverKey,
  changes: Omit<Updateable<DriverStates>, keyof DriverKey>,
): Promise<void> {
  await database
    .updateTable('driverStates')
    .set(changes)
    .where('orgId', '=', orgId)
    .where('driverId', '=', driverId)
    .execute();
}

export async function deleteDriverPosition(database: Database, { orgId, driverId }: DriverKey): Promise<void> {
  await database.deleteFrom('driverPositions').where('orgId', '=', orgId).where('driverId', '=', driverId).execute();
}
