import { randomUUID } from 'node:crypto';
import type { CreateTripInput, TripDetail, TripFields } from '@fleet/contract/trips';
import { getElapsedMs } from '@fleet/domain/time';
import { isFinalState } from '@fleet/domain/trip-state';
import { compact } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { deleteRecordAlerts } from '../alerts/alert-service.ts';
import { saveTripAddresses, updateTripAddresses } from '../geocoding/saved-address-service.ts';
import { listProofRows } from '../proofs/proof-queries.ts';
import { summariseProofs } from '../proofs/proof-summary.ts';
import { publishTripChange } from './publish-trip-change.ts';
import { buildNewTripRow, describeChanges, toTripColumns } from './trip-columns.ts';
import { loadTripDetail } from './trip-detail-service.ts';
import { insertTripEvents } from './trip-event-queries.ts';
import { notifyTripDriver } from './trip-notification-service.ts';
import {
  deleteTripRow,
  findTrip,
  getTrip,
  insertTripRows,
  lockTrip,
  reserveTripNumbers,
  updateTripRow,
} from './trip-queries.ts';
import { buildSearchText } from './trip-search.ts';

/** Skips the inputs whose id exists, and returns the others with their ids. Saves no addresses. */
export async function insertUnassignedTrips(
  { clock }: Dependencies,
  transaction: Transaction,
  { orgId, userId }: Actor,
  inputs: CreateTripInput[],
): Promise<(CreateTripInput & { id: string })[]> {
  if (inputs.length === 0) return [];
  const createdAt = clock.now().toISOString();
  const firstNumber = await reserveTripNumbers(transaction, orgId, inputs.length);
  const trips = inputs.map((input) => ({ ...input, id: input.id ?? randomUUID() }));
  const rows = trips.map((trip, index) =>
    buildNewTripRow(trip, firstNumber + index, { orgId, createdBy: userId, createdAt }),
  );
  const ids = await insertTripRows(transaction, rows);
  if (ids.length === 0) return [];

  await insertTripEvents(
    transaction,
    ids.map((tripId) => ({ orgId, tripId, type: 'created', actorId: userId, at: createdAt })),
  );
  await publishChange(transaction, { orgId, resource: 'trip', ids });
  const insertedIds = new Set(ids);
  return trips.filter(({ id }) => insertedIds.has(id));
}

async function linkPreviousTrip(transaction: Transaction, orgId: string, previousTripId: string): Promise<void> {
  const trip = await getTrip(transaction, { orgId, id: previousTripId });
  if (trip.state !== 'failed' && trip.state !== 'cancelled') {
    const message = `previousTripId=${trip.id} has state=${trip.state}, not failed or cancelled`;
    throw new ApplicationError('invalid_transition', message);
  }
  await publishTripChange(transaction, trip);
}

/** Repeating `input.id` returns the trip that the first request created. */
export function createTrip(dependencies: Dependencies, actor: Actor, input: CreateTripInput): Promise<TripDetail> {
  const tripKey = { orgId: actor.orgId, id: input.id ?? randomUUID() };
  return dependencies.database.transaction().execute(async (transaction) => {
    if (!(await findTrip(transaction, tripKey))) {
      if (input.previousTripId) await linkPreviousTrip(transaction, actor.orgId, input.previousTripId);
      const newTrips = await insertUnassignedTrips(dependencies, transaction, actor, [{ ...input, id: tripKey.id }]);
      // A skipped id belongs to a concurrent retry or to another organisation.
      if (newTrips.length === 0 && !(await findTrip(transaction, tripKey))) {
        throw new ApplicationError('id_conflict', `id=${tripKey.id} belongs to another trip`);
      }
      await saveTripAddresses(transaction, actor.orgId, newTrips, dependencies.clock.now());
    }
    return loadTripDetail(dependencies, transaction, actor, tripKey.id);
  });
}

export function updateTrip(
  dependencies: Dependencies,
  actor: Actor,
  tripId: string,
  fields: TripFields,
): Promise<TripDetail> {
  const { orgId } = actor;
  return dependencies.database.transaction().execute(async (transaction) => {
    const trip = await lockTrip(transaction, { orgId, id: tripId });
    if (isFinalState(trip.state)) {
      throw new ApplicationError('trip_not_editable', `tripId=${tripId} has the final state=${trip.state}`);
    }
    const columns = toTripColumns(fields);
    const note = describeChanges(trip, columns);
    if (note) {
      const now = dependencies.clock.now();
      const searchText = buildSearchText({ ...columns, ref: trip.ref });
      const proofSummary = summariseProofs(columns, await listProofRows(transaction, trip));
      const isDeadlineInFuture = getElapsedMs(columns.windowEnd, now) < 0;
      await updateTripRow(transaction, trip, {
        ...columns,
        ...proofSummary,
        ...(isDeadlineInFuture && { isReportedLate: false }),
        searchText,
      });
      await insertTripEvents(transaction, [
        { orgId, tripId, type: 'edited', actorId: actor.userId, note, at: now.toISOString() },
      ]);
      await publishTripChange(transaction, trip);
      await notifyTripDriver(dependencies, transaction, trip, { title: `${trip.ref} was updated`, body: note });
      await updateTripAddresses(transaction, orgId, [fields], now);
    }
    return loadTripDetail(dependencies, transaction, actor, tripId);
  });
}

export function deleteTrip({ database }: Dependencies, { orgId }: Actor, tripId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const trip = await lockTrip(transaction, { orgId, id: tripId });
    const proofCount = (await listProofRows(transaction, trip)).length;
    if (trip.state !== 'unassigned' || proofCount > 0) {
      const message = `tripId=${tripId} has state=${trip.state} and proofCount=${proofCount}`;
      throw new ApplicationError('trip_not_deletable', message);
    }
    await deleteTripRow(transaction, trip);
    await deleteRecordAlerts(transaction, orgId, [tripId]);
    // The previous trip shows a link to this one.
    await publishChange(transaction, { orgId, resource: 'trip', ids: compact([tripId, trip.previousTripId]) });
  });
}
