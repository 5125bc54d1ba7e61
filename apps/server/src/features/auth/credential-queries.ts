import type { Role } from '@fleet/domain/roles';
import type { Database, Transaction } from '../../database/database.ts';
import type { UserKey } from '../users/user-queries.ts';

export interface Credentials extends UserKey {
  role: Role;
  active: boolean;
  /** Null until the invitation is redeemed. */
  passwordHash: string | null;
}

const CREDENTIAL_COLUMNS = ['orgId', 'id as userId', 'role', 'active', 'passwordHash'] as const;

export function findCredentials(database: Database, email: string): Promise<Credentials | undefined> {
  return database.selectFrom('users').select(CREDENTIAL_COLUMNS).where('email', '=', email).executeTakeFirst();
}

export function lockCredentials(transaction: Transaction, email: string): Promise<Credentials | undefined> {
  return transaction
    .selectFrom('users')
    .select(CREDENTIAL_COLUMNS)
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
