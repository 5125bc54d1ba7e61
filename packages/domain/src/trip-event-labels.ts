import type { TripEventType } from './trip-state.ts';

/** Shared by the app's timeline and the receipt. */
export const TRIP_EVENT_LABELS: Record<TripEventType, string> = {
  created: 'Created',
  edited: 'Edited',
  assigned: 'Assigned',
  reassigned: 'Reassigned',
  unassigned: 'Unassigned',
  declined: 'Declined',
  offer_expired: 'Offer expired',
  accepted: 'Accepted',
  at_pickup: 'Arrived at pickup',
  picked_up: 'Picked up',
  at_dropoff: 'Arrived at drop-off',
  delivered: 'Delivered',
  failed: 'Failed',
  cancelled: 'Cancelled',
  issue: 'Issue',
};
