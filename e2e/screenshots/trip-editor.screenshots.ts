import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import type { Backend } from '../support/backend.ts';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillFields, pressButton } from '../support/form-actions.ts';

test.use({ backendOptions: { hasDemoData: true } });

function getTrip({ database }: Backend, state: 'unassigned' | 'failed') {
  return database.selectFrom('trips').select(['id', 'ref']).where('state', '=', state).executeTakeFirstOrThrow();
}

test('new trip', async ({ openApp }) => {
  const page = await openApp({ user: DEMO_ADMIN, path: '/dashboard/new-trip' });
  await expect(page.getByRole('heading', { name: 'New trip' })).toBeVisible();
  await captureState(page, 'trip-editor/empty', MANAGER_DEVICES);

  await fillFields(page, { Pickup: 'Avenida 18 de Julio 1360' });
  await page.getByRole('button', { name: /^Avenida 18 de Julio 1360/ }).click();
  await fillFields(page, { 'Drop-off': 'brasil 289' });
  await expect(page.getByRole('button', { name: /^Avenida Brasil 2890/ })).toBeVisible();
  await captureState(page, 'trip-editor/suggestions', MANAGER_DEVICES);

  await page.getByRole('button', { name: /^Avenida Brasil 2890/ }).click();
  await fillFields(page, { Customer: 'Farmacia del Centro', Fee: '420.00', 'Driver pay': '250.00' });
  await captureState(page, 'trip-editor/filled', MANAGER_DEVICES);

  await pressButton(page, /^Pickup window:/);
  await captureState(page, 'trip-editor/pickup-window', MANAGER_DEVICES);
  await pressButton(page, 'Set window');
  await pressButton(page, /^Deliver by:/);
  await captureState(page, 'trip-editor/deliver-by', MANAGER_DEVICES);
  await pressButton(page, 'Set deadline');

  await page.context().setOffline(true);
  await fillFields(page, { 'Drop-off': 'Rivera 3500' });
  await expect(page.getByText(/Can't search addresses/)).toBeVisible();
  await captureState(page, 'trip-editor/offline', MANAGER_DEVICES);
});

test('uncertain addresses', async ({ openApp }) => {
  const page = await openApp({ user: DEMO_ADMIN, path: '/dashboard/new-trip' });
  await fillFields(page, { Pickup: 'Zzyzx 12' });
  await expect(page.getByText(/No address found/)).toBeVisible();
  await captureState(page, 'trip-editor/no-results', MANAGER_DEVICES);

  await fillFields(page, { Phone: 'none', Fee: '1.2.3' });
  await pressButton(page, 'Save');
  await captureState(page, 'trip-editor/validation', MANAGER_DEVICES);

  await fillFields(page, { Pickup: 'Avenida Brasil 2891' });
  await pressButton(page, 'Avenida Brasil, Street · Montevideo');
  await captureState(page, 'trip-editor/approximate', MANAGER_DEVICES);

  await pressButton(page, 'Adjust pin');
  await captureState(page, 'trip-editor/placing-pin', MANAGER_DEVICES);
});

test('edit', async ({ backend, openApp }) => {
  const trip = await getTrip(backend, 'unassigned');
  const page = await openApp({ user: DEMO_ADMIN, path: `/dashboard/trips/${trip.id}/edit` });
  await fillFields(page, {
    Customer: 'Cooperativa de Productores Agropecuarios del Sur de Canelones',
    Notes: 'Ring the bell at the side gate and ask for the warehouse supervisor. Two pallets, keep upright.',
  });
  await captureState(page, 'trip-editor/edit-long-text', MANAGER_DEVICES);

  await pressButton(page, 'Delete trip');
  await captureState(page, 'trip-editor/delete', MANAGER_DEVICES);
});

test('edit with large text', async ({ backend, openApp }) => {
  const trip = await getTrip(backend, 'unassigned');
  const page = await openApp({ user: DEMO_ADMIN, path: `/dashboard/trips/${trip.id}/edit`, fontScale: 2 });
  await expect(page.getByRole('button', { name: 'Delete trip' })).toBeVisible();
  await captureState(page, 'large-text/trip-editor-filled', ['tablet', 'phone']);
});

test('try again', async ({ backend, openApp }) => {
  const trip = await getTrip(backend, 'failed');
  const response = Promise.withResolvers();
  const page = await openApp({
    user: DEMO_ADMIN,
    path: `/dashboard/new-trip?retryOf=${trip.id}`,
    beforeLoad: (newPage) =>
      newPage.route(`${backend.apiUrl}/trips/${trip.id}`, (route) => response.promise.then(() => route.abort())),
  });
  await expect(page.getByRole('heading', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'trip-editor/loading', MANAGER_DEVICES);

  response.resolve();
  await expect(page.getByText("Couldn't load this trip")).toBeVisible();
  await captureState(page, 'trip-editor/error', MANAGER_DEVICES);

  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByText(`Follows ${trip.ref}`)).toBeVisible();
  await captureState(page, 'trip-editor/try-again', MANAGER_DEVICES);
});
