import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import { createStyles } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';

export function AlertSkeleton({ rowCount, hasHeader }: { rowCount: number; hasHeader?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {hasHeader && (
        <Row style={styles.row}>
          <Skeleton width={44} height={12} />
        </Row>
      )}
      {range(rowCount).map((index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={36} height={36} radius={10} />
          <Column gap="sm">
            <Skeleton width={index % 2 === 0 ? 220 : 180} />
            <Skeleton width={index % 2 === 0 ? 104 : 136} height={10} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
