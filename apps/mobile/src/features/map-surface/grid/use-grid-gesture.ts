import type { Coordinates } from '@fleet/domain/geo';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_ZOOM, MIN_ZOOM, unprojectPoint } from '../../../platform/map-projection';
import { offsetWorldPoint, toWorldPoint, zoomFrame, type GridFrame } from './grid-frame';

interface GridGestureHandlers {
  onStart: () => void;
  onEnd: (frame: GridFrame) => void;
  onPress: (coordinates: Coordinates) => void;
}

/** Pan and pinch change `frame` on the UI thread. */
export function useGridGesture(
  frame: SharedValue<GridFrame>,
  { onStart, onEnd, onPress }: GridGestureHandlers,
): ReturnType<typeof useCompetingGestures> {
  function startGesture(): void {
    'worklet';
    scheduleOnRN(onStart);
  }

  function endGesture(): void {
    'worklet';
    scheduleOnRN(onEnd, frame.get());
  }

  const pan = usePanGesture({
    onActivate: startGesture,
    onDeactivate: endGesture,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const current = frame.get();
      const { x, y } = offsetWorldPoint(current, current.center, -changeX, -changeY);
      frame.set({ ...current, center: { x: clamp(x, 0, 1), y: clamp(y, 0, 1) } });
    },
  });
  const pinch = usePinchGesture({
    onActivate: startGesture,
    onDeactivate: endGesture,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const zoom = clamp(frame.get().zoom + Math.log2(scaleChange), MIN_ZOOM, MAX_ZOOM);
      frame.set(zoomFrame(frame.get(), zoom, { x: focalX, y: focalY }));
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x, y }) => onPress(unprojectPoint(toWorldPoint(frame.get(), { x, y }))),
  });
  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
}
