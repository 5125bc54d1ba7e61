import type { Coordinates } from '@fleet/domain/geo';
import { compact, groupBy, sortBy } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import { isNumeric } from './address-words.ts';
import {
  findClosestAddress,
  listAddressesByPrefix,
  listCandidatePlaces,
  type StreetAddress,
} from './gazetteer-search-queries.ts';
import { getDistanceCost, type Candidate } from './ranking.ts';
import { buildCandidateQuery, buildWordQuery } from './search-terms.ts';
import {
  formatStreetAddress,
  listQueryParses,
  matchPlace,
  rematchWithoutSuffix,
  type PlaceMatch,
} from './street-match.ts';

const MAX_STREET_COUNT = 16;
const MAX_APPROXIMATE_STREET_COUNT = 3;

const COST = {
  business: 0.1,
  otherSuffix: 0.25,
  numberPrefix: 0.3,
  unknownNumber: 0.6,
};

export function toAddressCandidate(match: PlaceMatch, address: StreetAddress): Candidate | undefined {
  const { place, parse } = match;
  const addressWords = address.numberKey.split(' ');
  const isSameNumber = addressWords.every((word, index) => word === parse.numberWords[index]);
  const hasSameDigits = addressWords[0] === parse.numberWords[0];
  // Only the last word of a query can be unfinished.
  if (!hasSameDigits && parse.numberWords.length > 1) return undefined;

  const { cost, isExact, hasExtraWord } = isSameNumber ? rematchWithoutSuffix(match, addressWords.slice(1)) : match;
  const differenceCost = hasSameDigits ? COST.otherSuffix : COST.numberPrefix + addressWords.length / 100;
  return {
    result: {
      label: formatStreetAddress(place.name, address.houseNumber, place.isNumberFirst),
      lat: address.lat,
      lng: address.lng,
      precision: 'address',
      area: place.area,
      isExact: isExact && isSameNumber,
    },
    cost: isSameNumber ? cost : cost + differenceCost,
    hasExtraWord,
  };
}

function toPlaceCandidate(match: PlaceMatch, { lat, lng }: Coordinates): Candidate {
  const { place, parse, hasExtraWord, hasExtraNumber } = match;
  const cost = match.cost + (parse.numberWords.length > 0 || hasExtraNumber ? COST.unknownNumber : 0);
  const result = { lat, lng, area: place.area, isExact: false };
  if (place.businessAddress !== null) {
    const label = `${place.name}, ${place.businessAddress}`;
    return { result: { ...result, label, precision: 'address' }, cost: cost + COST.business, hasExtraWord };
  }
  return { result: { ...result, label: place.name, precision: 'street' }, cost, hasExtraWord };
}

function getDigits({ parse }: PlaceMatch): string {
  return parse.numberWords[0] ?? '';
}

/** Addresses on the matching streets. A street that lacks the house number yields its closest one as an estimate. */
async function listNumberedCandidates(database: Database, matches: PlaceMatch[]): Promise<Candidate[]> {
  if (matches.length === 0) return [];
  const streets = matches.map((match) => ({ placeId: match.place.id, digits: getDigits(match) }));
  const addressesByPlaceId = groupBy(await listAddressesByPrefix(database, streets), (address) => address.placeId);
  const candidates = matches.flatMap((match) =>
    compact((addressesByPlaceId[match.place.id] ?? []).map((address) => toAddressCandidate(match, address))),
  );

  const bestCost = Math.min(...candidates.map(({ cost }) => cost));
  const betterStreets = matches.filter(({ cost }) => cost + COST.unknownNumber / 2 < bestCost);
  for (const match of betterStreets.slice(0, MAX_APPROXIMATE_STREET_COUNT)) {
    const closestAddress = await findClosestAddress(database, match.place.id, getDigits(match));
    candidates.push(toPlaceCandidate(match, closestAddress ?? match.place));
  }
  return candidates;
}

/** Addresses, streets and businesses, in no particular order. */
export async function searchStreets(
  database: Database,
  words: string[],
  near: Coordinates | undefined,
): Promise<Candidate[]> {
  if (words.every(isNumeric)) return [];
  const places = await listCandidatePlaces(database, buildCandidateQuery(words), words.map(buildWordQuery), near);
  const parses = listQueryParses(words);
  const matches = sortBy(compact(places.map((place) => matchPlace(place, parses))), [
    (match) => match.cost + getDistanceCost(match.place, near),
  ]).slice(0, MAX_STREET_COUNT);

  const numberedCandidates = await listNumberedCandidates(database, matches.filter(getDigits));
  const otherCandidates = matches
    .filter((match) => !getDigits(match))
    .map((match) => toPlaceCandidate(match, match.place));
  return [...numberedCandidates, ...otherCandidates];
}
