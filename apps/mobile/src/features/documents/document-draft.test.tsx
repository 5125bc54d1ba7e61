import { screen, waitFor } from '@testing-library/react-native';
import { buildDocument, TEST_DOCUMENT_ID } from '../../../testing/document-factories';
import { createPage } from '../../../testing/fake-api';
import { renderApp } from '../../../testing/render-screen';
import { createShiftHandlers } from '../../../testing/shift-factories';
import { chooseDate, fillField, pressButton } from '../../../testing/user-actions';
import type { Platform } from '../../platform/platform';

const api = {
  ...createShiftHandlers(),
  'GET /documents': createPage([buildDocument()]),
  'GET /documents/due': { items: [], totalCount: 0 },
  [`GET /documents/${TEST_DOCUMENT_ID}`]: buildDocument(),
  'PUT /documents/{id}': buildDocument(),
};

async function restartApp({ database }: Platform, role: 'driver' | 'admin') {
  await screen.unmount();
  return renderApp({ role, url: role === 'driver' ? '/driver' : '/dashboard', api, platform: { database } });
}

describe("a driver's form after a restart", () => {
  async function openForm() {
    const { platform } = await renderApp({ role: 'driver', url: '/driver/documents', api });
    await pressButton('Add a document');
    return platform;
  }

  async function openFilledForm() {
    const platform = await openForm();
    await fillField('Number', 'LC-1');
    await chooseDate('Expiry date', '2032-01-16');
    await pressButton('Camera');
    return platform;
  }

  it('reopens even if it was still empty', async () => {
    await restartApp(await openForm(), 'driver');

    expect(await screen.findByRole('button', { name: 'Send for approval' })).toBeOnTheScreen();
  });

  it('has the typed values and the picked files', async () => {
    await restartApp(await openFilledForm(), 'driver');

    expect(await screen.findByLabelText('Number')).toHaveDisplayValue('LC-1');
    expect(screen.getByRole('button', { name: 'Remove Photo 1' })).toBeOnTheScreen();
  });

  it('asks before discarding the restored values', async () => {
    await restartApp(await openFilledForm(), 'driver');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('stays closed if it was sent', async () => {
    const platform = await openFilledForm();
    await pressButton('Send for approval');
    await screen.findByText('Saved, uploading now');

    const { getPathname } = await restartApp(platform, 'driver');

    expect(getPathname()).toBe('/driver');
  });

  it('stays closed if it was discarded', async () => {
    const platform = await openFilledForm();
    await pressButton('Close');
    await pressButton('Discard');

    const { getPathname } = await restartApp(platform, 'driver');

    expect(getPathname()).toBe('/driver');
  });
});

it("saves a manager's restored edit to the same document", async () => {
  const { platform } = await renderApp({ url: `/documents?id=${TEST_DOCUMENT_ID}`, api });
  await pressButton('Edit');
  await fillField('Number', 'LC-1');
  const restartedApp = await restartApp(platform, 'admin');

  await pressButton('Save');

  await waitFor(() =>
    expect(restartedApp.api.listRequests(`PUT /documents/${TEST_DOCUMENT_ID}`)).toMatchObject([
      { body: { number: 'LC-1', fileKeys: ['front.jpg'] } },
    ]),
  );
});
