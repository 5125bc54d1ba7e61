import { idParamsSchema, type Page } from '@fleet/contract/common';
import type { Vehicle, VehicleFields } from '@fleet/contract/vehicles';
import type { Actor } from '../../actor.ts';
import { parseCursor, toPage } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { publishDriverChange } from '../drivers/publish-driver-change.ts';
import {
  getVehicle,
  insertVehicle,
  listVehicleDriverIds,
  listVehicleRows,
  lockVehicle,
  unassignVehicle,
  updateVehicleRow,
} from './vehicle-queries.ts';

export async function listVehicles(
  { database }: Dependencies,
  { orgId }: Actor,
  { cursor, limit }: { cursor?: string | undefined; limit: number },
): Promise<Page<Vehicle>> {
  const afterId = parseCursor(cursor, idParamsSchema)?.id;
  const rows = await listVehicleRows(database, orgId, { afterId, limit: limit + 1 });
  return toPage(rows, limit, ({ id }) => ({ id }));
}

export function getVehicleDetail({ database }: Dependencies, { orgId }: Actor, vehicleId: string): Promise<Vehicle> {
  return getVehicle(database, { orgId, vehicleId });
}

export function createVehicle(
  { database, clock }: Dependencies,
  { orgId }: Actor,
  fields: VehicleFields,
): Promise<Vehicle> {
  return database.transaction().execute(async (transaction) => {
    const vehicleId = await insertVehicle(transaction, { ...fields, orgId, createdAt: clock.now().toISOString() });
    await publishChange(transaction, { orgId, resource: 'vehicle', ids: [vehicleId] });
    return getVehicle(transaction, { orgId, vehicleId });
  });
}

/** Retiring a vehicle takes it from its drivers. A vehicle in maintenance stays assigned. */
export function updateVehicle(
  { database }: Dependencies,
  { orgId }: Actor,
  vehicleId: string,
  fields: VehicleFields,
): Promise<Vehicle> {
  const vehicleKey = { orgId, vehicleId };
  return database.transaction().execute(async (transaction) => {
    await lockVehicle(transaction, vehicleKey);
    await updateVehicleRow(transaction, vehicleKey, fields);
    for (const driverId of await listVehicleDriverIds(transaction, vehicleKey)) {
      if (fields.status === 'retired') await unassignVehicle(transaction, vehicleKey, driverId);
      await publishDriverChange(transaction, { orgId, driverId });
    }
    await publishChange(transaction, { orgId, resource: 'vehicle', ids: [vehicleId] });
    // Documents show the plate, and a retired vehicle's documents are no longer due.
    await publishChange(transaction, { orgId, resource: 'document', ids: [] });
    return getVehicle(transaction, vehicleKey);
  });
}
