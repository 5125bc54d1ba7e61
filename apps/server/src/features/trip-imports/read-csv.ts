import { CsvError, parse } from 'csv-parse/sync';
import { cleanText, isEmptyRow, type SheetRow } from './cell.ts';
import { createFileError } from './file-errors.ts';

export const CSV_DELIMITERS = [',', ';', '\t', '|'];

// These bound the parser's work. They leave room for empty rows and for notes with line breaks.
const MAX_LINE_COUNT = 50_000;
const MAX_LINE_LENGTH = 20_000;

function decodeUtf8(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch (cause) {
    throw createFileError('not_utf8', cause);
  }
}

export function decodeCsv(content: Buffer): string {
  const text = decodeUtf8(content);
  if (text.includes('\0')) throw createFileError('not_utf8');
  const lines = text.split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw createFileError('too_many_rows');
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) throw createFileError('too_many_columns');
  return lines.join('\n');
}

/** The non-empty rows. With `sampleRowCount`, reads only that many and ignores a malformed one. */
export function parseCsvRows(text: string, delimiter: string, sampleRowCount?: number): SheetRow[] {
  try {
    const records = parse(text, {
      delimiter,
      relaxColumnCount: true,
      relaxQuotes: true,
      ltrim: true,
      to: sampleRowCount,
      skipRecordsWithError: sampleRowCount !== undefined,
    });
    return records
      .map((record, index) => ({ rowNumber: index + 1, cells: record.map(cleanText) }))
      .filter((row) => !isEmptyRow(row));
  } catch (error) {
    throw error instanceof CsvError ? createFileError('unclosed_quote', error) : error;
  }
}
