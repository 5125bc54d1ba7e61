import { act, screen } from '@testing-library/react-native';
import { buildDriver } from '../../testing/driver-factories';
import { FakeSocket } from '../../testing/fake-socket';
import { createMemoryStore } from '../../testing/memory-store';
import { advanceTime, receiveMessage, renderDashboard } from '../../testing/render-dashboard';
import { TEST_USER_ID } from '../../testing/session-factories';
import { buildTrip, TEST_TRIP_ID } from '../../testing/trip-factories';
import { MIN_REFETCH_INTERVAL_MS } from './change-queue';
import { POLL_INTERVAL_MS } from './realtime-connection';
import { RECONNECTING_PILL_DELAY_MS } from './reconnecting-pill';

const PERSISTENCE_DELAY_MS = 11_000;

function failRequest(): never {
  throw new TypeError('Network request failed');
}

/** Waits for the refetch that follows the socket's `ready` message. */
async function renderLiveDashboard(...parameters: Parameters<typeof renderDashboard>) {
  const result = await renderDashboard(...parameters);
  await advanceTime(MIN_REFETCH_INTERVAL_MS);
  await screen.findByText('Farmacia del Centro');
  return result;
}

it('fetches only the trip that a change event names', async () => {
  const records = { trips: [buildTrip()] };
  const { device, api } = await renderLiveDashboard(records);
  records.trips = [buildTrip({ customerName: 'Librería Puerto', version: 2 })];

  await receiveMessage(device, { type: 'changed', resource: 'trip', ids: [TEST_TRIP_ID] });

  expect(await screen.findByText('Librería Puerto')).toBeOnTheScreen();
  const lastRequest = api.listRequests('GET /trips').findLast(({ query }) => query.scope === 'current');
  expect(lastRequest?.query.ids).toBe(TEST_TRIP_ID);
});

it('removes a trip that a change event reveals as deleted', async () => {
  const records = { trips: [buildTrip()] };
  const { device } = await renderLiveDashboard(records, { role: 'manager' });
  records.trips = [];

  await receiveMessage(device, { type: 'changed', resource: 'trip', ids: [TEST_TRIP_ID] });

  expect(await screen.findByText('No trips')).toBeOnTheScreen();
});

it('polls while the socket is down', async () => {
  const records = { trips: [buildTrip()] };
  await renderLiveDashboard(records, { platform: { createWebSocket: () => new FakeSocket() } });
  records.trips = [buildTrip({ customerName: 'Librería Puerto' })];

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Librería Puerto')).toBeOnTheScreen();
});

it('shows "Reconnecting" while the socket stays down', async () => {
  await renderLiveDashboard({ trips: [buildTrip()] }, { platform: { createWebSocket: () => new FakeSocket() } });
  await advanceTime(POLL_INTERVAL_MS);

  await advanceTime(RECONNECTING_PILL_DELAY_MS);

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
});

it('does not show "Reconnecting" immediately after the socket closes', async () => {
  const { device } = await renderLiveDashboard({ trips: [buildTrip()] });

  await act(() => device.sockets[0].close(1006));

  expect(screen.queryByText('Reconnecting')).not.toBeOnTheScreen();
});

it('refetches what it missed once the socket is back', async () => {
  const records = { trips: [buildTrip()] };
  const { device } = await renderLiveDashboard(records);
  await act(() => device.sockets[0].close(1006));
  records.trips = [buildTrip({ customerName: 'Librería Puerto' })];

  await advanceTime(MIN_REFETCH_INTERVAL_MS);

  expect(await screen.findByText('Librería Puerto')).toBeOnTheScreen();
  expect(screen.queryByText('Reconnecting')).not.toBeOnTheScreen();
});

it('keeps the pins and disables writes while offline', async () => {
  const { platform } = await renderLiveDashboard({ drivers: [buildDriver()], trips: [buildTrip()] });

  await act(() => platform.setOnline(false));

  expect(screen.getByText(/Showing what was last known/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Camila Rossi · Available' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dispatch T-000415' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'New trip' })).toBeDisabled();
});

it('shows the last known fleet after a start without a network', async () => {
  const platform = { keyValueStore: createMemoryStore() };
  await renderDashboard({ drivers: [buildDriver()], trips: [buildTrip()] }, { platform });
  await advanceTime(PERSISTENCE_DELAY_MS);
  await screen.unmount();

  const api = { 'GET /drivers': failRequest, 'GET /trips': failRequest };
  await renderDashboard({}, { platform, api, device: { isOnline: false } });

  expect(await screen.findByText('Farmacia del Centro')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Camila Rossi · Available' })).toBeOnTheScreen();
});

it('deletes the stored trips and positions on sign-out', async () => {
  const { platform, services } = await renderDashboard({ drivers: [buildDriver()], trips: [buildTrip()] });
  await advanceTime(PERSISTENCE_DELAY_MS);

  await act(() => services.session.signOut());
  await advanceTime(PERSISTENCE_DELAY_MS);

  expect(await platform.keyValueStore.getItem(`queries.${TEST_USER_ID}`)).toBeNull();
  expect(await platform.keyValueStore.getItem(`positions.${TEST_USER_ID}`)).toBeNull();
});
