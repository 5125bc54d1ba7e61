import type { CreateTripInput, TripFields } from '@fleet/contract/trips';
import { uniq } from 'es-toolkit';
import type { NewTripRow } from './trip-queries.ts';
import { buildSearchText, formatTripRef } from './trip-search.ts';

type TripColumns = Required<TripFields>;

const FIELD_LABELS: [field: keyof TripFields, label: string][] = [
  ['pickupAddress', 'pickup'],
  ['pickupLat', 'pickup'],
  ['pickupLng', 'pickup'],
  ['dropoffAddress', 'drop-off'],
  ['dropoffLat', 'drop-off'],
  ['dropoffLng', 'drop-off'],
  ['windowStart', 'pickup window'],
  ['windowEnd', 'pickup window'],
  ['deliverBy', 'delivery deadline'],
  ['customerName', 'customer'],
  ['customerPhone', 'customer'],
  ['notes', 'notes'],
  ['proofRequired', 'required proof'],
  ['feeMinor', 'fee'],
  ['driverPayMinor', 'driver pay'],
];

/** The fields as the database returns them: UTC timestamps in milliseconds, and null for absent values. */
export function toTripColumns(fields: TripFields): TripColumns {
  return {
    ...fields,
    windowStart: new Date(fields.windowStart).toISOString(),
    windowEnd: new Date(fields.windowEnd).toISOString(),
    deliverBy: fields.deliverBy ? new Date(fields.deliverBy).toISOString() : null,
    customerPhone: fields.customerPhone || null,
    notes: fields.notes || null,
  };
}

export function buildNewTripRow(
  { id, previousTripId, ...fields }: CreateTripInput,
  tripNumber: number,
  origin: Pick<NewTripRow, 'orgId' | 'createdBy' | 'createdAt'>,
): NewTripRow {
  const ref = formatTripRef(tripNumber);
  const searchText = buildSearchText({ ...fields, ref });
  return { ...toTripColumns(fields), ...origin, id, previousTripId, ref, searchText, state: 'unassigned' };
}

/** For the timeline, for example `Changed: drop-off, notes`. Returns `undefined` when nothing differs. */
export function describeChanges(before: TripColumns, after: TripColumns): string | undefined {
  const labels = FIELD_LABELS.filter(([field]) => before[field] !== after[field]).map(([, label]) => label);
  return labels.length > 0 ? `Changed: ${uniq(labels).join(', ')}` : undefined;
}
