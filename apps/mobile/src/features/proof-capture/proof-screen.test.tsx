import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { listBodies } from '../../../testing/driver-device';
import { renderDriverApp } from '../../../testing/render-driver-app';
import { buildOwnTrip } from '../../../testing/shift-factories';
import { pressButton } from '../../../testing/user-actions';

async function renderProof(proofRequired, device = {}) {
  const openTrip = buildOwnTrip('at_dropoff', { proofRequired });
  const result = await renderDriverApp({ url: '/driver/trip', shift: { openTrip }, device });
  await pressButton('Add proof of delivery');
  return result;
}

async function drawStroke(length: number) {
  const touches = [40, 40, 40 + length].map((x) => ({ x, y: 80 }));
  await act(() => fireGestureHandler(getByGestureTestId('signature-stroke'), touches));
}

it('blocks the delivery without the required signature', async () => {
  const { api } = await renderProof('both');
  await pressButton('Take photo');

  await pressButton('Delivered');

  expect(screen.getByText('Signature required')).toBeOnTheScreen();
  expect(api.listRequests('POST /trips/{id}/events')).toEqual([]);
});

it('delivers after a rotation to landscape', async () => {
  await renderProof('photo');
  await pressButton('Take photo');
  await act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));

  await pressButton('Delivered');

  expect(await screen.findByText('Waiting for a trip')).toBeOnTheScreen();
});

it('ignores a first stroke below the minimum length', async () => {
  await renderProof('signature');
  await drawStroke(3);

  await pressButton('Delivered');

  expect(screen.getByText('Signature required')).toBeOnTheScreen();
});

it('uploads both proofs with the recipient and the source', async () => {
  const { api } = await renderProof('both');
  await pressButton('From gallery');
  await userEvent.type(screen.getByLabelText('Received by'), 'Ana Méndez ');
  await drawStroke(120);

  await pressButton('Delivered');

  await screen.findByText('Waiting for a trip');
  expect(listBodies(api, 'POST /uploads')).toMatchObject([
    { kind: 'photo', source: 'gallery', recipientName: 'Ana Méndez', lat: '-34.9057' },
    { kind: 'signature', recipientName: 'Ana Méndez' },
  ]);
});

it('queues a delivery while offline', async () => {
  const { platform } = await renderProof('photo');
  await act(() => platform.setOnline(false));
  await pressButton('Take photo');

  await pressButton('Delivered');

  expect(await screen.findByText('Saved, waiting to upload')).toBeOnTheScreen();
});

it('offers the gallery when the camera is denied', async () => {
  await renderProof('photo', { pickResult: { status: 'failed', reason: 'permission_denied' } });

  await pressButton('Take photo');

  expect(await screen.findByText('You can choose a photo from the gallery instead.')).toBeOnTheScreen();
});

it('deletes the file of a removed photo', async () => {
  const { device } = await renderProof('photo');
  await pressButton('Take photo');

  await pressButton('Remove Photo 1');

  expect(device.files.size).toBe(0);
});

it('clears the signature', async () => {
  await renderProof('signature');
  await drawStroke(120);

  await pressButton('Clear signature');

  expect(screen.getByRole('img', { name: 'Signature pad, empty' })).toBeOnTheScreen();
});

it('shows an error when the signature cannot be stored', async () => {
  const { platform } = await renderProof('signature');
  // Makes every write fail, as a full disk does.
  platform.database.execute('PRAGMA query_only = ON');

  await drawStroke(120);

  expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
});
