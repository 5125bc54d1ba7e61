import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useFontScale } from './font-scale';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

const MAX_WIDTH = 260;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  /** Makes the chip a button that opens a choice, instead of a checkbox. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const maxWidth = MAX_WIDTH * useFontScale();
  const color = isSelected ? 'info' : 'text';
  return (
    <Touchable
      role={hasMenu ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { maxWidth }, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="secondary" weight="semibold" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={15} color={isSelected ? 'info' : 'textMuted'} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control - 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.infoTint, backgroundColor: colors.infoTint },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: spacing.sm },
}));
