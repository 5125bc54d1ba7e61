import {
  MAX_COLUMN_NAME_LENGTH,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_COUNT,
} from '@fleet/contract/trip-imports';
import { isEqual, maxBy } from 'es-toolkit';
import type { SheetRow } from './cell.ts';
import { createFileError } from './file-errors.ts';
import { CSV_DELIMITERS, decodeCsv, parseCsvRows } from './read-csv.ts';
import { readXlsxSheets } from './read-xlsx.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const HEADER_SEARCH_ROW_COUNT = 20;
const MAX_COVER_SHEET_COLUMN_COUNT = 2;

export interface Table {
  /** Distinct and not empty. */
  columnNames: string[];
  rows: SheetRow[];
}

type IsKnownColumn = (name: string) => boolean;

function listNames(row: SheetRow | undefined): string[] {
  return row?.cells.map(String).filter(Boolean) ?? [];
}

/** A header has the most known column names, or else the most cells. A title above it has fewer of both. */
function scoreHeader(row: SheetRow | undefined, isKnownColumn: IsKnownColumn): number {
  const names = listNames(row);
  return names.filter(isKnownColumn).length * MAX_IMPORT_COLUMN_COUNT + names.length;
}

function findHeader(rows: SheetRow[], isKnownColumn: IsKnownColumn): SheetRow | undefined {
  return maxBy(rows.slice(0, HEADER_SEARCH_ROW_COUNT), (row) => scoreHeader(row, isKnownColumn));
}

/** The delimiter is the one that yields the best header. */
function readCsvRows(content: Buffer, isKnownColumn: IsKnownColumn): SheetRow[] {
  const text = decodeCsv(content);
  const delimiter = maxBy(CSV_DELIMITERS, (candidate) => {
    const sampleRows = parseCsvRows(text, candidate, HEADER_SEARCH_ROW_COUNT);
    return scoreHeader(findHeader(sampleRows, isKnownColumn), isKnownColumn);
  });
  return parseCsvRows(text, delimiter ?? ',');
}

/** A sheet that is empty, or holds a title or instructions. */
function isCoverSheet(rows: SheetRow[], isKnownColumn: IsKnownColumn): boolean {
  const names = listNames(findHeader(rows, isKnownColumn));
  return names.length <= MAX_COVER_SHEET_COLUMN_COUNT && !names.some(isKnownColumn);
}

/** The first sheet that is not a cover sheet, or else the first that is not empty. */
async function readXlsxRows(content: Buffer, isKnownColumn: IsKnownColumn): Promise<SheetRow[]> {
  const coverSheets: SheetRow[][] = [];
  for await (const rows of readXlsxSheets(content)) {
    if (!isCoverSheet(rows, isKnownColumn)) return rows;
    coverSheets.push(rows);
  }
  return coverSheets.find((rows) => rows.length > 0) ?? [];
}

function buildColumnNames(header: SheetRow): string[] {
  const names = header.cells.map((cell) => String(cell).slice(0, MAX_COLUMN_NAME_LENGTH).toWellFormed().trim());
  return names.map((name, index) => {
    if (name === '') return `Column ${index + 1}`;
    return names.indexOf(name) === index ? name : `${name} (${index + 1})`;
  });
}

/** Reads a CSV file or one sheet of an XLSX file. */
export async function readTable(content: Buffer, isKnownColumn: IsKnownColumn): Promise<Table> {
  if (content.length > MAX_IMPORT_FILE_BYTES) throw createFileError('too_large');
  const isWorkbook = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const allRows = isWorkbook ? await readXlsxRows(content, isKnownColumn) : readCsvRows(content, isKnownColumn);

  const header = findHeader(allRows, isKnownColumn);
  if (!header) throw createFileError('no_rows');
  if (header.cells.length > MAX_IMPORT_COLUMN_COUNT) throw createFileError('too_many_columns');

  const rows = allRows.filter((row) => row.rowNumber > header.rowNumber && !isEqual(row.cells, header.cells));
  if (rows.length === 0) throw createFileError('no_rows');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw createFileError('too_many_rows');
  return { columnNames: buildColumnNames(header), rows };
}
