import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../testing/fake-api';
import { buildDeliveredTrip, buildProof } from '../../../testing/proof-factories';
import { renderScreen } from '../../../testing/render-screen';
import { pressButton } from '../../../testing/user-actions';
import { ReviewScreen } from './review-screen';

const TRIPS = [
  buildDeliveredTrip({
    id: 'first',
    ref: 'T-000001',
    hasFlaggedProof: true,
    proofs: [buildProof({ flags: ['mocked_location'] })],
  }),
  buildDeliveredTrip({ id: 'second', ref: 'T-000002' }),
  buildDeliveredTrip({ id: 'third', ref: 'T-000003' }),
];

function renderReview(trips = TRIPS, handlers = {}) {
  const findTrip = ({ path }) => trips.find(({ id }) => path.startsWith(`/trips/${id}`));
  const api = {
    'GET /review-queue': { items: trips, hasMore: false },
    'GET /trips/{id}': findTrip,
    'POST /trips/{id}/review': findTrip,
    ...handlers,
  };
  return renderScreen(<ReviewScreen />, { url: '/trips/review', api });
}

async function markReviewed(ref) {
  await screen.findByRole('heading', { name: ref });
  await pressButton('Mark reviewed');
}

it('shows the first proof with its flag and the size of the queue', async () => {
  await renderReview();

  expect(await screen.findByText('The phone reported a simulated location.')).toBeOnTheScreen();
  expect(screen.getByText('1 of 3 · 1 flagged')).toBeOnTheScreen();
});

it('continues after the reviewed trip, not at a skipped one', async () => {
  await renderReview();
  await screen.findByRole('heading', { name: 'T-000001' });
  await pressButton('Skip');

  await markReviewed('T-000002');

  expect(await screen.findByRole('heading', { name: 'T-000003' })).toBeOnTheScreen();
});

it('stays on the trip when the review fails', async () => {
  await renderReview(TRIPS, { 'POST /trips/{id}/review': () => createErrorResponse(500, 'internal_error') });

  await markReviewed('T-000001');

  expect(await screen.findByText('Something went wrong on the server. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'T-000001' })).toBeOnTheScreen();
});

it('ends after the last trip', async () => {
  await renderReview(TRIPS.slice(0, 1));

  await markReviewed('T-000001');

  expect(await screen.findByText('Every proof is reviewed')).toBeOnTheScreen();
});
