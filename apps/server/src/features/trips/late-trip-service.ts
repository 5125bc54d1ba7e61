import type { Dependencies } from '../../dependencies.ts';
import { raiseAlert } from '../alerts/alert-service.ts';
import { findUnreportedLateTrip, listUnreportedLateTrips, markTripReportedLate } from './late-trip-queries.ts';
import { lockTripRow, type TripKey } from './trip-queries.ts';

function raiseLateTripAlert(dependencies: Dependencies, tripKey: TripKey, now: Date): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    // The trip may have been picked up, edited or deleted since the scan.
    await lockTripRow(transaction, tripKey);
    const trip = await findUnreportedLateTrip(transaction, tripKey, now);
    if (!trip) return;

    await markTripReportedLate(transaction, trip);
    await raiseAlert(dependencies, transaction, {
      orgId: trip.orgId,
      kind: 'late_trip',
      refType: 'trip',
      refId: trip.id,
      title: `${trip.ref} is late for pickup`,
      body: trip.customerName,
      deduplicationKey: trip.deduplicationKey,
    });
  });
}

export async function raiseLateTripAlerts(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const trips = await listUnreportedLateTrips(dependencies.database, now);
  for (const trip of trips) await raiseLateTripAlert(dependencies, trip, now);
}
