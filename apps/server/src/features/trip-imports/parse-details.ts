import type { ImportDefaults } from '@fleet/contract/trip-imports';
import type { ProofRequirement } from '@fleet/domain/proof';
import { normalizeText } from '../gazetteer/address-words.ts';
import { quoteCell } from './cell.ts';
import type { CellByField } from './map-row.ts';
import { parseAmount } from './parse-amount.ts';
import type { ParseContext } from './parse-context.ts';
import { createInvalidPart, createMissingPart, createUnparsedPart, mergeParts, type TripPart } from './parsed-trip.ts';

export const AMOUNT_FIELDS = ['feeMinor', 'driverPayMinor'] as const;
const TEXT_FIELDS = ['customerName', 'customerPhone', 'notes'] as const;

const PROOF_PATTERNS: [ProofRequirement, RegExp][] = [
  ['photo', /^(photo|picture|foto)$/],
  ['signature', /^(signature|sign|firma)$/],
  ['both', /^(both|ambos|photo (and )?signature|signature (and )?photo)$/],
];

function parseTextField(field: (typeof TEXT_FIELDS)[number], cells: CellByField, defaults: ImportDefaults): TripPart {
  const text = cells[field]?.toString() ?? defaults[field] ?? undefined;
  if (field === 'customerName' && !text) return createMissingPart(field, 'No name');
  return { values: { [field]: text } };
}

function parseProofField({ proofRequired: cell }: CellByField, { proofRequired }: ImportDefaults): TripPart {
  if (cell === undefined) {
    return proofRequired ? { values: { proofRequired } } : createMissingPart('proofRequired', 'Not chosen');
  }
  const text = normalizeText(String(cell));
  const [requirement] = PROOF_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  if (!requirement) return createInvalidPart('proofRequired', `${quoteCell(cell)} isn't Photo, Signature or Both`);
  return { values: { proofRequired: requirement } };
}

function parseAmountField(
  field: (typeof AMOUNT_FIELDS)[number],
  cells: CellByField,
  { defaults, currency }: ParseContext,
): TripPart {
  const cell = cells[field];
  if (cell === undefined) return { values: { [field]: defaults[field] ?? 0 } };
  const amount = parseAmount(cell, currency, defaults.decimalSeparator);
  return 'problem' in amount ? createUnparsedPart(field, amount) : { values: { [field]: amount.value } };
}

/** The customer, notes, proof requirement and amounts. */
export function parseDetails(cells: CellByField, context: ParseContext): TripPart {
  return mergeParts(
    ...TEXT_FIELDS.map((field) => parseTextField(field, cells, context.defaults)),
    parseProofField(cells, context.defaults),
    ...AMOUNT_FIELDS.map((field) => parseAmountField(field, cells, context)),
  );
}
