import type { Selectable, Updateable } from 'kysely';
import type { Database, Transaction } from '../../database/database.ts';
import type { Sessions } from '../../database/generated/tables.d.ts';
import type { UserKey } from '../users/user-queries.ts';

export type SessionRow = Selectable<Sessions>;

export function insertSession(database: Database, { orgId, userId }: UserKey, now: Date): Promise<SessionRow> {
  return database
    .insertInto('sessions')
    .values({ orgId, userId, createdAt: now.toISOString() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Resolves to `undefined` when the session is revoked or its user is deactivated. */
export function lockSession(transaction: Transaction, sessionId: string): Promise<SessionRow | undefined> {
  return transaction
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('sessions')
    .where('sessions.id', '=', sessionId)
    .where('users.active', '=', true)
    .forNoKeyUpdate('sessions')
    .executeTakeFirst();
}

export function updateSession(
  database: Database,
  sessionId: string,
  changes: Updateable<Sessions>,
): Promise<SessionRow> {
  return database
    .updateTable('sessions')
    .set(changes)
    .where('id', '=', sessionId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(
  database: Database,
  { orgId, userId }: UserKey,
  keptSessionId?: string,
): Promise<void> {
  let query = database.deleteFrom('sessions').where('orgId', '=', orgId).where('userId', '=', userId);
  if (keptSessionId) query = query.where('id', '<>', keptSessionId);
  await query.execute();
}

export async function deleteSessionsIdleSince(database: Database, cutoff: Date): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where((eb) => eb(eb.fn.coalesce('refreshedAt', 'createdAt'), '<', cutoff.toISOString()))
    .execute();
}
