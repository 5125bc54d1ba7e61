import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CountBadge } from './badge';
import { useFontScale } from './font-scale';
import { Text } from './text';
import { createStyles } from './theme';
import { radii, shadows, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  /** Shown in a red badge. */
  unreadCount?: number;
  /** Shown as plain text after the label. */
  count?: number;
}

interface SegmentedControlProps<Value extends string> {
  /** Accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views, and `radio` chooses a value. */
  role?: 'radio' | 'tab';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTextEnlarged = useFontScale() > 1;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, isTextEnlarged && styles.wrappingTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        const selectionProps = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            role={role}
            {...selectionProps}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text weight="semibold" color={color} align="center" style={styles.label}>
                {option.count ? `${option.label} ${option.count}` : option.label}
              </Text>
              <CountBadge count={option.unreadCount ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
  label: { flexShrink: 1, fontSize: 14 },
}));
