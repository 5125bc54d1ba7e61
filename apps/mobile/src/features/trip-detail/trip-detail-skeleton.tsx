import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import { radii, spacing } from '../../ui/tokens';

function SkeletonRows({ rowCount, markerSize }: { rowCount: number; markerSize: number }): ReactElement {
  return (
    <Column gap="lg">
      {range(rowCount).map((index) => (
        <Row key={index} gap="md">
          <Skeleton width={markerSize} height={markerSize} radius={10} />
          <Column gap="sm">
            <Skeleton width={index % 2 === 0 ? 180 : 140} />
            <Skeleton width={100} height={10} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** The stops, the proofs and the timeline. */
export function TripDetailSkeleton({ isWide }: { isWide: boolean }): ReactElement {
  return (
    <SkeletonGroup style={[styles.skeleton, isWide && styles.columns]}>
      <Column gap="xxxl" style={isWide && styles.column}>
        <SkeletonRows rowCount={2} markerSize={36} />
        <Skeleton height={110} radius={radii.control} />
      </Column>
      <Column style={isWide && styles.column}>
        <SkeletonRows rowCount={5} markerSize={10} />
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxxl, paddingHorizontal: spacing.xl },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
