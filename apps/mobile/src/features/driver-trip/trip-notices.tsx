import type { Trip } from '@fleet/contract/trips';
import { hasGoodsOnBoard } from '@fleet/domain/trip-state';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDriverServices } from '../../driver/driver-hooks';
import { saveOrShowError } from '../../driver/save-or-show-error';
import { Banner } from '../../ui/banner';
import { useTripQuery } from '../trips/trip-hooks';

/** For a trip whose final event is still in the outbox. */
export function EndedTripBanner({ trip }: { trip: Trip }): ReactElement {
  return (
    <Banner
      icon={CloudUpload}
      title={`${trip.ref} ${trip.state === 'delivered' ? 'delivered' : 'ended'}`}
      message="Saved, waiting to upload"
      onPress={() => router.push('/driver/outbox')}
    />
  );
}

/** Shows the trip that a manager cancelled or reassigned, until the driver dismisses it. */
export function WithdrawnTripBanner(): ReactElement | null {
  const { shift } = useDriverServices();
  const trip = useStore(shift.store, (state) => state.withdrawnTrip);
  const isCancelled = useTripQuery(trip?.id).data?.state === 'cancelled';
  if (!trip) return null;

  return (
    <Banner
      tone="warning"
      title={isCancelled ? `${trip.ref} was cancelled` : `${trip.ref} is no longer your trip`}
      message={
        hasGoodsOnBoard(trip.state)
          ? 'If you still have the goods, ask dispatch where to take them.'
          : `You don't need to pick up at ${trip.pickupAddress}.`
      }
      action={{ label: 'Got it', onPress: () => saveOrShowError(shift.dismissWithdrawnTrip) }}
    />
  );
}
