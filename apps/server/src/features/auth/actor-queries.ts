import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';

/** Resolves to `undefined` when the session is revoked or its user is deactivated. */
export function findActor(database: Database, sessionId: string): Promise<Actor | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id as userId', 'users.orgId', 'users.role', 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionId)
    .where('users.active', '=', true)
    .executeTakeFirst();
}

/** Omits revoked sessions and the sessions of deactivated users. */
export function listActors(database: Database, sessionIds: readonly string[]): Promise<Actor[]> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id as userId', 'users.orgId', 'users.role', 'sessions.id as sessionId'])
    .where((eb) => eb('sessions.id', '=', eb.fn.any(eb.val(sessionIds))))
    .where('users.active', '=', true)
    .execute();
}
