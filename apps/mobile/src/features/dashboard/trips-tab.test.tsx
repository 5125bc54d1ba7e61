import { fireEvent, screen } from '@testing-library/react-native';
import { buildDriver, TEST_DRIVER_ID } from '../../../testing/driver-factories';
import { createErrorResponse, createPage } from '../../../testing/fake-api';
import { advanceTime, receiveMessage, renderDashboard } from '../../../testing/render-dashboard';
import { buildTrip } from '../../../testing/trip-factories';
import { pressButton } from '../../../testing/user-actions';

const ASSIGNED_TO_CAMILA = { driverId: TEST_DRIVER_ID, driverName: 'Camila Rossi' };

function listCustomerNames(): unknown[] {
  return screen.getAllByText(/^Customer /).map((text) => text.children.join(''));
}

async function addUrgentTripDuringTouch(): Promise<void> {
  const records = { trips: [buildTrip({ customerName: 'Customer first' })] };
  const { device } = await renderDashboard(records);
  await fireEvent(await screen.findByText('Customer first'), 'touchStart');
  records.trips.push(buildTrip({ id: 'urgent', customerName: 'Customer urgent', windowEnd: '2027-01-11T13:05:00Z' }));
  await receiveMessage(device, { type: 'changed', resource: 'trip', ids: ['urgent'] });
  await advanceTime(3000);
}

it.each([
  ['2027-01-11T12:54:00Z', '6 min late'],
  ['2027-01-11T13:12:00Z', 'Pick up in 12 min'],
  ['2027-01-11T14:00:00Z', 'Pick up 09:30–11:00'],
])('labels an unassigned trip whose window ends at %s "%s"', async (windowEnd, expectedLabel) => {
  await renderDashboard({ trips: [buildTrip({ windowStart: '2027-01-11T12:30:00Z', windowEnd })] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('sorts a trip whose driver cannot make its deadline before one that is due earlier', async () => {
  const drivers = [buildDriver({ id: 'near' }), buildDriver({ id: 'far', lat: -34.6 })];
  const trip = { state: 'accepted', driverName: 'Camila Rossi' } as const;
  const trips = [
    buildTrip({ ...trip, id: 'a', customerName: 'Customer near', driverId: 'near', windowEnd: '2027-01-11T13:10:00Z' }),
    buildTrip({ ...trip, id: 'b', customerName: 'Customer far', driverId: 'far', windowEnd: '2027-01-11T13:30:00Z' }),
  ];

  await renderDashboard({ drivers, trips });

  expect(await screen.findByRole('button', { name: /Customer far.*At risk/ })).toBeOnTheScreen();
  expect(listCustomerNames()).toEqual(['Customer far', 'Customer near']);
});

it('counts down the time left to accept an offer', async () => {
  const trip = buildTrip({ ...ASSIGNED_TO_CAMILA, state: 'assigned', offerExpiresAt: '2027-01-11T13:02:38Z' });

  await renderDashboard({ trips: [trip] });

  expect(await screen.findByText('2:38 to accept')).toBeOnTheScreen();
});

it('opens a delivered trip that has a new proof', async () => {
  const delivery = { state: 'delivered', endedAt: '2027-01-11T12:40:00Z', hasUnreviewedProof: true } as const;
  const trip = buildTrip({ ...ASSIGNED_TO_CAMILA, ...delivery });
  const { getPathname } = await renderDashboard({ trips: [trip] });

  await pressButton(/Farmacia del Centro.*New proof/);

  expect(getPathname()).toBe(`/dashboard/trips/${trip.id}`);
});

it('mounts only a few rows of 500 open trips, even when the section is expanded', async () => {
  const trips = Array.from({ length: 500 }, (_, index) =>
    buildTrip({ id: `${index}`, customerName: `Customer ${index}` }),
  );
  await renderDashboard({ trips });

  await pressButton('Show 495 more');

  expect(listCustomerNames().length).toBeGreaterThan(5);
  expect(listCustomerNames().length).toBeLessThan(40);
});

it('does not reorder the rows during a touch', async () => {
  await addUrgentTripDuringTouch();

  expect(listCustomerNames()).toEqual(['Customer first']);
});

it('shows a new trip once the touch ends', async () => {
  await addUrgentTripDuringTouch();

  await fireEvent(screen.getByText('Customer first'), 'touchEnd');

  expect(listCustomerNames()).toContain('Customer urgent');
});

it('prompts the admin of a new organisation to add a vehicle and invite a driver', async () => {
  await renderDashboard({});

  expect(await screen.findByRole('button', { name: /Add a vehicle/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Invite a driver/ })).toBeOnTheScreen();
});

it('adds the first vehicle without leaving the Dashboard', async () => {
  await renderDashboard({});

  await pressButton(/Add a vehicle/);

  expect(screen.getByRole('heading', { name: 'Add a vehicle' })).toBeOnTheScreen();
  expect(screen.getByText('Set up your fleet')).toBeOnTheScreen();
});

it('keeps the setup steps until the first trip exists', async () => {
  await renderDashboard({ drivers: [buildDriver()] }, { api: { 'GET /vehicles': createPage([{ id: 'vehicle' }]) } });

  expect(await screen.findByText('2 of 3 steps done.')).toBeOnTheScreen();
});

it('shows a manager no admin-only prompt', async () => {
  await renderDashboard({}, { role: 'manager' });

  expect(await screen.findByText('No trips')).toBeOnTheScreen();
  expect(screen.queryByText(/Invite/)).not.toBeOnTheScreen();
});

it('names the cause when the trips cannot be loaded', async () => {
  await renderDashboard({}, { api: { 'GET /trips': createErrorResponse(503, 'service_unavailable') } });

  await advanceTime(5000);

  expect(screen.getByText('The server is busy. Try again in a moment.')).toBeOnTheScreen();
});

it.each([
  ['below the open trips', [buildTrip()]],
  ['when no trip is open', []],
])('says that the recent trips could not be loaded %s', async (_description, openTrips) => {
  const listTrips = ({ query }) =>
    query.scope === 'recent' ? createErrorResponse(503, 'service_unavailable') : createPage(openTrips);
  await renderDashboard({}, { api: { 'GET /trips': listTrips } });

  await advanceTime(5000);

  expect(screen.getByText("Couldn't load the recent trips")).toBeOnTheScreen();
});

it('keeps the column of an empty section on a tablet in portrait', async () => {
  await renderDashboard({ trips: [buildTrip()] }, { windowSize: 'tablet-portrait' });

  expect(await screen.findByText('Trips appear here once they are dispatched.')).toBeOnTheScreen();
});
