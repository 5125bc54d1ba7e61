import type { GeocodeResult } from '@fleet/contract/geocoding';
import type { GeocodeQuery } from '../../adapters/geocoder.ts';
import type { Database } from '../../database/database.ts';
import { splitQueryWords } from './address-words.ts';
import { createLocalityLookup, searchLocalities } from './locality-search-service.ts';
import { rankCandidates } from './ranking.ts';
import { searchStreets } from './street-search-service.ts';

export async function searchGazetteer(
  database: Database,
  { text, near, limit }: GeocodeQuery,
  lookUpLocalities = createLocalityLookup(database),
): Promise<GeocodeResult[]> {
  const words = splitQueryWords(text);
  const streetCandidates = await searchStreets(database, words, near);
  const isStreetAddress =
    /\d/.test(text) &&
    streetCandidates.some(({ result, hasExtraWord }) => result.precision === 'address' && !hasExtraWord);
  const localityCandidates = isStreetAddress ? [] : await searchLocalities(lookUpLocalities, text, words, near);
  return rankCandidates([...streetCandidates, ...localityCandidates], near).slice(0, limit);
}
