import type { Account } from '@fleet/contract/auth';
import type { Database } from '../../database/database.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { getUser, type UserKey } from '../users/user-queries.ts';

export async function getAccount(database: Database, userKey: UserKey): Promise<Account> {
  return { user: await getUser(database, userKey), organisation: await getOrganisation(database, userKey.orgId) };
}

/** Resolves to the ids of the deleted documents. */
export async function deleteDriverDocuments(database: Database, { orgId, userId }: UserKey): Promise<string[]> {
  const rows = await database
    .deleteFrom('documents')
    .where('orgId', '=', orgId)
    .where('driverId', '=', userId)
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

export async function listOfferedTripIds(database: Database, { orgId, userId }: UserKey): Promise<string[]> {
  const rows = await database
    .selectFrom('tripOffers')
    .select('tripId')
    .where('orgId', '=', orgId)
    .where('driverId', '=', userId)
    .execute();
  return rows.map((row) => row.tripId);
}
