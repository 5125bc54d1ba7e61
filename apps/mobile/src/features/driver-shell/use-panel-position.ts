import { useWindowDimensions } from 'react-native';
import { useIsTextLarge } from '../../ui/font-scale';
import { useIsWindowShort, useLayoutSize } from '../../ui/layout-size';
import { useIsPhoneLandscape } from './use-is-phone-landscape';

/** The position of the driver's panel over the map. */
export type PanelPosition = 'bottom' | 'bottomLeft' | 'left' | 'fullScreen';

export function usePanelPosition(): PanelPosition {
  const { width, height } = useWindowDimensions();
  const isTablet = useLayoutSize() !== 'compact';
  const isPhoneLandscape = useIsPhoneLandscape();
  const isWindowShort = useIsWindowShort();
  const isTextLarge = useIsTextLarge();

  if (isTablet) return width > height ? 'bottomLeft' : 'bottom';
  if (isPhoneLandscape) return 'left';
  // Large text or a split screen leaves no height for a map above the panel.
  return isTextLarge || isWindowShort ? 'fullScreen' : 'bottom';
}
