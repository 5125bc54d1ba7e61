import getEditDistance from 'damerau-levenshtein';
import { sumBy } from 'es-toolkit';
import { isGenericWord, isNumeric, isUnitWord, listAdjacentPairs, listSynonyms } from './address-words.ts';
import { allowsTypo } from './search-terms.ts';

/** The cost of each difference between a query and a name. The result with the lowest total ranks first. */
const COST = {
  prefix: 0.2,
  typo: 0.35,
  missingGenericWord: 0.08,
  missingWord: 0.4,
  missingNumber: 1,
  extraDetail: 0.2,
  extraWord: 0.55,
};

export interface NameMatch {
  cost: number;
  /** The query has every distinctive word of the name, in full, and nothing that contradicts it. */
  isExact: boolean;
  /** The query has a distinctive word that is in neither the name nor the area. */
  hasExtraWord: boolean;
  hasExtraNumber: boolean;
}

function isSameWord(queryWord: string, nameWord: string): boolean {
  return listSynonyms(queryWord).includes(nameWord);
}

function isPrefix(queryWord: string, nameWord: string): boolean {
  return !isNumeric(queryWord) && nameWord.startsWith(queryWord);
}

function isTypo(queryWord: string, nameWord: string): boolean {
  if (!allowsTypo(queryWord) && !allowsTypo(nameWord)) return false;
  // One edit leaves the first or the last letter in place. This test is much cheaper than the edit distance.
  if (queryWord.at(0) !== nameWord.at(0) && queryWord.at(-1) !== nameWord.at(-1)) return false;
  return Math.abs(queryWord.length - nameWord.length) <= 1 && getEditDistance(queryWord, nameWord).steps === 1;
}

const COMPARISONS = [
  { isMatch: isSameWord, cost: 0 },
  { isMatch: isPrefix, cost: COST.prefix },
  { isMatch: isTypo, cost: COST.typo },
];

/** Splits each query word that is two adjacent name words without their space. */
function restoreSpaces(queryWords: string[], nameWords: string[]): string[] {
  const pairs = listAdjacentPairs(nameWords);
  return queryWords.flatMap((word) => pairs.find((pair) => pair.join('') === word) ?? word);
}

/** Pairs each query word with at most one name word, closest comparisons first. */
function pairWords(queryWords: string[], nameWords: string[]): { cost: number; extra: string[]; missing: string[] } {
  const extra = restoreSpaces(queryWords, nameWords);
  const missing = [...nameWords];
  let totalCost = (extra.length - queryWords.length) * COST.typo;
  for (const { isMatch, cost } of COMPARISONS) {
    for (const queryWord of [...extra]) {
      const index = missing.findIndex((nameWord) => isMatch(queryWord, nameWord));
      if (index === -1) continue;
      missing.splice(index, 1);
      extra.splice(extra.indexOf(queryWord), 1);
      totalCost += cost;
    }
  }
  return { cost: totalCost, extra, missing };
}

function getMissingWordCost(word: string): number {
  if (isNumeric(word)) return COST.missingNumber;
  return isGenericWord(word) ? COST.missingGenericWord : COST.missingWord;
}

/** A postcode, a unit, an initial or a street type: it does not name another location. */
function isDetail(word: string): boolean {
  return word.length === 1 || isNumeric(word) || isUnitWord(word) || isGenericWord(word);
}

/** Drops the area and whatever follows it, which is the region, the postcode or the country. */
function dropArea(words: string[], areaWords: string[]): string[] {
  const index = words.findIndex(
    (word) => !isDetail(word) && areaWords.some((areaWord) => isPrefix(word, areaWord) || isTypo(word, areaWord)),
  );
  return index === -1 ? words : words.slice(0, index);
}

/**
 * Compares `queryWords` with a street, business or locality. `contextWords` are the rest of the query,
 * which can name the area only. Returns `undefined` when the two share no word that identifies the name.
 */
export function matchName(
  { queryWords, contextWords }: { queryWords: string[]; contextWords: string[] },
  { nameWords, areaWords }: { nameWords: string[]; areaWords: string[] },
): NameMatch | undefined {
  const { cost, extra, missing } = pairWords(queryWords, nameWords);
  const missingDistinctive = missing.filter((word) => !isGenericWord(word));
  const hasDistinctivePair = missingDistinctive.length < nameWords.filter((word) => !isGenericWord(word)).length;
  if (!hasDistinctivePair && extra.length > 0 && missing.length > 0) return undefined;

  const unexplained = [...dropArea(extra, areaWords), ...dropArea(contextWords, areaWords)];
  const hasExtraWord = !unexplained.every(isDetail);
  // "S Tower St" is another street than "N Tower Rd", although they differ in generic words only.
  const hasReplacedWord = missing.length > 0 && extra.some(isGenericWord);
  return {
    cost:
      cost +
      sumBy(missing, getMissingWordCost) +
      sumBy(unexplained, (word) => (isDetail(word) ? COST.extraDetail : COST.extraWord)),
    isExact: cost === 0 && missingDistinctive.length === 0 && !hasExtraWord && !hasReplacedWord,
    hasExtraWord,
    hasExtraNumber: unexplained.some(isNumeric),
  };
}
