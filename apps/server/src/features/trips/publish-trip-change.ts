import type { Transaction } from '../../database/database.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import type { TripRow } from './trip-queries.ts';

/** Reaches the managers and the trip's driver. */
export function publishTripChange(transaction: Transaction, { orgId, id, driverId }: TripRow): Promise<void> {
  return publishChange(transaction, { orgId, resource: 'trip', ids: [id], driverIds: driverId ? [driverId] : [] });
}
