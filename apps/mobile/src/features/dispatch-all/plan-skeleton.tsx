import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton, Skeleton } from '../../ui/skeleton';
import { radii, sizes, spacing } from '../../ui/tokens';
import { DispatchLayout } from '../dispatch/dispatch-layout';
import { usePanelLayout } from '../trips/panel-layout';

export function PlanSkeleton(): ReactElement {
  const isSheet = usePanelLayout() === 'sheet';
  const summary = (
    <View style={styles.summary}>
      <Skeleton height={64} radius={radii.control} />
    </View>
  );

  return (
    <DispatchLayout
      summary={isSheet ? undefined : summary}
      actions={<Skeleton height={sizes.mainButton} radius={radii.card} />}
      renderList={(header) => (
        <View style={styles.list}>
          {header}
          <SectionHeader title="Matching trips to drivers" />
          <ListSkeleton rowCount={3} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl },
  list: { flex: 1, overflow: 'hidden' },
});
