import { compact, minBy } from 'es-toolkit';
import { isNumeric, splitWords } from './address-words.ts';
import type { Place, StreetAddress } from './gazetteer-search-queries.ts';
import { matchName } from './name-match.ts';
import { getPenalty, type Candidate, type Difference } from './ranking.ts';

/** One way to divide a query into a street name, a house number and the rest. */
export interface QueryParse {
  queryWords: string[];
  contextWords: string[];
  houseNumber?: {
    digits: string;
    /** Every word after the digits. The first ones can be a suffix such as `bis`. */
    followingWords: string[];
    isBeforeStreet: boolean;
  };
}

export interface PlaceMatch {
  place: Place;
  parse: QueryParse;
  differences: Difference[];
}

/** Any number can be the house number, before or after the street, because street names have digits too. */
export function listQueryParses(words: string[]): QueryParse[] {
  const parses: QueryParse[] = [{ queryWords: words, contextWords: [] }];
  for (const [index, digits] of words.entries()) {
    if (!isNumeric(digits)) continue;
    const precedingWords = words.slice(0, index);
    const followingWords = words.slice(index + 1);
    const number = { digits, followingWords };
    parses.push(
      { queryWords: precedingWords, contextWords: followingWords, houseNumber: { ...number, isBeforeStreet: false } },
      { queryWords: followingWords, contextWords: precedingWords, houseNumber: { ...number, isBeforeStreet: true } },
    );
  }
  return parses.filter((parse) => parse.queryWords.length > 0);
}

/** The parse that fits `place` best. A business is matched by its name alone. */
export function matchPlace(place: Place, parses: QueryParse[]): PlaceMatch | undefined {
  const target = { nameWords: splitWords(place.name), areaWords: splitWords(place.area ?? '') };
  const matches = parses
    .filter((parse) => place.businessAddress === null || !parse.houseNumber)
    .map((parse): PlaceMatch | undefined => {
      const differences = matchName(parse, target);
      if (!differences) return undefined;
      const hasLeadingWords = parse.houseNumber?.isBeforeStreet && parse.contextWords.length > 0;
      return { place, parse, differences: hasLeadingWords ? [...differences, 'leading_words'] : differences };
    });
  return minBy(compact(matches), ({ differences }) => getPenalty(differences));
}

/** `parse` without the `wordCount` words after the digits, which are known to be the house number's suffix. */
function dropNumberSuffix(parse: QueryParse, wordCount: number): QueryParse {
  return parse.houseNumber?.isBeforeStreet
    ? { ...parse, queryWords: parse.queryWords.slice(wordCount) }
    : { ...parse, contextWords: parse.contextWords.slice(wordCount) };
}

function findAddressDifferences(
  { place, parse, differences }: PlaceMatch,
  numberKey: string,
): Difference[] | undefined {
  if (!parse.houseNumber) return undefined;
  const { digits, followingWords } = parse.houseNumber;
  const [addressDigits, ...suffixWords] = numberKey.split(' ');
  const isSuffixOmitted = suffixWords.some((word, index) => word !== followingWords[index]);
  const suffixDifferences: Difference[] = isSuffixOmitted ? ['omitted_number_suffix'] : [];

  if (addressDigits !== digits) {
    // Only the last word of a query can be incomplete.
    return followingWords.length === 0 ? [...differences, 'number_prefix', ...suffixDifferences] : undefined;
  }
  if (isSuffixOmitted || suffixWords.length === 0) return [...differences, ...suffixDifferences];
  // `differences` counts the suffix among the extra words.
  return matchPlace(place, [dropNumberSuffix(parse, suffixWords.length)])?.differences ?? differences;
}

export function formatStreetAddress(street: string, houseNumber: string, isNumberFirst: boolean): string {
  return isNumberFirst ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}

/** `address` is on the matched street, and its house number starts with the digits of the query. */
export function matchAddress(
  match: PlaceMatch,
  { numberKey, houseNumber, lat, lng }: StreetAddress,
): Candidate | undefined {
  const differences = findAddressDifferences(match, numberKey);
  if (!differences) return undefined;
  const { name, area, isNumberFirst } = match.place;
  const label = formatStreetAddress(name, houseNumber, isNumberFirst);
  return { result: { label, lat, lng, precision: 'address', area }, differences };
}
