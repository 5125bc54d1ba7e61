import { range } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LayoutSize } from '../../ui/layout-size';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Divider } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { AlertColumns } from './alert-columns';

interface AlertSkeletonProps {
  layout: LayoutSize;
  rowCount: number;
  hasHeader?: boolean;
}

export function AlertSkeleton({ layout, rowCount, hasHeader }: AlertSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {hasHeader && (
        <>
          <Skeleton width={44} height={12} style={styles.header} />
          <Divider />
        </>
      )}
      {range(rowCount).map((index) => (
        <Fragment key={index}>
          <AlertColumns
            layout={layout}
            icon={<Skeleton width={36} height={36} radius={10} />}
            title={<Skeleton width={index % 2 === 0 ? 220 : 180} style={styles.line} />}
            detail={<Skeleton width={index % 2 === 0 ? 104 : 136} height={10} style={styles.line} />}
            badge={<Skeleton width={72} height={22} />}
            time={<Skeleton width={36} height={10} />}
          />
          <Divider />
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.xl, marginVertical: spacing.lg },
  line: { marginVertical: 3.5 },
});
