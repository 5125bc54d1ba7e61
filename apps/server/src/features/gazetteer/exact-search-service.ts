import type { GeocodeResult } from '@fleet/contract/geocoding';
import type { Coordinates } from '@fleet/domain/geo';
import { compact, uniq } from 'es-toolkit';
import { isGenericWord, isNumeric, splitQueryWords } from './address-words.ts';
import type { GazetteerLoaders } from './gazetteer-loaders.ts';
import { isFullyNamed, rankCandidates } from './ranking.ts';
import { listQueryParses, matchAddress, matchPlace } from './street-match.ts';

/** The exact results of a search for `text`. It skips the typo and prefix terms, which take most of a search's time. */
export async function searchExactAddresses(
  loaders: GazetteerLoaders,
  text: string,
  near: Coordinates | undefined,
): Promise<GeocodeResult[]> {
  const words = splitQueryWords(text);
  const textQuery = words.filter((word) => !isGenericWord(word)).join('|');
  const numbers = uniq(words.filter(isNumeric));
  const rowLists = await Promise.all(numbers.map((digits) => loaders.addressesByNumber.load({ textQuery, digits })));

  const parses = listQueryParses(words);
  const candidates = rowLists.flat().map((row) => {
    const match = matchPlace(row, parses);
    return match && matchAddress(match, row);
  });
  return rankCandidates(compact(candidates).filter(isFullyNamed), near).filter(({ isExact }) => isExact);
}
