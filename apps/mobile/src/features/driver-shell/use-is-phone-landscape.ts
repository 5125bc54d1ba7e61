import { useWindowDimensions } from 'react-native';
import { useLayoutSize } from '../../ui/layout-size';

/** Half of a split screen can also be wider than it is high, but has no room for two columns. */
const MIN_TWO_COLUMN_WIDTH = 560;

export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return useLayoutSize() === 'compact' && width > height && width >= MIN_TWO_COLUMN_WIDTH;
}
