import { MAX_IMPORT_FILE_BYTES, type ImportError, type ImportField } from '@fleet/contract/trip-imports';

export const MAX_FILE_SIZE_LABEL = `${MAX_IMPORT_FILE_BYTES / 2 ** 20} MB`;

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  pickupAddress: 'Pickup',
  pickupLat: 'Pickup latitude',
  pickupLng: 'Pickup longitude',
  dropoffAddress: 'Drop-off',
  dropoffLat: 'Drop-off latitude',
  dropoffLng: 'Drop-off longitude',
  date: 'Date',
  windowStart: 'Window start',
  windowEnd: 'Window end',
  deliverBy: 'Deliver by',
  customerName: 'Customer',
  customerPhone: 'Phone',
  proofRequired: 'Proof',
  feeMinor: 'Fee',
  driverPayMinor: 'Driver pay',
  notes: 'Notes',
};

export function getErrorSubject({ field }: ImportError): string {
  if (field === 'row') return 'Row';
  return field === 'windowStart' || field === 'windowEnd' ? 'Pickup window' : IMPORT_FIELD_LABELS[field];
}

export function describeError(error: ImportError): string {
  return `${getErrorSubject(error)}: ${error.message}`;
}
