import type { TripDetail } from '@fleet/contract/trips';
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import { isFinalState } from '@fleet/domain/trip-state';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { formatMinutes } from '../../format/durations';
import { useFormat } from '../../format/use-format';
import { useDriverPosition } from '../../realtime/position-hooks';
import { useNow } from '../../session/use-now';
import { Banner } from '../../ui/banner';
import { openTripDetail } from '../trips/panel-navigation';
import { getLiveTiming } from '../trips/trip-urgency';

const TIMING_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

function TimingBanner({ trip }: { trip: TripDetail }): ReactElement | null {
  const { formatDateTime } = useFormat();
  const now = useNow(TIMING_REFRESH_INTERVAL_MS);
  const { punctuality, deadline } = getLiveTiming(trip, useDriverPosition(trip.driverId), now);
  if (punctuality === 'on_schedule' || deadline === null) return null;

  const milestone = deadline === trip.windowEnd && trip.pickedUpAt === null ? 'Pickup' : 'Delivery';
  if (punctuality === 'at_risk') {
    return (
      <Banner tone="warning" title={`At risk: ${milestone.toLowerCase()} is due by ${formatDateTime(deadline)}`} />
    );
  }
  return (
    <Banner tone="danger" title={`${milestone} is ${formatMinutes(getElapsedMs(deadline, now) / MINUTE_MS)} late`} />
  );
}

/** What a manager must know before anything else: lateness, why the trip failed, and linked trips. */
export function TripNotices({ trip }: { trip: TripDetail }): ReactElement {
  const { previousTripId, nextTripId } = trip;
  const failureReason = trip.events.find(({ type }) => type === 'failed')?.note;
  return (
    <>
      {!isFinalState(trip.state) && <TimingBanner trip={trip} />}
      {failureReason ? <Banner tone="danger" title="Not delivered" message={failureReason} /> : null}
      {previousTripId && (
        <Banner
          icon={Link2}
          title={`Continues ${trip.previousTripRef}`}
          onPress={() => openTripDetail(previousTripId)}
        />
      )}
      {nextTripId && (
        <Banner icon={Link2} title={`Continued as ${trip.nextTripRef}`} onPress={() => openTripDetail(nextTripId)} />
      )}
    </>
  );
}
