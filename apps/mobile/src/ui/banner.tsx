import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, sizes, spacing, type Tone } from './tokens';
import { Touchable } from './touchable';

const ICON_BY_TONE: Record<Tone, IconComponent> = {
  success: CircleCheck,
  info: Info,
  danger: CircleAlert,
  warning: TriangleAlert,
  neutral: Info,
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  /** A button at the end of the banner. Do not combine it with `onPress`. */
  action?: ButtonProps;
  /** Makes the whole banner a button with a chevron. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon = ICON_BY_TONE[tone],
  action,
  onPress,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const bannerStyle = [styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style];
  const content = (
    <View style={styles.content}>
      <Icon icon={icon} size={18} color={tone} />
      <View style={styles.texts}>
        <Text variant="secondary" weight="semibold" color={tone}>
          {title}
        </Text>
        {message ? <Text variant="secondary">{message}</Text> : null}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} color={tone} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={bannerStyle}>
        {content}
      </Touchable>
    );
  }
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={bannerStyle}>
      {content}
      {action && <Button variant="outline" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 10, flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  texts: { flex: 1 },
});
