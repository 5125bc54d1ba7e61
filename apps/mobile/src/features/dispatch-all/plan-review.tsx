import type { DispatchPlan, PlannedAssignment } from '@fleet/contract/dispatch-plans';
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SectionHeader } from '../../ui/section-header';
import { Column } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { useMapScene } from '../map/use-map-scene';
import { usePanelLayout } from '../trips/panel-layout';
import { PairRow } from './pair-row';
import { PlanFooter } from './plan-footer';
import { getPlanScene } from './plan-scene';
import { PlanStats, PlanStatsHeader } from './plan-stats';

interface PlanReviewProps {
  plan: DispatchPlan;
  isDispatching: boolean;
  onConfirm: (pairs: PlannedAssignment[]) => void;
}

export function PlanReview({ plan, isDispatching, onConfirm }: PlanReviewProps): ReactElement {
  const isOnline = useIsOnline();
  const [removedTripIds, setRemovedTripIds] = useState<string[]>([]);
  const keptPairs = plan.assignments.filter(({ tripId }) => !removedTripIds.includes(tripId));
  useMapScene(getPlanScene(keptPairs));

  const waitingCount = plan.unassignedTripIds.length;
  const warning = waitingCount > 0 && `No free driver for ${formatCount(waitingCount, 'more trip')}`;
  // A phone's sheet has the height for three rows, so the figures take one line and the warning follows the rows.
  const isSheet = usePanelLayout() === 'sheet';
  const header = isSheet ? (
    <PlanStatsHeader pairs={keptPairs} />
  ) : (
    <>
      <Column gap="sm" style={styles.summary}>
        <PlanStats pairs={keptPairs} />
        {warning && <Banner tone="warning" title={warning} message="Dispatch again once a driver is free." />}
      </Column>
      <SectionHeader title="Earliest deadline first" />
    </>
  );

  return (
    <>
      <FlashList
        data={plan.assignments}
        keyExtractor={({ tripId }) => tripId}
        ListHeaderComponent={header}
        ListFooterComponent={
          isSheet && warning ? <Banner tone="warning" title={warning} style={styles.footer} /> : null
        }
        renderItem={({ item }) => (
          <PairRow
            pair={item}
            isRemoved={removedTripIds.includes(item.tripId)}
            isDisabled={isDispatching}
            onToggle={() => setRemovedTripIds(xor(removedTripIds, [item.tripId]))}
          />
        )}
      />
      <PlanFooter hint="Each driver gets an offer to accept.">
        <Button
          size="large"
          icon={Zap}
          label={`Dispatch ${formatCount(keptPairs.length, 'trip')}`}
          isDisabled={!isOnline || keptPairs.length === 0}
          isLoading={isDispatching}
          onPress={() => onConfirm(keptPairs)}
          style={styles.button}
        />
      </PlanFooter>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl },
  footer: { paddingHorizontal: spacing.xl, borderRadius: 0 },
  button: { flex: 1 },
});
