import { addMilliseconds, DAY_MS } from '@fleet/domain/time';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { LONG_JOB_OPTIONS, type Queue } from '../../jobs/job-queue.ts';
import type { DriverKey } from '../drivers/driver-queries.ts';
import { deleteDriverPings, deletePingsBefore, listAllDriverIds } from './ping-queries.ts';

// Keeps each delete short and on the primary key, which starts with the driver.
const RETENTION_BATCH_DRIVER_COUNT = 20;

export const DELETE_LOCATION_HISTORY_QUEUE: Queue<DriverKey> = {
  name: 'delete-location-history',
  payloadSchema: z.object({ orgId: z.uuid(), driverId: z.uuid() }),
  options: LONG_JOB_OPTIONS,
};

export function deleteLocationHistory({ database }: Dependencies, driverKey: DriverKey): Promise<void> {
  return deleteDriverPings(database, driverKey);
}

/** Does nothing unless `PING_RETENTION_DAYS` is set. */
export async function deleteExpiredPings({ config, database, clock }: Dependencies): Promise<void> {
  if (config.PING_RETENTION_DAYS === undefined) return;
  const cutoff = addMilliseconds(clock.now(), -config.PING_RETENTION_DAYS * DAY_MS);
  for (const driverIds of chunk(await listAllDriverIds(database), RETENTION_BATCH_DRIVER_COUNT)) {
    await deletePingsBefore(database, driverIds, cutoff);
  }
}
