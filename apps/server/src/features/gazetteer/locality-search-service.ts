import type { Coordinates } from '@fleet/domain/geo';
import { range, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/database.ts';
import { isGenericWord, isNumeric, splitWords } from './address-words.ts';
import { listCandidateLocalities, type Locality } from './gazetteer-search-queries.ts';
import { matchName } from './name-match.ts';
import type { Candidate } from './ranking.ts';
import { allowsTypo } from './search-terms.ts';

const LOCALITY_COST = 0.2;
const MIN_NAME_LENGTH = 3;
const MAX_CACHED_LOOKUP_COUNT = 200;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

/** Every text that is one deletion, transposition, substitution or insertion from `text`. */
function listEdits(text: string): string[] {
  if (!allowsTypo(text)) return [];
  return range(text.length + 1).flatMap((index) => {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.flatMap((letter) => [head + letter + tail.slice(1), head + letter + tail]),
    ];
  });
}

/** The comma-separated parts without numbers. A first part that has a number is the street, if others follow. */
function listSegments(text: string): string[][] {
  const segments = text.split(',').map(splitWords);
  const startsWithStreet = segments.length > 1 && segments[0]?.some(isNumeric);
  return segments
    .slice(startsWithStreet ? 1 : 0)
    .map((words) => words.filter((word) => !isNumeric(word)))
    .filter((words) => words.length > 0);
}

/** A locality's name starts a segment, as in "Paris France", or ends it, as in "Rue Cler Paris". */
function listPossibleNames(words: string[]): string[] {
  return range(words.length)
    .flatMap((index) => [words.slice(0, index + 1).join(' '), words.slice(index).join(' ')])
    .filter((name) => name.length >= MIN_NAME_LENGTH && !isGenericWord(name));
}

/** Lists the localities that can match the segments of a query. */
export type LocalityLookup = (segments: string[][], near: Coordinates | undefined) => Promise<Locality[]>;

/** The rows of an import repeat their town, and localities never change once loaded, so the lookups are cached. */
export function createLocalityLookup(database: Database): LocalityLookup {
  const cache = new LRUCache<string, Locality[]>({ max: MAX_CACHED_LOOKUP_COUNT });
  return async (segments, near) => {
    const firstSegment = segments[0]?.join(' ') ?? '';
    if (firstSegment.length < MIN_NAME_LENGTH) return [];
    const cacheKey = JSON.stringify([segments, near]);
    const cachedLocalities = cache.get(cacheKey);
    if (cachedLocalities) return cachedLocalities;

    const nameKeys = uniq([...segments.flatMap(listPossibleNames), ...listEdits(firstSegment)]);
    const localities = await listCandidateLocalities(database, nameKeys, firstSegment, near);
    cache.set(cacheKey, localities);
    return localities;
  };
}

export async function searchLocalities(
  lookUpLocalities: LocalityLookup,
  text: string,
  words: string[],
  near: Coordinates | undefined,
): Promise<Candidate[]> {
  const localities = await lookUpLocalities(listSegments(text), near);
  return localities.flatMap(({ name, area, areaCodes, lat, lng }): Candidate[] => {
    const target = { nameWords: splitWords(name), areaWords: splitWords(`${area} ${areaCodes}`) };
    const match = matchName({ queryWords: words, contextWords: [] }, target);
    if (!match) return [];
    const result = { label: name, lat, lng, precision: 'locality', area, isExact: false } as const;
    return [{ result, cost: match.cost + LOCALITY_COST, hasExtraWord: match.hasExtraWord }];
  });
}
