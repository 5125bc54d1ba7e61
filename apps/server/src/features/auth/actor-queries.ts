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
