import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { MapScene } from './map-scene';

/** Holds `undefined` until the first panel publishes a scene. */
export type MapSceneStore = StoreApi<MapScene | undefined>;

const EMPTY_SCENE: MapScene = { cameraKey: 'empty', isPending: true };

export function createMapSceneStore(): MapSceneStore {
  return createStore<MapScene | undefined>(() => undefined);
}

/** A store rather than React state, so that publishing a scene renders the map and not the panel that published it. */
export const MapSceneContext = createContext<MapSceneStore | null>(null);

/** Shows `scene` on the Dashboard's map while the calling panel is focused. Without a Dashboard it does nothing. */
export function useMapScene(scene: MapScene): void {
  const store = use(MapSceneContext);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!store || !isFocused) return;
    store.setState(scene, true);
    return () => {
      if (store.getState() === scene) store.setState(EMPTY_SCENE, true);
    };
  }, [store, isFocused, scene]);
}
