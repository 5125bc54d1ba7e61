import type { Coordinates } from '@fleet/domain/geo';
import { STOP_KINDS, type StopKind } from '@fleet/domain/trip-stops';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { MapScene, SceneStop } from '../map/map-scene';
import { useHomeLocation } from '../map/use-home-location';
import { useAddressSearch } from './address-hooks';
import { PinPrompt } from './pin-prompt';
import { findPin, movePin, type Stop } from './stop';

const PLACING_ZOOM_BY_PRECISION = { address: 17, street: 16, locality: 13 };
const OVERVIEW_MAX_ZOOM = 15;
const FALLBACK_MAX_ZOOM = 12;

/** What the address fields and the map share. */
export interface StopEditor {
  stops: Record<StopKind, Stop>;
  changeStop: (kind: StopKind, stop: Stop) => void;
  /** The stop whose suggestions are open. */
  searchedKind: StopKind | undefined;
  startSearch: (kind: StopKind) => void;
  /** Makes a tap on the map place the stop's pin. */
  startPlacing: (kind: StopKind) => void;
  /** Closes the suggestions and ends placing. */
  finish: () => void;
  scene: MapScene;
}

/** Where the map opens before any pin exists: the most used addresses, or else the organisation's city. */
function useFallbackPoints(isEnabled: boolean): Coordinates[] {
  const usedAddresses = useAddressSearch('', isEnabled).query.data;
  const homeLocation = useHomeLocation({ isEnabled: isEnabled && usedAddresses?.length === 0 });
  return usedAddresses?.length ? usedAddresses : compact([homeLocation]);
}

export function useStopEditor(stops: StopEditor['stops'], changeStop: StopEditor['changeStop']): StopEditor {
  const [activity, setActivity] = useState<{ searchedKind?: StopKind; placedKind?: StopKind }>({});
  const [hasMovedPin, setHasMovedPin] = useState(false);
  const { searchedKind, placedKind } = activity;
  const pinnedKinds = STOP_KINDS.filter((kind) => findPin(stops[kind]));
  const fallbackPoints = useFallbackPoints(pinnedKinds.length === 0);
  const placedPin = placedKind && findPin(stops[placedKind]);

  function finish(): void {
    setActivity({});
  }

  function placePin(kind: StopKind, coordinates: Coordinates): void {
    changeStop(kind, movePin(stops[kind], coordinates));
    setHasMovedPin(true);
  }

  const sceneStops = STOP_KINDS.flatMap((kind): SceneStop[] => {
    const pin = findPin(stops[kind]);
    if (!pin) return [];
    const label = !hasMovedPin && kind === (placedKind ?? pinnedKinds.at(-1)) ? 'Drag to adjust' : undefined;
    return [{ id: kind, kind, label, coordinates: pin.coordinates, onDragEnd: (point) => placePin(kind, point) }];
  });
  const points = sceneStops.map((stop) => stop.coordinates);

  const overviewScene: MapScene = {
    cameraKey: ['stops', ...pinnedKinds.map((kind) => stops[kind].pin?.address)].join(),
    cameraPoints: points.length > 0 ? points : fallbackPoints,
    cameraMaxZoom: points.length > 0 ? OVERVIEW_MAX_ZOOM : FALLBACK_MAX_ZOOM,
    stops: sceneStops,
    lines: points.length === 2 ? [{ id: 'stop-to-stop', kind: 'estimate', points }] : [],
  };
  const placingScene: Partial<MapScene> | undefined = placedKind && {
    cameraKey: `place ${placedKind}`,
    cameraPoints: placedPin ? [placedPin.coordinates] : [],
    cameraMaxZoom: PLACING_ZOOM_BY_PRECISION[placedPin?.precision ?? 'address'],
    isPanelCollapsed: true,
    onPress: (coordinates) => placePin(placedKind, coordinates),
    topOverlay: <PinPrompt kind={placedKind} hasPin={Boolean(placedPin)} onDone={finish} />,
  };

  return {
    stops,
    changeStop,
    searchedKind,
    startSearch: (kind) => setActivity({ searchedKind: kind }),
    startPlacing: (kind) => {
      Keyboard.dismiss();
      setActivity({ placedKind: kind });
    },
    finish,
    scene: { ...overviewScene, ...placingScene },
  };
}
