import type { TripEvent } from '@fleet/contract/trips';
import { chunk } from 'es-toolkit';
import type { Insertable, Selectable } from 'kysely';
import { ApplicationError } from '../../application-error.ts';
import { isUniqueViolation, type Database } from '../../database/database.ts';
import type { TripEvents } from '../../database/generated/tables.d.ts';
import type { TripKey } from './trip-queries.ts';

export type NewTripEvent = Insertable<TripEvents>;

// A statement is limited to 65,535 parameters.
const INSERT_CHUNK_SIZE = 5000;

export async function insertTripEvents(database: Database, events: NewTripEvent[]): Promise<void> {
  try {
    for (const eventChunk of chunk(events, INSERT_CHUNK_SIZE)) {
      await database.insertInto('tripEvents').values(eventChunk).execute();
    }
  } catch (error) {
    if (!isUniqueViolation(error, 'trip_events_pkey')) throw error;
    throw new ApplicationError('id_conflict', 'id belongs to another event', { cause: error });
  }
}

export function findTripEvent(
  database: Database,
  { orgId, id }: TripKey,
  eventId: string,
): Promise<Selectable<TripEvents> | undefined> {
  return database
    .selectFrom('tripEvents')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('tripId', '=', id)
    .where('id', '=', eventId)
    .executeTakeFirst();
}

export function listTripEvents(database: Database, { orgId, id }: TripKey): Promise<TripEvent[]> {
  return database
    .selectFrom('tripEvents')
    .leftJoin('users as actors', 'actors.id', 'tripEvents.actorId')
    .leftJoin('users as drivers', 'drivers.id', 'tripEvents.driverId')
    .selectAll('tripEvents')
    .select(['actors.name as actorName', 'drivers.name as driverName'])
    .where('tripEvents.orgId', '=', orgId)
    .where('tripId', '=', id)
    .orderBy('at')
    .orderBy('sequenceNumber')
    .execute();
}

/** Ignores the events that leave the state as it is. */
export async function getLastTransitionTime(database: Database, { orgId, id }: TripKey): Promise<string> {
  const { at } = await database
    .selectFrom('tripEvents')
    .select((eb) => eb.fn.max('at').as('at'))
    .where('orgId', '=', orgId)
    .where('tripId', '=', id)
    .where('type', 'not in', ['edited', 'issue'])
    .executeTakeFirstOrThrow();
  return at;
}
