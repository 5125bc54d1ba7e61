import type { Proof } from '@fleet/contract/proofs';
import type { TripDetail, TripEvent } from '@fleet/contract/trips';
import { TEST_DRIVER_ID } from './driver-factories';
import { buildTrip, TEST_TRIP_ID } from './trip-factories';

const DRIVER = { driverId: TEST_DRIVER_ID, driverName: 'Camila Rossi' };

/** An unflagged, unreviewed photo. */
export function buildProof(overrides: Partial<Proof> = {}): Proof {
  return {
    id: 'photo-id',
    tripId: TEST_TRIP_ID,
    driverId: DRIVER.driverId,
    kind: 'photo',
    fileKey: 'photo.jpg',
    url: 'https://fleet.example/files/photo.jpg',
    thumbnailUrl: 'https://fleet.example/files/photo-thumbnail.jpg',
    recipientName: 'Ana Méndez',
    lat: null,
    lng: null,
    accuracyM: null,
    isLocationMocked: false,
    source: 'camera',
    capturedAt: '2027-01-11T13:40:00.000Z',
    reviewed: false,
    flags: [],
    ...overrides,
  };
}

export function buildTripEvent(overrides: Partial<TripEvent> & Pick<TripEvent, 'type' | 'at'>): TripEvent {
  const actor = { actorId: null, actorName: 'Elena Duarte', isAutoDispatch: false };
  return {
    id: overrides.type,
    tripId: TEST_TRIP_ID,
    ...actor,
    ...DRIVER,
    lat: null,
    lng: null,
    note: null,
    ...overrides,
  };
}

/** Picked up at 10:23 and delivered on time at 10:40, with an unreviewed photo. */
export function buildDeliveredTrip(overrides: Partial<TripDetail> = {}): TripDetail {
  const deliveredAt = '2027-01-11T13:40:00.000Z';
  return buildTrip({
    ...DRIVER,
    state: 'delivered',
    pickedUpAt: '2027-01-11T13:23:00.000Z',
    deliveredAt,
    endedAt: deliveredAt,
    hasUnreviewedProof: true,
    proofs: [buildProof()],
    ...overrides,
  });
}
