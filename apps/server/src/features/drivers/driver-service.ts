import { randomUUID } from 'node:crypto';
import { idParamsSchema, type Page } from '@fleet/contract/common';
import type { Driver, DriverIssue, DriverListQuery } from '@fleet/contract/drivers';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import { parseCursor, toPage } from '../../database/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { raiseAlert } from '../alerts/alert-service.ts';
import { lockVehicle } from '../vehicles/vehicle-queries.ts';
import { getDriver, listDriverRows, lockDriver, updateDriverState } from './driver-queries.ts';
import { publishDriverChange } from './publish-driver-change.ts';

export async function listDrivers(
  { database }: Dependencies,
  { orgId }: Actor,
  { ids, cursor, limit }: DriverListQuery,
): Promise<Page<Driver>> {
  const afterId = parseCursor(cursor, idParamsSchema)?.id;
  const rows = await listDriverRows(database, orgId, { ids, afterId, limit: limit + 1 });
  return toPage(rows, limit, ({ id }) => ({ id }));
}

export function getDriverDetail({ database }: Dependencies, { orgId }: Actor, driverId: string): Promise<Driver> {
  return getDriver(database, { orgId, driverId });
}

/** Repeating an `id` changes nothing, even after a manager has cleared the issue. */
export function flagDriverIssue(
  dependencies: Dependencies,
  actor: Actor,
  driverId: string,
  { id = randomUUID(), reason }: DriverIssue,
): Promise<Driver> {
  const driverKey = { orgId: actor.orgId, driverId };
  return dependencies.database.transaction().execute(async (transaction) => {
    const driver = await lockDriver(transaction, driverKey);
    const isNewIssue = await raiseAlert(dependencies, transaction, {
      orgId: actor.orgId,
      kind: 'driver_issue',
      refType: 'driver',
      refId: driverId,
      title: actor.userId === driverId ? `${driver.name} reported a problem` : `Issue flagged for ${driver.name}`,
      body: reason,
      deduplicationKey: `driver-issue:${driverId}:${id}`,
    });
    if (!isNewIssue) return driver;

    const issueRaisedAt = dependencies.clock.now().toISOString();
    await updateDriverState(transaction, driverKey, { issueReason: reason, issueRaisedAt });
    await publishDriverChange(transaction, driverKey);
    return getDriver(transaction, driverKey);
  });
}

export function clearDriverIssue({ database }: Dependencies, { orgId }: Actor, driverId: string): Promise<Driver> {
  const driverKey = { orgId, driverId };
  return database.transaction().execute(async (transaction) => {
    await updateDriverState(transaction, driverKey, { issueReason: null, issueRaisedAt: null });
    await publishDriverChange(transaction, driverKey);
    return getDriver(transaction, driverKey);
  });
}

/** A null `vehicleId` removes the assignment. */
export function assignVehicle(
  { database }: Dependencies,
  { orgId }: Actor,
  driverId: string,
  vehicleId: string | null,
): Promise<Driver> {
  const driverKey = { orgId, driverId };
  return database.transaction().execute(async (transaction) => {
    const vehicle = vehicleId === null ? undefined : await lockVehicle(transaction, { orgId, vehicleId });
    if (vehicle && vehicle.status !== 'active') {
      throw new ApplicationError('vehicle_not_active', `vehicleId=${vehicleId} has status=${vehicle.status}`);
    }
    await updateDriverState(transaction, driverKey, { vehicleId });
    await publishDriverChange(transaction, driverKey);
    await publishChange(transaction, { orgId, resource: 'vehicle', ids: [] });
    return getDriver(transaction, driverKey);
  });
}
