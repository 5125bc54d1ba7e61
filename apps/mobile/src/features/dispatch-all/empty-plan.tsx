import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { formatCount } from '../../format/text';
import { EmptyState } from '../../ui/empty-state';
import { useMapScene } from '../map/use-map-scene';
import { useCurrentTripsQuery } from '../trips/trip-hooks';
import { getPickupScene } from './plan-scene';

export function EmptyPlan({
  waitingTripIds,
  onRetry,
}: {
  waitingTripIds: string[];
  onRetry: () => void;
}): ReactElement {
  const waitingTrips = useCurrentTripsQuery().data?.filter(({ id }) => waitingTripIds.includes(id)) ?? [];
  useMapScene(getPickupScene(waitingTrips));

  const action = { label: 'Check again', icon: RotateCw, variant: 'outline', onPress: onRetry } as const;
  if (waitingTripIds.length === 0) {
    const message = 'No unassigned trip has a pickup window that opens within the hour.';
    return <EmptyState icon={CalendarClock} title="Nothing to dispatch yet" message={message} action={action} />;
  }
  const message = `${formatCount(waitingTripIds.length, 'trip is', 'trips are')} waiting for a driver to become free.`;
  return <EmptyState icon={UserX} title="No driver is available" message={message} action={action} />;
}
