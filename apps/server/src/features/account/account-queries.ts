import type { Account } from '@fleet/contract/auth';
import type { Database } from '../../database/database.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { getUser, type UserKey } from '../users/user-queries.ts';

export async function getAccount(database: Database, userKey: UserKey): Promise<Account> {
  return { user: await getUser(database, userKey), organisation: await getOrganisation(database, userKey.orgId) };
}
