import { act, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { listBodies } from '../../../testing/driver-device';
import { renderDriverApp } from '../../../testing/render-driver-app';
import { buildOwnTrip, buildShift } from '../../../testing/shift-factories';
import { pressButton } from '../../../testing/user-actions';

const EVENTS = 'POST /trips/{id}/events';

async function renderTrip(state, overrides = {}) {
  const result = await renderDriverApp({ url: '/driver/trip', shift: { openTrip: buildOwnTrip(state, overrides) } });
  await screen.findByRole('button', { name: 'Navigate' });
  return result;
}

async function pressWhenEnabled(name: string) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

it('sends the steps in order', async () => {
  const { api } = await renderTrip('accepted');

  await pressWhenEnabled('Arrived at pickup');
  await pressWhenEnabled('Picked up');
  await pressWhenEnabled('Arrived at drop-off');

  expect(listBodies(api, EVENTS).map(({ type }) => type)).toEqual(['at_pickup', 'picked_up', 'at_dropoff']);
});

it('ignores the second tap of a double tap', async () => {
  const { api } = await renderTrip('accepted');

  await pressButton('Arrived at pickup');
  await pressButton('Picked up');

  expect(api.listRequests(EVENTS)).toHaveLength(1);
});

it('advances to the next step while offline', async () => {
  const { platform } = await renderTrip('at_pickup');
  await act(() => platform.setOnline(false));

  await pressButton('Picked up');

  expect(screen.getByRole('heading', { name: 'Avenida Brasil 2890' })).toBeOnTheScreen();
  expect(screen.getByText('No signal. Progress is saved.')).toBeOnTheScreen();
});

it('shows the distance to the next stop and its deadline', async () => {
  await renderTrip('picked_up', { deliverBy: '2027-01-11T14:30:00.000Z' });

  expect(await screen.findByText('To drop-off · 3.3 km · by 11:30')).toBeOnTheScreen();
});

it('navigates to the next stop', async () => {
  const { device } = await renderTrip('picked_up');

  await pressButton('Navigate');

  expect(device.openedUrls).toEqual(['geo:-34.9133,-56.1512']);
});

it('calls the customer', async () => {
  const { device } = await renderTrip('picked_up', { customerPhone: '+598 99 123 456' });

  await pressButton('Call');

  expect(device.openedUrls).toEqual(['tel:+59899123456']);
});

it('keeps the screen awake', async () => {
  const { device } = await renderTrip('accepted');

  expect(device.isScreenKeptAwake).toBe(true);
});

it('requires a reason to fail the trip', async () => {
  await renderTrip('picked_up');
  await pressButton('Problem');
  await pressButton(/Can't complete the trip/);

  await pressButton('End trip as failed');

  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
});

it('fails the trip with a reason and returns to Home', async () => {
  const { api } = await renderTrip('picked_up');
  await pressButton('Problem');
  await pressButton(/Can't complete the trip/);
  await userEvent.type(await screen.findByLabelText('Reason'), 'Gate locked');

  await pressButton('End trip as failed');

  expect(await screen.findByText('Waiting for a trip')).toBeOnTheScreen();
  expect(listBodies(api, EVENTS)).toMatchObject([{ type: 'failed', note: 'Gate locked' }]);
});

it('keeps a typed reason when the device rotates', async () => {
  await renderTrip('picked_up');
  await pressButton('Problem');
  await pressButton(/Can't complete the trip/);
  await userEvent.type(await screen.findByLabelText('Reason'), 'Gate locked');

  await act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Gate locked');
});

it('shows a notice when the trip is cancelled', async () => {
  const { api, device } = await renderTrip('picked_up');
  api.setHandlers({ 'GET /shift': buildShift(), 'GET /trips/{id}': buildOwnTrip('cancelled') });

  await act(() => device.sockets.at(-1).receive({ type: 'changed', resource: 'trip', ids: [] }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await screen.findByText('T-000415 was cancelled')).toBeOnTheScreen();
});
