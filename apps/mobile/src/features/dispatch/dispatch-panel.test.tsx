import type { Candidates, EligibleCandidate } from '@fleet/contract/dispatch';
import { act, screen } from '@testing-library/react-native';
import { createErrorResponse, type ApiHandlers } from '../../../testing/fake-api';
import { receiveMessage, renderDashboard } from '../../../testing/render-dashboard';
import { buildTrip, TEST_TRIP_ID } from '../../../testing/trip-factories';
import { pressButton } from '../../../testing/user-actions';

const CAMILA: EligibleCandidate = {
  driverId: 'camila',
  driverName: 'Camila Rossi',
  distanceKm: 2,
  etaMinutes: 4,
  tripCountToday: 4,
  previousOfferOutcome: null,
  warnings: [],
};
const MATEO: EligibleCandidate = { ...CAMILA, driverId: 'mateo', driverName: 'Mateo Silva', distanceKm: 8 };
const ASSIGNED_TRIP = buildTrip({ state: 'assigned', version: 2, driverId: 'camila', driverName: 'Camila Rossi' });

function renderPanel(candidates: Partial<Candidates>, api: ApiHandlers = {}, records = { trips: [buildTrip()] }) {
  return renderDashboard(records, {
    url: `/dashboard/trips/${TEST_TRIP_ID}/dispatch`,
    api: {
      'GET /trips/{id}/candidates': { eligible: [], ineligible: [], ...candidates },
      'POST /dispatch': ASSIGNED_TRIP,
      ...api,
    },
  });
}

it("shows the best match with today's trip count, ETA and distance", async () => {
  await renderPanel({ eligible: [CAMILA, MATEO] });

  const name = /Camila Rossi.*Best match.*4 trips today.*4 min.*2\.0 km/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('does not offer to reassign a cancelled trip', async () => {
  await renderPanel({}, {}, { trips: [buildTrip({ state: 'cancelled' })] });

  await screen.findByText('This trip has ended');

  expect(screen.queryByText('Reassign')).not.toBeOnTheScreen();
});

it('assigns the tapped driver', async () => {
  const { api } = await renderPanel({ eligible: [CAMILA, MATEO] });

  await pressButton(/Mateo Silva/);

  expect(api.listRequests('POST /dispatch')).toMatchObject([{ body: { tripId: TEST_TRIP_ID, driverId: 'mateo' } }]);
});

it('leaves the choice to the server for Auto', async () => {
  const { api } = await renderPanel({ eligible: [CAMILA] });

  await pressButton('Auto · Camila Rossi');

  expect(api.listRequests('POST /dispatch').map(({ body }) => body)).toEqual([{ tripId: TEST_TRIP_ID }]);
});

it('stays open and says why when the server refuses the driver', async () => {
  await renderPanel({ eligible: [CAMILA] }, { 'POST /dispatch': createErrorResponse(409, 'driver_not_eligible') });

  await pressButton('Auto · Camila Rossi');

  expect(await screen.findByText('That driver is no longer available. Choose another one.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Auto · Camila Rossi' })).toBeEnabled();
});

it('lists a driver with an expired license with the reason, and not as a button', async () => {
  const pablo = { driverId: 'pablo', driverName: 'Pablo Ibarra', licenseExpiresOn: '2027-01-08', fixAt: null };

  await renderPanel({ ineligible: [{ ...pablo, reason: 'license_expired' }] });

  expect(await screen.findByText('License expired on 8 Jan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Pablo Ibarra/ })).not.toBeOnTheScreen();
});

it('warns about an earlier refusal and missing documents', async () => {
  await renderPanel({ eligible: [{ ...CAMILA, previousOfferOutcome: 'declined', warnings: ['license_missing'] }] });

  expect(await screen.findByText('Declined this trip · No license on file')).toBeOnTheScreen();
});

it('disables dispatch while offline', async () => {
  const { platform } = await renderPanel({ eligible: [CAMILA] });
  await screen.findByText('Best match');

  await act(() => platform.setOnline(false));

  expect(screen.getByRole('button', { name: /Best match/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Auto/ })).toBeDisabled();
});

it('stops offering drivers when a colleague dispatches the trip first', async () => {
  const records = { trips: [buildTrip()] };
  const { device } = await renderPanel({ eligible: [MATEO] }, {}, records);
  await screen.findByText('Best match');
  records.trips = [ASSIGNED_TRIP];

  await receiveMessage(device, { type: 'changed', resource: 'trip', ids: [TEST_TRIP_ID] });

  expect(await screen.findByText('Camila Rossi already has this trip')).toBeOnTheScreen();
});

it('asks before reassigning a trip whose driver has the goods', async () => {
  const { api } = await renderPanel({ eligible: [MATEO] }, {}, { trips: [{ ...ASSIGNED_TRIP, state: 'picked_up' }] });

  await pressButton(/Best match/);

  expect(await screen.findByRole('heading', { name: 'Hand over the goods?' })).toBeOnTheScreen();
  expect(api.listRequests('POST /trips/{id}/reassign')).toEqual([]);
});

it('says that a deleted trip no longer exists', async () => {
  await renderPanel({}, { 'GET /trips/{id}': createErrorResponse(404, 'not_found') });

  expect(await screen.findByText('This trip no longer exists')).toBeOnTheScreen();
});

it('lists a driver with a problem before one who is only busy', async () => {
  const busyDriver = { driverId: 'mateo', driverName: 'Mateo Silva', licenseExpiresOn: null, fixAt: null };
  await renderPanel({
    ineligible: [
      { ...busyDriver, reason: 'on_trip' },
      { ...busyDriver, driverId: 'julian', driverName: 'Julián Mora', reason: 'issue' },
    ],
  });

  const [firstReason] = await screen.findAllByText(/On a trip|Has an open issue/);

  expect(firstReason).toHaveTextContent('Has an open issue');
});

it('offers no Auto when no driver is available', async () => {
  await renderPanel({});

  expect(await screen.findByText('No driver is available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Auto/ })).not.toBeOnTheScreen();
});
