import type { Transaction } from '../../database/database.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import type { DriverKey } from './driver-queries.ts';

/** Reaches the managers and the driver. */
export function publishDriverChange(transaction: Transaction, { orgId, driverId }: DriverKey): Promise<void> {
  return publishChange(transaction, { orgId, resource: 'driver', ids: [driverId], driverIds: [driverId] });
}
