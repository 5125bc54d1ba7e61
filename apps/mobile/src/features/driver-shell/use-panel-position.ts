import { useWindowDimensions } from 'react-native';
import { useIsTextLarge } from '../../ui/font-scale';
import { useLayoutSize } from '../../ui/layout-size';

/** The position of the driver's panel over the map. */
export type PanelPosition = 'bottom' | 'bottomLeft' | 'left' | 'fullScreen';

export function usePanelPosition(): PanelPosition {
  const { width, height } = useWindowDimensions();
  const isPhone = useLayoutSize() === 'compact';
  const isTextLarge = useIsTextLarge();

  if (width > height) return isPhone ? 'left' : 'bottomLeft';
  // Large text leaves a phone no height for a map above the panel.
  return isPhone && isTextLarge ? 'fullScreen' : 'bottom';
}
