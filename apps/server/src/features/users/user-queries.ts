import type { User } from '@fleet/contract/users';
import { MANAGER_ROLES } from '@fleet/domain/roles';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { createNotFoundError } from '../../application-error.ts';
import type { Database, Transaction } from '../../database/database.ts';
import type { Users } from '../../database/generated/tables.d.ts';

export interface UserKey {
  orgId: string;
  userId: string;
}

function selectUsers(database: Database, orgId: string) {
  return database
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('deletedAt', 'is', null)
    .$narrowType<{ email: string }>();
}

function toUser(row: Selectable<Users> & { email: string }): User {
  return {
    id: row.id,
    orgId: row.orgId,
    role: row.role,
    name: row.name,
    email: row.email,
    phone: row.phone,
    active: row.active,
    isInvitationPending: row.passwordHash === null,
    alertPrefs: {
      tripEvents: row.alertsTripEvents,
      driverIssues: row.alertsDriverIssues,
      documents: row.alertsDocuments,
    },
  };
}

export async function getUser(database: Database, { orgId, userId }: UserKey): Promise<User> {
  const query = selectUsers(database, orgId).where('id', '=', userId);
  return toUser(await query.executeTakeFirstOrThrow(() => createNotFoundError('userId', userId)));
}

export async function lockUser(transaction: Transaction, { orgId, userId }: UserKey): Promise<User> {
  const query = selectUsers(transaction, orgId).where('id', '=', userId).forNoKeyUpdate();
  return toUser(await query.executeTakeFirstOrThrow(() => createNotFoundError('userId', userId)));
}

/** The admins and managers, by name. */
export async function listTeamMembers(database: Database, orgId: string): Promise<User[]> {
  const rows = await selectUsers(database, orgId)
    .where('role', 'in', MANAGER_ROLES)
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map(toUser);
}

/** Locks the admins who can sign in, so that two of them cannot remove each other concurrently. */
export async function lockActiveAdminIds(transaction: Transaction, orgId: string): Promise<string[]> {
  const rows = await selectUsers(transaction, orgId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('passwordHash', 'is not', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map((row) => row.id);
}

/** Resolves to `undefined` when `user.email` is in use. */
export function insertUser(database: Database, user: Insertable<Users>): Promise<UserKey | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['orgId', 'id as userId'])
    .executeTakeFirst();
}

/** Leaves the columns whose value in `changes` is `undefined` as they are. */
export async function updateUserRow(
  database: Database,
  { orgId, userId }: UserKey,
  changes: Updateable<Users>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await database.updateTable('users').set(changes).where('orgId', '=', orgId).where('id', '=', userId).execute();
}
