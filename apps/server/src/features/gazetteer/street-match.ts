import { minBy } from 'es-toolkit';
import { isNumeric, splitWords } from './address-words.ts';
import type { Place } from './gazetteer-search-queries.ts';
import { matchName, type NameMatch } from './name-match.ts';

// Few addresses have words before a leading house number, as in "Flat B, 10 Downing Street".
const INNER_NUMBER_COST = 0.5;

/** One way to divide a query into a street name, a house number and the rest. */
export interface QueryParse {
  queryWords: string[];
  contextWords: string[];
  /** The house number's digits and every word after them, which can include a suffix such as `bis`. */
  numberWords: string[];
  isNumberFirst?: boolean;
  cost: number;
}

export interface PlaceMatch extends NameMatch {
  place: Place;
  parse: QueryParse;
}

/** Any number can be the house number, before or after the street, because street names have digits too. */
export function listQueryParses(words: string[]): QueryParse[] {
  const parses: QueryParse[] = [{ queryWords: words, contextWords: [], numberWords: [], cost: 0 }];
  for (const [index, word] of words.entries()) {
    if (!isNumeric(word)) continue;
    const before = words.slice(0, index);
    const after = words.slice(index + 1);
    const numberWords = [word, ...after];
    parses.push(
      { queryWords: before, contextWords: after, numberWords, cost: 0 },
      {
        queryWords: after,
        contextWords: before,
        numberWords,
        isNumberFirst: true,
        cost: index === 0 ? 0 : INNER_NUMBER_COST,
      },
    );
  }
  return parses.filter((parse) => parse.queryWords.length > 0);
}

/** The parse that fits `place` best. A business is matched by its name alone. */
export function matchPlace(place: Place, parses: QueryParse[]): PlaceMatch | undefined {
  const target = { nameWords: splitWords(place.name), areaWords: splitWords(place.area ?? '') };
  const matches = parses
    .filter((parse) => place.businessAddress === null || parse.numberWords.length === 0)
    .flatMap((parse) => {
      const match = matchName(parse, target);
      return match ? [{ ...match, cost: match.cost + parse.cost, place, parse }] : [];
    });
  return minBy(matches, (match) => match.cost);
}

/** The match as it is once `suffixWords`, such as `bis`, are known to belong to the house number. */
export function rematchWithoutSuffix(match: PlaceMatch, suffixWords: string[]): PlaceMatch {
  if (suffixWords.length === 0) return match;
  const { place, parse } = match;
  const followingKey = parse.isNumberFirst ? 'queryWords' : 'contextWords';
  return matchPlace(place, [{ ...parse, [followingKey]: parse[followingKey].slice(suffixWords.length) }]) ?? match;
}

export function formatStreetAddress(street: string, houseNumber: string, isNumberFirst: boolean): string {
  return isNumberFirst ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}
