import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { createDeliveredTrip } from '../support/delivered-trip.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureRequestStates } from '../support/request-states.ts';

const LONG_NAME = 'Cooperativa de Productores Agropecuarios del Sur de Canelones';
const LONG_ADDRESS = 'Avenida Doctor Luis Alberto de Herrera 12345, torre B, apartamento 1204';

test.describe('with demo data', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('history', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/trips' });
    const deliveredRow = page.getByRole('button', { name: /New proof/ }).first();
    await expect(deliveredRow).toBeVisible();
    await captureState(page, 'trips/filled', MANAGER_DEVICES);

    await deliveredRow.click();
    await expect(page.getByText('Delivery time')).toBeVisible();
    await captureState(page, 'trips/selected', MANAGER_DEVICES);

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('checkbox', { name: 'Proof not reviewed' }).click();
    await page.getByRole('searchbox').fill('zzz');
    await expect(page.getByText('No matches')).toBeVisible();
    await captureState(page, 'trips/no-results', MANAGER_DEVICES);
  });

  test('selected trip with large text', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/trips', fontScale: 2 });
    await page.getByRole('checkbox', { name: 'Proof not reviewed' }).click();
    await page.getByText('New proof').first().click();
    await expect(page.getByText('Delivery time')).toBeVisible();
    await captureState(page, 'large-text/trips-selected', ['tablet', 'phone']);
  });
});

test('review queue', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  await createDeliveredTrip(backend, admin, { driver }, { lat: -34.906, lng: -56.156, source: 'gallery' });
  await createDeliveredTrip(backend, admin, { driver, customerName: LONG_NAME, dropoffAddress: LONG_ADDRESS });
  const page = await openApp({ user: admin, path: '/trips/review' });
  await expect(page.getByText('Flagged proof')).toBeVisible();
  await captureState(page, 'review/flagged', MANAGER_DEVICES);

  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('Taken at the address')).toBeVisible();
  await captureState(page, 'review/long-text', MANAGER_DEVICES);

  await page.context().setOffline(true);
  await captureState(page, 'review/offline', MANAGER_DEVICES);
});

test('offline with long text', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId, { name: LONG_NAME });
  const options = { driver, customerName: LONG_NAME, dropoffAddress: LONG_ADDRESS, feeMinor: 123_456_700 };
  await createDeliveredTrip(backend, admin, options, { source: 'gallery' });
  const page = await openApp({ user: admin, path: '/trips' });
  await expect(page.getByText(LONG_ADDRESS)).toBeVisible();
  await page.context().setOffline(true);
  await captureState(page, 'trips/offline-long-text', MANAGER_DEVICES);
});

test('empty', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend), path: '/trips/review' });
  await expect(page.getByText('Every proof is reviewed')).toBeVisible();
  await captureState(page, 'review/empty', MANAGER_DEVICES);

  await page.getByRole('button', { name: 'Back to trips' }).click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  await captureState(page, 'trips/empty', MANAGER_DEVICES);
});

captureRequestStates({ name: 'trips', role: 'admin', path: '/trips', apiPath: '/trips' });
captureRequestStates({ name: 'review', role: 'admin', path: '/trips/review', apiPath: '/review-queue' });
