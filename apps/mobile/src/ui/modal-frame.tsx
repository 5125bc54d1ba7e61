import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScaledSize,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../platform/platform-context';
import { MaxFontScaleContext } from './font-scale';
import { ConsumedInsetsContext } from './insets';
import { useLayoutSize } from './layout-size';
import { createStyles } from './theme';
import { MAX_FONT_SCALE, MOTION_DURATION_MS, radii, shadows, spacing } from './tokens';

const ENTRY_DISTANCE = 24;
const SHEET_INSETS = { top: true, left: true, right: true };
const DIALOG_INSETS = { ...SHEET_INSETS, bottom: true };

interface ModalFrameProps {
  label: string;
  role?: 'dialog' | 'alertdialog';
  /** Width of the dialog on a tablet. */
  width: number;
  /** Takes a fixed height instead of that of the content, which a virtualised list needs. */
  isTall?: boolean;
  /** The control that opened the modal, in window coordinates. A tablet shows the dialog next to it. */
  anchor?: LayoutRectangle;
  onDismiss: () => void;
  children: ReactNode;
}

/** Aligned with the anchor's right edge, on the side of it that has more space. */
function getAnchoredStyle(anchor: LayoutRectangle, windowSize: ScaledSize): ViewStyle {
  const top = anchor.y + anchor.height + spacing.sm;
  const bottom = windowSize.height - anchor.y + spacing.sm;
  return {
    position: 'absolute',
    right: windowSize.width - anchor.x - anchor.width,
    ...(top < bottom ? { top } : { bottom }),
    maxHeight: windowSize.height - Math.min(top, bottom) - spacing.xxxl,
  };
}

/** A bottom sheet on a phone and a dialog on a tablet. It is open while it is mounted. */
export function ModalFrame({
  label,
  role = 'dialog',
  width,
  isTall = false,
  anchor,
  onDismiss,
  children,
}: ModalFrameProps): ReactElement {
  const styles = useStyles();
  const { keyboard } = usePlatform();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const isCompact = useLayoutSize() === 'compact';

  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE }] }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      role={role}
      onRequestClose={onDismiss}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <keyboard.AvoidingView style={styles.passThrough}>
        <View
          style={[
            styles.passThrough,
            isCompact ? styles.bottom : styles.center,
            { paddingTop: insets.top + spacing.xxl },
          ]}
        >
          <Animated.View
            onAccessibilityEscape={onDismiss}
            style={[
              styles.surface,
              isCompact ? styles.sheet : { width, borderRadius: radii.sheet },
              !isCompact && anchor && getAnchoredStyle(anchor, windowSize),
              isTall && { height: Math.min(windowSize.height, 640) },
              entryStyle,
            ]}
          >
            <ConsumedInsetsContext value={isCompact ? SHEET_INSETS : DIALOG_INSETS}>
              <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
            </ConsumedInsetsContext>
          </Animated.View>
        </View>
      </keyboard.AvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  surface: {
    flexShrink: 1,
    maxWidth: '100%',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  sheet: { width: 700, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
}));
