import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';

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
