import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

interface DetailSectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function DetailSection({ title, trailing, children }: DetailSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.section}>
      <Row isWrapping gap="sm" justify="space-between">
        <Text role="heading" variant="secondary" weight="semibold" color="textMuted">
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: {
    paddingHorizontal: spacing.xl,
    paddingTop: 14,
    paddingBottom: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
