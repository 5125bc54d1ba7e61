import type { ImportResult, ImportTripsInput } from '@fleet/contract/trip-imports';
import { addDays, getLocalDate } from '@fleet/domain/calendar';
import { stringify } from 'csv-stringify/sync';
import { chunk, uniqBy } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import type { Dependencies } from '../../dependencies.ts';
import { saveTripAddresses } from '../geocoding/saved-address-service.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { insertUnassignedTrips } from '../trips/trip-service.ts';
import { getColumnKey } from './column-mapping.ts';
import type { ReportProgress } from './import-progress.ts';
import { upsertRememberedFields } from './trip-import-queries.ts';

const SAVE_BATCH_SIZE = 250;

/** Creates all the trips or none. Repeating a request creates no second copy of a trip that has an `id`. */
export function importTrips(
  dependencies: Dependencies,
  actor: Actor,
  { trips, mapping = {} }: ImportTripsInput,
  reportProgress: ReportProgress,
): Promise<ImportResult> {
  const fields = new Map(Object.entries(mapping).map(([name, field]) => [getColumnKey(name), field]));
  fields.delete('');
  const distinctTrips = uniqBy(trips, (trip) => trip.id ?? trip);
  return dependencies.database.transaction().execute(async (transaction) => {
    const newTrips = [];
    for (const [index, batch] of chunk(distinctTrips, SAVE_BATCH_SIZE).entries()) {
      reportProgress({ stage: 'saving', completedCount: index * SAVE_BATCH_SIZE, totalCount: distinctTrips.length });
      newTrips.push(...(await insertUnassignedTrips(dependencies, transaction, actor, batch)));
    }
    // Once for all batches, so that the address rows are locked in sorted order.
    await saveTripAddresses(transaction, actor.orgId, newTrips, dependencies.clock.now());
    await upsertRememberedFields(transaction, actor.orgId, fields);
    return { importedCount: newTrips.length, skippedCount: trips.length - newTrips.length };
  });
}

/** A CSV file with the usual columns and one example row. */
export async function buildImportTemplate({ database, clock }: Dependencies, { orgId }: Actor): Promise<string> {
  const { timeZone } = await getOrganisation(database, orgId);
  const exampleRow = {
    Pickup: 'Avenida 18 de Julio 1360',
    'Drop-off': 'Avenida Brasil 2890',
    Date: addDays(getLocalDate(clock.now(), timeZone), 1),
    'Window start': '09:00',
    'Window end': '11:00',
    'Deliver by': '12:00',
    Customer: 'Example customer',
    Phone: '099 123 456',
    Proof: 'Photo',
    Fee: '30',
    'Driver pay': '18',
    Notes: 'Replace this row with your trips',
  };
  // The byte order mark makes spreadsheets read and save the file as UTF-8.
  return stringify([exampleRow], { header: true, bom: true });
}
