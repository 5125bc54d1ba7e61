import type { StopKind } from '@fleet/domain/trip-stops';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { MapScene } from '../map/map-scene';
import { createStop, type Stop, type Stops } from './stop';
import { useStopScene } from './use-stop-scene';

/** What the address fields and the map share. */
export interface StopEditor {
  stops: Stops;
  changeStop: (kind: StopKind, stop: Stop) => void;
  /** The stop whose suggestions are open. */
  searchedKind: StopKind | undefined;
  startSearch: (kind: StopKind) => void;
  /** Makes a tap on the map set the stop's pin. */
  startPinning: (kind: StopKind) => void;
  /** Ends the search or the pinning. */
  clearMode: () => void;
  scene: MapScene;
}

export function useStopEditor(stops: Stops, changeStop: StopEditor['changeStop']): StopEditor {
  const [mode, setMode] = useState<{ type: 'search' | 'pinning'; kind: StopKind }>();

  function startPinning(kind: StopKind): void {
    Keyboard.dismiss();
    setMode({ type: 'pinning', kind });
  }

  function clearMode(): void {
    setMode(undefined);
  }

  const scene = useStopScene({
    stops,
    pinningKind: mode?.type === 'pinning' ? mode.kind : undefined,
    onPinMove: (kind, coordinates) => changeStop(kind, createStop(stops[kind].address, coordinates)),
    onPinningEnd: clearMode,
  });

  return {
    stops,
    changeStop,
    searchedKind: mode?.type === 'search' ? mode.kind : undefined,
    startSearch: (kind) => setMode({ type: 'search', kind }),
    startPinning,
    clearMode,
    scene: { ...scene, isPanelExpanded: mode?.type === 'search' },
  };
}
