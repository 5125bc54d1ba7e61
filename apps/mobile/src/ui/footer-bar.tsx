import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from './font-scale';
import { useContentInsets } from './insets';
import { createStyles } from './theme';
import { spacing } from './tokens';

/** A row of actions at the bottom of a screen, panel or sheet, clear of the home indicator. */
export function FooterBar({
  hasDivider = true,
  children,
}: {
  hasDivider?: boolean;
  children: ReactNode;
}): ReactElement {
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
