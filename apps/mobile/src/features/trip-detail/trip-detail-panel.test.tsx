import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createErrorResponse, createPage } from '../../../testing/fake-api';
import { buildDeliveredTrip, buildProof } from '../../../testing/proof-factories';
import { renderScreen } from '../../../testing/render-screen';
import { buildTrip, TEST_TRIP_ID } from '../../../testing/trip-factories';
import { fillField, pressButton } from '../../../testing/user-actions';
import { TripDetailPanel } from './trip-detail-panel';

const PICKED_UP_TRIP = buildTrip({ state: 'picked_up', driverId: 'driver-id', driverName: 'Camila Rossi' });

function renderPanel(trip, { api, ...options } = {}) {
  return renderScreen(<TripDetailPanel />, {
    url: `/dashboard/trips/${TEST_TRIP_ID}`,
    route: 'dashboard/trips/[id]/index',
    api: {
      'GET /trips/{id}': trip,
      'GET /trips/{id}/path': { points: [], distanceKm: 0 },
      'GET /drivers': createPage([]),
      ...api,
    },
    ...options,
  });
}

async function chooseAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

it.each([
  ['Delivered on time', null],
  ['Delivered 10 min late', '2027-01-11T13:30:00.000Z'],
])('shows "%s"', async (expectedText, deliverBy) => {
  await renderPanel(buildDeliveredTrip({ deliverBy }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says how late the pickup is', async () => {
  await renderPanel(buildTrip(), { now: '2027-01-11T14:12:00Z' });

  expect(await screen.findByText('Pickup is 12 min late')).toBeOnTheScreen();
});

it('opens a photo full screen', async () => {
  await renderPanel(buildDeliveredTrip());

  await pressButton('View photo');

  expect(screen.getByText('Received by Ana Méndez · 10:40')).toBeOnTheScreen();
});

it('keeps a photo open when the window becomes narrow', async () => {
  await renderPanel(buildDeliveredTrip());
  await pressButton('View photo');

  await act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } }));

  expect(screen.getByText('Received by Ana Méndez · 10:40')).toBeOnTheScreen();
});

it('names the proof that an unfinished trip requires', async () => {
  await renderPanel(buildTrip({ proofRequired: 'both' }));

  expect(await screen.findByText('Photo and signature required')).toBeOnTheScreen();
});

it('explains a flagged proof', async () => {
  const proof = buildProof({ flags: ['far_from_dropoff', 'from_gallery'], lat: -34.9033, lng: -56.1512 });

  await renderPanel(buildDeliveredTrip({ hasFlaggedProof: true, proofs: [proof] }));

  expect(await screen.findByText('Taken 1.1 km from the drop-off. The photo came from the gallery.')).toBeOnTheScreen();
});

it('marks the proofs on screen as reviewed', async () => {
  const reviewedTrip = buildDeliveredTrip({ version: 2, hasUnreviewedProof: false });
  const { api } = await renderPanel(buildDeliveredTrip(), { api: { 'POST /trips/{id}/review': reviewedTrip } });

  await pressButton('Mark reviewed');

  expect(await screen.findByText('Proof of delivery · Reviewed')).toBeOnTheScreen();
  expect(api.listRequests('POST /trips/{id}/review')).toMatchObject([{ body: { proofIds: ['photo-id'] } }]);
});

it('shares the receipt', async () => {
  const { device } = await renderPanel(buildDeliveredTrip());

  await pressButton('Receipt');

  expect(device.sharedDownloads).toMatchObject([{ fileName: 'receipt-T-000415.pdf' }]);
});

it('shares the tracking link', async () => {
  const api = {
    'POST /trips/{id}/tracking-link': { ...PICKED_UP_TRIP, trackingUrl: 'https://fleet.example/track/abc' },
  };
  const { device } = await renderPanel(PICKED_UP_TRIP, { api });

  await pressButton('Share link');

  expect(device.sharedTexts).toEqual(['Follow your delivery from North Haul: https://fleet.example/track/abc']);
});

it('warns that the driver has the goods before cancelling', async () => {
  await renderPanel(PICKED_UP_TRIP);

  await chooseAction('Cancel trip');

  expect(await screen.findByText('Camila Rossi has the goods')).toBeOnTheScreen();
});

it('cancels with a reason', async () => {
  const { api } = await renderPanel(buildTrip(), {
    api: { 'POST /trips/{id}/events': buildTrip({ state: 'cancelled' }) },
  });
  await chooseAction('Cancel trip');
  await fillField('Reason (optional)', 'Ordered twice');

  await pressButton('Cancel trip');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(api.listRequests('POST /trips/{id}/events')).toMatchObject([
    { body: { type: 'cancelled', note: 'Ordered twice' } },
  ]);
});

it('requires a reason for an issue', async () => {
  await renderPanel(PICKED_UP_TRIP);
  await chooseAction('Flag issue');
  await fillField('Reason', ' ');

  await pressButton('Flag issue');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
});

it.each([
  ['Try again', 'retryOf'],
  ['Duplicate', 'duplicateOf'],
])('opens the editor for %s', async (name, parameterName) => {
  const { getPathnameWithParams } = await renderPanel(buildTrip({ state: 'failed' }));

  await pressButton(name);

  expect(getPathnameWithParams()).toBe(`/dashboard/new-trip?${parameterName}=${TEST_TRIP_ID}`);
});

it('disables the actions offline', async () => {
  const { platform } = await renderPanel(buildTrip());
  const dispatchButton = await screen.findByRole('button', { name: 'Dispatch' });

  await act(() => platform.setOnline(false));

  expect(dispatchButton).toBeDisabled();
});

it('says that a deleted trip no longer exists', async () => {
  await renderPanel(() => createErrorResponse(404, 'not_found'));

  expect(await screen.findByText('This trip no longer exists')).toBeOnTheScreen();
});
