import type { Trip } from '@fleet/contract/trips';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useDriverServices } from '../../driver/driver-hooks';
import { usePlatform } from '../../platform/platform-context';
import { ActionSheet } from '../../ui/action-menu';
import { Button, type ButtonProps } from '../../ui/button';
import { showSuccessToast } from '../../ui/toast';
import { ReasonSheet } from './reason-sheet';

const ISSUE_SUGGESTIONS = ['Heavy traffic', 'Vehicle breakdown', 'Flat tyre', 'Accident', 'Feeling unwell'];
const PICKUP_FAILURE_SUGGESTIONS = ['Goods not ready', 'Pickup is closed', 'Wrong address', "Goods don't fit"];
const DROPOFF_FAILURE_SUGGESTIONS = ['Nobody there', 'Recipient refused', 'Wrong address', 'Goods damaged'];

export function IssueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { haptics, connectivity } = usePlatform();
  const { tripActions } = useDriverServices();

  function reportIssue(reason: string): void {
    tripActions.reportIssue(reason);
    haptics.play('success');
    showSuccessToast(connectivity.isOnline() ? 'Problem reported' : 'Saved. Dispatch gets it when you have signal.');
  }

  return (
    <ReasonSheet
      title="Report a problem"
      subtitle="No new trips until dispatch clears it."
      suggestions={ISSUE_SUGGESTIONS}
      submitButton={{ label: 'Send to dispatch' }}
      onSubmit={reportIssue}
      onClose={onClose}
    />
  );
}

function FailTripSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactElement {
  const { tripActions } = useDriverServices();
  const isPickedUp = hasGoodsOnBoard(trip.state);
  return (
    <ReasonSheet
      title="Can't complete the trip"
      subtitle={`Ending ${trip.ref} can't be undone.`}
      warning={isPickedUp ? 'You have the goods. Ask dispatch where to take them.' : undefined}
      suggestions={isPickedUp ? DROPOFF_FAILURE_SUGGESTIONS : PICKUP_FAILURE_SUGGESTIONS}
      submitButton={{ label: 'End trip as failed', variant: 'danger' }}
      onSubmit={(reason) => tripActions.endTrip(trip, 'failed', reason)}
      onClose={onClose}
    />
  );
}

export function ProblemButton({ trip, style }: { trip: Trip } & Pick<ButtonProps, 'style'>): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'issue' | 'failure'>();
  const close = (): void => setOpenSheet(undefined);

  return (
    <>
      <Button
        variant="secondary"
        icon={TriangleAlert}
        label="Problem"
        onPress={() => setOpenSheet('menu')}
        style={style}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title="What's wrong?"
          onClose={close}
          actions={[
            {
              label: 'Report a problem',
              description: 'Tell dispatch and keep the trip',
              icon: TriangleAlert,
              onPress: () => setOpenSheet('issue'),
            },
            {
              label: "Can't complete the trip",
              description: 'End it as failed, with a reason',
              icon: CircleX,
              isDestructive: true,
              onPress: () => setOpenSheet('failure'),
            },
          ]}
        />
      )}
      {openSheet === 'issue' && <IssueSheet onClose={close} />}
      {openSheet === 'failure' && <FailTripSheet trip={trip} onClose={close} />}
    </>
  );
}
