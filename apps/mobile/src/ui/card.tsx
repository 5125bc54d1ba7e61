import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme';
import { radii, shadows, spacing } from './tokens';

interface CardProps extends ViewProps {
  /** `floating` is for a card over the map. */
  variant?: 'outlined' | 'floating' | 'muted';
  /** Removes the padding, for a card of full-width rows. */
  isFlush?: boolean;
}

export function Card({ variant = 'outlined', isFlush = false, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], isFlush && styles.flush, style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
  outlined: { borderWidth: 1, borderColor: colors.border },
  floating: { boxShadow: shadows.floating },
  muted: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  flush: { padding: 0, overflow: 'hidden' },
}));
