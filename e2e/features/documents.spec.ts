import { createDocument } from '@fleet/dev/testing/document-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { fillDocumentForm } from '../support/document-actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';

test('a driver renews an expired license offline, and it counts once a manager approves it', async ({
  backend,
  openApp,
}) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  await createDocument(backend, admin, { ownerId: driver.userId, expiresOn: '2027-01-05' });
  const phone = await openApp({ user: driver, path: '/driver/documents' });
  const tablet = await openApp({ user: admin, path: '/documents' });

  await pressButton(phone, /^Your driver's license has expired/);
  await phone.evaluate(() => window.previewControls.setAirplaneMode(true));
  await fillDocumentForm(phone, 'LC-2032', '2032-01-05');
  await pressButton(phone, 'Send for approval');
  await expect(phone.getByText('Waiting', { exact: true })).toBeVisible();
  await phone.evaluate(() => window.previewControls.setAirplaneMode(false));
  await expect(phone.getByText('In review')).toBeVisible();

  await tablet.getByText('LC-2032').click();
  await pressButton(tablet, 'Approve');

  await expect(phone.getByText('Valid', { exact: true })).toBeVisible();
  await expect(phone.getByText("Your driver's license has expired")).toHaveCount(0);
});
