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
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Column, Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { DispatchLayout } from '../dispatch/dispatch-layout';
import { TravelEstimate } from '../dispatch/travel-estimate';
import { useMapScene } from '../map/use-map-scene';
import { usePanelLayout } from '../trips/panel-layout';
import { getPlanScene } from './plan-scene';
import { PlanStats, PlanStatsHeader } from './plan-stats';

interface PairRowProps {
  pair: PlannedAssignment;
  isRemoved: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

function PairRow({ pair, isRemoved, isDisabled, onToggle }: PairRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const { driverName, tripRef, customerName, distanceKm } = pair;
  return (
    <ListRow
      leading={<Avatar name={driverName} tone={isRemoved ? 'neutral' : 'success'} size={40} />}
      title={customerName}
      titleColor={isRemoved ? 'textMuted' : 'text'}
      subtitle={joinDetails(isRemoved ? 'Stays unassigned' : driverName, tripRef)}
      trailing={
        <Row gap="xs" style={isTextLarge && styles.fill}>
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
  const warning = waitingCount > 0 && `No free driver for ${formatCount(waitingCount, 'more trip')}`;
  // A phone's sheet has the height for three rows, so the figures take one line and the warning follows the rows.
  const isSheet = usePanelLayout() === 'sheet';
  const summary = (
    <Column gap="sm" style={styles.summary}>
      <PlanStats pairs={keptPairs} />
      {warning && <Banner tone="warning" title={warning} message="Dispatch again once a driver is free." />}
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
          style={styles.fill}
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
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl },
  footer: { paddingHorizontal: spacing.xl, borderRadius: 0 },
  row: { paddingRight: spacing.sm },
  fill: { flex: 1 },
});
