import { buildDeliveredTrip, buildTripEvent } from '../../../testing/proof-factories';
import { createFormatter } from '../../format/formatter';
import { listTimelineEntries } from './timeline-entries';

const format = createFormatter({ timeZone: 'America/Montevideo', currency: 'USD', distanceUnit: 'km' }, '2027-01-11');
const START = '2027-01-11T13:00:00Z';

it.each([
  ['Camila Rossi · Auto', [{ type: 'assigned', at: START, isAutoDispatch: true }]],
  [
    'After 14 s',
    [
      { type: 'assigned', at: '2027-01-11T12:00:00Z' },
      { type: 'reassigned', at: START },
      { type: 'accepted', at: '2027-01-11T13:00:14Z' },
    ],
  ],
  ['At the address', [{ type: 'at_pickup', at: START, lat: -34.90572, lng: -56.18617 }]],
  ['11 m from the pickup', [{ type: 'at_pickup', at: START, lat: -34.9058, lng: -56.18617 }]],
  [
    'Waited 4 min',
    [
      { type: 'at_pickup', at: START },
      { type: 'picked_up', at: '2027-01-11T13:04:00Z' },
    ],
  ],
  [
    '22 m from the drop-off',
    [
      { type: 'picked_up', at: START },
      { type: 'at_dropoff', at: START, lat: -34.9135, lng: -56.1512 },
    ],
  ],
  ['Received by Ana Méndez', [{ type: 'delivered', at: START }]],
  ['Wrong address · Elena Duarte', [{ type: 'cancelled', at: START, note: 'Wrong address' }]],
])('describes the last event as "%s"', (expectedDetail, events) => {
  const trip = buildDeliveredTrip({ events: events.map(buildTripEvent) });

  expect(listTimelineEntries(trip, format).at(-1).detail).toBe(expectedDetail);
});
