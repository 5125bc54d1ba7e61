import type { Database, Transaction } from '../../database/database.ts';
import { deleteInBatches } from '../../database/delete-in-batches.ts';
import { deleteDriverPings } from '../pings/ping-queries.ts';

/** Ends the tracking links and the access of every user, and releases the users' e-mail addresses. */
export async function markOrganisationDeleted(transaction: Transaction, orgId: string, now: Date): Promise<void> {
  const deletedAt = now.toISOString();
  await transaction.updateTable('organisations').set({ deletedAt }).where('id', '=', orgId).execute();
  await transaction
    .updateTable('users')
    .set({ active: false, email: null, deletedAt })
    .where('orgId', '=', orgId)
    .execute();
}

async function deleteTrips(database: Database, orgId: string): Promise<void> {
  // A trip could otherwise be deleted in an earlier batch than the trip that refers to it.
  await database
    .updateTable('trips')
    .set({ previousTripId: null })
    .where('orgId', '=', orgId)
    .where('previousTripId', 'is not', null)
    .execute();
  const trips = database.selectFrom('trips').where('orgId', '=', orgId).orderBy('windowStart', 'desc');
  await deleteInBatches(database, 'trips', trips);
}

/** Empties the tables that grow with the history in batches. The last statement cascades to the others. */
export async function deleteOrganisationRows(database: Database, orgId: string): Promise<void> {
  await deleteTrips(database, orgId);
  const alerts = database.selectFrom('alerts').where('orgId', '=', orgId).orderBy('sequenceNumber');
  await deleteInBatches(database, 'alerts', alerts);

  const drivers = await database.selectFrom('driverStates').select('driverId').where('orgId', '=', orgId).execute();
  for (const { driverId } of drivers) {
    await deleteDriverPings(database, { orgId, driverId });
    await deleteInBatches(database, 'uploads', database.selectFrom('uploads').where('uploadedBy', '=', driverId));
  }
  await database.deleteFrom('organisations').where('id', '=', orgId).execute();
}
