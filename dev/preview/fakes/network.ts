import type { Platform } from '@fleet/mobile/platform/platform';

const AIRPLANE_MODE_KEY = 'airplaneMode';
/** Nothing answers a WebSocket handshake on the page's own origin at this path. */
const UNREACHABLE_SOCKET_PATH = '/generated/unreachable';

export interface FakeNetwork extends Pick<Platform, 'fetch' | 'createWebSocket' | 'connectivity'> {
  setAirplaneMode: (isEnabled: boolean) => void;
}

export function createNetwork(): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  const sockets = new Set<WebSocket>();

  function isOnline(): boolean {
    return navigator.onLine && sessionStorage.getItem(AIRPLANE_MODE_KEY) !== 'true';
  }

  function handleConnectivityChange(): void {
    if (!isOnline()) sockets.forEach((socket) => socket.close());
    listeners.forEach((listener) => listener(isOnline()));
  }

  addEventListener('online', handleConnectivityChange);
  addEventListener('offline', handleConnectivityChange);

  return {
    async fetch(request) {
      if (!isOnline()) throw new TypeError(`network request failed: url=${request.url}`);
      return fetch(request);
    },
    createWebSocket(url) {
      const socket = new WebSocket(isOnline() ? url : UNREACHABLE_SOCKET_PATH);
      sockets.add(socket);
      socket.addEventListener('close', () => sockets.delete(socket));
      return socket;
    },
    connectivity: {
      isOnline,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    setAirplaneMode(isEnabled) {
      sessionStorage.setItem(AIRPLANE_MODE_KEY, String(isEnabled));
      handleConnectivityChange();
    },
  };
}
