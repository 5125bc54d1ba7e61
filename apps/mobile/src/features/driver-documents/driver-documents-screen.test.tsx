import type { DocumentDetail } from '@fleet/contract/documents';
import { act, screen } from '@testing-library/react-native';
import { buildDocument } from '../../../testing/document-factories';
import { createPage } from '../../../testing/fake-api';
import { renderScreen } from '../../../testing/render-screen';
import { chooseDate, pressButton } from '../../../testing/user-actions';
import { DriverDocumentsScreen } from './driver-documents-screen';

function renderDocument(overrides: Partial<DocumentDetail> = {}) {
  const document = buildDocument(overrides);
  const api = {
    'GET /documents': createPage([document]),
    'GET /documents/{id}': document,
    'DELETE /documents/{id}': null,
  };
  return renderScreen(<DriverDocumentsScreen />, { role: 'driver', api });
}

async function renewOffline() {
  const result = await renderDocument();
  await pressButton(/^Your driver's license expires/);
  await act(() => result.platform.setOnline(false));
  await chooseDate('Expiry date', '2032-01-16');
  await pressButton('Camera');
  await pressButton('Send for approval');
  return result;
}

it('warns of a license that is about to expire', async () => {
  await renderDocument();

  expect(await screen.findByText("Your driver's license expires in 5 days")).toBeOnTheScreen();
});

it('explains that an expired license stops trips', async () => {
  await renderDocument({ expiresOn: '2027-01-10' });

  expect(await screen.findByText("You won't get trips until a renewed one is approved.")).toBeOnTheScreen();
});

it('stops asking for a renewal while one is in review', async () => {
  const documents = [buildDocument(), buildDocument({ id: 'renewal', approvalStatus: 'pending' })];

  await renderScreen(<DriverDocumentsScreen />, { role: 'driver', api: { 'GET /documents': createPage(documents) } });

  expect(await screen.findByText('Your renewal is waiting for approval.')).toBeOnTheScreen();
});

it('stops asking for a renewal while one is queued', async () => {
  await renewOffline();

  expect(await screen.findByText('Your renewal is waiting to upload.')).toBeOnTheScreen();
});

it('queues a renewal without a connection', async () => {
  await renewOffline();

  expect(await screen.findByRole('button', { name: /Saved, waiting to upload/ })).toBeOnTheScreen();
});

it('keeps the file of a queued renewal', async () => {
  const { device } = await renewOffline();

  await screen.findByRole('button', { name: /Saved, waiting to upload/ });

  expect(device.files.size).toBe(1);
});

it('offers to withdraw an upload that is in review', async () => {
  await renderDocument({ approvalStatus: 'pending' });

  await pressButton(/In review/);

  expect(await screen.findByRole('button', { name: 'Withdraw' })).toBeEnabled();
});

it('offers only renewal for an approved document', async () => {
  await renderDocument();

  await pressButton(/5 days left/);

  expect(await screen.findByRole('button', { name: 'Renew' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Withdraw' })).not.toBeOnTheScreen();
});
