import type { Database } from '@fleet/server/database/database';
import type { Dependencies } from '@fleet/server/dependencies';
import { sql } from 'kysely';
import { vi } from 'vitest';

const LOCK_WAIT_TIMEOUT_MS = 15_000;

async function hasLockWaiter(database: Database): Promise<boolean> {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length > 0;
}

/**
 * Reproduces a race: `runSecond` starts after the writes of `runFirst` and before their commit. The commit follows
 * once `runSecond` waits for a lock or has settled. Resolves to the result of `runSecond`.
 */
export async function interleaveOperations<Result>(
  dependencies: Dependencies,
  runFirst: (dependencies: Dependencies) => Promise<unknown>,
  runSecond: () => Promise<Result>,
): Promise<Result> {
  const { database } = dependencies;
  const { secondResult } = await database.transaction().execute(async (transaction) => {
    // Each transaction that `runFirst` opens becomes part of this one.
    const joinTransaction = (): object => ({ execute: (run: (database: Database) => unknown) => run(transaction) });
    await runFirst({ ...dependencies, database: Object.assign(transaction, { transaction: joinTransaction }) });

    let isSettled = false;
    const secondResult = runSecond();
    void Promise.allSettled([secondResult]).then(() => (isSettled = true));
    await vi.waitUntil(() => isSettled || hasLockWaiter(database), LOCK_WAIT_TIMEOUT_MS);
    return { secondResult };
  });
  return secondResult;
}
