import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { chooseDate, fillDocumentForm } from '../support/document-actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

test('a license that expires in 5 days raises an alert, and blocks dispatch once expired', async ({
  backend,
  openApp,
}) => {
  const admin = await createAdmin(backend);
  await createDriver(backend, admin.orgId, { isOnShift: true, position: { lat: -34.91, lng: -56.16 } });
  const trip = await createTrip(backend, admin);
  const page = await openApp({ user: admin, path: '/documents' });
  const documentPanel = page.getByRole('region', { name: 'Document' });

  await pressButton(page, 'Add a document');
  await pressButton(page, /^Belongs to:/);
  await pressButton(page, /^Camila Rossi/);
  await fillDocumentForm(page, 'LC-4821937', '2027-01-17');
  await pressButton(page, 'Save');
  await expect(documentPanel.getByText('Expiring', { exact: true })).toBeVisible();
  await expect(documentPanel.getByText('5 days left')).toBeVisible();

  await page
    .getByRole('tablist', { name: 'Main' })
    .getByRole('tab', { name: /Alerts/ })
    .click();
  await pressButton(page, /^Unread · Camila Rossi: Driver's license expires in 5 days/);

  await documentPanel.getByRole('button', { name: 'Edit' }).click();
  await chooseDate(page, 'Expiry date', '2027-01-11');
  await pressButton(page, 'Save');
  await expect(documentPanel.getByText('Expired', { exact: true })).toBeVisible();

  await page.goto(`/dashboard/trips/${trip.id}/dispatch`);
  await expect(page.getByText('License expired on 11 Jan')).toBeVisible();
  await expect(page.getByRole('button', { name: /Camila Rossi/ })).toHaveCount(0);
});
