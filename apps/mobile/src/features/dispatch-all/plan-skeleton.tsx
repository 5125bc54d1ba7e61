import { noop } from 'es-toolkit';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { SectionHeader } from '../../ui/section-header';
import { ListSkeleton } from '../../ui/skeleton';
import { StatGroup } from '../../ui/stat-group';
import { spacing } from '../../ui/tokens';
import { NO_VALUE } from '../reports/report-format';
import { usePanelLayout } from '../trips/panel-layout';
import { PlanFooter } from './plan-footer';

const PENDING_STATS = [
  { label: 'Trips', value: NO_VALUE },
  { label: 'To pickups', value: NO_VALUE },
];

export function PlanSkeleton(): ReactElement {
  const isSheet = usePanelLayout() === 'sheet';
  return (
    <>
      <View style={styles.list}>
        {!isSheet && <StatGroup stats={PENDING_STATS} style={styles.stats} />}
        <SectionHeader title="Matching trips to drivers" />
        <ListSkeleton rowCount={3} />
      </View>
      <PlanFooter>
        <Button size="large" icon={Zap} label="Dispatch" isDisabled onPress={noop} style={styles.button} />
      </PlanFooter>
    </>
  );
}

const styles = StyleSheet.create({
  stats: { marginHorizontal: spacing.xl },
  button: { flex: 1 },
  list: { flex: 1, overflow: 'hidden' },
});
