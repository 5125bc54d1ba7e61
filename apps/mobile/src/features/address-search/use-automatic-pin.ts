import type { GeocodeResult } from '@fleet/contract/geocoding';
import { useEffect, useEffectEvent } from 'react';
import { findPin, type Stop } from './stop';

/**
 * Gives a stop without a pin the position of its only exact match, so that a fully typed address needs no choice.
 * An effect, because `results` arrive from a debounced query and not from a user event.
 */
export function useAutomaticPin(stop: Stop, results: GeocodeResult[], onChange: (stop: Stop) => void): void {
  const exactResults = results.filter(({ isExact }) => isExact);
  const match = exactResults.length === 1 && !findPin(stop) ? exactResults[0] : undefined;

  const pinMatch = useEffectEvent(({ lat, lng }: GeocodeResult) => {
    const { address } = stop;
    onChange({ address, pin: { coordinates: { lat, lng }, precision: 'address', address, isAutomatic: true } });
  });
  useEffect(() => {
    if (match) pinMatch(match);
  }, [match]);
}
