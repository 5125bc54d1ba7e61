import { createContext, use, type Dispatch, type SetStateAction } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { MapLineProps } from '../../../platform/map';
import type { GridFrame } from './grid-frame';

export type LinesById = Record<string, MapLineProps>;

interface GridContextValue {
  frame: SharedValue<GridFrame>;
  setLines: Dispatch<SetStateAction<LinesById>>;
}

export const GridContext = createContext<GridContextValue | undefined>(undefined);

export function useGridContext(): GridContextValue {
  const context = use(GridContext);
  if (!context) throw new Error('useGridContext was called outside GridMapView');
  return context;
}
