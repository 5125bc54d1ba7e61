import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { FIXED_SHAPE_MAX_FONT_SCALE, lightColors, radii, spacing, type Tone } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  // The outer row keeps the badge at its content width inside a column, without changing its alignment inside a row.
  return (
    <View style={[styles.badgeRow, style]}>
      <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon && <Icon icon={icon} size={13} color={tone} />}
        <Text variant="caption" weight="semibold" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const MAX_DISPLAYED_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** The red unread count. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text
        variant="caption"
        weight="bold"
        color="white"
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        style={styles.countLabel}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badgeRow: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    // The dark theme's danger colour is too light behind white digits.
    backgroundColor: lightColors.danger,
  },
  countLabel: { fontSize: 11 },
});
