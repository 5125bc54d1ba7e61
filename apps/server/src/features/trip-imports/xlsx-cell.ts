import { formatValue, type Cell as WorkbookCell, type CellValue } from 'hucre';
import { cleanText, UNCALCULATED_FORMULA, type Cell } from './cell.ts';

// A spreadsheet stores a time without a date on the day that its calendar starts: in 1899 or 1904.
const MAX_TIME_ONLY_YEAR = 1904;
const SIGNIFICANT_DIGIT_COUNT = 15;
/** A phone number or postcode whose leading zero or plus sign comes from its number format. */
const PREFIXED_DIGITS_PATTERN = /^\(?[0+]\d[\d ().-]{2,}$/;

/** The UTC fields of `date` are the wall-clock values that the spreadsheet shows. */
function readDate(date: Date): string {
  const [day = '', time = ''] = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString().split(/[T.]/);
  if (date.getUTCFullYear() <= MAX_TIME_ONLY_YEAR) return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function readNumber(value: number, numberFormat = 'General'): Cell {
  // A formula can leave binary rounding error, as in 19.990000000000002.
  if (!Number.isInteger(value)) return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  const displayedText = formatValue(value, numberFormat);
  return value > 0 && PREFIXED_DIGITS_PATTERN.test(displayedText) ? displayedText : value;
}

/** `details` exists only for a cell with a formula or a style. */
export function readCell(value: CellValue, details: WorkbookCell | undefined, isCalculatedOnLoad: boolean): Cell {
  // A program that cannot calculate stores no result, or stores 0 and asks the spreadsheet to calculate on load.
  const isPlaceholder = value === null || (value === 0 && isCalculatedOnLoad);
  if (details?.formula !== undefined && isPlaceholder) return UNCALCULATED_FORMULA;
  if (value instanceof Date) return readDate(value);
  if (typeof value === 'number') return readNumber(value, details?.style?.numFmt);
  return cleanText(String(value ?? ''));
}
