import type { Driver } from '@fleet/contract/drivers';
import type { ServerMessage } from '@fleet/contract/realtime';
import type { Trip } from '@fleet/contract/trips';
import { act } from '@testing-library/react-native';
import { createPage } from './fake-api';
import type { DeviceState } from './fake-device';
import { renderApp } from './render-screen';

/** The server's records. A test changes them before it announces the change on the socket. */
interface FleetRecords {
  drivers?: Driver[];
  trips?: Trip[];
}

function filterByIds<Item extends { id: string }>(records: Item[], ids: string | undefined): Item[] {
  return records.filter(({ id }) => ids?.split(',').includes(id) ?? true);
}

/** Renders the app at the Dashboard, with a server that lists `records`. */
export function renderDashboard(
  records: FleetRecords,
  options: Parameters<typeof renderApp>[0] = {},
): ReturnType<typeof renderApp> {
  return renderApp({
    url: '/dashboard',
    ...options,
    api: {
      'GET /drivers': ({ query }) => createPage(filterByIds(records.drivers ?? [], query.ids)),
      'GET /trips': ({ query }) => {
        const trips = (records.trips ?? []).filter(({ endedAt }) => (query.scope === 'recent') === (endedAt !== null));
        return createPage(filterByIds(trips, query.ids));
      },
      'GET /trips/{id}': ({ path }) => records.trips?.find(({ id }) => path.endsWith(id)),
      'GET /vehicles': createPage([]),
      ...options.api,
    },
  });
}

/** Delivers `message` on the newest socket. */
export async function receiveMessage(device: DeviceState, message: ServerMessage): Promise<void> {
  await act(() => device.sockets.at(-1)?.receive(message));
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
