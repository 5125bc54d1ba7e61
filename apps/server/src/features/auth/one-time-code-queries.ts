import type { Database } from '../../database/database.ts';

/** Replaces the user's earlier code. */
export async function upsertOneTimeCode(
  database: Database,
  userId: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  const code = { codeHash, attemptCount: 0, expiresAt: expiresAt.toISOString() };
  await database
    .insertInto('oneTimeCodes')
    .values({ userId, ...code })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(code))
    .execute();
}

/** Counts one attempt and resolves to the code's hash, or to `undefined` when the address has no usable code. */
export async function claimCodeAttempt(
  database: Database,
  email: string,
  maxAttemptCount: number,
  now: Date,
): Promise<string | undefined> {
  const code = await database
    .updateTable('oneTimeCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('userId', '=', (eb) => eb.selectFrom('users').select('id').where('email', '=', email))
    .where('attemptCount', '<', maxAttemptCount)
    .where('expiresAt', '>', now.toISOString())
    .returning('codeHash')
    .executeTakeFirst();
  return code?.codeHash;
}

export async function findUnexpiredCodeHash(
  database: Database,
  userId: string,
  now: Date,
): Promise<string | undefined> {
  const code = await database
    .selectFrom('oneTimeCodes')
    .select('codeHash')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  return code?.codeHash;
}

export async function deleteOneTimeCode(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('oneTimeCodes').where('userId', '=', userId).execute();
}
