import { buildTrip } from '../../../testing/trip-factories';
import { getGoodsStop } from './initial-values';

const PICKED_UP_AT = '2027-01-11T13:10:00.000Z';
const ROADSIDE = { lat: -34.91, lng: -56.17 };

it('is the pickup when the goods never left it', () => {
  const trip = buildTrip({ state: 'failed' });

  expect(getGoodsStop(trip, [ROADSIDE]).address).toBe(trip.pickupAddress);
});

it('is the end of the path after a cancellation on the way', () => {
  const trip = buildTrip({ state: 'cancelled', pickedUpAt: PICKED_UP_AT });

  expect(getGoodsStop(trip, [ROADSIDE])).toMatchObject({
    address: 'Where T-000415 stopped',
    pin: { coordinates: ROADSIDE },
  });
});

it('is the drop-off when the driver failed the trip there', () => {
  const { dropoffLat: lat, dropoffLng: lng, dropoffAddress } = buildTrip();
  const trip = buildTrip({ state: 'failed', pickedUpAt: PICKED_UP_AT, events: [{ type: 'failed', lat, lng }] });

  expect(getGoodsStop(trip, [ROADSIDE]).address).toBe(dropoffAddress);
});
