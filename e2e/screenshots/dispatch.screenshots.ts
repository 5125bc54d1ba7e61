import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { endShift } from '@fleet/server/features/shifts/shift-service';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureRequestStates } from '../support/request-states.ts';

const ON_SHIFT = { isOnShift: true, position: { lat: -34.89, lng: -56.17 } };
const LONG_NAME = 'Maximiliano Alejandro Fernández de la Fuente y Etchegoyen Jr';

test.describe('with demo data', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('ranking', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN });
    await page
      .getByRole('button', { name: /^Dispatch T-/ })
      .first()
      .click();
    await expect(page.getByText('Best match')).toBeVisible();
    await captureState(page, 'dispatch/filled', MANAGER_DEVICES);

    await page.context().setOffline(true);
    await captureState(page, 'dispatch/offline', MANAGER_DEVICES);
  });

  test('plan', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/dashboard/dispatch-all' });
    await expect(page.getByText('Earliest deadline first')).toBeVisible();
    await captureState(page, 'dispatch-all/filled', MANAGER_DEVICES);
  });

  test('plan with large text', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/dashboard/dispatch-all', fontScale: 2 });
    await expect(page.getByText('Earliest deadline first')).toBeVisible();
    await captureState(page, 'large-text/dispatch-all', MANAGER_DEVICES);
  });

  // A second organisation, whose map opens on the city that the demo gazetteer finds.
  captureRequestStates({
    name: 'dispatch-all',
    role: 'admin',
    path: '/dashboard/dispatch-all',
    apiPath: '/dispatch/plan',
  });
});

test('no driver', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  await createTrip(backend, admin);
  const page = await openApp({ user: admin });

  await page.getByRole('button', { name: 'Dispatch T-000001' }).click();
  await expect(page.getByText('No driver is available')).toBeVisible();
  await captureState(page, 'dispatch/empty', MANAGER_DEVICES);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Dispatch all' }).click();
  await expect(page.getByText('1 trip is waiting')).toBeVisible();
  await captureState(page, 'dispatch-all/empty', MANAGER_DEVICES);
});

test('reassign with long text', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId, ON_SHIFT);
  await createDriver(backend, admin.orgId, {
    name: LONG_NAME,
    isOnShift: true,
    position: { lat: -34.88, lng: -56.15 },
  });
  const trip = await createTrip(backend, admin, { driver, state: 'picked_up' });

  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}/dispatch` });
  await expect(page.getByText('Best match')).toBeVisible();
  await captureState(page, 'dispatch/reassign-long-text', MANAGER_DEVICES);
});

test('loading and error', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const trip = await createTrip(backend, admin);
  const failure = Promise.withResolvers<undefined>();
  const page = await openApp({
    user: admin,
    path: `/dashboard/trips/${trip.id}/dispatch`,
    beforeLoad: (page) => page.route('**/candidates', (route) => failure.promise.then(() => route.abort())),
  });

  await expect(page.getByRole('button', { name: 'Auto' })).toBeVisible();
  await captureState(page, 'dispatch/loading', MANAGER_DEVICES);

  failure.resolve(undefined);
  await expect(page.getByText("Couldn't rank the drivers")).toBeVisible();
  await captureState(page, 'dispatch/error', MANAGER_DEVICES);
});

test('ended trip', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const trip = await createTrip(backend, admin, { state: 'cancelled' });

  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}/dispatch` });
  await expect(page.getByText('This trip has ended')).toBeVisible();
  await captureState(page, 'dispatch/ended', MANAGER_DEVICES);
});

test('removed and refused pairs', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId, ON_SHIFT);
  await createDriver(backend, admin.orgId, { name: LONG_NAME, isOnShift: true, position: { lat: -34.91, lng: -56.2 } });
  await createTrip(backend, admin, { pickupLat: -34.885, pickupLng: -56.16, customerName: 'Librería Puerto' });
  await createTrip(backend, admin);
  await createTrip(backend, admin);
  const page = await openApp({ user: admin, path: '/dashboard/dispatch-all' });

  await page.getByRole('button', { name: 'Remove T-000002' }).click();
  await captureState(page, 'dispatch-all/removed', MANAGER_DEVICES);

  await page.getByRole('button', { name: 'Restore T-000002' }).click();
  await endShift(backend, driver);
  await page.getByRole('button', { name: 'Dispatch 2 trips' }).click();
  await expect(page.getByText('Not dispatched')).toBeVisible();
  await captureState(page, 'dispatch-all/refused', MANAGER_DEVICES);
});
