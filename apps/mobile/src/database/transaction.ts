import type { LocalDatabase } from '../platform/storage';

/** `run` must be synchronous. Transactions can be nested. */
export function runInTransaction(database: LocalDatabase, run: () => void): void {
  database.execute('SAVEPOINT app_transaction');
  try {
    run();
  } catch (error) {
    database.execute('ROLLBACK TO app_transaction');
    throw error;
  } finally {
    database.execute('RELEASE app_transaction');
  }
}
