import { deburr } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';

const numberFormat = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** For example `1 trip` or `1,200 trips`. */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** For a name inside a heading or a label that has no line limit of its own. */
export function shortenText(text: string, maxLength: number): string {
  return truncate(text, { length: maxLength, omission: '…' });
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Whether every word of `query` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(query: string, texts: readonly (string | null | undefined)[]): boolean {
  const searchedText = deburr(texts.join(' ')).toLowerCase();
  const queryWords = deburr(query).toLowerCase().split(/\s+/);
  return queryWords.every((word) => searchedText.includes(word));
}
