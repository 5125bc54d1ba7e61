import { buildTrip } from '../../../testing/trip-factories';
import { listTripLines } from './trip-scene';

const START = { lat: 1, lng: 1, recordedAt: '2027-01-12T13:00:00.000Z' };
const PICKUP = { lat: 2, lng: 2, recordedAt: '2027-01-12T13:10:00.000Z' };
const DROPOFF = { lat: 3, lng: 3, recordedAt: '2027-01-12T13:20:00.000Z' };

it('splits the recorded path at the pickup without a gap', () => {
  const trip = buildTrip({ state: 'delivered', pickedUpAt: '2027-01-12T13:11:00.000Z' });

  const lines = listTripLines(trip, [START, PICKUP, DROPOFF]);

  expect(lines.map(({ points }) => points)).toEqual([
    [START, PICKUP],
    [PICKUP, DROPOFF],
  ]);
});

it('draws one path for a trip that ended before the pickup', () => {
  const trip = buildTrip({ state: 'cancelled', pickedUpAt: null });

  const lines = listTripLines(trip, [START, PICKUP]);

  expect(lines.map(({ points }) => points)).toEqual([[START, PICKUP]]);
});

it.each([
  ['accepted', 'text'],
  ['at_pickup', 'info'],
] as const)('draws the line to the drop-off in state %s in the colour %s', (state, expectedColor) => {
  const lines = listTripLines(buildTrip({ state, driverId: 'camila' }));

  expect(lines.at(-1)).toMatchObject({ id: 'stop-to-stop', color: expectedColor });
});
