import type { DispatchPlan } from '@fleet/contract/dispatch-plans';
import { screen } from '@testing-library/react-native';
import { createPage } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { buildTrip } from '../../../testing/trip-factories';
import { pressButton } from '../../../testing/user-actions';
import { DispatchAllPanel } from './dispatch-all-panel';

const PAIR = { customerName: 'Farmacia del Centro', pickupLat: -34.9, pickupLng: -56.18, distanceKm: 2 };
const PLAN: DispatchPlan = {
  assignments: [
    { ...PAIR, tripId: 'first', tripRef: 'T-1', driverId: 'camila', driverName: 'Camila Rossi', oneByOneDistanceKm: 1 },
    { ...PAIR, tripId: 'second', tripRef: 'T-2', driverId: 'mateo', driverName: 'Mateo Silva', oneByOneDistanceKm: 5 },
  ],
  unassignedTripIds: [],
};

function renderPanel(plan: DispatchPlan, batchResult: object = { dispatchedTripIds: [], failures: [] }) {
  return renderScreen(<DispatchAllPanel />, {
    api: { 'POST /dispatch/plan': plan, 'POST /dispatch/batch': batchResult },
  });
}

it('shows the distance saved against dispatching one by one', async () => {
  await renderPanel(PLAN);

  expect(await screen.findByLabelText('Saved vs one by one: 2.0 km')).toBeOnTheScreen();
});

it('shows the distance saved on a phone', async () => {
  await renderScreen(<DispatchAllPanel />, { windowSize: 'phone', api: { 'POST /dispatch/plan': PLAN } });

  expect(await screen.findByText('Saves 2.0 km')).toBeOnTheScreen();
});

it("shows a planned trip's pickup window", async () => {
  const api = { 'POST /dispatch/plan': PLAN, 'GET /trips': createPage([buildTrip({ id: 'first' })]) };

  await renderScreen(<DispatchAllPanel />, { api });

  expect(await screen.findByText('Pick up 10:00–11:00')).toBeOnTheScreen();
});

it.each(['tablet', 'tablet-portrait', 'phone'] as const)(
  'warns about a trip without a driver on a %s',
  async (windowSize) => {
    const plan = { ...PLAN, unassignedTripIds: ['third'] };

    await renderScreen(<DispatchAllPanel />, { windowSize, api: { 'POST /dispatch/plan': plan } });

    expect(await screen.findByText('No free driver for 1 more trip')).toBeOnTheScreen();
  },
);

it('leaves a removed pair out of the dispatch', async () => {
  const { api } = await renderPanel(PLAN);

  await pressButton('Remove T-1');
  await pressButton('Dispatch 1 trip');

  const [request] = api.listRequests('POST /dispatch/batch');
  expect(request.body).toEqual({ assignments: [{ tripId: 'second', driverId: 'mateo' }] });
});

it('reports a pair that became invalid', async () => {
  const failures = [{ tripId: 'second', driverId: 'mateo', errorCode: 'driver_not_eligible' }];
  await renderPanel(PLAN, { dispatchedTripIds: ['first'], failures });

  await pressButton('Dispatch 2 trips');

  expect(await screen.findByText('1 of 2 trips dispatched')).toBeOnTheScreen();
  expect(screen.getByText('Mateo Silva is no longer available')).toBeOnTheScreen();
});

it('says how many trips wait when no driver is available', async () => {
  await renderPanel({ assignments: [], unassignedTripIds: ['first', 'second'] });

  expect(await screen.findByText('2 trips are waiting for a driver to become free.')).toBeOnTheScreen();
});
