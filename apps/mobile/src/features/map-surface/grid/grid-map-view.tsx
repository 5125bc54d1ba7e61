import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { MapCamera, MapViewProps } from '../../../platform/map';
import { projectCoordinates, unprojectPoint } from '../../../platform/map-projection';
import { createStyles } from '../../../ui/theme';
import { GridContext, type LinesById } from './grid-context';
import type { GridFrame } from './grid-frame';
import { GridCanvas } from './grid-line';
import { ScaleBar } from './scale-bar';
import { useGridGesture } from './use-grid-gesture';

/** A map without tiles. Gestures move its content on the UI thread, and React renders only when the camera rests. */
export function GridMapView(props: MapViewProps): ReactElement {
  const { ref, initialCamera, padding, onPress, onGestureStart, onCameraChange, children } = props;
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

  const gesture = useGridGesture(frame, { onStart: onGestureStart, onEnd: reportFrame, onPress });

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
