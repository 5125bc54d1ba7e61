import type { TripDetail } from '@fleet/contract/trips';
import { TEST_USER_ID } from './session-factories';

export const TEST_TRIP_ID = '00000000-0000-4000-8000-000000000101';

/** An unassigned trip whose window is 10:00 to 11:00 on the test day. */
export function buildTrip(overrides: Partial<TripDetail> = {}): TripDetail {
  return {
    id: TEST_TRIP_ID,
    ref: 'T-000415',
    state: 'unassigned',
    version: 1,
    driverId: null,
    driverName: null,
    vehicleId: null,
    pickupAddress: 'Avenida 18 de Julio 1360',
    pickupLat: -34.9057,
    pickupLng: -56.18617,
    dropoffAddress: 'Avenida Brasil 2890',
    dropoffLat: -34.9133,
    dropoffLng: -56.1512,
    windowStart: '2027-01-11T13:00:00.000Z',
    windowEnd: '2027-01-11T14:00:00.000Z',
    deliverBy: null,
    customerName: 'Farmacia del Centro',
    customerPhone: null,
    notes: null,
    proofRequired: 'photo',
    feeMinor: 42_000,
    driverPayMinor: 25_000,
    previousTripId: null,
    previousTripRef: null,
    hasUnreviewedProof: false,
    hasFlaggedProof: false,
    createdBy: TEST_USER_ID,
    createdAt: '2027-01-11T12:50:00.000Z',
    offerExpiresAt: null,
    pickedUpAt: null,
    deliveredAt: null,
    endedAt: null,
    events: [],
    proofs: [],
    nextTripId: null,
    nextTripRef: null,
    trackingUrl: null,
    ...overrides,
  };
}
