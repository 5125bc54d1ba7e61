import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonProps } from './button';
import { useIsTextLarge } from './font-scale';
import { Text } from './text';
import { createStyles } from './theme';
import { sizes, spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
  /** A link at the end of the header. */
  action?: ButtonProps;
  trailing?: ReactNode;
  hasDivider?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, trailing, hasDivider = true, style }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.header, isTextLarge && styles.wrapping, hasDivider && styles.divider, style]}>
      <Text role="heading" variant="secondary" weight="semibold" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {action && <Button variant="link" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  wrapping: { flexWrap: 'wrap', rowGap: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { justifyContent: 'flex-end' },
}));
