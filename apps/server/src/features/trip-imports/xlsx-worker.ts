// A worker thread's entry point. `workerData` is a `SheetRequest`. Posts a `SheetResult` or a `FileProblem`.
import { parentPort, workerData } from 'node:worker_threads';
import { readSheet } from 'read-excel-file/node';
import { cleanText, isEmptyRow, type Cell, type SheetRow } from './cell.ts';
import type { FileProblem } from './file-errors.ts';
import { packWorkbook, unpackWithinLimit } from './xlsx-archive.ts';
import { listVisibleSheetNumbers, normalizeWorkbook } from './xlsx-xml.ts';

// A spreadsheet stores a time without a date on the day that its calendar starts: in 1899 or 1904.
const MAX_TIME_ONLY_YEAR = 1904;
const SIGNIFICANT_DIGIT_COUNT = 15;

export interface SheetRequest {
  content: Uint8Array;
  /** Among the visible sheets. */
  sheetIndex: number;
}

export interface SheetResult {
  rows: SheetRow[];
  hasNextSheet: boolean;
}

/** The UTC fields of `date` are the wall-clock values that the spreadsheet shows. */
function formatDateCell(date: Date): string {
  const [day = '', time = ''] = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString().split(/[T.]/);
  if (date.getUTCFullYear() <= MAX_TIME_ONLY_YEAR) return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return formatDateCell(value);
  // A formula can leave binary rounding error, as in 19.990000000000002.
  if (typeof value === 'number') return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return cleanText(String(value ?? ''));
}

async function readVisibleSheet({ content, sheetIndex }: SheetRequest): Promise<SheetResult | FileProblem> {
  const originalFiles = unpackWithinLimit(content);
  if (!originalFiles) return 'too_large_unpacked';
  const files = normalizeWorkbook(originalFiles);
  const sheetNumbers = listVisibleSheetNumbers(files);
  const sheet = await readSheet(packWorkbook(files), sheetNumbers[sheetIndex]);
  const rows = sheet.map((row, index) => ({ rowNumber: index + 1, cells: row.map(toCell) }));
  return { rows: rows.filter((row) => !isEmptyRow(row)), hasNextSheet: sheetIndex + 1 < sheetNumbers.length };
}

parentPort?.postMessage(await readVisibleSheet(workerData));
