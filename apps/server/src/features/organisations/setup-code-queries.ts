import type { Database } from '../../database/database.ts';

export async function insertSetupCode(database: Database, codeHash: string, expiresAt: Date): Promise<void> {
  await database.insertInto('setupCodes').values({ codeHash, expiresAt: expiresAt.toISOString() }).execute();
}

/** Resolves to whether an unexpired code was deleted. */
export async function deleteSetupCode(database: Database, codeHash: string, now: Date): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('setupCodes')
    .where('codeHash', '=', codeHash)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
