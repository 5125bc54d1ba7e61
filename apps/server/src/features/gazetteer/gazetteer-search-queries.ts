import type { Coordinates } from '@fleet/domain/geo';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';

const MAX_PLACE_COUNT = 40;
const MAX_ADDRESS_COUNT_PER_STREET = 60;
const MAX_LOCALITY_COUNT = 200;
const MAX_PREFIX_LOCALITY_COUNT = 10;

export interface Place extends Coordinates {
  id: number;
  name: string;
  businessAddress: string | null;
  area: string | null;
  isNumberFirst: boolean;
}

export interface StreetAddress extends Coordinates {
  placeId: number;
  numberKey: string;
  houseNumber: string;
}

export interface ExactCandidate extends Place, StreetAddress {
  textIndex: number;
}

export interface Locality extends Coordinates {
  name: string;
  area: string;
  areaCodes: string;
}

/** The subquery hides the many terms from the planner, which would otherwise choose a slower sequential scan. */
export function matchSearchTerms(textQuery: string): RawBuilder<boolean> {
  return sql`search_terms @@ (select ${textQuery}::tsquery)`;
}

/** Orders rows by distance well enough to choose candidates; the ranking uses the true distance. */
function buildDistanceOrder(near: Coordinates | undefined): RawBuilder<number> {
  return near ? sql`point(lng, lat) <-> point(${near.lng}, ${near.lat})` : sql`null::float8`;
}

/** The places that match `candidateQuery`, those that match the most of `wordQueries` first. */
export function listCandidatePlaces(
  database: Database,
  candidateQuery: string,
  wordQueries: string[],
  near: Coordinates | undefined,
): Promise<Place[]> {
  const matchedWordCount = sql.join(
    wordQueries.map((wordQuery) => sql`(search_terms @@ ${wordQuery}::tsquery)::integer`),
    sql` + `,
  );
  return database
    .selectFrom('gazetteerPlaces')
    .select(['id', 'name', 'businessAddress', 'area', 'isNumberFirst', 'lat', 'lng'])
    .where(matchSearchTerms(candidateQuery))
    .orderBy(matchedWordCount, 'desc')
    .orderBy(sql`round(${buildDistanceOrder(near)})`)
    .orderBy(sql`length(name)`)
    .limit(MAX_PLACE_COUNT)
    .execute();
}

/** For each street, the addresses whose house number starts with `digits`. */
export async function listAddressesByPrefix(
  database: Database,
  streets: { placeId: number; digits: string }[],
): Promise<StreetAddress[]> {
  const { rows } = await sql<StreetAddress>`
    select address.*
    from json_to_recordset(${JSON.stringify(streets)}) as street ("placeId" integer, digits text)
    cross join lateral (
      select * from gazetteer_addresses
      where place_id = street."placeId" and number_key >= street.digits and number_key < street.digits || '~'
      order by number_key
      limit ${MAX_ADDRESS_COUNT_PER_STREET}
    ) as address
  `.execute(database);
  return rows;
}

/** For each lookup, the addresses with the house number `digits`, with or without a suffix, on the matching streets. */
export async function listExactCandidates(
  database: Database,
  lookups: { textIndex: number; textQuery: string; digits: string }[],
): Promise<ExactCandidate[]> {
  // `offset 0` keeps the lateral subquery from being flattened, so the search index is always the first step.
  const { rows } = await sql<ExactCandidate>`
    select lookup."textIndex", candidate.*
    from json_to_recordset(${JSON.stringify(lookups)}) as lookup ("textIndex" integer, "textQuery" tsquery, digits text)
    cross join lateral (
      select place.id, place.name, place.business_address, place.area, place.is_number_first, address.*
      from gazetteer_places as place
      join gazetteer_addresses as address on address.place_id = place.id
      where place.search_terms @@ lookup."textQuery"
        and address.number_key >= lookup.digits and address.number_key < lookup.digits || '!'
      offset 0
    ) as candidate
  `.execute(database);
  return rows;
}

/** The address whose house number is numerically closest to `digits`. */
export function findClosestAddress(
  database: Database,
  placeId: number,
  digits: string,
): Promise<Coordinates | undefined> {
  return database
    .selectFrom('gazetteerAddresses')
    .select(['lat', 'lng'])
    .where('placeId', '=', placeId)
    .orderBy(sql`abs(substring(number_key from '^\\d+')::numeric - ${digits}::numeric)`)
    .limit(1)
    .executeTakeFirst();
}

/** The localities with one of `nameKeys`, and the nearest ones whose name starts with `prefix`. */
export async function listCandidateLocalities(
  database: Database,
  nameKeys: string[],
  prefix: string,
  near: Coordinates | undefined,
): Promise<Locality[]> {
  const { rows } = await sql<Locality>`
    (
      select name, area, area_codes, lat, lng from gazetteer_localities
      where name_key = any(${nameKeys})
      order by ${buildDistanceOrder(near)} limit ${MAX_LOCALITY_COUNT}
    ) union all (
      select name, area, area_codes, lat, lng from gazetteer_localities
      where name_key > ${prefix} and name_key < ${`${prefix}~`}
      order by ${buildDistanceOrder(near)}, length(name_key) limit ${MAX_PREFIX_LOCALITY_COUNT}
    )
  `.execute(database);
  return rows;
}
