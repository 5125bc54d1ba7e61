import type { Driver } from '@fleet/contract/drivers';
import type { Organisation } from '@fleet/contract/organisations';
import { formatInstant, getLocalDate } from '@fleet/domain/calendar';
import { formatDistance } from '@fleet/domain/distance-format';
import { isFixStale } from '@fleet/domain/driver-status';
import { getDistanceM, type Coordinates } from '@fleet/domain/geo';
import type { Instant } from '@fleet/domain/time';
import { hasGoodsOnBoard, isFinalState, isInProgress, type TripState } from '@fleet/domain/trip-state';
import { getStopCoordinates } from '@fleet/domain/trip-stops';
import { estimateDelivery, getTripTiming } from '@fleet/domain/trip-timing';
import { clamp, compact, round } from 'es-toolkit';
import type { TripRow } from '../trips/trip-queries.ts';

/** Everything that the public page shows. It has no fee, phone number, note, driver or position. */
export interface TrackingView {
  organisationName: string;
  ref: string;
  state: TripState;
  headline: string;
  message: string;
  tone: 'info' | 'success' | 'danger' | 'neutral';
  dropoffAddress: string;
  figures: { label: string; value: string }[];
  /** A step that is not reached has no time. */
  steps: { label: string; time: string | undefined }[];
  /** From 0 at the pickup to 1 at the drop-off, in tenths. */
  progress: number;
  isLive: boolean;
}

export interface TrackingSource {
  trip: TripRow;
  organisation: Organisation;
  driver: Driver | undefined;
  /** The latest acceptance, which can be an earlier driver's while the trip waits for another. */
  acceptedAt: string | undefined;
  recipientName: string | undefined;
  now: Date;
}

const SCHEDULED_TEXTS = { headline: 'Scheduled', message: 'A driver will collect your order.', tone: 'info' } as const;

const TEXTS_BY_STATE: Record<TripState, Pick<TrackingView, 'headline' | 'message' | 'tone'>> = {
  unassigned: SCHEDULED_TEXTS,
  assigned: SCHEDULED_TEXTS,
  accepted: {
    headline: 'Heading to the pickup',
    message: 'Your driver will collect your order next.',
    tone: 'info',
  },
  at_pickup: { headline: 'Being collected', message: 'Your driver is picking up your order.', tone: 'info' },
  picked_up: { headline: 'On its way', message: 'Your driver is bringing your order.', tone: 'info' },
  at_dropoff: { headline: 'Your driver has arrived', message: 'Please be ready to receive your order.', tone: 'info' },
  delivered: { headline: 'Delivered', message: 'Your order has arrived.', tone: 'success' },
  failed: {
    headline: 'Not delivered',
    message: 'Please get in touch with us to arrange another attempt.',
    tone: 'danger',
  },
  cancelled: { headline: 'Cancelled', message: 'This delivery will not take place.', tone: 'neutral' },
};

/** Adds the date unless it is today. */
function formatTime(instant: Instant, { organisation: { timeZone }, now }: TrackingSource): string {
  const isToday = getLocalDate(instant, timeZone) === getLocalDate(now, timeZone);
  return formatInstant(instant, timeZone, isToday ? 'HH:mm' : 'D MMM HH:mm');
}

function findPosition(driver: Driver | undefined): Coordinates | undefined {
  return !driver || driver.lat === null || driver.lng === null ? undefined : { lat: driver.lat, lng: driver.lng };
}

/** A stale fix would give an estimate that looks current and is not. */
function findLivePosition({ trip, driver, now }: TrackingSource): Coordinates | undefined {
  return driver && isInProgress(trip.state) && !isFixStale(driver.fixAt, now) ? findPosition(driver) : undefined;
}

function getRemainingDistanceM(trip: TripRow, position: Coordinates): number {
  const dropoff = getStopCoordinates(trip, 'dropoff');
  if (hasGoodsOnBoard(trip.state)) return getDistanceM(position, dropoff);
  const pickup = getStopCoordinates(trip, 'pickup');
  return getDistanceM(position, pickup) + getDistanceM(pickup, dropoff);
}

function getProgress({ trip, driver }: TrackingSource): number {
  if (trip.state === 'at_dropoff' || trip.state === 'delivered') return 1;
  const position = findPosition(driver);
  const totalDistanceM = getDistanceM(getStopCoordinates(trip, 'pickup'), getStopCoordinates(trip, 'dropoff'));
  if (trip.state !== 'picked_up' || !position || totalDistanceM === 0) return 0;
  return round(clamp(1 - getRemainingDistanceM(trip, position) / totalDistanceM, 0, 1), 1);
}

function listFigures(source: TrackingSource): TrackingView['figures'] {
  const { trip, organisation, recipientName, now } = source;
  if (trip.deliveredAt) {
    return compact([
      { label: 'Delivered at', value: formatTime(trip.deliveredAt, source) },
      recipientName && { label: 'Received by', value: recipientName },
    ]);
  }
  if (isFinalState(trip.state) || trip.state === 'at_dropoff') return [];

  const position = findLivePosition(source);
  const nextStopArrivalAt = position && getTripTiming(trip, position, now).arrivalAt;
  if (position && nextStopArrivalAt) {
    return [
      { label: 'Estimated arrival', value: formatTime(estimateDelivery(trip, nextStopArrivalAt), source) },
      {
        label: 'Distance left',
        value: formatDistance(getRemainingDistanceM(trip, position), organisation.distanceUnit),
      },
    ];
  }
  if (isInProgress(trip.state)) return [{ label: 'Estimated arrival', value: 'Updating…' }];
  return [{ label: 'Pickup planned from', value: formatTime(trip.windowStart, source) }];
}

function listSteps(source: TrackingSource): TrackingView['steps'] {
  const { state, createdAt, pickedUpAt, endedAt } = source.trip;
  const hasEnded = isFinalState(state);
  const steps = [
    { label: 'Order received', at: createdAt },
    { label: 'Driver assigned', at: isInProgress(state) || hasEnded ? source.acceptedAt : null },
    { label: 'Picked up', at: pickedUpAt },
    { label: hasEnded ? TEXTS_BY_STATE[state].headline : 'Delivered', at: endedAt },
  ];
  return steps
    .map(({ label, at }) => ({ label, time: at ? formatTime(at, source) : undefined }))
    .filter(({ time }) => time !== undefined || !hasEnded);
}

export function buildTrackingView(source: TrackingSource): TrackingView {
  const { trip, organisation } = source;
  return {
    ...TEXTS_BY_STATE[trip.state],
    organisationName: organisation.name,
    ref: trip.ref,
    state: trip.state,
    dropoffAddress: trip.dropoffAddress,
    figures: listFigures(source),
    steps: listSteps(source),
    progress: getProgress(source),
    isLive: !isFinalState(trip.state),
  };
}
