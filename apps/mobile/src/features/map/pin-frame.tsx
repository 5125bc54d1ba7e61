import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { lightColors, radii, spacing } from '../../ui/tokens';

const LABEL_HEIGHT = 22;

/** The dark theme's status colours are too light behind white initials, so pins use the light ones in both themes. */
export const PIN_COLORS = {
  available: lightColors.success,
  on_trip: lightColors.info,
  issue: lightColors.danger,
  offline: '#6B7585',
} as const;

export const PIN_SHADOW = '0 1px 3px rgba(17, 24, 39, 0.3)';

interface PinFrameProps {
  /** The side of the square that holds `children`, including their shadow. */
  size: number;
  label?: string;
  children: ReactNode;
}

/** A marker is centred on its coordinates, so a label under the pin is balanced by equal space above it. */
export function PinFrame({ size, label, children }: PinFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, Boolean(label) && styles.labelledFrame]}>
      <View style={[styles.pin, { width: size, height: size }]}>{children}</View>
      {label ? (
        <View style={styles.label}>
          <Text variant="caption" weight="semibold" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
            {label}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center' },
  labelledFrame: { paddingTop: LABEL_HEIGHT },
  pin: { alignItems: 'center', justifyContent: 'center' },
  label: {
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
