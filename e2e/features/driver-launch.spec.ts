import { createDriverOnTrip } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';

test('the app starts with a stored offer', async ({ backend, openApp }) => {
  const { driver } = await createDriverOnTrip(backend, { state: 'assigned' });
  const page = await openApp({ user: driver });
  await page.getByRole('button', { name: 'Accept' }).waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('a start at the trip screen without a trip opens Home', async ({ backend, openApp }) => {
  const { driver } = await createDriverOnTrip(backend, { state: 'delivered' });
  const page = await openApp({ user: driver });
  await page.getByText('Waiting for a trip').waitFor();

  await page.goto(new URL('/driver/trip', page.url()).href);

  await expect(page.getByText('Waiting for a trip')).toBeVisible();
});
