// A worker thread's entry point. `workerData` is an XLSX file. Posts its first sheet's rows, or a `FileProblem`.
import { parentPort, workerData } from 'node:worker_threads';
import { mapValues } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { cleanText, isEmptyRow, type Cell, type SheetRow } from './cell.ts';
import type { FileProblem } from './file-errors.ts';

const MAX_UNPACKED_BYTES = 25 * 1024 * 1024;
// Deflate expands data at most 1,032 times, so one chunk exceeds the limit by at most 4 MB.
const CHUNK_BYTES = 4096;
// A spreadsheet stores a time without a date on the day that its calendar starts: in 1899 or 1904.
const MAX_TIME_ONLY_YEAR = 1904;
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Counts the bytes as they are produced, because an archive can misstate its sizes. */
function unpackWithinLimit(archive: Uint8Array): Record<string, Uint8Array> | undefined {
  const chunksByName = new Map<string, Uint8Array[]>();
  let byteCount = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByName.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    unzip.push(archive.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= archive.length);
    if (byteCount > MAX_UNPACKED_BYTES) return undefined;
  }
  return Object.fromEntries([...chunksByName].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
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

/** A strict workbook stores dates as ISO 8601 text, which the parser would read in the server's time zone. */
function keepIsoDatesAsText(xml: Uint8Array): Uint8Array {
  return Buffer.from(
    Buffer.from(xml)
      .toString()
      .replace(/(<c\b[^<>]* t=)"d"/g, '$1"str"'),
  );
}

async function readRows(archive: Uint8Array): Promise<SheetRow[] | FileProblem> {
  const files = unpackWithinLimit(archive);
  if (!files) return 'too_large_unpacked';
  const sheet = await readSheet(Buffer.from(zipSync(mapValues(files, keepIsoDatesAsText), { level: 0 })));
  return sheet
    .map((row, index) => ({ rowNumber: index + 1, cells: row.map(toCell) }))
    .filter((row) => !isEmptyRow(row));
}

parentPort?.postMessage(await readRows(workerData));
