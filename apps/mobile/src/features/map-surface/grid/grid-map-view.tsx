import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapCamera, MapViewProps } from '../../../platform/map';
import { MAX_ZOOM, MIN_ZOOM, projectCoordinates, unprojectPoint } from '../../../platform/map-projection';
import { createStyles } from '../../../ui/theme';
import { GridContext, type LinesById } from './grid-context';
import { offsetWorldPoint, toWorldPoint, zoomFrame, type GridFrame } from './grid-frame';
import { GridCanvas } from './grid-line';
import { ScaleBar } from './scale-bar';

/** A map without tiles. Gestures move its content on the UI thread, and React renders only when the camera rests. */
export function GridMapView(props: MapViewProps): ReactElement {
  const { ref, initialCamera, padding, isInteractive, onPress, onGestureStart, onCameraChange, children } = props;
  const styles = useStyles();
  const [restingCamera, setRestingCamera] = useState(initialCamera);
  const [lines, setLines] = useState<LinesById>({});
  const frame = useSharedValue<GridFrame>({ ...projectCamera(initialCamera), width: 0, height: 0 });
  const [context] = useState({ frame, setLines });
  const handleReady = useEffectEvent(() => props.onReady());

  function reportCamera(camera: MapCamera): void {
    setRestingCamera(camera);
    onCameraChange(camera);
  }

  function reportFrame({ center, zoom }: GridFrame): void {
    reportCamera({ center: unprojectPoint(center), zoom });
  }

  function updateFrame(changes: Partial<GridFrame>): void {
    frame.set((current) => {
      'worklet';
      return { ...current, ...changes };
    });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    updateFrame({ width: layout.width, height: layout.height });
  }

  useImperativeHandle(ref, () => ({
    setCamera(camera) {
      updateFrame(projectCamera(camera));
      reportCamera(camera);
    },
  }));

  useEffect(() => handleReady(), []);

  function startGesture(): void {
    'worklet';
    scheduleOnRN(onGestureStart);
  }

  function endGesture(): void {
    'worklet';
    scheduleOnRN(reportFrame, frame.get());
  }

  const pan = usePanGesture({
    enabled: isInteractive,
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
    enabled: isInteractive,
    onActivate: startGesture,
    onDeactivate: endGesture,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const zoom = clamp(frame.get().zoom + Math.log2(scaleChange), MIN_ZOOM, MAX_ZOOM);
      frame.set(zoomFrame(frame.get(), zoom, { x: focalX, y: focalY }));
    },
  });
  const tap = useTapGesture({
    enabled: isInteractive,
    runOnJS: true,
    onActivate: ({ x, y }) => onPress(unprojectPoint(toWorldPoint(frame.get(), { x, y }))),
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);

  return (
    <GridContext value={context}>
      <View style={styles.map} onLayout={handleLayout}>
        <GestureDetector gesture={gesture}>
          <View accessible role="img" accessibilityLabel="Grid map" style={StyleSheet.absoluteFill}>
            <GridCanvas lines={lines} />
          </View>
        </GestureDetector>
        {children}
      </View>
      <ScaleBar camera={restingCamera} padding={padding} />
    </GridContext>
  );
}

function projectCamera({ center, zoom }: MapCamera): Pick<GridFrame, 'center' | 'zoom'> {
  return { center: projectCoordinates(center), zoom };
}

const useStyles = createStyles(({ colors }) => ({ map: { flex: 1, backgroundColor: colors.background } }));
