import { useWindowDimensions } from 'react-native';
import { useIsTextLarge } from '../../ui/font-scale';
import { useLayoutSize } from '../../ui/layout-size';

/** `side`: beside the map, on a tablet in landscape. `bottom`: below it, in portrait. `sheet`: over it, on a phone. */
export type PanelLayout = 'side' | 'bottom' | 'sheet';

export function usePanelLayout(): PanelLayout {
  const { width, height } = useWindowDimensions();
  if (useLayoutSize() === 'compact') return 'sheet';
  return height > width ? 'bottom' : 'side';
}

/** Whether the Dashboard's panel has the width for two columns. */
export function useIsPanelWide(): boolean {
  const isTextLarge = useIsTextLarge();
  return usePanelLayout() === 'bottom' && !isTextLarge;
}
