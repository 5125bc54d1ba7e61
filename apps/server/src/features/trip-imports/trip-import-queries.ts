import { importFieldSchema } from '@fleet/contract/trip-imports';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { RememberedFields } from './column-mapping.ts';

export async function getRememberedFields(database: Database, orgId: string): Promise<RememberedFields> {
  const rows = await database
    .selectFrom('tripImportColumns')
    .select(['columnKey', 'field'])
    .where('orgId', '=', orgId)
    .execute();
  return new Map(rows.map(({ columnKey, field }) => [columnKey, importFieldSchema.nullable().parse(field)]));
}

export async function upsertRememberedFields(
  database: Database,
  orgId: string,
  fields: RememberedFields,
): Promise<void> {
  if (fields.size === 0) return;
  await database
    .insertInto('tripImportColumns')
    .values([...fields].map(([columnKey, field]) => ({ orgId, columnKey, field })))
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'columnKey']).doUpdateSet(({ ref }) => ({ field: ref('excluded.field') })),
    )
    .execute();
}

export async function listExistingTripIds(database: Database, orgId: string, tripIds: string[]): Promise<string[]> {
  const rows = await database
    .selectFrom('trips')
    .select('id')
    .where('orgId', '=', orgId)
    .where(sql<boolean>`id = any(${tripIds})`)
    .execute();
  return rows.map(({ id }) => id);
}
