import { getTrip } from '@fleet/server/features/trips/trip-queries';
import { createDriverOnTrip, drawSignature, takePhoto } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

test('a trip that needs both proofs is delivered only once it has the signature', async ({ backend, openApp }) => {
  const { driver, trip } = await createDriverOnTrip(backend, { state: 'assigned', proofRequired: 'both' });
  const getState = async () => (await getTrip(backend.database, trip)).state;
  const page = await openApp({ user: driver });
  await pressButton(page, 'Accept');
  await pressButton(page, 'Arrived at pickup');
  await pressButton(page, 'Picked up');
  await pressButton(page, 'Arrived at drop-off');
  await pressButton(page, 'Add proof of delivery');
  await takePhoto(page);

  await pressButton(page, 'Delivered');

  await expect(page.getByText('Signature required')).toBeVisible();
  await expect.poll(getState).toBe('at_dropoff');

  await drawSignature(page);
  await pressButton(page, 'Delivered');

  await expect.poll(getState).toBe('delivered');
  await expect(page.getByRole('heading', { name: 'Waiting for a trip' })).toBeVisible();
});
