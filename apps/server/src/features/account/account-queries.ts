import type { Account } from '@fleet/contract/auth';
import type { Database } from '../../database/database.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { getUser, type UserKey } from '../users/user-queries.ts';

export async function getAccount(database: Database, userKey: UserKey): Promise<Account> {
  return { user: await getUser(database, userKey), organisation: await getOrganisation(database, userKey.orgId) };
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
