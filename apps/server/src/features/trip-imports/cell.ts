/** Only a workbook has numbers. Unlike a number written as text, they are never ambiguous. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Cell[];
}

/** A parsed value, or a message for the user. */
export type ParseResult<Value> = { value: Value } | { problem: string };

/** Removes what a spreadsheet adds to keep a value as text: `="099"`, or an apostrophe before `+598`. */
export function cleanText(text: string): string {
  return text
    .normalize()
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .toWellFormed()
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+=@-])/, '');
}

export function isEmptyRow({ cells }: SheetRow): boolean {
  return cells.every((cell) => cell === '');
}

/** A cell's text for use in a message. */
export function quoteCell(cell: Cell): string {
  const text = String(cell);
  return `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
}
