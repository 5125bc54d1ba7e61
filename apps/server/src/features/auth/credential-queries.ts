import type { Role } from '@fleet/domain/roles';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { DB } from '../../database/generated/tables.d.ts';
import type { UserKey } from '../users/user-queries.ts';

export interface Credentials extends UserKey {
  email: string;
  role: Role;
  active: boolean;
  /** Null until the invitation is redeemed. */
  passwordHash: string | null;
}

function selectCredentials(database: Database, email: string): SelectQueryBuilder<DB, 'users', Credentials> {
  return database
    .selectFrom('users')
    .select(['orgId', 'id as userId', 'email', 'role', 'active', 'passwordHash'])
    .where('email', '=', email)
    .$narrowType<{ email: string }>();
}

export function findCredentials(database: Database, email: string): Promise<Credentials | undefined> {
  return selectCredentials(database, email).executeTakeFirst();
}

export function lockCredentials(transaction: Transaction, email: string): Promise<Credentials | undefined> {
  return selectCredentials(transaction, email).forNoKeyUpdate().executeTakeFirst();
}
