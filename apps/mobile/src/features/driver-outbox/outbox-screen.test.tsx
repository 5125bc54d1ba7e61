import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../testing/fake-api';
import { renderDriverApp } from '../../../testing/render-driver-app';
import { TEST_USER_ID } from '../../../testing/session-factories';
import { TEST_TRIP_ID } from '../../../testing/trip-factories';
import { pressButton } from '../../../testing/user-actions';

async function renderWithPhoto(uploadResponse: Response) {
  const result = await renderDriverApp({ url: '/driver/outbox', api: { 'POST /uploads': uploadResponse } });
  const { file } = await result.platform.imagePicker.pickImage('camera');
  const fields = { kind: 'photo', capturedAt: '2027-01-11T12:45:00.000Z' };
  const photo = { kind: 'proof', id: randomUUID(), trip: { id: TEST_TRIP_ID, ref: 'T-000415' }, fields, file };
  await act(() => result.services.getDriverServices(TEST_USER_ID).outbox.enqueue([photo]));
  return result;
}

it('shows the empty state for an empty outbox', async () => {
  await renderDriverApp({ url: '/driver/outbox' });

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

it('lists a pending photo with its trip and time', async () => {
  await renderWithPhoto(createErrorResponse(503, 'service_unavailable'));

  expect(await screen.findByText('Saved, waiting to upload')).toBeOnTheScreen();
  expect(screen.getByText('T-000415 · 09:45')).toBeOnTheScreen();
});

it('shows why a photo was rejected', async () => {
  await renderWithPhoto(createErrorResponse(413, 'payload_too_large'));

  expect(await screen.findByText('That file is too large.')).toBeOnTheScreen();
});

it('uploads a rejected photo on Retry', async () => {
  const { api } = await renderWithPhoto(createErrorResponse(413, 'payload_too_large'));
  await screen.findByText('Not accepted');
  api.setHandlers({ 'POST /uploads': { fileKey: 'file-key' } });

  await pressButton('Retry: Photo');

  expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
});

it('shows an error when Retry cannot write to the database', async () => {
  const { platform } = await renderWithPhoto(createErrorResponse(413, 'payload_too_large'));
  await screen.findByText('Not accepted');
  platform.database.execute('PRAGMA query_only = ON');

  await pressButton('Retry: Photo');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});

it('requires confirmation to delete a rejected photo', async () => {
  const { device } = await renderWithPhoto(createErrorResponse(413, 'payload_too_large'));

  await pressButton('Delete: Photo');

  expect(await screen.findByText('Delete this photo?')).toBeOnTheScreen();
  expect(device.files.size).toBe(1);
});

it('shows an error when Delete cannot write to the database', async () => {
  const { platform } = await renderWithPhoto(createErrorResponse(413, 'payload_too_large'));
  await pressButton('Delete: Photo');
  platform.database.execute('PRAGMA query_only = ON');

  await pressButton('Delete');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});

it('shows an error when Dismiss cannot write to the database', async () => {
  const { platform, services } = await renderDriverApp({
    url: '/driver/outbox',
    api: { 'POST /shift/issues': createErrorResponse(400, 'invalid_request') },
  });
  await act(() => services.getDriverServices(TEST_USER_ID).tripActions.reportIssue('Flat tyre'));
  await screen.findByText('Not accepted');
  platform.database.execute('PRAGMA query_only = ON');

  await pressButton('Dismiss');

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});
