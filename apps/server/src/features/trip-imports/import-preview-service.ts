import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ColumnMapping, ImportDefaults, ImportField, ImportPreview } from '@fleet/contract/trip-imports';
import { getLocalDate } from '@fleet/domain/calendar';
import { chunk, memoize, uniq } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import type { Dependencies } from '../../dependencies.ts';
import { geocodeTexts } from '../geocoding/geocoding-service.ts';
import { getOrganisation } from '../organisations/organisation-queries.ts';
import type { Cell, SheetRow } from './cell.ts';
import { findColumnField, mapColumns } from './column-mapping.ts';
import type { ReportProgress } from './import-progress.ts';
import { findAmbiguousAmount } from './parse-amount.ts';
import { findAmbiguousDate, parseDateTime } from './parse-date-time.ts';
import { AMOUNT_FIELDS, collectCells, readRow, validateDraft } from './read-row.ts';
import { readTable } from './read-table.ts';
import { addError, type RowCells, type RowContext, type RowDraft } from './row-draft.ts';
import { createRowIdGenerator, getRowKey } from './row-ids.ts';
import { listUnlocatedStops, locateStops } from './row-stops.ts';
import { TIME_FIELDS } from './row-times.ts';
import { getRememberedFields, listExistingTripIds } from './trip-import-queries.ts';

const ROWS_PER_EVENT_LOOP_TURN = 100;
const MAX_EXAMPLE_LENGTH = 80;

export interface PreviewInput {
  content: Buffer;
  mapping?: ColumnMapping;
  defaults?: ImportDefaults;
}

interface ParsedRow {
  rowNumber: number;
  id: string;
  cells: RowCells;
  draft: RowDraft;
}

async function createRowContext(
  { database, clock }: Dependencies,
  orgId: string,
  defaults: ImportDefaults,
): Promise<RowContext> {
  const { timeZone, currency } = await getOrganisation(database, orgId);
  const today = getLocalDate(clock.now(), timeZone);
  const parseText = memoize((text: string) => parseDateTime(text, today, defaults.dateOrder));
  return { defaults, currency, timeZone, today, parseDateTime: parseText };
}

async function parseRows(
  orgId: string,
  sheetRows: SheetRow[],
  fields: (ImportField | null)[],
  context: RowContext,
  reportProgress: ReportProgress,
): Promise<ParsedRow[]> {
  const createRowId = createRowIdGenerator(orgId);

  function parseRow(sheetRow: SheetRow): ParsedRow {
    const cells = collectCells(sheetRow.cells, fields);
    const draft = readRow(cells, context);
    if (sheetRow.cells.slice(fields.length).some((cell) => cell !== '')) {
      addError(draft, 'row', 'More cells than columns, so its values may be shifted');
    }
    const unmappedCells = sheetRow.cells.filter((_, index) => !fields[index]);
    const id = createRowId(getRowKey(draft, cells, unmappedCells));
    return { rowNumber: sheetRow.rowNumber, id, cells, draft };
  }

  const rows: ParsedRow[] = [];
  for (const batch of chunk(sheetRows, ROWS_PER_EVENT_LOOP_TURN)) {
    rows.push(...batch.map(parseRow));
    reportProgress({ stage: 'reading', completedCount: rows.length, totalCount: sheetRows.length });
    await yieldToEventLoop();
  }
  return rows;
}

function listCells(rows: ParsedRow[], fields: readonly ImportField[]): Cell[] {
  return uniq(rows.flatMap(({ cells }) => fields.flatMap((field) => cells[field] ?? [])));
}

function findQuestions(
  rows: ParsedRow[],
  context: RowContext,
): Pick<ImportPreview, 'ambiguousDate' | 'ambiguousAmount'> {
  const { defaults, currency, today } = context;
  const unreadDates = listCells(rows, TIME_FIELDS)
    .map(String)
    .filter((text) => 'problem' in context.parseDateTime(text));
  const ambiguousDate = unreadDates
    .values()
    .map((text) => findAmbiguousDate(text, today))
    .find(Boolean);
  const ambiguousAmount = listCells(rows, AMOUNT_FIELDS)
    .map((cell) => findAmbiguousAmount(cell, currency))
    .find(Boolean);
  return {
    ambiguousDate: ambiguousDate ?? null,
    ambiguousAmount: defaults.decimalSeparator ? null : (ambiguousAmount ?? null),
  };
}

function findExample(rows: SheetRow[], columnIndex: number): string {
  const cell = rows.find(({ cells }) => (cells[columnIndex] ?? '') !== '')?.cells[columnIndex];
  return String(cell ?? '').slice(0, MAX_EXAMPLE_LENGTH);
}

/** Reads a file as trips and changes nothing. */
export async function previewImport(
  dependencies: Dependencies,
  { orgId }: Actor,
  { content, mapping = {}, defaults = {} }: PreviewInput,
  reportProgress: ReportProgress,
): Promise<ImportPreview> {
  const { database } = dependencies;
  const rememberedFields = await getRememberedFields(database, orgId);
  const table = await readTable(content, (name) => findColumnField(name, rememberedFields) !== null);
  const fields = mapColumns(table.columnNames, mapping, rememberedFields);
  const context = await createRowContext(dependencies, orgId, defaults);
  const rows = await parseRows(orgId, table.rows, fields, context, reportProgress);

  const addresses = uniq(rows.flatMap(({ draft }) => listUnlocatedStops(draft)).map(({ address }) => address));
  const resultsByAddress = await geocodeTexts(dependencies, orgId, addresses, (completedCount) =>
    reportProgress({ stage: 'geocoding', completedCount, totalCount: addresses.length }),
  );
  for (const { draft } of rows) {
    locateStops(draft, resultsByAddress);
    // The rules that compare fields apply only to a complete trip.
    validateDraft(draft);
  }

  const importedIds = new Set(
    await listExistingTripIds(
      database,
      orgId,
      rows.map(({ id }) => id),
    ),
  );
  return {
    columns: table.columnNames.map((name, index) => ({
      name,
      example: findExample(table.rows, index),
      field: fields[index] ?? null,
    })),
    rows: rows.map(({ rowNumber, id, draft }) => ({
      rowNumber,
      trip: { ...draft.trip, id },
      errors: draft.errors,
      suggestions: draft.suggestions,
      isImported: importedIds.has(id),
    })),
    ...findQuestions(rows, context),
  };
}
