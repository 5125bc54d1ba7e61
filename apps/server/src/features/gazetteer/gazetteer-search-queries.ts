// Each query takes many lookups and returns one list of rows per lookup.
import type { Coordinates } from '@fleet/domain/geo';
import { groupBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';

const MAX_PLACE_COUNT = 40;
const MAX_ADDRESS_COUNT_PER_STREET = 60;
const MAX_LOCALITY_COUNT = 200;
const MAX_PREFIX_LOCALITY_COUNT = 10;

/** In degrees, which is accurate enough to choose candidates. Null for a lookup without `near`. */
const DISTANCE = sql`point(lng, lat) <-> (select point((lookup.near->>'lng')::float8, (lookup.near->>'lat')::float8))`;

/** A street or a business. */
export interface Place extends Coordinates {
  id: number;
  name: string;
  businessAddress: string | null;
  area: string | null;
  isNumberFirst: boolean;
}

export interface StreetAddress extends Coordinates {
  numberKey: string;
  houseNumber: string;
}

export interface Locality extends Coordinates {
  name: string;
  area: string;
  areaCodes: string;
}

/** Runs `subquery` once per lookup, in one statement. It reads the fields that `columns` declares from the row `lookup`. */
async function runLookups<Row>(
  database: Database,
  lookups: readonly object[],
  { columns, subquery }: { columns: RawBuilder<unknown>; subquery: RawBuilder<unknown> },
): Promise<Row[][]> {
  const indexedLookups = lookups.map((lookup, index) => ({ ...lookup, index }));
  const { rows } = await sql<Row & { index: number }>`
    select lookup.index, result.*
    from json_to_recordset(${JSON.stringify(indexedLookups)}) as lookup (index integer, ${columns})
    cross join lateral (${subquery}) as result
  `.execute(database);
  const rowsByIndex = groupBy(rows, ({ index }) => index);
  return lookups.map((_, index) => rowsByIndex[index] ?? []);
}

export interface PlaceLookup {
  candidateQuery: string;
  wordQueries: string[];
  near: Coordinates | undefined;
}

/** The places that match `candidateQuery`, those that match the most of `wordQueries` first. */
export function listPlaces(database: Database, lookups: readonly PlaceLookup[]): Promise<Place[][]> {
  return runLookups(database, lookups, {
    columns: sql`"candidateQuery" tsquery, "wordQueries" tsquery[], near jsonb`,
    subquery: sql`
      select id, name, business_address, area, is_number_first, lat, lng from gazetteer_places
      where search_terms @@ lookup."candidateQuery"
      order by
        (select count(*) from unnest(lookup."wordQueries") as word_query where search_terms @@ word_query) desc,
        round(${DISTANCE}),
        length(name)
      limit ${MAX_PLACE_COUNT}
    `,
  });
}

export interface NumberLookup {
  textQuery: string;
  digits: string;
}

/** The addresses with the house number `digits`, with or without a suffix, on the streets that match `textQuery`. */
export function listAddressesByNumber(
  database: Database,
  lookups: readonly NumberLookup[],
): Promise<(Place & StreetAddress)[][]> {
  return runLookups(database, lookups, {
    columns: sql`"textQuery" tsquery, digits text`,
    // `offset 0` keeps the subquery from being flattened, so the search index is always the first step.
    subquery: sql`
      select id, name, business_address, area, is_number_first, number_key, house_number, address.lat, address.lng
      from gazetteer_places as place
      join gazetteer_addresses as address on address.place_id = place.id
      where search_terms @@ lookup."textQuery" and number_key >= lookup.digits and number_key < lookup.digits || '!'
      offset 0
    `,
  });
}

export interface NumberPrefixLookup {
  placeId: number;
  digits: string;
}

/** The addresses of a street whose house number starts with `digits`. */
export function listAddressesByPrefix(
  database: Database,
  lookups: readonly NumberPrefixLookup[],
): Promise<StreetAddress[][]> {
  return runLookups(database, lookups, {
    columns: sql`"placeId" integer, digits text`,
    subquery: sql`
      select number_key, house_number, lat, lng from gazetteer_addresses
      where place_id = lookup."placeId" and number_key >= lookup.digits and number_key < lookup.digits || '~'
      order by number_key
      limit ${MAX_ADDRESS_COUNT_PER_STREET}
    `,
  });
}

export interface ClosestAddressLookup {
  placeIds: number[];
  digits: string;
}

/** The one address whose house number is numerically closest to `digits`. */
export function listClosestAddresses(
  database: Database,
  lookups: readonly ClosestAddressLookup[],
): Promise<Coordinates[][]> {
  return runLookups(database, lookups, {
    columns: sql`"placeIds" integer[], digits numeric`,
    // The range leaves out a house number that does not start with a digit, such as "s/n".
    subquery: sql`
      select lat, lng from gazetteer_addresses
      where place_id = any(lookup."placeIds") and number_key >= '0' and number_key < 'a'
      order by abs(split_part(number_key, ' ', 1)::numeric - lookup.digits), number_key
      limit 1
    `,
  });
}

export interface LocalityLookup {
  nameKeys: string[];
  prefix?: string;
  near: Coordinates | undefined;
}

/** The localities with one of `nameKeys`, and the nearest ones whose name starts with `prefix`. */
export function listLocalities(database: Database, lookups: readonly LocalityLookup[]): Promise<Locality[][]> {
  return runLookups(database, lookups, {
    columns: sql`"nameKeys" text[], prefix text, near jsonb`,
    subquery: sql`
      (
        select name, area, area_codes, lat, lng from gazetteer_localities
        where name_key = any(lookup."nameKeys")
        order by ${DISTANCE} limit ${MAX_LOCALITY_COUNT}
      ) union all (
        select name, area, area_codes, lat, lng from gazetteer_localities
        where name_key > lookup.prefix and name_key < lookup.prefix || '~'
        order by ${DISTANCE}, length(name_key) limit ${MAX_PREFIX_LOCALITY_COUNT}
      )
    `,
  });
}
