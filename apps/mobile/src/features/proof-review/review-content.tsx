import type { TripDetail } from '@fleet/contract/trips';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayoutSize } from '../../ui/layout-size';
import { useScreenGutter } from '../../ui/screen';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column, Row } from '../../ui/stack';
import { radii, sizes, spacing } from '../../ui/tokens';
import { ProofTiles } from './proof-tiles';
import { ProofMap, ReviewCard } from './review-card';

export function ReviewContent({ trip }: { trip: TripDetail }): ReactElement {
  const gutter = useScreenGutter();
  const isWide = useLayoutSize() === 'expanded';
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}>
      {isWide ? (
        <Row flex={1} gap="lg" align="stretch">
          <Column flex={1}>
            <ProofTiles proofs={trip.proofs} isLarge />
          </Column>
          <Column gap="md" style={styles.side}>
            <ReviewCard trip={trip} />
            <ProofMap trip={trip} />
          </Column>
        </Row>
      ) : (
        <>
          <ProofTiles proofs={trip.proofs} />
          <ReviewCard trip={trip} />
          <ProofMap trip={trip} />
        </>
      )}
    </ScrollView>
  );
}

export function ReviewSkeleton(): ReactElement {
  const gutter = useScreenGutter();
  const isWide = useLayoutSize() === 'expanded';
  return (
    <SkeletonGroup style={[styles.skeleton, { flexDirection: isWide ? 'row' : 'column', paddingHorizontal: gutter }]}>
      <Column flex={isWide ? 1 : undefined}>
        <Skeleton height={isWide ? 460 : 160} radius={radii.card} />
      </Column>
      <Column gap="md" style={isWide && styles.side}>
        <Skeleton height={280} radius={radii.card} />
        <Skeleton height={168} radius={radii.card} />
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  side: { width: sizes.panel + spacing.xxxl },
  skeleton: { flex: 1, gap: spacing.lg, overflow: 'hidden' },
});
