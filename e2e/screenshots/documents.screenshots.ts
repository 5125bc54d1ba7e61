import { DEMO_ADMIN, DEMO_DRIVER } from '@fleet/dev/demo/demo-fleet';
import { drawDocument, renderJpeg } from '@fleet/dev/demo/demo-images';
import { createDocument } from '@fleet/dev/testing/document-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { captureState } from '../support/capture.ts';
import { DRIVER_DEVICES, MANAGER_DEVICES } from '../support/devices.ts';
import { fillDocumentForm } from '../support/document-actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { pressButton } from '../support/form-actions.ts';
import { captureRequestStates } from '../support/request-states.ts';

function createLicensePhoto(ownerName: string): Promise<Buffer> {
  return renderJpeg(drawDocument('Licencia de conducir', ownerName, 'UY-482193'));
}

test.describe('with the demo fleet', () => {
  test.use({ backendOptions: { hasDemoData: true } });

  test('table, panel and form', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/documents' });
    await expect(page.getByText('Camila Rossi')).toBeVisible();
    await captureState(page, 'documents/filled', MANAGER_DEVICES);

    await page.getByText('Camila Rossi').click();
    await expect(page.getByRole('button', { name: 'View Photo 1' })).toBeVisible();
    await captureState(page, 'documents/panel', MANAGER_DEVICES);

    await pressButton(page, 'Renew');
    await fillDocumentForm(page, 'LC-7730412', '2032-01-17');
    await captureState(page, 'documents/renewal', MANAGER_DEVICES);
  });

  test('review, no results and offline', async ({ openApp }) => {
    const page = await openApp({ user: DEMO_ADMIN, path: '/documents' });
    await page.getByRole('searchbox').fill('zzz');
    await expect(page.getByText('No matches')).toBeVisible();
    await captureState(page, 'documents/no-results', MANAGER_DEVICES);

    await pressButton(page, 'Show all');
    await pressButton(page, /^Status:/);
    await page.getByRole('dialog').getByText('In review').click();
    await expect(page.getByText("Driver's license")).toHaveCount(1);
    await page.getByText("Driver's license").click();
    await expect(page.getByText('Other versions')).toBeVisible();
    await captureState(page, 'documents/review', MANAGER_DEVICES);

    await page.context().setOffline(true);
    await expect(page.getByRole('button', { name: 'Approve' })).toBeDisabled();
    await captureState(page, 'documents/offline', MANAGER_DEVICES);
  });

  test("the driver's documents", async ({ openApp }) => {
    const page = await openApp({ user: DEMO_DRIVER, path: '/driver/documents' });
    await expect(page.getByText('5 days left')).toBeVisible();
    await captureState(page, 'driver-documents/filled', DRIVER_DEVICES);

    await page.getByText('5 days left').click();
    await expect(page.getByRole('button', { name: 'View Photo 1' })).toBeVisible();
    await captureState(page, 'driver-documents/document', DRIVER_DEVICES);

    await pressButton(page, 'Renew');
    await fillDocumentForm(page, 'LC-7730412', '2032-01-17');
    await captureState(page, 'driver-documents/renewal', DRIVER_DEVICES);

    await page.context().setOffline(true);
    await pressButton(page, 'Send for approval');
    await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
    await captureState(page, 'driver-documents/offline', DRIVER_DEVICES);
  });
});

test('empty and validation', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  await createDriver(backend, admin.orgId);
  const page = await openApp({ user: admin, path: '/documents' });
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureState(page, 'documents/empty', MANAGER_DEVICES);

  await pressButton(page, 'Add a document');
  await pressButton(page, 'Save');
  await expect(page.getByText('Add at least one photo or PDF')).toBeVisible();
  await captureState(page, 'documents/validation', MANAGER_DEVICES);
});

test('long text', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const name = 'María de los Ángeles Fernández-Etcheverry de la Santa Cruz II';
  const driver = await createDriver(backend, admin.orgId, { name });
  const number = 'UY-MVD-2027-0000482193-CATEGORIA-C-PROFESIONAL-RENOVACION-03';
  const photo = await createLicensePhoto('María Fernández');
  const { id } = await createDocument(backend, admin, {
    ownerId: driver.userId,
    number,
    photo,
    expiresOn: '2027-01-02',
  });
  const page = await openApp({ user: admin, path: `/documents?id=${id}` });
  await expect(page.getByRole('button', { name: 'Renew' })).toBeVisible();
  await captureState(page, 'documents/long-text', MANAGER_DEVICES);

  await pressButton(page, 'Delete');
  await captureState(page, 'documents/delete', MANAGER_DEVICES);
});

test("the driver's empty list, form and denied camera", async ({ backend, openApp }) => {
  const driver = await createDriver(backend, (await createAdmin(backend)).orgId);
  const page = await openApp({ user: driver, path: '/driver/documents', cameraPermission: 'denied' });
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureState(page, 'driver-documents/empty', DRIVER_DEVICES);

  await pressButton(page, 'Add a document');
  await captureState(page, 'driver-documents/add', DRIVER_DEVICES);

  await pressButton(page, 'Send for approval');
  await expect(page.getByText('Add at least one photo or PDF')).toBeVisible();
  await captureState(page, 'driver-documents/validation', DRIVER_DEVICES);

  await pressButton(page, 'Close');
  await pressButton(page, 'Add a document');
  await pressButton(page, 'Camera');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureState(page, 'driver-documents/camera-denied', DRIVER_DEVICES);
});

test('panel and form with large text', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  const photo = await createLicensePhoto(driver.name);
  const { id } = await createDocument(backend, admin, { ownerId: driver.userId, photo, expiresOn: '2027-01-02' });
  const page = await openApp({ user: admin, path: `/documents?id=${id}`, fontScale: 2 });
  await expect(page.getByRole('button', { name: 'Renew' })).toBeVisible();
  await captureState(page, 'large-text/document-panel', ['tablet', 'phone']);

  await pressButton(page, 'Edit');
  await captureState(page, 'large-text/document-form', ['tablet', 'phone', 'small-phone']);
});

test('review with large text', async ({ backend, openApp }) => {
  const admin = await createAdmin(backend);
  const driver = await createDriver(backend, admin.orgId);
  const photo = await createLicensePhoto(driver.name);
  const { id } = await createDocument(backend, driver, { ownerId: driver.userId, photo });
  const page = await openApp({ user: admin, path: `/documents?id=${id}`, fontScale: 2 });
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  await captureState(page, 'large-text/document-review', ['tablet', 'phone']);
});

captureRequestStates({ name: 'documents', role: 'admin', path: '/documents', apiPath: '/documents' });
captureRequestStates({ name: 'driver-documents', role: 'driver', path: '/driver/documents', apiPath: '/documents' });
