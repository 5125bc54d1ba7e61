import type { Notifications } from '@fleet/mobile/platform/notifications';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import type { PreviewOptions } from '../preview-globals';
import type { FakeNetwork } from './network';
import { dismissSystemBanner, showSystemBanner } from './system-banner';

const POLL_INTERVAL_MS = 1000;
const TOKEN_KEY = 'push.token';
const RECEIVED_COUNT_KEY = 'push.receivedCount';

const messageSchema = z.object({ title: z.string(), body: z.string(), data: z.unknown() });
const pollResponseSchema = z.object({ messages: z.array(messageSchema) });

/** Polls the fake Expo push API for this tab's token, and shows each message as a banner that can be tapped. */
export function createNotifications(network: FakeNetwork, options: PreviewOptions): Notifications {
  const pushUrl = options.pushUrl ?? process.env.EXPO_PUBLIC_PUSH_URL;
  const permission = options.notificationPermission ?? 'granted';
  let tapListener: ((data: unknown) => void) | undefined;
  let pendingTapData: unknown;

  function handleTap(data: unknown): void {
    pendingTapData = tapListener ? undefined : data;
    tapListener?.(data);
  }

  async function receiveMessages(): Promise<void> {
    const token = sessionStorage.getItem(TOKEN_KEY);
    if (!token) return;
    const receivedCount = Number(sessionStorage.getItem(RECEIVED_COUNT_KEY));
    const query = new URLSearchParams({ to: token, after: String(receivedCount) });
    const response = await network.fetch(new Request(`${pushUrl}/messages?${query}`));
    const { messages } = pollResponseSchema.parse(await response.json());
    sessionStorage.setItem(RECEIVED_COUNT_KEY, String(receivedCount + messages.length));
    for (const { title, body, data } of messages) showSystemBanner({ title, body, onPress: () => handleTap(data) });
  }

  async function pollMessages(): Promise<void> {
    // Messages wait on the server while the device is offline.
    await receiveMessages().catch(noop);
    setTimeout(() => void pollMessages(), POLL_INTERVAL_MS);
  }

  if (pushUrl) void pollMessages();

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    async getPushToken() {
      if (!pushUrl) throw new Error('neither previewOptions.pushUrl nor EXPO_PUBLIC_PUSH_URL is set');
      const token = sessionStorage.getItem(TOKEN_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
      sessionStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTapData !== undefined) handleTap(pendingTapData);
      return () => (tapListener = undefined);
    },
    async unregister() {
      sessionStorage.removeItem(TOKEN_KEY);
      sessionStorage.removeItem(RECEIVED_COUNT_KEY);
      dismissSystemBanner();
    },
  };
}
