import { DEMO_ADMIN, DEMO_DRIVER } from '@fleet/dev/demo/demo-fleet';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { dispatchTrip } from '@fleet/server/features/dispatch/dispatch-service';
import type { Page } from '@playwright/test';
import { captureState } from '../support/capture.ts';
import type { Device } from '../support/devices.ts';
import { takePhoto } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

const LARGE_TEXT = { fontScale: 2 };
const POSITION = { lat: -34.9075, lng: -56.2005 };
const MANAGER_DEVICES: Device[] = ['tablet', 'phone'];
const DRIVER_DEVICES: Device[] = ['phone', 'small-phone'];

async function captureWithText(page: Page, name: string, text: string | RegExp, devices: Device[]): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureState(page, `large-text/${name}`, devices);
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name }).click();
}

test('sign-in', async ({ openApp }) => {
  const page = await openApp(LARGE_TEXT);
  await captureWithText(page, 'sign-in', 'Forgot password?', ['tablet', 'small-phone']);
});

test('offer, trip and proof', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  const page = await openApp({ user: driver, position: POSITION, ...LARGE_TEXT });
  await pressButton(page, 'Start shift');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'driver-waiting', 'CR', DRIVER_DEVICES);

  const trip = await createTrip(backend, admin, { proofRequired: 'both', notes: 'Ring 3B. Keep the box upright.' });
  await dispatchTrip(backend, admin, { tripId: trip.id, driverId: driver.userId });
  await captureWithText(page, 'driver-offer', 'Accept', DRIVER_DEVICES);

  await pressButton(page, 'Accept');
  await captureWithText(page, 'driver-trip', 'Arrived at pickup', DRIVER_DEVICES);

  await pressButton(page, 'Arrived at pickup');
  await pressButton(page, 'Picked up');
  await pressButton(page, 'Arrived at drop-off');
  await pressButton(page, 'Add proof of delivery');
  await captureWithText(page, 'driver-proof', 'Received by', DRIVER_DEVICES);
  await takePhoto(page);
  await pressButton(page, 'Delivered');
  await captureWithText(page, 'driver-proof-validation', 'Signature required', DRIVER_DEVICES);
});

test.describe('with the demo fleet', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('driver tabs', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_DRIVER, position: POSITION, ...LARGE_TEXT });
    await captureWithText(page, 'driver-home', 'Start shift', DRIVER_DEVICES);
    await openTab(page, 'Earnings');
    await captureWithText(page, 'driver-earnings', /\d+ trips/, DRIVER_DEVICES);
    await openTab(page, 'Documents');
    await captureWithText(page, 'driver-documents', "Driver's license", DRIVER_DEVICES);
    await openTab(page, 'Settings');
    await captureWithText(page, 'driver-settings', 'Sign out', DRIVER_DEVICES);
  });

  test('dashboard and trip panels', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, ...LARGE_TEXT });
    await captureWithText(page, 'dashboard', 'Unassigned · 3', MANAGER_DEVICES);

    await pressButton(page, 'New trip');
    await captureWithText(page, 'trip-editor', 'Save and dispatch', MANAGER_DEVICES);

    await pressButton(page, 'Back');
    await page
      .getByRole('button', { name: /^Dispatch (?!all)/ })
      .first()
      .click();
    await captureWithText(page, 'dispatch', /today/, MANAGER_DEVICES);
  });

  test('trip detail', async ({ backend, openApp }) => {
    const { id } = await backend.database
      .selectFrom('trips')
      .select('id')
      .where('state', '=', 'picked_up')
      .executeTakeFirstOrThrow();
    const page = await openApp({ user: DEMO_ADMIN, path: `/dashboard/trips/${id}`, ...LARGE_TEXT });
    await captureWithText(page, 'trip-detail', 'Driven so far', MANAGER_DEVICES);
  });

  test('proof review', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/trips/review', ...LARGE_TEXT });
    await captureWithText(page, 'review', 'Recipient', MANAGER_DEVICES);
  });

  test('tables', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/trips', ...LARGE_TEXT });
    await captureWithText(page, 'trips', /T-\d+/, MANAGER_DEVICES);
    await openTab(page, 'Vehicles');
    await captureWithText(page, 'vehicles', 'Fiat Fiorino', MANAGER_DEVICES);
    await openTab(page, 'Documents');
    await captureWithText(page, 'documents', "Driver's license", MANAGER_DEVICES);
    await openTab(page, 'Reports');
    await captureWithText(page, 'reports', 'Margin', MANAGER_DEVICES);
    await openTab(page, 'Alerts');
    await captureWithText(page, 'alerts', 'Today', MANAGER_DEVICES);
    await openTab(page, 'Settings');
    await captureWithText(page, 'settings', 'Sign out', MANAGER_DEVICES);
  });

  test('drivers', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/drivers', ...LARGE_TEXT });
    await captureWithText(page, 'drivers', 'Camila Rossi', MANAGER_DEVICES);
    await page.getByText('Camila Rossi').click();
    await captureWithText(page, 'driver-profile', 'Earnings, last 7 days', MANAGER_DEVICES);
  });
});
