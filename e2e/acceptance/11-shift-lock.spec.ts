import { getDriver } from '@fleet/server/features/drivers/driver-queries';
import { createDriverOnTrip } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

test('ending the shift during a trip is refused with an explanation', async ({ backend, openApp }) => {
  const { driver } = await createDriverOnTrip(backend, { state: 'picked_up' });
  const page = await openApp({ user: driver });

  await page.getByRole('switch', { name: 'On shift' }).click();

  await expect(page.getByText("You can't end your shift during a trip.")).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page.getByRole('switch', { name: 'On shift' })).toBeChecked();
  const { status } = await getDriver(backend.database, { orgId: driver.orgId, driverId: driver.userId });
  expect(status).toBe('on_trip');
});
