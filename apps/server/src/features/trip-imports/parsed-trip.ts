import type { ImportError, ImportField, ImportRow } from '@fleet/contract/trip-imports';
import { tripFieldsSchema } from '@fleet/contract/trips';
import { uniqBy } from 'es-toolkit';
import type { ParseFailure } from './cell.ts';

const tripFieldSchema = tripFieldsSchema.keyof();

export interface ParsedTrip extends Pick<ImportRow, 'errors' | 'suggestions'> {
  values: Omit<ImportRow['trip'], 'id'>;
}

/** What one parser contributes to a trip. */
export type TripPart = Partial<ParsedTrip>;

/** The field that the manager edits to correct a cell of `field`. */
function getEditableField(field: ImportField | 'row'): ImportError['field'] {
  if (field === 'date') return 'windowStart';
  if (field === 'pickupLat' || field === 'pickupLng') return 'pickupAddress';
  if (field === 'dropoffLat' || field === 'dropoffLng') return 'dropoffAddress';
  return field;
}

export function createInvalidPart(field: ImportField | 'row', message: string): TripPart {
  return { errors: [{ field: getEditableField(field), message, isMissing: false }] };
}

export function createUnparsedPart(field: ImportField, { problem, isAmbiguous }: ParseFailure): TripPart {
  return { errors: [{ field: getEditableField(field), message: problem, isMissing: false, isAmbiguous }] };
}

/** For an error that a default value would resolve. */
export function createMissingPart(field: ImportError['field'], message: string): TripPart {
  return { errors: [{ field, message, isMissing: true }] };
}

/** Keeps the last value and the first error of each field. */
export function mergeParts(...parts: TripPart[]): ParsedTrip {
  const errors = parts.flatMap((part) => part.errors ?? []);
  return {
    values: Object.assign({}, ...parts.map((part) => part.values)),
    errors: uniqBy(errors, (error) => error.field),
    suggestions: Object.assign({}, ...parts.map((part) => part.suggestions)),
  };
}

/** Adds the errors of the trip's own schema. An absent value has an error already, or is a position still to find. */
export function validateTrip(trip: ParsedTrip): ParsedTrip {
  const issues = tripFieldsSchema.safeParse(trip.values).error?.issues ?? [];
  const invalidParts = issues.flatMap(({ path, message }) => {
    const field = tripFieldSchema.parse(path[0]);
    return trip.values[field] === undefined ? [] : createInvalidPart(field, message);
  });
  return mergeParts(trip, ...invalidParts);
}
