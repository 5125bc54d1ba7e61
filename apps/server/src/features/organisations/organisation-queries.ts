import type { Organisation } from '@fleet/contract/organisations';
import type { Database } from '../../database/database.ts';

export function getOrganisation(database: Database, orgId: string): Promise<Organisation> {
  return database
    .selectFrom('organisations')
    .select(['id', 'name', 'timeZone', 'currency', 'distanceUnit', 'createdAt'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}
