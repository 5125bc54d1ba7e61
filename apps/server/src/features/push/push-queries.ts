import type { AlertPrefs } from '@fleet/contract/users';
import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';

const ALERT_PREF_COLUMNS = {
  tripEvents: 'users.alertsTripEvents',
  driverIssues: 'users.alertsDriverIssues',
  documents: 'users.alertsDocuments',
} as const satisfies Record<keyof AlertPrefs, string>;

/** The managers and admins who have the toggle switched on and at least one device. */
export async function listSubscribedManagerIds(
  database: Database,
  orgId: string,
  alertPref: keyof AlertPrefs,
): Promise<string[]> {
  const rows = await database
    .selectFrom('users')
    .innerJoin('pushTokens', 'pushTokens.userId', 'users.id')
    .select('users.id')
    .distinct()
    .where('users.orgId', '=', orgId)
    .where('users.role', '<>', 'driver')
    .where(ALERT_PREF_COLUMNS[alertPref], '=', true)
    .execute();
  return rows.map(({ id }) => id);
}

/** Omits the devices of deactivated users. */
export async function listPushTokens(database: Database, orgId: string, userIds: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom('pushTokens')
    .innerJoin('users', 'users.id', 'pushTokens.userId')
    .select('pushTokens.token')
    .where('pushTokens.orgId', '=', orgId)
    .where('pushTokens.userId', 'in', userIds)
    .where('users.active', '=', true)
    .execute();
  return rows.map(({ token }) => token);
}

/** Moves the token to the actor when another user registered it. */
export async function upsertPushToken(database: Database, actor: Actor, token: string): Promise<void> {
  const owner = { orgId: actor.orgId, userId: actor.userId, sessionId: actor.sessionId };
  await database
    .insertInto('pushTokens')
    .values({ token, ...owner })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
    .execute();
}

export async function deleteSessionPushToken(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
}

export async function deletePushTokens(database: Database, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await database.deleteFrom('pushTokens').where('token', 'in', tokens).execute();
}
