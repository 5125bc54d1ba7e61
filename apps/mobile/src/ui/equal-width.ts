import type { ViewStyle } from 'react-native';
import { useIsTextLarge } from './font-scale';

/** Gives the buttons of a row the same width. A large label can exceed its share, so it sets its button's width. */
export function useEqualWidthStyle(): ViewStyle {
  return { flexGrow: 1, flexBasis: useIsTextLarge() ? 'auto' : 120 };
}
