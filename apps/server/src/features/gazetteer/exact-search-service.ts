import type { GeocodeResult } from '@fleet/contract/geocoding';
import type { Coordinates } from '@fleet/domain/geo';
import { groupBy, uniq } from 'es-toolkit';
import type { Database } from '../../database/database.ts';
import { isGenericWord, isNumeric, splitQueryWords } from './address-words.ts';
import { listExactCandidates, type ExactCandidate } from './gazetteer-search-queries.ts';
import { rankCandidates } from './ranking.ts';
import { listQueryParses, matchPlace } from './street-match.ts';
import { toAddressCandidate } from './street-search-service.ts';

function rankExactCandidates(words: string[], rows: ExactCandidate[], near: Coordinates | undefined): GeocodeResult[] {
  const parses = listQueryParses(words);
  const candidates = rows.flatMap((row) => {
    // The row has the address's position, which is all that the match uses of the place's.
    const match = matchPlace(row, parses);
    const candidate = match && toAddressCandidate(match, row);
    return candidate?.result.isExact ? [candidate] : [];
  });
  return rankCandidates(candidates, near).filter(({ isExact }) => isExact);
}

/** The exact results for each of `texts`, from one query. It skips the typo and prefix terms that make a search slow. */
export async function searchExactAddresses(
  database: Database,
  texts: string[],
  near: Coordinates | undefined,
): Promise<GeocodeResult[][]> {
  const wordLists = texts.map(splitQueryWords);
  const lookups = wordLists.flatMap((words, textIndex) => {
    const textQuery = words.filter((word) => !isGenericWord(word)).join('|');
    return uniq(words.filter(isNumeric)).map((digits) => ({ textIndex, textQuery, digits }));
  });
  const rowsByTextIndex = groupBy(await listExactCandidates(database, lookups), ({ textIndex }) => textIndex);
  return wordLists.map((words, textIndex) => rankExactCandidates(words, rowsByTextIndex[textIndex] ?? [], near));
}
