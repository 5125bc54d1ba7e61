import type { DispatchBatchResult, PlannedAssignment } from '@fleet/contract/dispatch-plans';
import type { ErrorCode } from '@fleet/contract/errors';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorCodeMessage } from '../../api/error-messages';
import { formatCount, formatNumber, joinDetails } from '../../format/text';
import { useIsOnline } from '../../realtime/use-is-online';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { spacing } from '../../ui/tokens';
import { useMapScene } from '../map/use-map-scene';
import { closePanel } from '../trips/panel-navigation';
import { PlanFooter } from './plan-footer';
import { getPickupScene } from './plan-scene';

function describeFailure({ driverName, errorCode }: PlannedAssignment & { errorCode: ErrorCode }): string {
  if (errorCode === 'driver_not_eligible') return `${driverName} is no longer available`;
  if (errorCode === 'invalid_transition') return 'Already dispatched or cancelled';
  return getErrorCodeMessage(errorCode);
}

interface BatchFailuresProps {
  assignments: PlannedAssignment[];
  result: DispatchBatchResult;
  onPlanAgain: () => void;
}

/** The pairs that became invalid between the preview and the confirmation. */
export function BatchFailures({ assignments, result, onPlanAgain }: BatchFailuresProps): ReactElement {
  const isOnline = useIsOnline();
  const failedPairs = assignments.flatMap((pair) => {
    const failure = result.failures.find(({ tripId }) => tripId === pair.tripId);
    return failure ? [{ ...pair, errorCode: failure.errorCode }] : [];
  });
  const totalCount = result.dispatchedTripIds.length + result.failures.length;
  useMapScene(getPickupScene(failedPairs));

  return (
    <>
      <FlashList
        data={failedPairs}
        keyExtractor={({ tripId }) => tripId}
        ListHeaderComponent={
          <>
            <Banner
              tone="warning"
              title={`${formatNumber(result.dispatchedTripIds.length)} of ${formatCount(totalCount, 'trip')} dispatched`}
              message="Something changed after the plan was made."
              style={styles.banner}
            />
            <SectionHeader title="Not dispatched" />
          </>
        }
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar name={item.driverName} size={40} />}
            title={joinDetails(item.customerName, item.tripRef)}
            subtitle={describeFailure(item)}
            subtitleColor="danger"
          />
        )}
      />
      <PlanFooter hint="A new plan uses the drivers who are free now.">
        <Button variant="secondary" label="Done" onPress={closePanel} style={styles.button} />
        <Button label="Plan again" isDisabled={!isOnline} onPress={onPlanAgain} style={styles.button} />
      </PlanFooter>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.xl },
  button: { flex: 1 },
});
