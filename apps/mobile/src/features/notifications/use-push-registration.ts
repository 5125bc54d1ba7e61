import { MINUTE_MS } from '@fleet/domain/time';
import { noop, retry } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { unwrap } from '../../api/unwrap';
import { usePlatform } from '../../platform/platform-context';
import { useIsOnline } from '../../realtime/use-is-online';
import { useApi, useSession } from '../../session/session-hooks';
import { useNotificationPermission } from './use-notification-permission';

const RETRY_DELAY_MS = MINUTE_MS;

/** Requests the permission, and registers this device's push token for the signed-in user. */
export function usePushRegistration(): void {
  const { notifications } = usePlatform();
  const api = useApi();
  const session = useSession();
  const isOnline = useIsOnline();
  const { permission, enable } = useNotificationPermission();
  const requestPermission = useEffectEvent(enable);
  // Android reports `denied` before the first prompt, and `blocked` after the second refusal.
  const canPrompt = permission === 'undetermined' || permission === 'denied';

  useEffect(() => {
    if (canPrompt) void requestPermission();
  }, [canPrompt]);

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) return;

    async function registerToken(): Promise<void> {
      const token = await notifications.getPushToken();
      await unwrap(api.PUT('/push-token', { body: { token } }));
    }

    const controller = new AbortController();
    // The retry rejects only when it is aborted.
    retry(registerToken, { delay: RETRY_DELAY_MS, signal: controller.signal }).catch(noop);
    return () => controller.abort();
  }, [api, notifications, permission, isOnline]);

  // The server deletes the token with the session, but it does not learn of a sign-out without a network.
  useEffect(() => session.onSignOut(() => void notifications.unregister().catch(noop)), [notifications, session]);
}
