/** The cell of a formula whose result the workbook does not store. */
export const UNCALCULATED_FORMULA = '#UNCALCULATED';
const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC|ERROR)!)$/;

/** Only a workbook has numbers. Unlike a number written as text, they are never ambiguous. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Cell[];
}

export interface ParseFailure {
  /** A message for the user. */
  problem: string;
  isAmbiguous?: boolean;
}

export type ParseResult<Value> = { value: Value } | ParseFailure;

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

export function isErrorCell(cell: Cell): boolean {
  return cell === UNCALCULATED_FORMULA || FORMULA_ERROR_PATTERN.test(String(cell));
}

/** Formulas that are filled down below the last trip leave rows with nothing but errors. */
export function isEmptyRow({ cells }: SheetRow): boolean {
  return cells.every((cell) => cell === '' || isErrorCell(cell));
}

/** A cell's text for use in a message. */
export function quoteCell(cell: Cell): string {
  const text = String(cell);
  return `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
}
