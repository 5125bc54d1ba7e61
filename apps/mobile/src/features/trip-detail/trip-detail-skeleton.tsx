import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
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
export function TripDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={{ gap: spacing.xxxl, paddingHorizontal: spacing.xl }}>
      <SkeletonRows rowCount={2} markerSize={36} />
      <Skeleton height={110} radius={radii.control} />
      <SkeletonRows rowCount={5} markerSize={10} />
    </SkeletonGroup>
  );
}
