import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from './database.ts';
import type { DB } from './generated/tables.d.ts';

export const DELETION_BATCH_SIZE = 5000;

/**
 * Deletes `rows` from `table` in short transactions, so that no lock is held for long.
 * Order `rows` by an index, or each batch scans the pages that the earlier ones emptied.
 */
export async function deleteInBatches<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: SelectQueryBuilder<DB, Table, object>,
): Promise<void> {
  const batch = rows.select(sql`ctid`.as('ctid')).limit(DELETION_BATCH_SIZE);
  const statement = sql`delete from ${sql.table(table)} where ctid = any(array${batch})`;
  let result;
  do {
    result = await statement.execute(database);
  } while (result.numAffectedRows);
}
