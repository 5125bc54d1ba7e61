import type { DispatchPlan, PlannedAssignment } from '@fleet/contract/dispatch-plans';
import { getEtaMinutes } from '@fleet/domain/geo';
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, joinDetails } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Avatar } from '../../ui/avatar';
import { Button, IconButton } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Column, Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { TravelEstimate } from '../dispatch/candidate-rows';
import { DispatchLayout } from '../dispatch/dispatch-layout';
import { useMapScene } from '../map/use-map-scene';
import { usePanelLayout } from '../trips/panel-layout';
import { getPlanScene } from './plan-scene';
import { PlanStats, PlanStatsHeader, WaitingTripsBanner } from './plan-summary';

interface PairRowProps {
  pair: PlannedAssignment;
  isRemoved: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

function PairRow({ pair, isRemoved, isDisabled, onToggle }: PairRowProps): ReactElement {
  const { driverName, tripRef, customerName, distanceKm } = pair;
  return (
    <ListRow
      leading={<Avatar name={driverName} tone={isRemoved ? 'neutral' : 'success'} size={40} />}
      title={customerName}
      titleColor={isRemoved ? 'textMuted' : 'text'}
      subtitle={joinDetails(isRemoved ? 'Stays unassigned' : driverName, tripRef)}
      trailing={
        <Row gap="xs">
          {!isRemoved && <TravelEstimate distanceKm={distanceKm} etaMinutes={getEtaMinutes(distanceKm * 1000)} />}
          <IconButton
            variant="plain"
            icon={isRemoved ? Undo2 : X}
            label={`${isRemoved ? 'Restore' : 'Remove'} ${tripRef}`}
            isDisabled={isDisabled}
            onPress={onToggle}
          />
        </Row>
      }
      style={styles.row}
    />
  );
}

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
  const waitingBanner = waitingCount > 0 && <WaitingTripsBanner tripCount={waitingCount} />;
  // A phone's sheet has the height for three rows, so the figures take one line and the warning follows the rows.
  const isSheet = usePanelLayout() === 'sheet';
  const summary = (
    <Column gap="sm" style={styles.summary}>
      <PlanStats pairs={keptPairs} />
      {waitingBanner}
    </Column>
  );

  return (
    <DispatchLayout
      summary={isSheet ? undefined : summary}
      actions={
        <Button
          size="large"
          icon={Zap}
          label={`Dispatch ${formatCount(keptPairs.length, 'trip')}`}
          isDisabled={!isOnline || keptPairs.length === 0}
          isLoading={isDispatching}
          onPress={() => onConfirm(keptPairs)}
          style={styles.confirmButton}
        />
      }
      renderList={(header) => (
        <FlashList
          data={plan.assignments}
          keyExtractor={({ tripId }) => tripId}
          ListHeaderComponent={
            <>
              {header}
              {isSheet ? <PlanStatsHeader pairs={keptPairs} /> : <SectionHeader title="Earliest deadline first" />}
            </>
          }
          ListFooterComponent={isSheet && waitingBanner ? <Column style={styles.footer}>{waitingBanner}</Column> : null}
          renderItem={({ item }) => (
            <PairRow
              pair={item}
              isRemoved={removedTripIds.includes(item.tripId)}
              isDisabled={isDispatching}
              onToggle={() => setRemovedTripIds(xor(removedTripIds, [item.tripId]))}
            />
          )}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl },
  footer: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  row: { paddingRight: spacing.sm },
  confirmButton: { flex: 1 },
});
