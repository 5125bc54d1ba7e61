import { createContext, use, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { usePlatform } from '../platform/platform-context';
import { MAX_FONT_SCALE } from './tokens';

/** Above this scale, text beside a control no longer fits the width of a phone. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.35;

/** Upper bound of the text scale in a subtree. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The system text size as a multiple of the default, limited by `MaxFontScaleContext`. */
export function useFontScale(): number {
  const { text } = usePlatform();
  return Math.min(use(MaxFontScaleContext), useSyncExternalStore(subscribeToDimensions, text.getFontScale));
}

/** Whether a layout should stack what it otherwise puts side by side. */
export function useIsTextLarge(): boolean {
  return useFontScale() > MAX_SIDE_BY_SIDE_FONT_SCALE;
}
