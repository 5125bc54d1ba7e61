import type { Driver } from '@fleet/contract/drivers';
import type { DriverPosition } from '@fleet/contract/realtime';

export const TEST_DRIVER_ID = '00000000-0000-4000-8000-000000000201';

/** An available driver with a fix from 3 seconds before the test's start. */
export function buildDriver(overrides: Partial<Driver> = {}): Driver {
  return {
    id: TEST_DRIVER_ID,
    name: 'Camila Rossi',
    email: 'camila@example.com',
    phone: '+598 99 123 456',
    active: true,
    isInvitationPending: false,
    status: 'available',
    shiftStartedAt: '2027-01-11T11:00:00.000Z',
    issueReason: null,
    issueRaisedAt: null,
    vehicleId: null,
    vehiclePlate: 'SCA 1937',
    vehicleMakeModel: 'Fiat Fiorino',
    openTripId: null,
    lat: -34.9066,
    lng: -56.1985,
    heading: 90,
    speedKmh: 38,
    battery: 76,
    fixAt: '2027-01-11T12:59:57.000Z',
    ...overrides,
  };
}

/** A fix from the test's start. */
export function buildPosition(overrides: Partial<DriverPosition> = {}): DriverPosition {
  return {
    driverId: TEST_DRIVER_ID,
    lat: -34.9066,
    lng: -56.1985,
    heading: 90,
    speedKmh: 38,
    battery: 76,
    fixAt: '2027-01-11T13:00:00.000Z',
    ...overrides,
  };
}
