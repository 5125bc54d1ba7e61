import { createDocument } from '@fleet/dev/testing/document-factories';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { chooseDate, fillDocumentForm } from '../support/document-actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

test('a license that expires in 5 days raises an alert that opens it', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  await createDriver(backend, admin.orgId);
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

  await expect(documentPanel.getByRole('button', { name: 'Edit' })).toBeVisible();
});

test('a license that is edited to a past date blocks dispatch', async ({ backend, openApp }) => {
  const { admin, driver, trip } = await createFleetWithTrip(backend);
  const license = await createDocument(backend, admin, { ownerId: driver.userId, expiresOn: '2027-01-17' });
  const page = await openApp({ user: admin, path: '/documents' });
  const documentPanel = page.getByRole('region', { name: 'Document' });
  await page.getByText(license.number).click();

  await documentPanel.getByRole('button', { name: 'Edit' }).click();
  await chooseDate(page, 'Expiry date', '2027-01-11');
  await pressButton(page, 'Save');
  await expect(documentPanel.getByText('Expired', { exact: true })).toBeVisible();

  await page.goto(`/dashboard/trips/${trip.id}/dispatch`);
  await expect(page.getByText('License expired on 11 Jan')).toBeVisible();
  await expect(page.getByRole('button', { name: /Camila Rossi/ })).toHaveCount(0);
});
