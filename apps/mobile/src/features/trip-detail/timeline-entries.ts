import type { TripDetail, TripEvent } from '@fleet/contract/trips';
import { getDistanceM } from '@fleet/domain/geo';
import { findRecipientName } from '@fleet/domain/proof';
import { getElapsedMs } from '@fleet/domain/time';
import { TRIP_EVENT_LABELS } from '@fleet/domain/trip-event-labels';
import type { TripEventType } from '@fleet/domain/trip-state';
import { getStopCoordinates, type StopKind } from '@fleet/domain/trip-stops';
import { formatDuration } from '../../format/durations';
import type { Formatter } from '../../format/formatter';
import { joinDetails } from '../../format/text';
import type { ColorName } from '../../ui/tokens';
import { STOP_LABELS } from '../trips/trip-labels';

/** A shorter distance is within the error of a fix. */
const AT_STOP_DISTANCE_M = 10;

export interface TimelineEntry {
  id: string;
  title: string;
  detail: string;
  time: string;
  color: ColorName;
}

const COLOR_BY_EVENT_TYPE: Partial<Record<TripEventType, ColorName>> = {
  delivered: 'success',
  failed: 'danger',
  issue: 'danger',
  declined: 'warning',
  offer_expired: 'warning',
  unassigned: 'warning',
  cancelled: 'neutral',
};

function describeLocation(
  trip: TripDetail,
  { lat, lng }: TripEvent,
  stopKind: StopKind,
  format: Formatter,
): string | undefined {
  if (lat === null || lng === null) return undefined;
  const distanceM = getDistanceM({ lat, lng }, getStopCoordinates(trip, stopKind));
  if (distanceM < AT_STOP_DISTANCE_M) return 'At the address';
  return `${format.formatDistance(distanceM)} from the ${STOP_LABELS[stopKind].toLowerCase()}`;
}

function describeTimeSince(prefix: string, event: TripEvent, startEvent: TripEvent | undefined): string | undefined {
  return startEvent && `${prefix} ${formatDuration(getElapsedMs(startEvent.at, event.at))}`;
}

function describeEvent(trip: TripDetail, event: TripEvent, earlierEvents: TripEvent[]): string | null | undefined {
  const findLastEvent = (...types: TripEventType[]): TripEvent | undefined =>
    earlierEvents.findLast(({ type }) => types.includes(type));

  switch (event.type) {
    case 'assigned':
    case 'reassigned':
      return joinDetails(event.driverName, event.isAutoDispatch ? 'Auto' : `By ${event.actorName}`);
    case 'accepted':
      return describeTimeSince('After', event, findLastEvent('assigned', 'reassigned'));
    case 'picked_up':
      return describeTimeSince('Waited', event, findLastEvent('at_pickup'));
    case 'delivered': {
      const recipientName = findRecipientName(trip.proofs, trip.driverId);
      return recipientName && `Received by ${recipientName}`;
    }
    case 'declined':
    case 'offer_expired':
    case 'unassigned':
      return event.driverName;
    case 'at_pickup':
    case 'at_dropoff':
      return undefined;
    default:
      return event.actorName;
  }
}

export function listTimelineEntries(trip: TripDetail, format: Formatter): TimelineEntry[] {
  return trip.events.map((event, index) => {
    const earlierEvents = trip.events.slice(0, index);
    const nextStopKind = earlierEvents.some(({ type }) => type === 'picked_up') ? 'dropoff' : 'pickup';
    const location = describeLocation(trip, event, nextStopKind, format);
    return {
      id: event.id,
      title: TRIP_EVENT_LABELS[event.type],
      detail: joinDetails(event.note, describeEvent(trip, event, earlierEvents), location),
      time: format.formatDateTime(event.at),
      color: COLOR_BY_EVENT_TYPE[event.type] ?? 'text',
    };
  });
}
