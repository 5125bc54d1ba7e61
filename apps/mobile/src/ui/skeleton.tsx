import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, useTheme } from './theme';
import { radii, spacing } from './tokens';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. Put the blocks of a view inside one `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = 14, radius = radii.pill, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]} />;
}

/** Pulses its children and announces them as "Loading". */
export function SkeletonGroup({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({
  rowCount = 6,
  hasAvatar = true,
}: {
  rowCount?: number;
  hasAvatar?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, index > 0 && styles.divider]}>
          {hasAvatar && <Skeleton width={36} height={36} radius={radii.full} />}
          <View style={styles.texts}>
            <Skeleton width={index % 2 === 0 ? 150 : 120} />
            <Skeleton width={index % 2 === 0 ? 84 : 104} height={10} />
          </View>
          <Skeleton width={64} height={22} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: 63, paddingHorizontal: spacing.xl },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  texts: { flex: 1, gap: spacing.sm },
}));
