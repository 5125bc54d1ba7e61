import type { DispatchPlan, PlannedAssignment } from '@fleet/contract/dispatch-plans';
import { getEtaMinutes } from '@fleet/domain/geo';
import { FlashList } from '@shopify/flash-list';
import { compact, sumBy, xor } from 'es-toolkit';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatNumber, joinDetails } from '../../format/text';
import { useFormat } from '../../format/use-format';
import { useIsOnline } from '../../realtime/use-is-online';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Button, IconButton } from '../../ui/button';
import { FooterBar } from '../../ui/footer-bar';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Column, Row } from '../../ui/stack';
import { StatGroup } from '../../ui/stat-group';
import { spacing } from '../../ui/tokens';
import { TravelEstimate } from '../dispatch/candidate-rows';
import { useMapScene } from '../map/use-map-scene';
import { getPlanScene } from './plan-scene';

function PlanSummary({ pairs, waitingCount }: { pairs: PlannedAssignment[]; waitingCount: number }): ReactElement {
  const { formatDistance } = useFormat();
  const totalM = sumBy(pairs, ({ distanceKm }) => distanceKm) * 1000;
  const savedM = Math.round(sumBy(pairs, ({ oneByOneDistanceKm }) => oneByOneDistanceKm) * 1000 - totalM);

  return (
    <>
      <Column gap="sm" style={styles.summary}>
        <StatGroup
          stats={compact([
            { label: 'Trips', value: formatNumber(pairs.length) },
            { label: 'To pickups', value: formatDistance(totalM) },
            savedM > 0 && { label: 'Saved vs one by one', value: formatDistance(savedM), color: 'success' },
          ])}
        />
        {waitingCount > 0 && (
          <Banner
            tone="warning"
            title={`No free driver for ${formatCount(waitingCount, 'more trip')}`}
            message="Dispatch again once a driver is free."
          />
        )}
      </Column>
      <SectionHeader title="Earliest deadline first" />
    </>
  );
}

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

  return (
    <>
      <FlashList
        data={plan.assignments}
        keyExtractor={({ tripId }) => tripId}
        ListHeaderComponent={<PlanSummary pairs={keptPairs} waitingCount={plan.unassignedTripIds.length} />}
        renderItem={({ item }) => (
          <PairRow
            pair={item}
            isRemoved={removedTripIds.includes(item.tripId)}
            isDisabled={isDispatching}
            onToggle={() => setRemovedTripIds(xor(removedTripIds, [item.tripId]))}
          />
        )}
      />
      <FooterBar>
        <Button
          size="large"
          icon={Zap}
          label={`Dispatch ${formatCount(keptPairs.length, 'trip')}`}
          isDisabled={!isOnline || keptPairs.length === 0}
          isLoading={isDispatching}
          onPress={() => onConfirm(keptPairs)}
          style={styles.confirmButton}
        />
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.xl },
  row: { paddingRight: spacing.sm },
  confirmButton: { flex: 1 },
});
