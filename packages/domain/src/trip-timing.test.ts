import { expect, it } from 'vitest';
import { getTripTiming, type TimedTrip } from './trip-timing.ts';

const NOW = '2027-01-11T10:00:00Z';

/** At 30 km/h, each kilometre takes 2 minutes. */
function getPoint(northKm: number) {
  return { lat: northKm / 111.19508, lng: 0 };
}

/** The drop-off is 10 minutes from the pickup. */
function buildTrip(overrides: Partial<TimedTrip>): TimedTrip {
  const stops = { pickupLat: 0, pickupLng: 0, dropoffLat: getPoint(5).lat, dropoffLng: 0 };
  return {
    ...stops,
    state: 'accepted',
    windowStart: NOW,
    windowEnd: '2027-01-11T10:20:00Z',
    deliverBy: null,
    ...overrides,
  };
}

it('is on schedule when the driver reaches the pickup before the window ends', () => {
  expect(getTripTiming(buildTrip({}), getPoint(9), NOW).punctuality).toBe('on_schedule');
});

it('is at risk when the driver reaches the pickup after the window ends', () => {
  expect(getTripTiming(buildTrip({}), getPoint(11), NOW).punctuality).toBe('at_risk');
});

it('is late once the window has ended without a pickup', () => {
  const trip = buildTrip({ state: 'at_pickup' });

  expect(getTripTiming(trip, getPoint(0), '2027-01-11T10:21:00Z')).toMatchObject({
    punctuality: 'late',
    deadline: trip.windowEnd,
  });
});

it('has no deadline after the pickup unless deliverBy is set', () => {
  const timing = getTripTiming(buildTrip({ state: 'picked_up' }), getPoint(0), '2027-01-11T11:00:00Z');

  expect(timing).toMatchObject({ punctuality: 'on_schedule', deadline: null });
});

it('is at risk before the pickup when both legs together miss deliverBy', () => {
  const trip = buildTrip({ deliverBy: '2027-01-11T10:15:00Z' });

  expect(getTripTiming(trip, getPoint(3), NOW)).toMatchObject({ punctuality: 'at_risk', deadline: trip.deliverBy });
});

it('counts the wait for the window to open against deliverBy', () => {
  const trip = buildTrip({ windowStart: '2027-01-11T10:10:00Z', deliverBy: '2027-01-11T10:15:00Z' });

  expect(getTripTiming(trip, getPoint(0), NOW).punctuality).toBe('at_risk');
});

it.each([
  ['2027-01-11T10:04:00Z', 'on_schedule'],
  ['2027-01-11T10:06:00Z', 'at_risk'],
])('without a driver at %s, a window that ends at 10:20 is %s', (now, expectedPunctuality) => {
  expect(getTripTiming(buildTrip({ state: 'unassigned' }), null, now).punctuality).toBe(expectedPunctuality);
});

it('estimates the arrival at the drop-off after the pickup', () => {
  const { arrivalAt } = getTripTiming(buildTrip({ state: 'picked_up' }), getPoint(2), NOW);

  expect(arrivalAt?.getTime()).toBeCloseTo(Date.parse('2027-01-11T10:06:00Z'), -2);
});
