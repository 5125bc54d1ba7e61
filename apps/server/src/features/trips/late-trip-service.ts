import type { Dependencies } from '../../dependencies.ts';
import { raiseAlert } from '../alerts/alert-service.ts';
import { listUnreportedLateTrips } from './late-trip-queries.ts';

export async function raiseLateTripAlerts(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  for (const trip of await listUnreportedLateTrips(database, clock.now())) {
    await database.transaction().execute((transaction) =>
      raiseAlert(dependencies, transaction, {
        orgId: trip.orgId,
        kind: 'late_trip',
        refType: 'trip',
        refId: trip.id,
        title: `${trip.ref} is late for pickup`,
        body: trip.customerName,
        deduplicationKey: trip.deduplicationKey,
      }),
    );
  }
}
