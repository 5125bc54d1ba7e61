import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import { compact, sortBy, uniqWith } from 'es-toolkit';
import { isNumeric } from './address-words.ts';
import type { GazetteerLoaders } from './gazetteer-loaders.ts';
import type { Place } from './gazetteer-search-queries.ts';
import { getLowestPenalty, getPenalty, getScore, selectBest, type Candidate, type Difference } from './ranking.ts';
import { buildCandidateQuery, buildWordQuery } from './search-terms.ts';
import { listQueryParses, matchAddress, matchPlace, type PlaceMatch } from './street-match.ts';

const MAX_MATCH_COUNT = 16;
const MAX_ESTIMATE_COUNT = 3;
// A long street is stored as one place per grid cell of about 11 km.
const MAX_STREET_LENGTH_M = 25_000;

interface ScoredMatch extends PlaceMatch {
  score: number;
}

/** A match of a query that has a house number. */
interface NumberedMatch extends ScoredMatch {
  digits: string;
}

/** The best matches first. */
async function listPlaceMatches(
  loaders: GazetteerLoaders,
  words: string[],
  near: Coordinates | undefined,
): Promise<ScoredMatch[]> {
  const lookup = { candidateQuery: buildCandidateQuery(words), wordQueries: words.map(buildWordQuery), near };
  const places = await loaders.places.load(lookup);
  const parses = listQueryParses(words);
  const matches = compact(places.map((place) => matchPlace(place, parses)));
  const scoredMatches = matches.map((match) => ({ ...match, score: getScore(match.differences, match.place, near) }));
  return sortBy(scoredMatches, ['score']).slice(0, MAX_MATCH_COUNT);
}

/** The street or business itself, which leaves any number of the query unmatched. */
function toPlaceCandidate(match: PlaceMatch, { lat, lng }: Coordinates): Candidate {
  const { name, area, businessAddress } = match.place;
  const hasNumber = match.parse.houseNumber !== undefined || match.differences.includes('extra_number');
  const differences: Difference[] = hasNumber ? [...match.differences, 'unknown_number'] : match.differences;
  if (businessAddress === null) return { result: { label: name, lat, lng, precision: 'street', area }, differences };
  return {
    result: { label: `${name}, ${businessAddress}`, lat, lng, precision: 'address', area },
    differences: [...differences, 'business'],
  };
}

async function listAddressCandidates(loaders: GazetteerLoaders, match: NumberedMatch): Promise<Candidate[]> {
  const addresses = await loaders.addressesByPrefix.load({ placeId: match.place.id, digits: match.digits });
  return compact(addresses.map((address) => matchAddress(match, address)));
}

function isSameStreet(first: Place, second: Place): boolean {
  return first.name === second.name && first.area === second.area && getDistanceM(first, second) < MAX_STREET_LENGTH_M;
}

/** The streets on which even a prefix of a house number would match at least as well as all of `addresses`. */
function selectStreetsToEstimate(matches: NumberedMatch[], addresses: Candidate[]): NumberedMatch[] {
  const addressPenalty = getLowestPenalty(addresses);
  const betterMatches = matches.filter(
    ({ differences }) => getPenalty([...differences, 'number_prefix']) <= addressPenalty,
  );
  const streets = uniqWith(selectBest(betterMatches), (first, second) => isSameStreet(first.place, second.place));
  return streets.slice(0, MAX_ESTIMATE_COUNT);
}

/** Addresses on the matched streets. A street that lacks the house number yields its closest one as an estimate. */
async function listNumberedCandidates(loaders: GazetteerLoaders, matches: NumberedMatch[]): Promise<Candidate[]> {
  const addresses = (await Promise.all(matches.map((match) => listAddressCandidates(loaders, match)))).flat();
  const estimates = selectStreetsToEstimate(matches, addresses).map(async (match) => {
    const placeIds = matches.filter(({ place }) => isSameStreet(place, match.place)).map(({ place }) => place.id);
    const [closestAddress] = await loaders.closestAddress.load({ placeIds, digits: match.digits });
    return toPlaceCandidate(match, closestAddress ?? match.place);
  });
  return [...addresses, ...(await Promise.all(estimates))];
}

/** Addresses, streets and businesses, in no particular order. */
export async function searchStreets(
  loaders: GazetteerLoaders,
  words: string[],
  near: Coordinates | undefined,
): Promise<Candidate[]> {
  if (words.every(isNumeric)) return [];
  const matches = await listPlaceMatches(loaders, words, near);
  const numberedMatches = matches.flatMap((match) => {
    const { houseNumber } = match.parse;
    return houseNumber ? { ...match, digits: houseNumber.digits } : [];
  });
  const otherMatches = matches.filter(({ parse }) => !parse.houseNumber);
  return [
    ...(await listNumberedCandidates(loaders, numberedMatches)),
    ...otherMatches.map((match) => toPlaceCandidate(match, match.place)),
  ];
}
