import type { GeocodeResult } from '@fleet/contract/geocoding';
import type { GeocodeQuery } from '../../adapters/geocoder.ts';
import { isNumeric, splitQueryWords } from './address-words.ts';
import type { GazetteerLoaders } from './gazetteer-loaders.ts';
import { searchLocalities } from './locality-search-service.ts';
import { rankCandidates, type Candidate } from './ranking.ts';
import { searchStreets } from './street-search-service.ts';

function isKnownAddress({ result, differences }: Candidate): boolean {
  return result.precision === 'address' && !differences.includes('unknown_number');
}

export async function searchGazetteer(
  loaders: GazetteerLoaders,
  { text, near, limit }: GeocodeQuery,
): Promise<GeocodeResult[]> {
  const words = splitQueryWords(text);
  const streetCandidates = await searchStreets(loaders, words, near);
  const fullMatches = words.some(isNumeric)
    ? streetCandidates.filter(({ differences }) => !differences.includes('extra_word'))
    : [];
  // A correctly spelt street with a number is not a misspelt locality with a postcode.
  const includesTypos = fullMatches.every(({ differences }) => differences.includes('typo'));
  const localityCandidates = fullMatches.some(isKnownAddress)
    ? []
    : await searchLocalities(loaders, { text, near, includesTypos });
  return rankCandidates([...streetCandidates, ...localityCandidates], near).slice(0, limit);
}
