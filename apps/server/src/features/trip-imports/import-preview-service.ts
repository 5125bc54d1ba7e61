import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ColumnMapping, ImportDefaults, ImportPreview, ImportRow } from '@fleet/contract/trip-imports';
import { chunk, uniq } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { geocodeTexts } from '../geocoding/geocoding-service.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import { findColumnField, mapColumns, type ColumnFields } from './column-mapping.ts';
import { findFirstAmbiguousAmount, findFirstAmbiguousDate } from './find-ambiguities.ts';
import type { ReportProgress } from './import-progress.ts';
import { listUnlocatedStops, locateStops } from './locate-stops.ts';
import { mapRow, type MappedRow } from './map-row.ts';
import { createParseContext, type ParseContext } from './parse-context.ts';
import { parseRow, type ParsedRow } from './parse-row.ts';
import { readTable, type Table } from './read-table.ts';
import { addTripIds } from './row-ids.ts';
import { getRememberedFields, listExistingTripIds } from './trip-import-queries.ts';

const ROWS_PER_EVENT_LOOP_TURN = 100;
const MAX_EXAMPLE_LENGTH = 80;

export interface PreviewInput {
  content: Buffer;
  mapping?: ColumnMapping;
  defaults?: ImportDefaults;
}

async function parseRows(
  rows: MappedRow[],
  context: ParseContext,
  reportProgress: ReportProgress,
): Promise<ParsedRow[]> {
  const parsedRows: ParsedRow[] = [];
  for (const batch of chunk(rows, ROWS_PER_EVENT_LOOP_TURN)) {
    parsedRows.push(...batch.map((row) => parseRow(row, context)));
    reportProgress({ stage: 'reading', completedCount: parsedRows.length, totalCount: rows.length });
    await yieldToEventLoop();
  }
  return parsedRows;
}

async function locateRows(
  dependencies: Dependencies,
  orgId: string,
  rows: ParsedRow[],
  reportProgress: ReportProgress,
): Promise<ParsedRow[]> {
  const addresses = uniq(rows.flatMap(({ trip }) => listUnlocatedStops(trip)).map(({ address }) => address));
  const resultsByAddress = await geocodeTexts(dependencies, orgId, addresses, (completedCount) =>
    reportProgress({ stage: 'geocoding', completedCount, totalCount: addresses.length }),
  );
  return rows.map((row) => ({ ...row, trip: locateStops(row.trip, resultsByAddress) }));
}

/** Gives each row its trip id, and flags the rows whose trip exists. */
async function identifyRows(database: Database, orgId: string, rows: ParsedRow[]): Promise<ImportRow[]> {
  const rowsWithIds = addTripIds(rows, orgId);
  const tripIds = rowsWithIds.map(({ tripId }) => tripId);
  const existingTripIds = new Set(await listExistingTripIds(database, orgId, tripIds));
  return rowsWithIds.map(({ rowNumber, tripId, trip: { values, errors, suggestions } }) => ({
    rowNumber,
    trip: { ...values, id: tripId },
    errors,
    suggestions,
    isImported: existingTripIds.has(tripId),
  }));
}

function describeColumns({ columnNames, rows }: Table, fields: ColumnFields): ImportPreview['columns'] {
  return columnNames.map((name, index) => {
    const firstValue = rows.map(({ cells }) => String(cells[index] ?? '')).find(Boolean) ?? '';
    return { name, example: firstValue.slice(0, MAX_EXAMPLE_LENGTH), field: fields[index] ?? null };
  });
}

/** Reads a file as trips and saves nothing. Each stage returns new rows and leaves its input unchanged. */
export async function previewImport(
  dependencies: Dependencies,
  { orgId }: Actor,
  { content, mapping = {}, defaults = {} }: PreviewInput,
  reportProgress: ReportProgress,
): Promise<ImportPreview> {
  const { database, clock } = dependencies;
  const rememberedFields = await getRememberedFields(database, orgId);
  const context = createParseContext(await getOrganisation(database, orgId), defaults, clock.now());

  const table = await readTable(content, (name) => findColumnField(name, rememberedFields) !== null);
  const fields = mapColumns(table.columnNames, mapping, rememberedFields);
  const mappedRows = table.rows.map((row) => mapRow(row, fields));
  const parsedRows = await parseRows(mappedRows, context, reportProgress);
  const locatedRows = await locateRows(dependencies, orgId, parsedRows, reportProgress);
  const identifiedRows = await identifyRows(database, orgId, locatedRows);

  return {
    columns: describeColumns(table, fields),
    rows: identifiedRows,
    ambiguousDate: findFirstAmbiguousDate(mappedRows, context),
    ambiguousAmount: findFirstAmbiguousAmount(mappedRows, context),
  };
}
