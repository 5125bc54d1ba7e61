import type { Organisation, OrganisationSettings } from '@fleet/contract/organisations';
import { getLocalDate, type LocalDate } from '@fleet/domain/calendar';
import type { Insertable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Organisations } from '../../database/generated/tables.d.ts';

export function getOrganisation(database: Database, orgId: string): Promise<Organisation> {
  return database
    .selectFrom('organisations')
    .select(['id', 'name', 'timeZone', 'currency', 'distanceUnit', 'createdAt'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export async function getLocalToday(database: Database, orgId: string, now: Date): Promise<LocalDate> {
  const { timeZone } = await getOrganisation(database, orgId);
  return getLocalDate(now, timeZone);
}

export async function getOrganisationSettings(database: Database, orgId: string): Promise<OrganisationSettings> {
  const anyTrip = await database
    .selectFrom('trips')
    .select('id')
    .where('orgId', '=', orgId)
    .limit(1)
    .executeTakeFirst();
  return { ...(await getOrganisation(database, orgId)), isCurrencyLocked: anyTrip !== undefined };
}

/** Conflicts with foreign key checks, so it waits for the trips that are being inserted and blocks new ones. */
export async function lockOrganisationRow(transaction: Transaction, orgId: string): Promise<void> {
  await transaction.selectFrom('organisations').select('id').where('id', '=', orgId).forUpdate().execute();
}

export async function hasOrganisations(database: Database): Promise<boolean> {
  return (await database.selectFrom('organisations').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** Resolves to the new organisation's id. */
export async function insertOrganisation(database: Database, organisation: Insertable<Organisations>): Promise<string> {
  const { id } = await database
    .insertInto('organisations')
    .values(organisation)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateOrganisationRow(
  database: Database,
  orgId: string,
  changes: Updateable<Organisations>,
): Promise<void> {
  await database.updateTable('organisations').set(changes).where('id', '=', orgId).execute();
}
