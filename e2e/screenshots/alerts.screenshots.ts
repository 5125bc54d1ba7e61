import { DEMO_ADMIN } from '@fleet/dev/demo/demo-fleet';
import { createAlert } from '@fleet/dev/testing/alert-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { MANAGER_DEVICES } from '../support/devices.ts';
import { expect, test } from '../support/fixtures.ts';
import { captureRequestStates } from '../support/request-states.ts';

test.describe('with the demo fleet', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('list, filter and offline', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/alerts' });
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await captureState(page, 'alerts/filled', MANAGER_DEVICES);

    await page.getByRole('checkbox', { name: 'Needs attention' }).click();
    await expect(page.getByText(/picked up/)).toHaveCount(0);
    await page.context().setOffline(true);
    await captureState(page, 'alerts/needs-attention-offline', MANAGER_DEVICES);
  });

  test("the Dashboard's tabs", async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/dashboard' });
    const tabs = page.getByRole('tablist', { name: 'Dashboard lists' });
    await tabs.getByRole('tab', { name: /Alerts/ }).click();
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await captureState(page, 'alerts/dashboard-tab', MANAGER_DEVICES);

    await tabs.getByRole('tab', { name: /Expiring/ }).click();
    await expect(page.getByText('5 days left')).toBeVisible();
    await captureState(page, 'documents/dashboard-tab', MANAGER_DEVICES);
  });
});

test('empty with notifications denied, long text and no results', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const page = await openApp({ user: admin, path: '/alerts', notificationPermission: 'blocked' });
  await expect(page.getByText('No alerts')).toBeVisible();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureState(page, 'alerts/empty-permission-denied', MANAGER_DEVICES);

  const title = 'María de los Ángeles Fernández-Etcheverry de la Santa Cruz II delivered T-000412';
  await createAlert(backend, admin.orgId, {
    kind: 'trip_event',
    title,
    body: 'Cooperativa Nacional de Productores de Leche, Planta Industrial Número Veintiuno',
  });
  await expect(page.getByText(title)).toBeVisible();
  await captureState(page, 'alerts/long-text', MANAGER_DEVICES);

  await page.getByRole('checkbox', { name: 'Needs attention' }).click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await captureState(page, 'alerts/no-results', MANAGER_DEVICES);
});

captureRequestStates({ name: 'alerts', role: 'admin', path: '/alerts', apiPath: '/alerts' });
