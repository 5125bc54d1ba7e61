// Typo-tolerant full-text search by symmetric deletion: two words within one edit of each other
// have a common variant once at most one letter is deleted from each. The index stores the variants
// of every word behind a `_`, which keeps them out of prefix matches.
import { uniq } from 'es-toolkit';
import { isGenericWord, isNumeric, listAdjacentPairs, listSynonyms, splitWords } from './address-words.ts';

const MIN_TYPO_WORD_LENGTH = 3;
const MAX_TYPO_WORD_LENGTH = 30;
const MIN_SELECTIVE_WORD_LENGTH = 3;

export function allowsTypo(word: string): boolean {
  return !isNumeric(word) && word.length >= MIN_TYPO_WORD_LENGTH && word.length <= MAX_TYPO_WORD_LENGTH;
}

function listDeletions(word: string): string[] {
  if (!allowsTypo(word)) return [];
  return Array.from({ length: word.length }, (_, index) => word.slice(0, index) + word.slice(index + 1));
}

/** A `tsvector` literal. */
export function buildSearchTerms(text: string): string {
  const words = splitWords(text);
  // Deleting the space between two words is a typo too.
  const variants = [...words.flatMap(listDeletions), ...listAdjacentPairs(words).map((pair) => pair.join(''))];
  return uniq([...words, ...variants.map((variant) => `_${variant}`)]).join(' ');
}

/** A `tsquery` literal that matches `word` as a prefix, as an abbreviation or with one typo. */
export function buildWordQuery(word: string): string {
  const typoTerms = listDeletions(word).flatMap((variant) => [variant, `_${variant}`]);
  const terms = [`${word}:*`, ...listSynonyms(word), ...(allowsTypo(word) ? [`_${word}`] : []), ...typoTerms];
  return `(${uniq(terms).join('|')})`;
}

export function buildAllWordsQuery(words: string[]): string {
  return words.map(buildWordQuery).join('&');
}

function isSelectiveWord(word: string): boolean {
  return word.length >= MIN_SELECTIVE_WORD_LENGTH && !isNumeric(word) && !isGenericWord(word);
}

/**
 * A `tsquery` literal for names that share a selective word or two adjacent words with `words`.
 * A generic word never matches alone, because it would select a large part of the table.
 */
export function buildCandidateQuery(words: string[]): string {
  const nameWords = words.filter((word) => !isNumeric(word));
  const singleWords = nameWords.length === 1 ? nameWords : nameWords.filter(isSelectiveWord);
  // As a prefix, a short word would match too many names.
  const shortWords = nameWords.filter((word) => !isSelectiveWord(word) && !isGenericWord(word));
  const unselectivePairs = listAdjacentPairs(words).filter((pair) => !pair.some(isSelectiveWord));
  return [...singleWords.map(buildWordQuery), ...shortWords, ...unselectivePairs.map(buildAllWordsQuery)].join('|');
}
