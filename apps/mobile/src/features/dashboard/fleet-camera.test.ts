import { buildDriver, buildPosition } from '../../../testing/driver-factories';
import { buildTrip } from '../../../testing/trip-factories';
import { findFleetCamera } from './fleet-camera';

const BUSY_POSITION = buildPosition({ driverId: 'busy', lat: -34.91 });
const AVAILABLE_POSITION = buildPosition({ driverId: 'available', lat: -34.88 });
const OFF_SHIFT_POSITION = buildPosition({ driverId: 'off-shift', lat: -31.4 });
const OFF_SHIFT_DRIVER = buildDriver({ id: 'off-shift', shiftStartedAt: null });
const TRIP = buildTrip({ state: 'picked_up', driverId: 'busy' });
const PICKUP = { lat: TRIP.pickupLat, lng: TRIP.pickupLng };
const DROPOFF = { lat: TRIP.dropoffLat, lng: TRIP.dropoffLng };
const FLEET = {
  drivers: [buildDriver({ id: 'busy' }), buildDriver({ id: 'available' }), OFF_SHIFT_DRIVER],
  trips: [TRIP],
  positions: new Map([BUSY_POSITION, AVAILABLE_POSITION, OFF_SHIFT_POSITION].map((fix) => [fix.driverId, fix])),
};

function findCamera({ selection, hasFullHeightMap = true, ...fleetChanges } = {}) {
  return findFleetCamera({ ...FLEET, ...fleetChanges }, { selection, hasFullHeightMap });
}

describe('without a selection', () => {
  it('frames only the drivers on shift', () => {
    expect(findCamera().cameraPoints).toEqual([BUSY_POSITION, AVAILABLE_POSITION]);
  });

  it('frames every driver when none is on shift', () => {
    expect(findCamera({ drivers: [OFF_SHIFT_DRIVER] }).cameraPoints).toEqual([OFF_SHIFT_POSITION]);
  });

  it('frames the pickups when no driver has a position', () => {
    expect(findCamera({ positions: new Map() }).cameraPoints).toEqual([PICKUP]);
  });

  it('returns undefined without positions and trips', () => {
    expect(findCamera({ positions: new Map(), trips: [] })).toBeUndefined();
  });
});

describe('with a tapped pin', () => {
  const selection = { driverId: 'busy', source: 'pin' };

  it("frames the fleet and the trip's stops on a full-height map", () => {
    expect(findCamera({ selection }).cameraPoints).toEqual([BUSY_POSITION, AVAILABLE_POSITION, PICKUP, DROPOFF]);
  });

  it('frames only the driver and the stops above a sheet', () => {
    expect(findCamera({ selection, hasFullHeightMap: false }).cameraPoints).toEqual([BUSY_POSITION, PICKUP, DROPOFF]);
  });

  it('keeps the camera key', () => {
    expect(findCamera({ selection }).cameraKey).toBe(findCamera().cameraKey);
  });
});

describe('with a search result', () => {
  it('frames the driver under a new camera key', () => {
    const camera = findCamera({ selection: { driverId: 'off-shift', source: 'search' } });

    expect(camera).toEqual({ cameraKey: 'driver off-shift', cameraPoints: [OFF_SHIFT_POSITION] });
  });

  it('keeps the overview for a driver without a position', () => {
    expect(findCamera({ selection: { driverId: 'never-seen', source: 'search' } })).toEqual(findCamera());
  });
});
