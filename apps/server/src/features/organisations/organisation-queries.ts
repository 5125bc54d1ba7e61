import type { Organisation } from '@fleet/contract/organisations';
import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Organisations } from '../../database/generated/tables.d.ts';

export function getOrganisation(database: Database, orgId: string): Promise<Organisation> {
  return database
    .selectFrom('organisations')
    .select(['id', 'name', 'timeZone', 'currency', 'distanceUnit', 'createdAt'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export async function hasOrganisations(database: Database): Promise<boolean> {
  return (await database.selectFrom('organisations').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export async function hasTrips(database: Database, orgId: string): Promise<boolean> {
  const trip = await database.selectFrom('trips').select('id').where('orgId', '=', orgId).limit(1).executeTakeFirst();
  return trip !== undefined;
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

/** Cascades to every row of the organisation. */
export async function deleteOrganisationRow(database: Database, orgId: string): Promise<void> {
  await database.deleteFrom('organisations').where('id', '=', orgId).execute();
}
