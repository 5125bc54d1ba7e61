import type { TripDetail } from '@fleet/contract/trips';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../ui/font-scale';
import { useLayoutSize } from '../../ui/layout-size';
import { useScreenGutter } from '../../ui/screen';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column } from '../../ui/stack';
import { radii, sizes, spacing } from '../../ui/tokens';
import { ProofMap } from './proof-map';
import { ProofTiles } from './proof-tiles';
import { ReviewCard, ReviewCardSkeleton } from './review-card';

interface ReviewLayoutProps {
  proofs: ReactNode;
  card: ReactNode;
  map: ReactNode;
}

/** The proofs take the free space. The tree is the same in every size, so rotation keeps the map and an open viewer. */
function ReviewLayout({ proofs, card, map }: ReviewLayoutProps): ReactElement {
  const gutter = useScreenGutter();
  const isTextLarge = useIsTextLarge();
  const layoutSize = useLayoutSize();
  const isExpanded = layoutSize === 'expanded';
  const isMapBesideCard = layoutSize === 'medium' && !isTextLarge;
  return (
    <Column gap="md" style={[styles.layout, isExpanded && styles.row, { paddingHorizontal: gutter }]}>
      <Column gap="md" style={isExpanded ? [styles.equalWidth, isTextLarge && styles.limitedProofs] : styles.growing}>
        {proofs}
      </Column>
      <Column gap="md" style={[isExpanded && styles.sideColumn, isMapBesideCard && styles.row]}>
        <View style={isMapBesideCard && styles.equalWidth}>{card}</View>
        <View style={[styles.map, isMapBesideCard && styles.equalWidth]}>{map}</View>
      </Column>
    </Column>
  );
}

export function ReviewContent({ trip }: { trip: TripDetail }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.growing}>
      <ReviewLayout
        proofs={<ProofTiles proofs={trip.proofs} isLarge />}
        card={<ReviewCard trip={trip} />}
        map={<ProofMap trip={trip} />}
      />
    </ScrollView>
  );
}

export function ReviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <ReviewLayout
        proofs={<Skeleton height={268} radius={radii.card} style={styles.growing} />}
        card={<ReviewCardSkeleton />}
        map={<Skeleton radius={radii.card} style={styles.growing} />}
      />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, paddingBottom: spacing.lg },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  equalWidth: { flex: 1 },
  // Large text makes the side column taller than the screen.
  limitedProofs: { maxHeight: 600 },
  sideColumn: { width: sizes.panel + spacing.xxxl },
  map: { flexGrow: 1, minHeight: 260 },
  skeleton: { flex: 1, overflow: 'hidden' },
});
