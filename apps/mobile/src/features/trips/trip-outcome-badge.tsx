import type { Trip } from '@fleet/contract/trips';
import { getElapsedMs, MINUTE_MS } from '@fleet/domain/time';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { formatMinutes } from '../../format/durations';
import { Badge } from '../../ui/badge';
import { TripStateBadge } from './trip-state-badge';

/** The state or, for a delivered trip, whether it was on time. */
export function TripOutcomeBadge({ trip }: { trip: Trip }): ReactElement {
  if (trip.deliveredAt === null) return <TripStateBadge state={trip.state} />;
  const delayMs = getElapsedMs(trip.deliverBy ?? trip.windowEnd, trip.deliveredAt);
  if (delayMs <= 0) return <Badge tone="success" icon={Check} label="Delivered on time" />;
  return <Badge tone="warning" label={`Delivered ${formatMinutes(delayMs / MINUTE_MS)} late`} />;
}
