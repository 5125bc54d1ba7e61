import { createDriverOnTrip } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

test('Delivered scrolls to a missing signature that is out of view', async ({ backend, openApp }) => {
  const { driver } = await createDriverOnTrip(backend, { state: 'at_dropoff', proofRequired: 'signature' });
  const page = await openApp({ user: driver, device: 'phone-landscape' });
  await pressButton(page, 'Continue trip');
  await pressButton(page, 'Add proof of delivery');

  await pressButton(page, 'Delivered');

  await expect(page.getByText('Signature required')).toBeInViewport();
});
