import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildDriver } from '../../../testing/driver-factories';
import { createErrorResponse, createPage } from '../../../testing/fake-api';
import { buildDeliveredTrip } from '../../../testing/proof-factories';
import { renderScreen } from '../../../testing/render-screen';
import { fillField, pressButton } from '../../../testing/user-actions';
import { TripsScreen } from './trips-screen';

const TRIP = buildDeliveredTrip();
const DRIVER = buildDriver({ name: 'Mateo Silva' });

function renderTrips(tripsResponse = createPage([TRIP])) {
  const api = {
    'GET /trips': tripsResponse,
    'GET /trips/{id}': TRIP,
    'GET /trips/{id}/path': { points: [], distanceKm: 4.1 },
    'GET /drivers': createPage([DRIVER]),
  };
  return renderScreen(<TripsScreen />, { url: '/trips', api });
}

function expectLastQuery(api, expectedQuery) {
  return waitFor(() => expect(api.listRequests('GET /trips').at(-1).query).toEqual(expectedQuery));
}

it('opens a trip beside the list', async () => {
  await renderTrips();

  await pressButton(/T-000415/);

  expect(await screen.findByRole('heading', { name: 'T-000415' })).toBeOnTheScreen();
});

it('searches on the server', async () => {
  const { api } = await renderTrips();

  await fillField('Search trips', ' farmacia ');

  await expectLastQuery(api, { search: 'farmacia' });
});

it.each([
  [/^Status:/, 'Failed', { states: 'failed' }],
  [/^Driver:/, 'Mateo Silva', { driverId: DRIVER.id }],
  [/^Date:/, 'Last 7 days', { startDate: '2027-01-05', endDate: '2027-01-11' }],
])('filters with the chip %s', async (chipName, optionName, expectedQuery) => {
  const { api } = await renderTrips();

  await pressButton(chipName);
  await pressButton(optionName);

  await expectLastQuery(api, expectedQuery);
});

it('filters by unreviewed proof', async () => {
  const { api } = await renderTrips();

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Proof not reviewed' }));

  await expectLastQuery(api, { hasUnreviewedProof: 'true' });
});

it('returns to every trip from a search without matches', async () => {
  await renderTrips(({ query }) => createPage(query.search ? [] : [TRIP]));
  await fillField('Search trips', 'zzz');

  await pressButton('Show all');

  expect(await screen.findByText('Farmacia del Centro')).toBeOnTheScreen();
});

it('shows the empty state without any trip', async () => {
  await renderTrips(createPage([]));

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

it('offers a retry when the list fails', async () => {
  await renderTrips(() => createErrorResponse(400, 'invalid_request'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
