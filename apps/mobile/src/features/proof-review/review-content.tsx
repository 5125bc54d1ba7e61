import type { TripDetail } from '@fleet/contract/trips';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayoutSize } from '../../ui/layout-size';
import { useScreenGutter } from '../../ui/screen';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column } from '../../ui/stack';
import { radii, sizes, spacing } from '../../ui/tokens';
import { ProofMap } from './proof-map';
import { ProofTiles } from './proof-tiles';
import { ReviewCard } from './review-card';

/** The tree is the same in every layout, so rotation keeps the map and an open viewer. */
export function ReviewContent({ trip }: { trip: TripDetail }): ReactElement {
  const gutter = useScreenGutter();
  const isWide = useLayoutSize() === 'expanded';
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}>
      <Column gap={isWide ? 'lg' : 'md'} style={[styles.growing, isWide && styles.columns]}>
        <Column flex={isWide ? 1 : undefined}>
          <ProofTiles proofs={trip.proofs} isLarge={isWide} />
        </Column>
        <Column gap="md" style={isWide ? styles.side : styles.growing}>
          <ReviewCard trip={trip} />
          <ProofMap trip={trip} />
        </Column>
      </Column>
    </ScrollView>
  );
}

export function ReviewSkeleton(): ReactElement {
  const gutter = useScreenGutter();
  const isWide = useLayoutSize() === 'expanded';
  return (
    <SkeletonGroup style={[styles.skeleton, { flexDirection: isWide ? 'row' : 'column', paddingHorizontal: gutter }]}>
      <Column gap="md" flex={isWide ? 1 : undefined}>
        <Skeleton height={isWide ? 460 : 160} radius={radii.card} />
        {isWide && <Skeleton height={136} radius={radii.card} />}
      </Column>
      <Column gap="md" style={isWide && styles.side}>
        <Skeleton height={336} radius={radii.card} />
        <Skeleton height={260} radius={radii.card} />
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  growing: { flexGrow: 1 },
  columns: { flexDirection: 'row' },
  side: { width: sizes.panel + spacing.xxxl },
  skeleton: { flex: 1, gap: spacing.lg, overflow: 'hidden' },
});
