import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsTextLarge } from './font-scale';
import { useContentInsets } from './insets';
import { createStyles } from './theme';
import { spacing } from './tokens';

interface FooterBarProps {
  hasDivider?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row of actions at the bottom of a screen, panel or sheet, clear of the home indicator. */
export function FooterBar({ hasDivider = true, style, children }: FooterBarProps): ReactElement {
  const styles = useStyles();
  const insets = useContentInsets();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      style={[
        styles.bar,
        isTextLarge && styles.wrapping,
        hasDivider && styles.divider,
        { paddingBottom: Math.max(spacing.lg, insets.bottom + spacing.xs) },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
  wrapping: { flexWrap: 'wrap' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
