import type { TripState } from '@fleet/domain/trip-state';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';
import { TRIP_STATE_LABELS, TRIP_STATE_TONES } from './trip-labels';

export function TripStateBadge({ state }: { state: TripState }): ReactElement {
  return <Badge label={TRIP_STATE_LABELS[state]} tone={TRIP_STATE_TONES[state]} />;
}
