import { memoize } from 'es-toolkit';
import type { AddressRow } from './address-row.ts';
import { normalizeText } from './address-words.ts';
import type { NewAddress, NewPlace } from './gazetteer-import-queries.ts';
import { buildSearchTerms } from './search-terms.ts';
import { formatStreetAddress } from './street-match.ts';

// Cells of about 11 km separate the equally named streets of different towns in a file without cities.
const GRID_CELLS_PER_DEGREE = 10;

/** The distinct places and addresses of `rows`. Of two rows with the same address, the first is kept. */
export function buildAddressBatch(
  rows: AddressRow[],
  isNumberFirst: boolean,
): { places: NewPlace[]; addresses: NewAddress[] } {
  const normalize = memoize(normalizeText);
  const placeByKey = new Map<string, NewPlace>();
  const addressByKey = new Map<string, NewAddress>();

  function addPlace(placeKey: string, name: string, businessAddress: string | null, row: AddressRow): void {
    if (placeByKey.has(placeKey)) return;
    const { lat, lng } = row;
    const area = row.city || null;
    const searchTerms = buildSearchTerms(name);
    placeByKey.set(placeKey, { placeKey, name, businessAddress, area, isNumberFirst, lat, lng, searchTerms });
  }

  for (const row of rows) {
    const { street, houseNumber, businessName, lat, lng } = row;
    const cell = `${Math.round(lat * GRID_CELLS_PER_DEGREE)},${Math.round(lng * GRID_CELLS_PER_DEGREE)}`;
    const placeKey = `${normalize(street)}|${normalize(row.city)}|${cell}`;
    const numberKey = normalize(houseNumber);
    const addressKey = `${placeKey}|${numberKey}`;
    addPlace(placeKey, street, null, row);
    if (!addressByKey.has(addressKey)) addressByKey.set(addressKey, { placeKey, numberKey, houseNumber, lat, lng });
    if (businessName) {
      const businessAddress = formatStreetAddress(street, houseNumber, isNumberFirst);
      addPlace(`${addressKey}|${normalize(businessName)}`, businessName, businessAddress, row);
    }
  }
  return { places: [...placeByKey.values()], addresses: [...addressByKey.values()] };
}
