import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, Pressable, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ConsumedInsetsContext, useContentInsets } from '../../ui/insets';
import { createStyles } from '../../ui/theme';
import { MOTION_DURATION_MS, radii, shadows, sizes, spacing } from '../../ui/tokens';
import { usePanelLayout } from '../trips/panel-layout';
import { getNearestPosition, type SheetHeights, type SheetPosition } from './sheet-position';

/** A released drag snaps to the position nearest to where its velocity would take it in this time. */
const FLICK_PROJECTION_SECONDS = 0.15;
const HANDLE_HEIGHT = 12;

interface PanelFrameProps {
  heights: SheetHeights;
  position: SheetPosition;
  onPositionChange: (position: SheetPosition) => void;
  children: ReactNode;
}

/**
 * A column beside the map on a tablet in landscape, and otherwise a draggable sheet over it.
 * The tree is the same in both, so rotation and split view keep the panel's state.
 */
export function PanelFrame({ heights, position, onPositionChange, children }: PanelFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useContentInsets();
  const consumedInsets = use(ConsumedInsetsContext);
  const isSheet = usePanelLayout() !== 'side';
  const restingHeight = heights[position];
  const height = useSharedValue(restingHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: isSheet ? height.get() : '100%' }));

  useEffect(() => {
    height.set(withTiming(restingHeight, { duration: MOTION_DURATION_MS }));
  }, [height, restingHeight]);

  function snapToNearestPosition(projectedHeight: number): void {
    const nextPosition = getNearestPosition(heights, projectedHeight);
    height.set(withTiming(heights[nextPosition], { duration: MOTION_DURATION_MS }));
    onPositionChange(nextPosition);
  }

  const pan = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      height.set(Math.min(heights.full, Math.max(heights.collapsed, restingHeight - translationY)));
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      scheduleOnRN(snapToNearestPosition, height.get() - velocityY * FLICK_PROJECTION_SECONDS);
    },
  });

  const padding = { paddingTop: isSheet ? HANDLE_HEIGHT : insets.top, paddingRight: insets.right };
  return (
    <Animated.View style={[styles.panel, isSheet ? styles.sheet : styles.column, padding, heightStyle]}>
      <View style={styles.content}>
        <ConsumedInsetsContext value={{ ...consumedInsets, top: true, left: true, right: true }}>
          {children}
        </ConsumedInsetsContext>
      </View>
      <GestureDetector gesture={pan}>
        <View style={[styles.handleArea, !isSheet && styles.hidden]}>
          {/* The gesture library's Pressable, because a drag has to cancel the press. */}
          <Pressable
            role="button"
            aria-label={position === 'full' ? 'Show map' : 'Expand panel'}
            onPress={() => onPositionChange(position === 'half' ? 'full' : 'half')}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </Pressable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { backgroundColor: colors.surface, borderColor: colors.border },
  column: { width: sizes.panel, borderLeftWidth: 1 },
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, overflow: 'hidden', borderTopLeftRadius: radii.control, borderTopRightRadius: radii.control },
  // Overlaps the top padding of a panel's header and the map, to reach the minimum touch target.
  handleArea: { position: 'absolute', top: -spacing.md, left: 0, right: 0 },
  hidden: { display: 'none' },
  handleTarget: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 5, borderRadius: radii.full, backgroundColor: colors.inputBorder },
}));
