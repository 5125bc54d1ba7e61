import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse } from 'csv-parse';
import { z } from 'zod';

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_COLUMNS = ['lon', 'lat', 'number', 'street'];
const MAX_HEADER_LINE_NUMBER = 20;

/** The fields of one row by lower-case column name. Empty for a row that cannot be parsed. */
export type AddressRecord = Record<string, string | number | null | undefined>;

const featureSchema = z.object({
  properties: z.record(z.string(), z.union([z.string(), z.number(), z.null()]).catch(null)),
  geometry: z.object({ type: z.literal('Point'), coordinates: z.array(z.number()) }),
});

function openFile(filePath: string): Readable {
  const file = createReadStream(filePath);
  // `pipeline` destroys its last stream with any error, so the reader of that stream receives it.
  return filePath.toLowerCase().endsWith('.gz') ? pipeline(file, createGunzip(), () => undefined) : file;
}

async function* readLines(filePath: string): AsyncGenerator<string> {
  const input = openFile(filePath);
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) yield line.trim();
  } finally {
    input.destroy();
  }
}

function parseFeature(line: string): AddressRecord {
  try {
    const { properties, geometry } = featureSchema.parse(JSON.parse(line));
    return { ...properties, lon: geometry.coordinates[0], lat: geometry.coordinates[1] };
  } catch {
    return {};
  }
}

async function* readGeoJsonLines(filePath: string): AsyncGenerator<AddressRecord> {
  for await (const line of readLines(filePath)) {
    if (line) yield parseFeature(line);
  }
}

function normalizeColumnName(name: string): string {
  return name.replaceAll('"', '').trim().toLowerCase();
}

function findHeaderDelimiter(line: string): string | undefined {
  return DELIMITERS.find((delimiter) => {
    const columns = line.split(delimiter).map(normalizeColumnName);
    return REQUIRED_COLUMNS.every((column) => columns.includes(column));
  });
}

function readCsv(filePath: string, delimiter: string, headerLineNumber: number): AsyncIterable<AddressRecord> {
  const parser = parse({
    bom: true,
    delimiter,
    recordDelimiter: ['\r\n', '\n', '\r'],
    fromLine: headerLineNumber,
    columns: (names: string[]) => names.map(normalizeColumnName),
    relaxColumnCount: true,
    relaxQuotes: true,
    skipRecordsWithEmptyValues: true,
  });
  return pipeline(openFile(filePath), parser, () => undefined);
}

/** Streams an OpenAddresses file: CSV or GeoJSON lines, optionally gzipped. */
export async function openAddressFile(filePath: string): Promise<AsyncIterable<AddressRecord>> {
  let lineNumber = 0;
  for await (const line of readLines(filePath)) {
    lineNumber += 1;
    if (line.startsWith('{')) return readGeoJsonLines(filePath);
    const delimiter = findHeaderDelimiter(line);
    if (delimiter) return readCsv(filePath, delimiter, lineNumber);
    if (lineNumber === MAX_HEADER_LINE_NUMBER) break;
  }
  throw new SyntaxError('expected UTF-8 GeoJSON lines, or CSV with the columns LON, LAT, NUMBER and STREET');
}
