import type { Coordinates } from '@fleet/domain/geo';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';

const MAX_CANDIDATE_COUNT = 200;

export interface SavedAddress extends Coordinates {
  addressKey: string;
  label: string;
  customerName: string | null;
  customerPhone: string | null;
  useCount: number;
}

const SAVED_ADDRESS_COLUMNS = [
  'addressKey',
  'label',
  'lat',
  'lng',
  'customerName',
  'customerPhone',
  'useCount',
] as const;

/** Adds each `useCount` to the stored count. A row without a customer keeps the stored customer. */
export async function upsertSavedAddresses(
  database: Database,
  orgId: string,
  addresses: (SavedAddress & { searchTerms: string })[],
  now: Date,
): Promise<void> {
  // Sorted, so that concurrent transactions lock the rows in the same order.
  await sql`
    insert into saved_addresses as saved (
      org_id, last_used_at, address_key, label, lat, lng, customer_name, customer_phone, use_count, search_terms
    )
    select ${orgId}::uuid, ${now}::timestamptz, address.*
    from json_to_recordset(${JSON.stringify(addresses)}) as address (
      "addressKey" text, label text, lat float8, lng float8,
      "customerName" text, "customerPhone" text, "useCount" integer, "searchTerms" tsvector
    )
    order by address."addressKey"
    on conflict (org_id, address_key) do update set
      label = excluded.label,
      lat = excluded.lat,
      lng = excluded.lng,
      last_used_at = excluded.last_used_at,
      use_count = saved.use_count + excluded.use_count,
      customer_name = coalesce(excluded.customer_name, saved.customer_name),
      customer_phone = case when excluded.customer_name is null then saved.customer_phone else excluded.customer_phone end,
      search_terms = case when excluded.customer_name is null then saved.search_terms else excluded.search_terms end
  `.execute(database);
}

export function listSavedAddressesByKey(
  database: Database,
  orgId: string,
  addressKeys: string[],
): Promise<SavedAddress[]> {
  return database
    .selectFrom('savedAddresses')
    .select(SAVED_ADDRESS_COLUMNS)
    .where('orgId', '=', orgId)
    .where(sql<boolean>`address_key = any(${addressKeys})`)
    .execute();
}

/**
 * Most used first. An empty `textQuery` matches every address. A short prefix can match most of the table,
 * so the search considers the most used addresses and a bounded number of other matches.
 */
export async function searchSavedAddresses(
  database: Database,
  orgId: string,
  textQuery: string,
  limit: number,
): Promise<SavedAddress[]> {
  // The subquery hides the many terms from the planner, which would otherwise choose a slower sequential scan.
  const isMatch = textQuery ? sql`search_terms @@ (select ${textQuery}::tsquery)` : sql`true`;
  const columns = sql.join(SAVED_ADDRESS_COLUMNS.map((column) => sql.ref(column)));
  const { rows } = await sql<SavedAddress>`
    select ${columns} from (
      select * from saved_addresses where org_id = ${orgId} order by use_count desc limit ${MAX_CANDIDATE_COUNT}
    ) as most_used where ${isMatch}
    union
    (select ${columns} from saved_addresses where org_id = ${orgId} and ${isMatch} limit ${MAX_CANDIDATE_COUNT})
    order by use_count desc, label
    limit ${limit}
  `.execute(database);
  return rows;
}

/** The most used address, or else a driver's position. */
export async function findFleetPosition(database: Database, orgId: string): Promise<Coordinates | undefined> {
  const { rows } = await sql<Coordinates>`
    (select lat, lng from saved_addresses where org_id = ${orgId} order by use_count desc limit 1)
    union all
    (select lat, lng from driver_positions where org_id = ${orgId} limit 1)
    limit 1
  `.execute(database);
  return rows[0];
}
