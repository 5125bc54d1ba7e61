import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useIsOnline } from '../../realtime/use-is-online';

interface TileFailure {
  hasFailed: boolean;
  reportFailure: () => void;
}

/**
 * Whether the street map has failed to load. A map also times out without a network or behind another screen, so the
 * failure is cleared when that ends, and when the user chooses the streets again.
 */
export function useTileFailure(areStreetsChosen: boolean): TileFailure {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const canLoad = areStreetsChosen && isOnline && isFocused;
  const [couldLoad, setCouldLoad] = useState(canLoad);
  const [hasFailed, setHasFailed] = useState(false);

  if (canLoad !== couldLoad) {
    setCouldLoad(canLoad);
    if (canLoad) setHasFailed(false);
  }
  return { hasFailed, reportFailure: () => setHasFailed(true) };
}
