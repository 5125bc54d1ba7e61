import { sessionSchema, type Session } from '@fleet/contract/auth';
import { parseResponse, type HttpResponse } from '../api/http-response';
import type { Transport } from '../api/transport';
import type { HeadlessPlatform } from '../platform/headless-platform';

/** The requests that carry a refresh token. They bypass the API client, which depends on the session. */
export interface AuthRequests {
  rotateRefreshToken: (refreshToken: string) => Promise<Session>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
}

export function createAuthRequests(
  platform: Pick<HeadlessPlatform, 'apiUrl' | 'fetch'>,
  transport: Transport,
): AuthRequests {
  function postRefreshToken(path: string, refreshToken: string): Promise<HttpResponse> {
    const init = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ refreshToken }),
    };
    return transport((signal) => platform.fetch(new Request(platform.apiUrl + path, { ...init, signal })));
  }

  return {
    async rotateRefreshToken(refreshToken) {
      return parseResponse(await postRefreshToken('/auth/refresh', refreshToken), sessionSchema);
    },
    async revokeRefreshToken(refreshToken) {
      await postRefreshToken('/auth/logout', refreshToken);
    },
  };
}
