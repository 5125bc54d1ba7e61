import type { ImportField } from '@fleet/contract/trip-imports';
import { tripFieldsSchema } from '@fleet/contract/trips';
import type { ProofRequirement } from '@fleet/domain/proof';
import { splitWords } from '../gazetteer/address-words.ts';
import { quoteCell, type Cell, type Reading } from './cell.ts';
import { parseAmount } from './parse-amount.ts';
import { addError, takeValue, type RowCells, type RowContext, type RowDraft } from './row-draft.ts';
import { readStops } from './row-stops.ts';
import { readTimes } from './row-times.ts';

export const AMOUNT_FIELDS = ['feeMinor', 'driverPayMinor'] as const;

const PROOF_PATTERNS: [ProofRequirement, RegExp][] = [
  ['photo', /^(photo|picture|foto)$/],
  ['signature', /^(signature|sign|firma)$/],
  ['both', /^(both|ambos|photo (and )?signature|signature (and )?photo)$/],
];

const tripFieldSchema = tripFieldsSchema.keyof();

/** Joins the cells of columns that share a field. */
export function collectCells(cells: Cell[], fields: (ImportField | null)[]): RowCells {
  const rowCells: RowCells = {};
  for (const [index, field] of fields.entries()) {
    const cell = cells[index] ?? '';
    if (field && cell !== '') rowCells[field] = field in rowCells ? `${rowCells[field]}, ${cell}` : cell;
  }
  return rowCells;
}

function parseProofRequirement(cell: Cell): Reading<ProofRequirement> {
  const text = splitWords(String(cell)).join(' ');
  const [value] = PROOF_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  return value ? { value } : { problem: `${quoteCell(cell)} isn't Photo, Signature or Both` };
}

function readDetails(draft: RowDraft, cells: RowCells, { defaults, currency }: RowContext): void {
  const { trip } = draft;
  for (const field of ['customerName', 'customerPhone', 'notes'] as const) {
    trip[field] = cells[field]?.toString() ?? defaults[field] ?? undefined;
  }
  if (!trip.customerName) addError(draft, 'customerName', 'No name', { isMissing: true });

  trip.proofRequired =
    cells.proofRequired === undefined
      ? defaults.proofRequired
      : takeValue(draft, 'proofRequired', parseProofRequirement(cells.proofRequired));
  if (!trip.proofRequired) addError(draft, 'proofRequired', 'Not chosen', { isMissing: true });

  for (const field of AMOUNT_FIELDS) {
    const cell = cells[field];
    trip[field] =
      cell === undefined
        ? (defaults[field] ?? 0)
        : takeValue(draft, field, parseAmount(cell, currency, defaults.decimalSeparator));
  }
}

/** Adds the errors of the trip's own schema. An absent value has an error already, or is a position still to find. */
export function validateDraft(draft: RowDraft): void {
  for (const { path, message } of tripFieldsSchema.safeParse(draft.trip).error?.issues ?? []) {
    const field = tripFieldSchema.parse(path[0]);
    if (draft.trip[field] !== undefined) addError(draft, field, message);
  }
}

/** Reads every value of a row except the positions that need geocoding. */
export function readRow(cells: RowCells, context: RowContext): RowDraft {
  const draft: RowDraft = { trip: {}, errors: [], suggestions: {} };
  readStops(draft, cells, context);
  readTimes(draft, cells, context);
  readDetails(draft, cells, context);
  validateDraft(draft);
  return draft;
}
