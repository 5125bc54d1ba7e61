import { SERVER_TIME_HEADER } from '@fleet/contract/common';
import { SECOND_MS } from '@fleet/domain/time';
import { createNetworkError } from './api-error';
import type { HttpResponse } from './http-response';
import type { ServerClock } from './server-clock';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

interface TransportOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Runs one HTTP exchange. Rejects with `network_error` unless the whole response arrives before the timeout. */
export type Transport = (
  send: (signal: AbortSignal) => Promise<Response>,
  options?: TransportOptions,
) => Promise<HttpResponse>;

export function createTransport(clock: ServerClock): Transport {
  return async (send, { timeoutMs = DEFAULT_TIMEOUT_MS, signal } = {}) => {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      const sentAtMs = Date.now();
      const response = await send(signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal);
      const serverTimeMs = Number(response.headers.get(SERVER_TIME_HEADER));
      if (serverTimeMs > 0) await clock.addSample({ serverTimeMs, sentAtMs, receivedAtMs: Date.now() });
      return { status: response.status, body: await response.text() };
    } catch (error) {
      throw createNetworkError(timeout.signal.aborted ? `no response within timeoutMs=${timeoutMs}` : error);
    } finally {
      clearTimeout(timer);
    }
  };
}
