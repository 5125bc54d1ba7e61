import { usePathname } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useIsTextLarge } from '../../ui/font-scale';
import type { MapSceneStore } from '../map/use-map-scene';
import { usePanelLayout } from '../trips/panel-layout';
import { getDefaultPosition, type SheetPosition } from './sheet-position';

const FORM_PATH_PATTERN = /\/(new-trip|edit)$/;

function subscribeToKeyboard(listener: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', listener);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/** The position that the user chose, until another panel opens or the default position changes. */
export function useSheetPosition(sceneStore: MapSceneStore): [SheetPosition, (position: SheetPosition) => void] {
  const pathname = usePathname();
  const defaultPosition = getDefaultPosition({
    layout: usePanelLayout(),
    isForm: FORM_PATH_PATTERN.test(pathname),
    isTextLarge: useIsTextLarge(),
    isKeyboardVisible: useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible()),
    isPanelCollapsed: useStore(sceneStore, (scene) => scene?.isPanelCollapsed),
    isPanelExpanded: useStore(sceneStore, (scene) => scene?.isPanelExpanded),
  });
  const panelKey = `${pathname} ${defaultPosition}`;
  const [choice, setChoice] = useState({ panelKey, position: defaultPosition });
  if (choice.panelKey !== panelKey) setChoice({ panelKey, position: defaultPosition });
  return [choice.position, (position) => setChoice({ panelKey, position })];
}
