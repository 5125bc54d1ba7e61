import type { Coordinates } from '@fleet/domain/geo';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Locality, Place } from './gazetteer-search-queries.ts';

export interface NewPlace extends Omit<Place, 'id'> {
  placeKey: string;
  searchTerms: string;
}

export interface NewAddress extends Coordinates {
  placeKey: string;
  numberKey: string;
  houseNumber: string;
}

export interface NewLocality extends Locality {
  nameKey: string;
}

export async function listSourceNames(database: Database): Promise<string[]> {
  const sources = await database.selectFrom('gazetteerSources').select('name').execute();
  return sources.map(({ name }) => name);
}

/** Returns false when the source is loaded. Waits for a concurrent transaction that is loading it. */
export async function claimSource(database: Database, name: string): Promise<boolean> {
  const row = await database
    .insertInto('gazetteerSources')
    .values({ name })
    .onConflict((conflict) => conflict.doNothing())
    .returning('name')
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertPlaces(database: Database, places: NewPlace[]): Promise<void> {
  await sql`
    insert into gazetteer_places (place_key, name, business_address, area, is_number_first, lat, lng, search_terms)
    select * from json_to_recordset(${JSON.stringify(places)}) as place (
      "placeKey" text, name text, "businessAddress" text, area text,
      "isNumberFirst" boolean, lat float8, lng float8, "searchTerms" tsvector
    )
    on conflict (place_key) do nothing
  `.execute(database);
}

/** The places must exist. An address that exists takes the new position. */
export async function upsertAddresses(database: Database, addresses: NewAddress[]): Promise<void> {
  await sql`
    insert into gazetteer_addresses as stored (place_id, number_key, house_number, lat, lng)
    select place.id, address."numberKey", address."houseNumber", address.lat, address.lng
    from json_to_recordset(${JSON.stringify(addresses)}) as address (
      "placeKey" text, "numberKey" text, "houseNumber" text, lat float8, lng float8
    )
    join gazetteer_places as place on place.place_key = address."placeKey"
    on conflict (place_id, number_key) do update set lat = excluded.lat, lng = excluded.lng
    where (stored.lat, stored.lng) <> (excluded.lat, excluded.lng)
  `.execute(database);
}

export async function insertLocalities(database: Database, localities: NewLocality[]): Promise<void> {
  await sql`
    insert into gazetteer_localities (name_key, name, area, area_codes, lat, lng)
    select * from json_to_recordset(${JSON.stringify(localities)}) as locality (
      "nameKey" text, name text, area text, "areaCodes" text, lat float8, lng float8
    )
  `.execute(database);
}

/** The country of the nearest locality. */
export async function findCountryCode(database: Database, { lat, lng }: Coordinates): Promise<string | undefined> {
  const locality = await database
    .selectFrom('gazetteerLocalities')
    .select(sql<string>`split_part(area_codes, ' ', 1)`.as('countryCode'))
    .orderBy(sql`point(lng, lat) <-> point(${lng}, ${lat})`)
    .limit(1)
    .executeTakeFirst();
  return locality?.countryCode;
}

export async function analyzeGazetteer(database: Database): Promise<void> {
  await sql`analyze gazetteer_places, gazetteer_addresses, gazetteer_localities`.execute(database);
}
