import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { OFFER_TIMEOUT_MS } from '@fleet/domain/trip-state';
import { expect, test } from '../support/fixtures.ts';

test('an offer that is ignored for 3 minutes returns the trip and raises an alert', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  await createDriver(backend, admin.orgId, { isOnShift: true, position: { lat: -34.9, lng: -56.17 } });
  const trip = await createTrip(backend, admin);
  const page = await openApp({ user: admin });
  await page.getByRole('button', { name: `Dispatch ${trip.ref}` }).click();
  await page.getByRole('button', { name: 'Auto · Camila Rossi' }).click();
  await expect(page.getByText('Active · 1')).toBeVisible();

  await backend.clock.advance(OFFER_TIMEOUT_MS);

  await expect(page.getByText('Unassigned · 1')).toBeVisible();
  await page.getByRole('tablist', { name: 'Dashboard lists' }).getByRole('tab', { name: 'Alerts' }).click();
  await expect(page.getByRole('button', { name: new RegExp(`Camila Rossi.*${trip.ref}`) }).first()).toBeVisible();
  const alerts = await backend.database.selectFrom('alerts').select(['kind', 'refId']).execute();
  expect(alerts).toEqual([{ kind: 'driver_issue', refId: trip.id }]);
});
