import type { TestServer } from '@fleet/dev/testing/test-server';
import { MINUTE_MS } from '@fleet/domain/time';
import { mapValues } from 'es-toolkit';

/** Longer than the lifetime of an access token. */
const TOKEN_EXPIRY_MS = 16 * MINUTE_MS;

export const FAULTS = [
  'none',
  'lost_request',
  'lost_response',
  'duplicate',
  'captive_portal',
  'expired_token',
  'kill_before_request',
  'kill_before_response',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface NetworkState {
  isOnline: boolean;
  /** Each request consumes the first element. */
  faults: Fault[];
}

/** The network as one run of the app sees it. After a kill, none of its requests ever completes. */
export interface Connection {
  fetch: (request: Request) => Promise<Response>;
  /** Resolves after a kill, once the server has handled the requests that were in flight. */
  killed: Promise<void>;
  isKilled: () => boolean;
  kill: () => void;
}

/** The driver's services send only GET and POST requests. */
async function injectRequest({ server }: TestServer, request: Request): Promise<Response> {
  const response = await server.inject({
    method: request.method === 'GET' ? 'GET' : 'POST',
    url: new URL(request.url).pathname,
    headers: Object.fromEntries(request.headers),
    body: request.body ? Buffer.from(await request.arrayBuffer()) : undefined,
  });
  return new Response(response.body || null, {
    status: response.statusCode,
    headers: mapValues(response.headers, String),
  });
}

export function createConnection(testServer: TestServer, network: NetworkState): Connection {
  const killed = Promise.withResolvers<undefined>();
  const responses: Promise<unknown>[] = [];
  let isKilled = false;

  function kill(): void {
    isKilled = true;
    void Promise.allSettled(responses).then(() => killed.resolve(undefined));
  }

  async function sendWithFault(request: Request, fault: Fault): Promise<Response> {
    if (fault === 'lost_request' || fault === 'kill_before_request') throw new TypeError('the request was lost');
    if (fault === 'captive_portal') return new Response('<html>Sign in to Wi-Fi</html>');
    if (fault === 'expired_token') await testServer.clock.advance(TOKEN_EXPIRY_MS);
    if (fault === 'duplicate') await injectRequest(testServer, request.clone());
    const response = await injectRequest(testServer, request);
    if (fault === 'lost_response') throw new TypeError('the response was lost');
    return response;
  }

  function suspendIfKilled(): Promise<never> | undefined {
    return isKilled ? new Promise<never>(() => undefined) : undefined;
  }

  return {
    killed: killed.promise,
    isKilled: () => isKilled,
    kill,

    async fetch(request) {
      if (isKilled) await suspendIfKilled();
      if (!network.isOnline) throw new TypeError('the device is offline');
      const fault = network.faults.shift() ?? 'none';
      const response = sendWithFault(request, fault);
      responses.push(response);
      if (fault.startsWith('kill')) kill();
      return response.finally(suspendIfKilled);
    },
  };
}
