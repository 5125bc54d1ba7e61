import type { Coordinates } from '@fleet/domain/geo';
import { parseCoordinate } from '../geocoding/coordinates.ts';
import type { AddressRecord } from './address-file.ts';

const MAX_FIELD_LENGTH = 150;
// A spreadsheet can write the house number 1360 as "1,360", "1 360" or "1360.0".
const SPREADSHEET_NUMBER_PATTERN = /^(\d+)(?:[., ](\d{3}))?(?:[.,]0)?$/;

export interface AddressRow extends Coordinates {
  street: string;
  houseNumber: string;
  city: string;
  businessName: string;
}

function getText(record: AddressRecord, column: string): string {
  const text = String(record[column] ?? '');
  if (text.includes('\uFFFD')) throw new SyntaxError(`${column}="${text}" is not UTF-8; save the file as UTF-8`);
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toWellFormed();
}

/** Returns `undefined` for a record without a street, a house number or a valid position. */
export function parseAddressRow(record: AddressRecord): AddressRow | undefined {
  const lat = parseCoordinate(getText(record, 'lat'), 'lat');
  const lng = parseCoordinate(getText(record, 'lon'), 'lng');
  const texts = {
    street: getText(record, 'street'),
    houseNumber: getText(record, 'number').replace(SPREADSHEET_NUMBER_PATTERN, '$1$2'),
    city: getText(record, 'city'),
    businessName: getText(record, 'name'),
  };
  if (lat === undefined || lng === undefined || (lat === 0 && lng === 0)) return undefined;
  if (!texts.street || !texts.houseNumber) return undefined;
  if (Object.values(texts).some((text) => text.length > MAX_FIELD_LENGTH)) return undefined;
  return { ...texts, lat, lng };
}
