import type { GeocodeResult } from '@fleet/contract/geocoding';
import type { GeocodeQuery } from '../../adapters/geocoder.ts';
import { isNumeric, splitQueryWords } from './address-words.ts';
import type { GazetteerLoaders } from './gazetteer-loaders.ts';
import { searchLocalities } from './locality-search-service.ts';
import { rankCandidates, type Candidate } from './ranking.ts';
import { searchStreets } from './street-search-service.ts';

function isAddressWithAllWords({ result, differences }: Candidate): boolean {
  return result.precision === 'address' && !differences.includes('extra_word');
}

export async function searchGazetteer(
  loaders: GazetteerLoaders,
  { text, near, limit }: GeocodeQuery,
): Promise<GeocodeResult[]> {
  const words = splitQueryWords(text);
  const streetCandidates = await searchStreets(loaders, words, near);
  const isStreetAddress = words.some(isNumeric) && streetCandidates.some(isAddressWithAllWords);
  const localityCandidates = isStreetAddress ? [] : await searchLocalities(loaders, text, near);
  return rankCandidates([...streetCandidates, ...localityCandidates], near).slice(0, limit);
}
