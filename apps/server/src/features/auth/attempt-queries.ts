import type { Database, Transaction } from '../../database/database.ts';
import type { AttemptKind } from '../../database/generated/tables.d.ts';

interface AttemptCounterKey {
  kind: AttemptKind;
  email: string;
}

interface AttemptCounter {
  attemptCount: number;
  expiresAt: string;
}

/** Creates the counter when it is absent. An expired counter reads as zero. */
export async function lockAttemptCounter(
  transaction: Transaction,
  key: AttemptCounterKey,
  now: Date,
): Promise<AttemptCounter> {
  const zeroCounter = { attemptCount: 0, expiresAt: now.toISOString() };
  const counter = await transaction
    .insertInto('attemptCounters')
    .values({ ...key, ...zeroCounter })
    // The update changes nothing. It locks and returns the existing row.
    .onConflict((conflict) => conflict.columns(['kind', 'email']).doUpdateSet({ kind: key.kind }))
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return new Date(counter.expiresAt) > now ? counter : zeroCounter;
}

export async function updateAttemptCounter(
  transaction: Transaction,
  { kind, email }: AttemptCounterKey,
  attemptCount: number,
  expiresAt: Date,
): Promise<void> {
  await transaction
    .updateTable('attemptCounters')
    .set({ attemptCount, expiresAt: expiresAt.toISOString() })
    .where('kind', '=', kind)
    .where('email', '=', email)
    .execute();
}

export async function deleteAttemptCounter(database: Database, { kind, email }: AttemptCounterKey): Promise<void> {
  await database.deleteFrom('attemptCounters').where('kind', '=', kind).where('email', '=', email).execute();
}

export async function deleteExpiredAttemptCounters(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('attemptCounters').where('expiresAt', '<=', now.toISOString()).execute();
}
