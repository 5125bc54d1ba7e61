import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MARKER_ANIMATION_MS, type MapMarkerProps } from '../../../platform/map';
import { projectCoordinates, unprojectPoint } from '../../../platform/map-projection';
import { useGridContext } from './grid-context';
import { offsetWorldPoint, toViewPoint } from './grid-frame';

export function GridMarker(props: MapMarkerProps): ReactElement {
  const { coordinates, accessibilityLabel, zIndex, isAnimated, onPress, onDragEnd, children } = props;
  const { frame } = useGridContext();
  const { x, y } = projectCoordinates(coordinates);
  const point = useSharedValue({ x, y });

  useEffect(() => {
    point.set(isAnimated ? withTiming({ x, y }, { duration: MARKER_ANIMATION_MS, easing: Easing.linear }) : { x, y });
  }, [point, x, y, isAnimated]);

  const drag = usePanGesture({
    enabled: onDragEnd !== undefined,
    runOnJS: true,
    onUpdate: ({ translationX, translationY }) => {
      point.set(offsetWorldPoint(frame.get(), { x, y }, translationX, translationY));
    },
    onDeactivate: ({ translationX, translationY }) => {
      onDragEnd?.(unprojectPoint(offsetWorldPoint(frame.get(), { x, y }, translationX, translationY)));
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const viewPoint = toViewPoint(frame.get(), point.get());
    return {
      transform: [
        { translateX: viewPoint.x },
        { translateY: viewPoint.y },
        { translateX: '-50%' },
        { translateY: '-50%' },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.marker, { zIndex }, positionStyle]}>
        <View aria-hidden>{children}</View>
        {onPress ? (
          <Pressable role="button" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill} onPress={onPress} />
        ) : (
          <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', top: 0, left: 0 } });
