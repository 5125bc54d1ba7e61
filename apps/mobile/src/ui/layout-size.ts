import { useWindowDimensions } from 'react-native';

/** `compact`: a phone or a narrow split view. `medium`: a tablet in portrait. `expanded`: a tablet in landscape. */
export type LayoutSize = 'compact' | 'medium' | 'expanded';

const MEDIUM_MIN_WIDTH = 700;
const EXPANDED_MIN_WIDTH = 1080;
const TABLET_MIN_HEIGHT = 500;

export function useLayoutSize(): LayoutSize {
  const { width, height } = useWindowDimensions();
  if (width < MEDIUM_MIN_WIDTH || height < TABLET_MIN_HEIGHT) return 'compact';
  return width < EXPANDED_MIN_WIDTH ? 'medium' : 'expanded';
}

/** Whether the window is as short as a phone in landscape. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < TABLET_MIN_HEIGHT;
}
