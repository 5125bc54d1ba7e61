import anyAscii from 'any-ascii';
import { windowed } from 'es-toolkit';

const MAX_QUERY_WORD_COUNT = 16;

// Each line lists the spellings of one street type, title or compass direction.
const SYNONYM_GROUPS = [
  'avenida avenue av ave avda',
  'bulevar boulevard blvd bvar bv br bd',
  'calle c cl',
  'camino cno',
  'circle cir',
  'court ct',
  'drive dr',
  'highway hwy',
  'lane ln',
  'parkway pkwy',
  'pasaje pje psje',
  'place pl',
  'plaza pza',
  'rambla rbla',
  'road rd',
  'rua rue r',
  'square sq',
  'street st',
  'strasse str',
  'terrace ter',
  'ulica ul',
  'coronel cnel',
  'doctor dr',
  'general gral',
  'ingeniero ing',
  'presidente pte',
  'saint st',
  'santa sta',
  'north n',
  'south s',
  'east e',
  'west w',
].map((group) => group.split(' '));

const SYNONYMS_BY_WORD = new Map<string, string[]>();
for (const group of SYNONYM_GROUPS) {
  for (const word of group) SYNONYMS_BY_WORD.set(word, [...(SYNONYMS_BY_WORD.get(word) ?? []), ...group]);
}

const ARTICLES = new Set('de del la las los el y da do dos du des le der the of nd th'.split(' '));
const UNIT_WORDS = new Set(
  'bis no nro num apt apto ap apartamento piso local of oficina unit suite ste floor'.split(' '),
);

/** Lower-case ASCII runs of letters or of digits: "Łódź 12B" gives `lodz`, `12`, `b`. */
export function splitWords(text: string): string[] {
  // "º" and "°" mark ordinals, and would otherwise transliterate to letters.
  const asciiText = anyAscii(text.replace(/[ºª°'’]/g, ''));
  return asciiText.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
}

/** The words that a search uses. The word count bounds its duration. */
export function splitQueryWords(text: string): string[] {
  return splitWords(text).slice(0, MAX_QUERY_WORD_COUNT);
}

/** Equal for texts that differ only in case, accents, spacing and punctuation. */
export function normalizeText(text: string): string {
  return splitWords(text).join(' ');
}

export function listAdjacentPairs(words: string[]): string[][] {
  return windowed(words, 2);
}

export function isNumeric(word: string): boolean {
  return /^\d/.test(word);
}

/** Includes `word` itself. */
export function listSynonyms(word: string): string[] {
  return SYNONYMS_BY_WORD.get(word) ?? [word];
}

/** A word that many street names share and that people often omit. */
export function isGenericWord(word: string): boolean {
  return SYNONYMS_BY_WORD.has(word) || ARTICLES.has(word);
}

/** A word that qualifies a house number or introduces a unit within a building. */
export function isUnitWord(word: string): boolean {
  return UNIT_WORDS.has(word);
}
