import { DEMO_ADMIN, DEMO_DRIVERS } from '@fleet/dev/demo/demo-fleet';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';

const LIST_REQUEST_PATTERN = /\/(trips|drivers)\?/;
const LONG_NAME = 'Maximiliano Alejandro Fernández de la Fuente y Etchegoyen Jr';

test.describe('with demo data', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('fleet', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN });
    await expect(page.getByText('Unassigned · 3')).toBeVisible();
    await captureState(page, 'dashboard/filled', MANAGER_DEVICES);

    await page.getByRole('button', { name: 'Andrés Vidal · On trip' }).click();
    await expect(page.getByRole('button', { name: /^Open trip/ })).toBeVisible();
    await captureState(page, 'dashboard/driver-card', MANAGER_DEVICES);

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('checkbox', { name: /Available/ }).click();
    await captureState(page, 'dashboard/filtered', MANAGER_DEVICES);
  });

  test('driver card with large text', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, fontScale: 2 });
    await page.getByRole('button', { name: 'Lucía Ferreira · On trip' }).click();
    await captureState(page, 'large-text/driver-card', MANAGER_DEVICES);
  });

  // A second organisation, beside the demo one, whose gazetteer finds the city that the empty map opens on.
  test('empty', async ({ backend, openApp }) => {
    const page = await openApp({ user: await createAdmin(backend) });
    await expect(page.getByText('Set up your fleet')).toBeVisible();
    await captureState(page, 'dashboard/empty', MANAGER_DEVICES);
  });

  test('search', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN });
    await page.getByRole('button', { name: 'Search' }).click();
    await captureState(page, 'dashboard/search', MANAGER_DEVICES);

    await page.getByRole('searchbox').fill('zebra');
    await captureState(page, 'dashboard/no-results', MANAGER_DEVICES);

    await page.getByRole('searchbox').fill('julian');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Julián Mora/ })
      .click();
    await captureState(page, 'dashboard/driver-issue', MANAGER_DEVICES);
  });

  test('tabs', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN });
    const tabs = page.getByRole('tablist', { name: 'Dashboard lists' });
    await tabs.getByRole('tab', { name: 'Alerts' }).click();
    await captureState(page, 'dashboard/alerts', MANAGER_DEVICES);

    await tabs.getByRole('tab', { name: 'Expiring' }).click();
    await captureState(page, 'dashboard/expiring', MANAGER_DEVICES);
  });

  test('connection', async ({ openApp }) => {
    const page = await openApp({
      user: DEMO_ADMIN,
      beforeLoad: (page) => page.routeWebSocket(/\/ws$/, (socket) => socket.close()),
    });
    await expect(page.getByText('Unassigned · 3')).toBeVisible();
    await expect(page.getByText('Reconnecting')).toBeVisible();
    await captureState(page, 'dashboard/reconnecting', MANAGER_DEVICES);

    await page.context().setOffline(true);
    await expect(page.getByText('Showing what was last known')).toBeVisible();
    await captureState(page, 'dashboard/offline', MANAGER_DEVICES);
  });
});

test('loading', async ({ backend, openApp }) => {
  const page = await openApp({
    user: await createAdmin(backend),
    beforeLoad: (page) => page.route(LIST_REQUEST_PATTERN, () => undefined),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'dashboard/loading', MANAGER_DEVICES);
});

test('error', async ({ backend, openApp }) => {
  const page = await openApp({
    user: await createAdmin(backend),
    beforeLoad: (page) => page.route(LIST_REQUEST_PATTERN, (route) => route.abort()),
  });
  await expect(page.getByText("Couldn't load the trips")).toBeVisible();
  await captureState(page, 'dashboard/error', MANAGER_DEVICES);
});

test('recent trips error', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  await createTrip(backend, admin);
  const page = await openApp({
    user: admin,
    beforeLoad: (page) => page.route(/\/trips\?.*scope=recent/, (route) => route.abort()),
  });
  await expect(page.getByText("Couldn't load the recent trips")).toBeVisible();
  await captureState(page, 'dashboard/recent-error', MANAGER_DEVICES);
});

test('long text', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend, { name: 'Transportes y Logística Internacional del Río de la Plata SA' });
  const position = { lat: -34.89, lng: -56.17 };
  const driver = await createDriver(backend, admin.orgId, { name: LONG_NAME, isOnShift: true, position });
  const customerName = 'Cooperativa de Productores Farmacéuticos del Centro y Cordón';
  await createTrip(backend, admin, { customerName, windowEnd: '2027-01-12T13:30:00Z' });
  await createTrip(backend, admin, { customerName, driver, state: 'assigned', windowEnd: '2027-01-12T13:10:00Z' });
  await createTrip(backend, admin, { customerName, driver, state: 'failed' });

  const page = await openApp({ user: admin });
  await page.getByRole('button', { name: `${LONG_NAME} · Available` }).click();
  await captureState(page, 'dashboard/long-text', MANAGER_DEVICES);
});

test('large fleet', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  for (let index = 0; index < 600; index++) {
    // A sunflower spiral spreads the drivers evenly, and more densely toward the centre.
    const radius = 0.03 * (index / 600) ** 0.8;
    const position = {
      lat: -34.875 + radius * Math.sin(index * 2.4),
      lng: -56.16 + 1.3 * radius * Math.cos(index * 2.4),
    };
    const issueReason = index % 40 === 0 ? 'Flat tyre' : undefined;
    const { name } = DEMO_DRIVERS[index % DEMO_DRIVERS.length];
    const driver = await createDriver(backend, admin.orgId, { name, isOnShift: index % 7 > 0, position, issueReason });
    if (index % 7 > 3) await createTrip(backend, admin, index % 5 > 0 ? { driver, state: 'picked_up' } : {});
  }

  const page = await openApp({ user: admin });
  await expect(page.getByRole('button', { name: /^Group of/ }).first()).toBeVisible();
  await captureState(page, 'dashboard/large-fleet', MANAGER_DEVICES);
});
