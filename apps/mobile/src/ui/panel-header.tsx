import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from './button';
import { FixedBar } from './fixed-bar';
import { Text } from './text';
import { spacing } from './tokens';

interface PanelHeaderProps {
  title: string;
  maxTitleLineCount?: number;
  subtitle?: string | null;
  /** Follows the subtitle, for example a badge. */
  subtitleAccessory?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Adds no safe-area inset: the enclosing screen or panel does. */
export function PanelHeader({
  title,
  maxTitleLineCount,
  subtitle,
  subtitleAccessory,
  onBack,
  onClose,
  leading,
  trailing,
  style,
}: PanelHeaderProps): ReactElement {
  return (
    <FixedBar style={[styles.header, style]}>
      {onBack || leading ? (
        <View style={styles.side}>
          {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
          {leading}
        </View>
      ) : null}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        <View style={styles.subtitleLine}>
          {subtitle ? (
            <Text variant="secondary" color="textMuted" style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
          {subtitleAccessory}
        </View>
      </View>
      {trailing || onClose ? (
        <View style={styles.side}>
          {trailing}
          {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
        </View>
      ) : null}
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  // Centred beside two lines of text, and at the top beside more.
  side: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.md, maxHeight: 56 },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  subtitle: { flexShrink: 1 },
  texts: { flex: 1 },
});
