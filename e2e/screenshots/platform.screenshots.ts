import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { openApp as openUnmonitoredApp } from '../support/open-app.ts';

test.describe('with demo data', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('map layers', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN });
    await page.getByRole('button', { name: 'Andrés Vidal · On trip' }).click();
    await captureState(page, 'map/streets', ['tablet', 'tablet-portrait']);

    await page.getByRole('button', { name: 'Show plain grid' }).click();
    await expect(page.getByRole('img', { name: 'Grid map' })).toBeVisible();
    await captureState(page, 'map/grid', MANAGER_DEVICES);
  });
});

test('world', async ({ backend, openApp }) => {
  const page = await openApp({ user: await createAdmin(backend) });
  await expect(page.getByText('Set up your fleet')).toBeVisible();
  await captureState(page, 'map/world', ['tablet']);
});

test('unknown link', async ({ openApp }) => {
  const page = await openApp({ path: '/unknown' });
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureState(page, 'app/unknown-link', ['phone']);
});

// The `openApp` fixture would fail the test on the error that the crash logs.
test('crash', async ({ backend, browser }) => {
  const page = await openUnmonitoredApp(browser, backend, {
    user: await createAdmin(backend),
    beforeLoad: (page) =>
      page.route(/\/drivers\?/, (route) => route.fulfill({ json: { items: [{}], nextCursor: null } })),
    path: '/drivers',
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureState(page, 'app/crash', ['phone']);
  await page.context().close();
});
