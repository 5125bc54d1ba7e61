import type { Coordinates } from '@fleet/domain/geo';
import type { StopKind } from '@fleet/domain/trip-stops';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import type { MapScene } from '../map/map-scene';
import { useHomeLocation } from '../map/use-home-location';
import { useAddressSearch } from './address-hooks';
import { PinPrompt } from './pin-prompt';
import { findPin, listPins, type Stops } from './stop';

const PINNING_ZOOM_BY_PRECISION = { address: 17, street: 16, locality: 13 };
const OVERVIEW_MAX_ZOOM = 15;
const FALLBACK_MAX_ZOOM = 12;

interface StopSceneOptions {
  stops: Stops;
  /** The stop whose pin a tap on the map sets. */
  pinningKind: StopKind | undefined;
  onPinMove: (kind: StopKind, coordinates: Coordinates) => void;
  onPinningEnd: () => void;
}

/** Where the map opens before any pin exists: the most used addresses, or else the organisation's city. */
function useFallbackPoints(isEnabled: boolean): Coordinates[] {
  const usedAddresses = useAddressSearch('', isEnabled).query.data;
  const homeLocation = useHomeLocation({ isEnabled: isEnabled && usedAddresses?.length === 0 });
  return usedAddresses?.length ? usedAddresses : compact([homeLocation]);
}

/** The stops as draggable pins. The camera fits both, or the one being pinned. */
export function useStopScene({ stops, pinningKind, onPinMove, onPinningEnd }: StopSceneOptions): MapScene {
  const [hasMovedPin, setHasMovedPin] = useState(false);
  const pins = listPins(stops);
  const points = pins.map((pin) => pin.coordinates);
  const hasPins = pins.length > 0;
  const fallbackPoints = useFallbackPoints(!hasPins);
  const dragHintKind = hasMovedPin ? undefined : (pinningKind ?? pins.at(-1)?.kind);

  function movePin(kind: StopKind, coordinates: Coordinates): void {
    onPinMove(kind, coordinates);
    setHasMovedPin(true);
  }

  const overviewScene: MapScene = {
    // Dragging keeps a pin's address, so it does not move the camera.
    cameraKey: ['stops', ...pins.map((pin) => pin.address)].join(),
    cameraPoints: hasPins ? points : fallbackPoints,
    cameraMaxZoom: hasPins ? OVERVIEW_MAX_ZOOM : FALLBACK_MAX_ZOOM,
    stops: pins.map(({ kind, coordinates }) => ({
      id: kind,
      kind,
      coordinates,
      label: kind === dragHintKind ? 'Drag to adjust' : undefined,
      onDragEnd: (newCoordinates) => movePin(kind, newCoordinates),
    })),
    lines: points.length === 2 ? [{ id: 'stop-to-stop', kind: 'estimate', points }] : [],
  };
  if (!pinningKind) return overviewScene;

  const pin = findPin(stops[pinningKind]);
  return {
    ...overviewScene,
    cameraKey: `pinning ${pinningKind}`,
    cameraPoints: pin ? [pin.coordinates] : [],
    cameraMaxZoom: PINNING_ZOOM_BY_PRECISION[pin?.precision ?? 'address'],
    isPanelCollapsed: true,
    onPress: (coordinates) => movePin(pinningKind, coordinates),
    topOverlay: <PinPrompt kind={pinningKind} hasPin={pin !== undefined} onDone={onPinningEnd} />,
  };
}
