import getEditDistance from 'damerau-levenshtein';
import { isGenericWord, isNumeric, isUnitWord, listAdjacentPairs, listSynonyms } from './address-words.ts';
import type { Difference } from './ranking.ts';
import { allowsTypo } from './search-terms.ts';

interface WordPairing {
  /** The differences within the pairs. */
  spellingDifferences: Difference[];
  /** The query words without a pair. */
  extraWords: string[];
  /** The name words without a pair. */
  omittedWords: string[];
}

function isSameWord(queryWord: string, nameWord: string): boolean {
  return listSynonyms(queryWord).includes(nameWord);
}

function isPrefix(queryWord: string, nameWord: string): boolean {
  return nameWord.startsWith(queryWord) && !isNumeric(queryWord);
}

function isTypo(queryWord: string, nameWord: string): boolean {
  // One edit changes the length by at most 1 and keeps the first or last letter. Both tests are cheaper than the distance.
  if (Math.abs(queryWord.length - nameWord.length) > 1) return false;
  if (queryWord.at(0) !== nameWord.at(0) && queryWord.at(-1) !== nameWord.at(-1)) return false;
  return (allowsTypo(queryWord) || allowsTypo(nameWord)) && getEditDistance(queryWord, nameWord).steps === 1;
}

const WORD_COMPARISONS: { isMatch: typeof isSameWord; difference?: Difference }[] = [
  { isMatch: isSameWord },
  { isMatch: isPrefix, difference: 'word_prefix' },
  { isMatch: isTypo, difference: 'typo' },
];

/** Splits each query word that is two adjacent name words without their space. */
function restoreSpaces(queryWords: string[], nameWords: string[]): string[] {
  const pairs = listAdjacentPairs(nameWords);
  return queryWords.flatMap((word) => pairs.find((pair) => pair.join('') === word) ?? word);
}

/** Pairs each query word with at most one name word, closest comparisons first. */
function pairWords(queryWords: string[], nameWords: string[]): WordPairing {
  const extraWords = restoreSpaces(queryWords, nameWords);
  const omittedWords = [...nameWords];
  const restoredSpaceCount = extraWords.length - queryWords.length;
  const spellingDifferences = Array<Difference>(restoredSpaceCount).fill('typo');
  for (const { isMatch, difference } of WORD_COMPARISONS) {
    for (const queryWord of [...extraWords]) {
      const index = omittedWords.findIndex((nameWord) => isMatch(queryWord, nameWord));
      if (index === -1) continue;
      omittedWords.splice(index, 1);
      extraWords.splice(extraWords.indexOf(queryWord), 1);
      if (difference) spellingDifferences.push(difference);
    }
  }
  return { spellingDifferences, extraWords, omittedWords };
}

/** A postcode, a unit, an initial or a street type: it does not name another location. */
function isDetail(word: string): boolean {
  return word.length === 1 || isNumeric(word) || isUnitWord(word) || isGenericWord(word);
}

function classifyOmittedWord(word: string): Difference {
  if (isNumeric(word)) return 'omitted_name_number';
  return isGenericWord(word) ? 'omitted_generic_word' : 'omitted_word';
}

function classifyExtraWord(word: string): Difference {
  if (isNumeric(word)) return 'extra_number';
  return isDetail(word) ? 'extra_detail' : 'extra_word';
}

function countDistinctiveWords(words: string[]): number {
  return words.filter((word) => !isGenericWord(word)).length;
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
): Difference[] | undefined {
  const { spellingDifferences, extraWords, omittedWords } = pairWords(queryWords, nameWords);
  const hasDistinctivePair = countDistinctiveWords(omittedWords) < countDistinctiveWords(nameWords);
  if (!hasDistinctivePair && extraWords.length > 0 && omittedWords.length > 0) return undefined;

  const differences = [
    ...spellingDifferences,
    ...omittedWords.map(classifyOmittedWord),
    ...dropArea(extraWords, areaWords).map(classifyExtraWord),
    ...dropArea(contextWords, areaWords).map(classifyExtraWord),
  ];
  const hasReplacedWord = omittedWords.length > 0 && extraWords.some(isGenericWord);
  return hasReplacedWord ? [...differences, 'replaced_generic_word'] : differences;
}
