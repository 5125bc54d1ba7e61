import { MINUTE_MS } from './time.ts';

export const TRIP_STATES = [
  'unassigned',
  'assigned',
  'accepted',
  'at_pickup',
  'picked_up',
  'at_dropoff',
  'delivered',
  'failed',
  'cancelled',
] as const;
export type TripState = (typeof TRIP_STATES)[number];

export const TRIP_EVENT_TYPES = [
  ...TRIP_STATES,
  'created',
  'edited',
  'declined',
  'offer_expired',
  'reassigned',
  'issue',
] as const;
export type TripEventType = (typeof TRIP_EVENT_TYPES)[number];

export const OFFER_TIMEOUT_MS = 3 * MINUTE_MS;

/** The states in which a trip occupies its driver. A driver has at most one such trip. */
export const OPEN_TRIP_STATES = ['assigned', 'accepted', 'at_pickup', 'picked_up', 'at_dropoff'] as const;
const FINAL_TRIP_STATES = ['delivered', 'failed', 'cancelled'] as const;

const TERMINATIONS = { failed: 'failed', cancelled: 'cancelled' } as const;
// `unassigned` is the event of a trip that is released because its driver is deactivated.
const RELEASES = { reassigned: 'assigned', unassigned: 'unassigned' } as const;

/** The next state for each state and event type. The server and the driver's state machine both use it. */
export const TRIP_TRANSITIONS: Record<TripState, Partial<Record<TripEventType, TripState>>> = {
  unassigned: { assigned: 'assigned', cancelled: 'cancelled' },
  assigned: { accepted: 'accepted', declined: 'unassigned', offer_expired: 'unassigned', ...RELEASES, ...TERMINATIONS },
  accepted: { at_pickup: 'at_pickup', ...RELEASES, ...TERMINATIONS },
  at_pickup: { picked_up: 'picked_up', ...RELEASES, ...TERMINATIONS },
  picked_up: { at_dropoff: 'at_dropoff', ...TERMINATIONS },
  at_dropoff: { delivered: 'delivered', ...TERMINATIONS },
  delivered: {},
  failed: {},
  cancelled: {},
};

export function findNextState(state: TripState, eventType: TripEventType): TripState | undefined {
  return TRIP_TRANSITIONS[state][eventType];
}

export function isOpenState(state: TripState): boolean {
  return OPEN_TRIP_STATES.some((openState) => openState === state);
}

export function isFinalState(state: TripState): boolean {
  return FINAL_TRIP_STATES.some((finalState) => finalState === state);
}

/** From acceptance until the trip ends. */
export function isInProgress(state: TripState): boolean {
  return isOpenState(state) && state !== 'assigned';
}

export function hasGoodsOnBoard(state: TripState): boolean {
  return state === 'picked_up' || state === 'at_dropoff';
}
