import { randomUUID } from 'node:crypto';
import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import { createAvailableDriver, createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { createDeliveredTrip } from '../support/delivered-trip.ts';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureRequestStates } from '../support/request-states.ts';

const LONG_NAME = 'Maximiliano Alejandro Fernández de la Fuente y Etchegoyen Jr';
const UNKNOWN_TRIP_ID = randomUUID();

test.describe('with demo data', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  async function getTripPath(backend, state) {
    const { id } = await backend.database
      .selectFrom('trips')
      .select('id')
      .where('state', '=', state)
      .where('hasFlaggedProof', '=', false)
      .orderBy('proofRequired', 'desc')
      .orderBy('createdAt', 'desc')
      .executeTakeFirstOrThrow();
    return `/dashboard/trips/${id}`;
  }

  test('delivered', async ({ backend, openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: await getTripPath(backend, 'delivered') });
    await page.getByRole('slider').fill('480000');
    await captureState(page, 'trip-detail/delivered', MANAGER_DEVICES);

    await page.getByRole('button', { name: 'View signature' }).click();
    await captureState(page, 'trip-detail/viewer', MANAGER_DEVICES);
  });

  test('in progress', async ({ backend, openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: await getTripPath(backend, 'picked_up') });
    await expect(page.getByText('Driven so far')).toBeVisible();
    await captureState(page, 'trip-detail/in-progress', MANAGER_DEVICES);

    await page.getByRole('button', { name: 'More actions' }).click();
    await captureState(page, 'trip-detail/actions', MANAGER_DEVICES);

    await page.getByRole('button', { name: 'Cancel trip' }).click();
    await expect(page.getByText(/has the goods/)).toBeVisible();
    await captureState(page, 'trip-detail/cancel', MANAGER_DEVICES);
  });

  // A second organisation, whose map opens on the city that the demo gazetteer finds.
  test('deleted', async ({ backend, openApp }) => {
    const page = await openApp({ user: await createAdmin(backend), path: `/dashboard/trips/${UNKNOWN_TRIP_ID}` });
    await expect(page.getByText('This trip no longer exists')).toBeVisible();
    await captureState(page, 'trip-detail/deleted', MANAGER_DEVICES);
  });

  captureRequestStates({
    name: 'trip-detail',
    role: 'admin',
    path: `/dashboard/trips/${UNKNOWN_TRIP_ID}`,
    apiPath: `/trips/${UNKNOWN_TRIP_ID}`,
  });
});

test('late and offline', async ({ backend, openApp }) => {
  const { admin, trip } = await createFleetWithTrip(backend, {
    windowEnd: '2027-01-12T13:10:00Z',
    notes: 'Ring 3B twice.',
  });
  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}` });
  await expect(page.getByText(/^Pickup is .* late/)).toBeVisible();
  await captureState(page, 'trip-detail/late', MANAGER_DEVICES);

  await page.context().setOffline(true);
  await captureState(page, 'trip-detail/offline', MANAGER_DEVICES);
});

test('issue without a reason', async ({ backend, openApp }) => {
  const { admin, trip } = await createFleetWithTrip(backend, { state: 'assigned' });
  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}` });
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Flag issue' }).click();
  await page.getByLabel('Reason').fill(' ');
  await page.getByRole('button', { name: 'Flag issue' }).click();
  await captureState(page, 'trip-detail/validation', MANAGER_DEVICES);
});

test('failed', async ({ backend, openApp }) => {
  const { admin, trip } = await createFleetWithTrip(backend, { state: 'failed' });
  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}` });
  await expect(page.getByText('Not delivered')).toBeVisible();
  await captureState(page, 'trip-detail/failed', MANAGER_DEVICES);
});

test('flagged with long text', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createAvailableDriver(backend, admin.orgId, { name: LONG_NAME });
  const texts = { customerName: LONG_NAME, dropoffAddress: `Avenida ${LONG_NAME} 12345, apartamento 1204` };
  const options = { driver, ...texts, windowEnd: '2027-01-12T12:00:00Z', feeMinor: 123_456_700 };
  const trip = await createDeliveredTrip(backend, admin, options, { lat: -34.9, source: 'gallery' });
  const page = await openApp({ user: admin, path: `/dashboard/trips/${trip.id}` });
  await expect(page.getByText('Flagged proof')).toBeVisible();
  await captureState(page, 'trip-detail/flagged-long-text', MANAGER_DEVICES);
});
