import type { Coordinates } from '@fleet/domain/geo';
import { compact, dropRightWhile, range, takeRightWhile, uniq } from 'es-toolkit';
import { isGenericWord, isNumeric, splitQueryWords, splitWords } from './address-words.ts';
import type { GazetteerLoaders } from './gazetteer-loaders.ts';
import type { Locality } from './gazetteer-search-queries.ts';
import { matchName } from './name-match.ts';
import type { Candidate } from './ranking.ts';
import { allowsTypo } from './search-terms.ts';

const MIN_NAME_LENGTH = 3;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

interface LocalitySearch {
  text: string;
  near: Coordinates | undefined;
  /** Also looks up misspelt names, which takes about ten times as long. */
  includesTypos: boolean;
}

/** The words between two commas of a query. */
type Segment = string[];

/** Every text that is one deletion, transposition, substitution or insertion from `text`. */
function listEdits(text: string): string[] {
  if (!allowsTypo(text)) return [];
  const edits: string[] = [];
  for (const index of range(text.length + 1)) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LETTERS) edits.push(head + letter + tail.slice(1), head + letter + tail);
  }
  return edits;
}

function dropNumbers(segments: Segment[]): Segment[] {
  return segments.map((words) => words.filter((word) => !isNumeric(word))).filter((words) => words.length > 0);
}

/** A locality's name starts a segment, as in "Paris France", or ends it, as in "Rue Cler Paris". */
function listPossibleNames(words: Segment): string[] {
  return range(words.length)
    .flatMap((index) => [words.slice(0, index + 1).join(' '), words.slice(index).join(' ')])
    .filter((name) => name.length >= MIN_NAME_LENGTH && !isGenericWord(name));
}

/** From the first segment with letters, their last run: "paris" for both "Paris 75007" and "Rue Cler 12 Paris". */
function findFirstName(segments: Segment[]): string | undefined {
  const names = segments.map((words) => takeRightWhile(dropRightWhile(words, isNumeric), (word) => !isNumeric(word)));
  return names.find((words) => words.length > 0)?.join(' ');
}

async function loadLocalities(
  loaders: GazetteerLoaders,
  { text, near, includesTypos }: LocalitySearch,
): Promise<Locality[]> {
  const segments = text.split(',').map(splitWords);
  const numberIndex = segments.findIndex((words) => words.some(isNumeric));
  // A first segment that has a number is the street, if others follow.
  const localitySegments = numberIndex === 0 && segments.length > 1 ? segments.slice(1) : segments;
  const nameSegments = dropNumbers(localitySegments);
  const prefix = nameSegments[0]?.join(' ') ?? '';
  if (prefix.length < MIN_NAME_LENGTH) return [];

  // Each letter adds 54 edits to look up, so only two names can have a typo: the first, and the first after the street.
  const typoNames = includesTypos ? [localitySegments, segments.slice(numberIndex + 1)].map(findFirstName) : [];
  const localityLists = await Promise.all([
    loaders.localities.load({ nameKeys: uniq(nameSegments.flatMap(listPossibleNames)), prefix, near }),
    ...uniq(compact(typoNames)).map((name) => loaders.localities.load({ nameKeys: listEdits(name), near })),
  ]);
  return localityLists.flat();
}

export async function searchLocalities(loaders: GazetteerLoaders, search: LocalitySearch): Promise<Candidate[]> {
  const query = { queryWords: splitQueryWords(search.text), contextWords: [] };
  const localities = await loadLocalities(loaders, search);
  return localities.flatMap(({ name, area, areaCodes, lat, lng }): Candidate[] => {
    const differences = matchName(query, {
      nameWords: splitWords(name),
      areaWords: splitWords(`${area} ${areaCodes}`),
    });
    if (!differences) return [];
    return [
      { result: { label: name, lat, lng, precision: 'locality', area }, differences: [...differences, 'locality'] },
    ];
  });
}
