import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsTextLarge } from './font-scale';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, shadows, sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './touchable';

const DISABLED_OPACITY = 0.4;

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  outline: { background: 'surface', foreground: 'text' },
  floating: { background: 'surface', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  dangerSecondary: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: undefined, foreground: 'text' },
  link: { background: undefined, foreground: 'info' },
} as const satisfies Record<string, { background: ColorName | undefined; foreground: ColorName }>;

const SIZES = {
  small: { minHeight: 36, paddingHorizontal: 14, borderRadius: 10, iconSize: 15, textVariant: 'secondary' },
  medium: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 16,
    borderRadius: radii.control,
    iconSize: 18,
    textVariant: 'body',
  },
  large: {
    minHeight: sizes.mainButton,
    paddingHorizontal: 20,
    borderRadius: radii.card,
    iconSize: 20,
    textVariant: 'subheading',
  },
} as const;

interface BaseButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface ButtonProps extends BaseButtonProps {
  /** Omitted when the text is large, except in a link, to leave the width to the label. */
  icon?: IconComponent;
  /** Defaults to `label`. Set it when several buttons share a label, as in list rows. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  return <BaseButton {...props} isLabelVisible />;
}

/** A square button whose `label` is only its accessible name. */
export function IconButton({
  variant = 'secondary',
  ...props
}: BaseButtonProps & { icon: IconComponent }): ReactElement {
  return <BaseButton {...props} variant={variant} isLabelVisible={false} />;
}

function BaseButton({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isDisabled = false,
  isLoading = false,
  isLabelVisible,
  style,
}: ButtonProps & { isLabelVisible: boolean }): ReactElement {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const hasLargeLabel = isTextLarge && isLabelVisible && variant !== 'link';
  const { background, foreground } = VARIANTS[variant];
  const { iconSize, textVariant, ...box } = SIZES[size];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={Math.max(0, (sizes.touchTarget - box.minHeight) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        box,
        hasLargeLabel && { paddingHorizontal: spacing.md },
        background && { backgroundColor: colors[background] },
        variant === 'outline' && { borderWidth: 1, borderColor: colors.border },
        variant === 'floating' && { boxShadow: shadows.floating },
        variant === 'link' && styles.link,
        !isLabelVisible && { width: box.minHeight, paddingHorizontal: 0 },
        isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {!isLoading && !hasLargeLabel && icon && (
        <Icon icon={icon} size={isLabelVisible ? iconSize : iconSize + 2} color={foreground} />
      )}
      {isLabelVisible && (
        <Text variant={textVariant} weight="semibold" color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, paddingVertical: spacing.xs },
  link: { paddingHorizontal: 0, minWidth: sizes.touchTarget, gap: spacing.xs },
  label: { flexShrink: 1 },
});
