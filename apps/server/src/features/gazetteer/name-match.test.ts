import { expect, it } from 'vitest';
import { splitWords } from './address-words.ts';
import { matchName } from './name-match.ts';

function findDifferences(query: string, name: string) {
  return matchName(
    { queryWords: splitWords(query), contextWords: [] },
    { nameWords: splitWords(name), areaWords: ['montevideo'] },
  );
}

it.each([
  ['Av. Brasil', 'Avenida Brasil', []],
  ['Avenida Brasil, Montevideo, Uruguay', 'Avenida Brasil', []],
  ['Brasil', 'Avenida Brasil', ['omitted_generic_word']],
  ['Avenida Bras', 'Avenida Brasil', ['word_prefix']],
  ['Avenida Barsil', 'Avenida Brasil', ['typo']],
  ['AvenidaBrasil', 'Avenida Brasil', ['typo']],
  ['Ellauri', 'José Ellauri', ['omitted_word']],
  ['de Julio', '18 de Julio', ['omitted_name_number']],
  ['Colonia apto 301', 'Colonia', ['extra_detail', 'extra_number']],
  ['Colonia, Rosario', 'Colonia', ['extra_word']],
  ['Tower St', 'Tower Rd', ['omitted_generic_word', 'extra_detail', 'replaced_generic_word']],
])('lists the differences of "%s" from "%s"', (query, name, expectedDifferences) => {
  expect(findDifferences(query, name)).toEqual(expectedDifferences);
});

it('does not match a name that shares only a generic word', () => {
  expect(findDifferences('Avenida Italia', 'Avenida Brasil')).toBeUndefined();
});
