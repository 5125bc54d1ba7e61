import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column, Divider, Row } from '../../ui/stack';
import { radii, sizes, spacing } from '../../ui/tokens';
import { PanelColumns } from '../trips/panel-columns';
import { useIsPanelWide } from '../trips/panel-layout';

const ROW_COUNT = 6;

function ColumnSkeleton(): ReactElement {
  return (
    <>
      <Row style={styles.header}>
        <Skeleton width={96} height={10} />
      </Row>
      {range(ROW_COUNT).map((index) => (
        <Column key={index}>
          <Divider />
          <Row gap="md" style={styles.row}>
            <Column flex={1} gap="sm">
              <Skeleton width="55%" />
              <Skeleton width="85%" height={10} />
              <Skeleton width={120} height={20} />
            </Column>
            <Skeleton width={88} height={36} radius={radii.control} />
          </Row>
        </Column>
      ))}
    </>
  );
}

export function BoardSkeleton(): ReactElement {
  const isWide = useIsPanelWide();
  return (
    <SkeletonGroup style={styles.group}>
      {isWide ? <PanelColumns left={<ColumnSkeleton />} right={<ColumnSkeleton />} /> : <ColumnSkeleton />}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, overflow: 'hidden' },
  header: { height: sizes.touchTarget, paddingHorizontal: spacing.xl },
  row: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
