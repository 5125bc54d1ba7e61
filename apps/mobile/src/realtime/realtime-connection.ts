import { resourceSchema, type ServerMessage } from '@fleet/contract/realtime';
import { SECOND_MS } from '@fleet/domain/time';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../platform/device';
import type { Platform } from '../platform/platform';
import type { SessionManager } from '../session/session-manager';
import type { Caches } from './cache-persistence';
import { createChangeQueue } from './change-queue';
import { createSocketClient } from './socket-client';

export const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** `connecting` lasts until the first attempt succeeds or fails. */
export type SocketStatus = 'connecting' | 'live' | 'reconnecting';

interface RealtimeOptions extends Caches {
  platform: Platform;
  session: SessionManager;
  onStatusChange: (status: SocketStatus) => void;
}

/** Keeps the caches current: from the socket while it is live, and by polling while it is not. */
export function startRealtimeConnection({
  platform,
  session,
  queryClient,
  positionStore,
  onStatusChange,
}: RealtimeOptions): Unsubscribe {
  const changeQueues = new Map(
    resourceSchema.options.map((resource) => [resource, createChangeQueue(queryClient, resource)]),
  );
  let isLive = false;

  function refetchEverything(): void {
    changeQueues.forEach((changeQueue) => changeQueue.enqueue([]));
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'positions') positionStore.update(message.positions);
    if (message.type === 'changed') changeQueues.get(message.resource)?.enqueue(message.ids);
    if (message.type === 'ready') {
      isLive = true;
      onStatusChange('live');
      refetchEverything();
    }
  }

  const socketClient = createSocketClient({
    createSocket: () => platform.createWebSocket(`${platform.apiUrl.replace(/^http/, 'ws')}/ws`),
    getAccessToken: session.getAccessToken,
    refreshAccessToken: session.refreshAccessToken,
    onMessage: handleMessage,
    onDisconnect: () => {
      isLive = false;
      onStatusChange('reconnecting');
    },
  });

  // A network change or a suspension can leave the socket half-open, so it is replaced after either.
  function replaceSocket(): void {
    isLive = false;
    if (platform.connectivity.isOnline()) return socketClient.connect();
    socketClient.disconnect();
    onStatusChange('reconnecting');
  }

  const pollTimer = setInterval(() => {
    if (!isLive && platform.connectivity.isOnline()) refetchEverything();
  }, POLL_INTERVAL_MS);
  const unsubscribeFromConnectivity = platform.connectivity.subscribe(replaceSocket);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') replaceSocket();
  });
  replaceSocket();

  return () => {
    clearInterval(pollTimer);
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
    socketClient.disconnect();
  };
}
