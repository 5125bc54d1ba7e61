import type { GeocodeResult } from '@fleet/contract/geocoding';
import type { Coordinates } from '@fleet/domain/geo';
import { STOP_KINDS, type StopKind } from '@fleet/domain/trip-stops';
import { parseCoordinate } from '../geocoding/coordinates.ts';
import { quoteCell } from './cell.ts';
import { addError, type RowCells, type RowContext, type RowDraft } from './row-draft.ts';

function setPosition(draft: RowDraft, kind: StopKind, { lat, lng }: Partial<Coordinates>): void {
  draft.trip[`${kind}Lat`] = lat;
  draft.trip[`${kind}Lng`] = lng;
}

function readStop(draft: RowDraft, kind: StopKind, cells: RowCells, { defaults }: RowContext): void {
  const addressField = `${kind}Address` as const;
  const address = cells[addressField]?.toString().replace(/\s+/g, ' ');
  const latText = String(cells[`${kind}Lat`] ?? '');
  const lngText = String(cells[`${kind}Lng`] ?? '');
  const lat = parseCoordinate(latText, 'lat');
  const lng = parseCoordinate(lngText, 'lng');
  // Other systems export 0, 0 for an address without a position.
  const hasPositionCells = latText + lngText !== '' && !(lat === 0 && lng === 0);
  draft.trip[addressField] = address;

  if (hasPositionCells && (lat === undefined || lng === undefined)) {
    addError(draft, addressField, `${quoteCell(`${latText}, ${lngText}`)} isn't a latitude and longitude`);
  } else if (hasPositionCells) {
    draft.trip[addressField] ??= `${lat}, ${lng}`;
    setPosition(draft, kind, { lat, lng });
  } else if (!address && defaults[addressField]) {
    draft.trip[addressField] = defaults[addressField];
    setPosition(draft, kind, { lat: defaults[`${kind}Lat`], lng: defaults[`${kind}Lng`] });
  } else if (!address) {
    addError(draft, addressField, 'No address', { isMissing: true });
  }
}

/** Sets each stop's address, and its position where the row or the defaults state one. */
export function readStops(draft: RowDraft, cells: RowCells, context: RowContext): void {
  for (const kind of STOP_KINDS) readStop(draft, kind, cells, context);
}

export function listUnlocatedStops({ trip, errors }: RowDraft): { kind: StopKind; address: string }[] {
  return STOP_KINDS.flatMap((kind) => {
    const address = trip[`${kind}Address`];
    const hasPosition = trip[`${kind}Lat`] !== undefined && trip[`${kind}Lng`] !== undefined;
    const hasError = errors.some(({ field }) => field === `${kind}Address`);
    return address && !hasPosition && !hasError ? { kind, address } : [];
  });
}

function describeUncertainty(suggestion: GeocodeResult | undefined): string {
  if (!suggestion) return 'Address not found';
  if (suggestion.isExact) return 'Several places have this address';
  if (suggestion.precision === 'address') return `Did you mean ${suggestion.label}?`;
  return `Only the ${suggestion.precision === 'street' ? 'street' : 'town'} was found`;
}

/** Takes a position only from a certain match: the organisation's own pin, or the only exact result. */
export function locateStops(draft: RowDraft, resultsByAddress: Map<string, GeocodeResult[]>): void {
  for (const { kind, address } of listUnlocatedStops(draft)) {
    const results = resultsByAddress.get(address) ?? [];
    const [exactResult, ...otherExactResults] = results.filter(({ isExact }) => isExact);
    if (exactResult && (exactResult.usage || otherExactResults.length === 0)) {
      setPosition(draft, kind, exactResult);
    } else {
      draft.suggestions[kind] = results[0];
      addError(draft, `${kind}Address`, describeUncertainty(results[0]));
    }
  }
}
