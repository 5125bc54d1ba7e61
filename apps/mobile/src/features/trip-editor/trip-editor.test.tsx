import { act, screen } from '@testing-library/react-native';
import { createErrorResponse, createPage, type ApiHandlers } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { buildTrip, TEST_TRIP_ID } from '../../../testing/trip-factories';
import { chooseDate, fillField, pressButton } from '../../../testing/user-actions';
import { EditTripPanel } from './edit-trip-panel';
import { NewTripPanel } from './new-trip-panel';

const RESULT = { lat: -34.9, lng: -56.18, precision: 'address', area: 'Montevideo', isExact: false };
const RESULTS_BY_QUERY = {
  'Colonia 1250': [{ ...RESULT, label: 'Colonia 1250', isExact: true }],
  'brasil 289': [
    {
      ...RESULT,
      label: 'Avenida Brasil 2890',
      lat: -34.91,
      usage: { useCount: 12, customerName: 'Clínica Sur', customerPhone: '099 123 456' },
    },
  ],
  'Brasil 2891': [{ ...RESULT, label: 'Avenida Brasil', precision: 'street' }],
};
const API: ApiHandlers = {
  'GET /geocode': ({ query }) => createPage(RESULTS_BY_QUERY[query.query] ?? []),
  'GET /trips/{id}': buildTrip(),
  'POST /trips': buildTrip(),
  'PUT /trips/{id}': buildTrip(),
  'DELETE /trips/{id}': null,
};

function renderNewTrip(api: ApiHandlers = {}, search = '') {
  const route = 'dashboard/new-trip';
  return renderScreen(<NewTripPanel />, { route, url: `/${route}${search}`, api: { ...API, ...api } });
}

function renderEditTrip(trip = buildTrip()) {
  const api = { ...API, 'GET /trips/{id}': trip };
  return renderScreen(<EditTripPanel />, { route: 'trips/[id]/edit', url: `/trips/${trip.id}/edit`, api });
}

async function chooseStops() {
  await fillField('Pickup', 'Colonia 1250');
  await screen.findByRole('button', { name: 'Adjust pin' });
  await fillField('Drop-off', 'brasil 289');
  await pressButton('Avenida Brasil 2890, Clínica Sur · used 12 times');
}

describe('new trip', () => {
  it('pins a typed address that has one exact match', async () => {
    const { api } = await renderNewTrip();
    await chooseStops();

    await pressButton('Save');

    expect(api.listRequests('POST /trips')[0].body).toMatchObject({ pickupLat: -34.9 });
  });

  it('saves a chosen suggestion with its customer', async () => {
    const { api } = await renderNewTrip();
    await chooseStops();

    await pressButton('Save');

    expect(api.listRequests('POST /trips')[0].body).toMatchObject({
      dropoffAddress: 'Avenida Brasil 2890',
      dropoffLat: -34.91,
      customerName: 'Clínica Sur',
      customerPhone: '099 123 456',
    });
  });

  it('defaults the pickup window to the next hour', async () => {
    const { api } = await renderNewTrip();
    await chooseStops();

    await pressButton('Save');

    expect(api.listRequests('POST /trips')[0].body).toMatchObject({
      windowStart: '2027-01-11T13:00:00.000Z',
      windowEnd: '2027-01-11T14:00:00.000Z',
    });
  });

  it('saves amounts in minor units, and an empty one as 0', async () => {
    const { api } = await renderNewTrip();
    await chooseStops();
    await fillField('Fee', '19.99');

    await pressButton('Save');

    expect(api.listRequests('POST /trips')[0].body).toMatchObject({ feeMinor: 1999, driverPayMinor: 0 });
  });

  it('rejects an address without a pin', async () => {
    await renderNewTrip();
    await fillField('Pickup', 'Nowhere 1');

    await pressButton('Save');

    expect(await screen.findByText('Choose an address from the list, or place a pin')).toBeOnTheScreen();
  });

  it('asks to adjust the pin of an approximate result', async () => {
    await renderNewTrip();
    await fillField('Pickup', 'Brasil 2891');

    await pressButton('Avenida Brasil, Street · Montevideo');

    expect(screen.getByText('The pin is only near this address')).toBeOnTheScreen();
  });

  it('offers a manual pin when the search fails', async () => {
    await renderNewTrip({ 'GET /geocode': () => createErrorResponse(400, 'invalid_request') });

    await fillField('Pickup', 'Colonia');

    expect(await screen.findByText(/Can't search addresses/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Place a pin on the map' })).toBeOnTheScreen();
  });

  it('reuses the trip id when a failed save is retried', async () => {
    const { api } = await renderNewTrip({ 'POST /trips': () => createErrorResponse(503, 'service_unavailable') });
    await chooseStops();
    await pressButton('Save');
    await screen.findByText(/The server is busy/);

    await pressButton('Save');

    const [firstRequest, secondRequest] = api.listRequests('POST /trips');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });

  it('duplicates a trip without linking it', async () => {
    const { api } = await renderNewTrip({}, `?duplicateOf=${TEST_TRIP_ID}`);

    await pressButton('Save');

    const [{ body }] = api.listRequests('POST /trips');
    expect(body).toMatchObject({ customerName: 'Farmacia del Centro', feeMinor: 42_000 });
    expect(body).not.toHaveProperty('previousTripId');
  });
});

describe('existing trip', () => {
  it('keeps the duration of the window when its start moves', async () => {
    await renderEditTrip();
    await pressButton('Pickup window: Today 10:00–11:00');
    await chooseDate('Start time', '15:30');

    await pressButton('Set window');

    expect(screen.getByRole('button', { name: 'Pickup window: Today 15:30–16:30' })).toBeOnTheScreen();
  });

  it('states the deadline that counts as on time', async () => {
    await renderEditTrip(buildTrip({ deliverBy: '2027-01-11T15:30:00.000Z' }));

    expect(await screen.findByText('On time means delivered by 12:30.')).toBeOnTheScreen();
  });

  it('explains an invalid amount', async () => {
    await renderEditTrip();
    await fillField('Fee', '1.234');

    await pressButton('Save');

    expect(await screen.findByText('Enter an amount such as 12.50')).toBeOnTheScreen();
  });

  it('keeps the pin when a unit is added to the address', async () => {
    const { api } = await renderEditTrip();
    await fillField('Drop-off', 'Avenida Brasil 2890, floor 2');

    await pressButton('Save');

    expect(api.listRequests('PUT /trips/{id}')[0].body).toMatchObject({ dropoffLat: buildTrip().dropoffLat });
  });

  it('deletes an unassigned trip after confirmation', async () => {
    const { api } = await renderEditTrip();
    await pressButton('Delete trip');

    await pressButton('Delete');

    expect(api.listRequests('DELETE /trips/{id}')).toHaveLength(1);
  });

  it('offers no deletion for an assigned trip', async () => {
    await renderEditTrip(buildTrip({ state: 'assigned', driverName: 'Camila Rossi' }));

    await screen.findByText('Camila Rossi is told about any change.');
    expect(screen.queryByRole('button', { name: 'Delete trip' })).not.toBeOnTheScreen();
  });

  it('has no form for an ended trip', async () => {
    await renderEditTrip(buildTrip({ state: 'delivered' }));

    expect(await screen.findByRole('heading', { name: 'This trip has ended' })).toBeOnTheScreen();
  });

  it('disables saving while offline', async () => {
    const { platform } = await renderEditTrip();
    const button = await screen.findByRole('button', { name: 'Save' });

    await act(() => platform.setOnline(false));

    expect(button).toBeDisabled();
  });
});
