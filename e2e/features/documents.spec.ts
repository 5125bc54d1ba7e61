import { createDocument } from '@fleet/dev/testing/document-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { fillDocumentForm } from '../support/document-actions.ts';
import { setAirplaneMode } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

test('a driver renews an expired license offline, and it counts once a manager approves it', async ({
  backend,
  openApp,
}) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  await createDocument(backend, admin, { ownerId: driver.userId, expiresOn: '2027-01-05' });
  const driverPage = await openApp({ user: driver, path: '/driver/documents' });
  const managerPage = await openApp({ user: admin, path: '/documents' });

  await pressButton(driverPage, /^Your driver's license has expired/);
  await setAirplaneMode(driverPage, true);
  await fillDocumentForm(driverPage, 'LC-2032', '2032-01-05');
  await pressButton(driverPage, 'Send for approval');
  await expect(driverPage.getByText('Waiting', { exact: true })).toBeVisible();
  await setAirplaneMode(driverPage, false);
  await expect(driverPage.getByText('In review')).toBeVisible();

  await managerPage.getByText('LC-2032').click();
  await pressButton(managerPage, 'Approve');

  await expect(driverPage.getByText('Valid', { exact: true })).toBeVisible();
  await expect(driverPage.getByText("Your driver's license has expired")).toHaveCount(0);
});
