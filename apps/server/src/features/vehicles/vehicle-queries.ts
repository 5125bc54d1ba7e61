import type { Vehicle, VehicleFields, VehicleStatus } from '@fleet/contract/vehicles';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { ApplicationError, createNotFoundError } from '../../application-error.ts';
import { isUniqueViolation, type Database, type Transaction } from '../../database/database.ts';

export interface VehicleKey {
  orgId: string;
  vehicleId: string;
}

function selectVehicles(database: Database, orgId: string) {
  return database
    .selectFrom('vehicles')
    .select(['id', 'plate', 'makeModel', 'capacityKg', 'status'])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('driverStates')
          .innerJoin('users', 'users.id', 'driverStates.driverId')
          .select(['users.id', 'users.name'])
          .whereRef('driverStates.vehicleId', '=', 'vehicles.id')
          .where('users.active', '=', true)
          .orderBy('users.name'),
      ).as('drivers'),
      eb
        .selectFrom('documents')
        .select(({ fn }) => fn.min('expiresOn').as('expiresOn'))
        .whereRef('documents.vehicleId', '=', 'vehicles.id')
        .where('isCurrent', '=', true)
        .as('documentsExpireOn'),
    ])
    .where('orgId', '=', orgId);
}

/** Ordered by id. */
export function listVehicleRows(
  database: Database,
  orgId: string,
  { afterId, limit }: { afterId: string | undefined; limit: number },
): Promise<Vehicle[]> {
  const query = selectVehicles(database, orgId).orderBy('id').limit(limit);
  return (afterId ? query.where('id', '>', afterId) : query).execute();
}

export function getVehicle(database: Database, { orgId, vehicleId }: VehicleKey): Promise<Vehicle> {
  return selectVehicles(database, orgId)
    .where('id', '=', vehicleId)
    .executeTakeFirstOrThrow(() => createNotFoundError('vehicleId', vehicleId));
}

/** Lock the vehicle before any of its drivers. */
export function lockVehicle(
  transaction: Transaction,
  { orgId, vehicleId }: VehicleKey,
): Promise<{ status: VehicleStatus }> {
  return transaction
    .selectFrom('vehicles')
    .select('status')
    .where('orgId', '=', orgId)
    .where('id', '=', vehicleId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('vehicleId', vehicleId));
}

function rethrowPlateConflict(error: unknown, plate: string): never {
  if (!isUniqueViolation(error, 'vehicles_plate_key')) throw error;
  const fields = { plate: 'Another vehicle has this plate' };
  throw new ApplicationError('plate_in_use', `plate=${plate} belongs to another vehicle`, { fields });
}

export async function insertVehicle(
  database: Database,
  vehicle: VehicleFields & { orgId: string; createdAt: string },
): Promise<string> {
  const { id } = await database
    .insertInto('vehicles')
    .values(vehicle)
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => rethrowPlateConflict(error, vehicle.plate));
  return id;
}

export async function updateVehicleRow(
  database: Database,
  { orgId, vehicleId }: VehicleKey,
  fields: VehicleFields,
): Promise<void> {
  await database
    .updateTable('vehicles')
    .set(fields)
    .where('orgId', '=', orgId)
    .where('id', '=', vehicleId)
    .execute()
    .catch((error: unknown) => rethrowPlateConflict(error, fields.plate));
}

/** Includes deactivated drivers. */
export async function listVehicleDriverIds(database: Database, { orgId, vehicleId }: VehicleKey): Promise<string[]> {
  const rows = await database
    .selectFrom('driverStates')
    .select('driverId')
    .where('orgId', '=', orgId)
    .where('vehicleId', '=', vehicleId)
    .orderBy('driverId')
    .execute();
  return rows.map(({ driverId }) => driverId);
}

/** Changes nothing when the driver has another vehicle by now. */
export async function unassignVehicle(
  database: Database,
  { orgId, vehicleId }: VehicleKey,
  driverId: string,
): Promise<void> {
  await database
    .updateTable('driverStates')
    .set({ vehicleId: null })
    .where('orgId', '=', orgId)
    .where('driverId', '=', driverId)
    .where('vehicleId', '=', vehicleId)
    .execute();
}
