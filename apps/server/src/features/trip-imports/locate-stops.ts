import type { GeocodeResult } from '@fleet/contract/geocoding';
import { STOP_KINDS, type StopKind } from '@fleet/domain/trip-stops';
import { createStopPart } from './parse-stop.ts';
import { createInvalidPart, mergeParts, validateTrip, type ParsedTrip, type TripPart } from './parsed-trip.ts';

interface UnlocatedStop {
  kind: StopKind;
  address: string;
}

/** The stops that have a valid address and no position. */
export function listUnlocatedStops({ values, errors }: ParsedTrip): UnlocatedStop[] {
  return STOP_KINDS.flatMap((kind) => {
    const address = values[`${kind}Address`];
    const hasPosition = values[`${kind}Lat`] !== undefined && values[`${kind}Lng`] !== undefined;
    const hasError = errors.some(({ field }) => field === `${kind}Address`);
    return address && !hasPosition && !hasError ? { kind, address } : [];
  });
}

/** The organisation's own pin, or the only exact result. */
function findCertainResult(results: GeocodeResult[]): GeocodeResult | undefined {
  const [exactResult, ...otherExactResults] = results.filter(({ isExact }) => isExact);
  return exactResult?.usage || otherExactResults.length === 0 ? exactResult : undefined;
}

function describeUncertainty(suggestion: GeocodeResult | undefined): string {
  if (!suggestion) return 'Address not found';
  if (suggestion.isExact) return 'Several places have this address';
  if (suggestion.precision === 'address') return `Did you mean ${suggestion.label}?`;
  return `Only the ${suggestion.precision === 'street' ? 'street' : 'town'} was found`;
}

function locateStop({ kind, address }: UnlocatedStop, results: GeocodeResult[]): TripPart {
  const certainResult = findCertainResult(results);
  if (certainResult) return createStopPart(kind, address, certainResult);
  const [suggestion] = results;
  return {
    ...createInvalidPart(`${kind}Address`, describeUncertainty(suggestion)),
    suggestions: { [kind]: suggestion },
  };
}

/** Gives each unlocated stop a position, or else an error and a suggestion. */
export function locateStops(trip: ParsedTrip, resultsByAddress: Map<string, GeocodeResult[]>): ParsedTrip {
  const stopParts = listUnlocatedStops(trip).map((stop) => locateStop(stop, resultsByAddress.get(stop.address) ?? []));
  // The schema compares fields, such as the ends of the window, only once the trip has its positions.
  return validateTrip(mergeParts(trip, ...stopParts));
}
