import type { GeocodeResult } from '@fleet/contract/geocoding';
import type { Coordinates } from '@fleet/domain/geo';
import { STOP_KINDS, type StopKind } from '@fleet/domain/trip-stops';
import { matchesSearch } from '../../format/text';

const DETAIL_SEPARATOR_PATTERN = /^[\s,.;:/#(-]/;

export interface StopPin {
  coordinates: Coordinates;
  precision: GeocodeResult['precision'];
  /** The address text when the pin was set. */
  address: string;
  /** Set from an exact match of the typed text, without a choice by the user. */
  isAutomatic?: boolean;
}

/** The value of an address field. Read the pin with `findPin`. */
export interface Stop {
  address: string;
  pin: StopPin | null;
}

export type Stops = Record<StopKind, Stop>;

export const EMPTY_STOP: Stop = { address: '', pin: null };

export function createStop(
  address: string,
  { lat, lng }: Coordinates,
  precision: StopPin['precision'] = 'address',
): Stop {
  return { address, pin: { coordinates: { lat, lng }, precision, address } };
}

/** The pin, unless the text now names another address. Appending a detail such as ", floor 2" keeps it. */
export function findPin({ address, pin }: Stop): StopPin | undefined {
  if (!pin || !address.startsWith(pin.address)) return undefined;
  const addedText = address.slice(pin.address.length);
  if (addedText.trim() === '') return pin;
  if (pin.isAutomatic || pin.precision !== 'address') return undefined;
  return pin.address === '' || DETAIL_SEPARATOR_PATTERN.test(addedText) ? pin : undefined;
}

/** The pickup's pin comes first. */
export function listPins(stops: Stops): (StopPin & { kind: StopKind })[] {
  return STOP_KINDS.flatMap((kind) => {
    const pin = findPin(stops[kind]);
    return pin ? { ...pin, kind } : [];
  });
}

/** An approximate result keeps the typed text, unless its label says all that the text does. */
export function chooseResult(typedText: string, result: GeocodeResult): Stop {
  const usesLabel = result.precision === 'address' || matchesSearch(typedText, [result.label]);
  return createStop(usesLabel ? result.label : typedText.trim(), result, result.precision);
}

export function findStopError(stop: Stop): string | undefined {
  if (stop.address.trim() === '') return 'Enter an address';
  return findPin(stop) ? undefined : 'Choose an address from the list, or place a pin';
}
