import type { paths } from '@fleet/contract/api-paths';
import { MINUTE_MS } from '@fleet/domain/time';
import createClient, { type Client } from 'openapi-fetch';
import type { z } from 'zod';
import type { LocalFile } from '../platform/files';
import type { HeadlessPlatform } from '../platform/headless-platform';
import { hasErrorCode } from './api-error';
import { findResponseError, parseResponse, type HttpResponse } from './http-response';
import type { Transport } from './transport';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export interface Credentials {
  /** Resolves with `undefined` while signed out. */
  getAccessToken: () => Promise<string | undefined>;
  /** Resolves with a token to use instead of the one that the server rejected. */
  refreshAccessToken: (rejectedToken: string) => Promise<string>;
}

interface Upload {
  file: LocalFile;
  fields?: Record<string, string | number | boolean | null | undefined>;
}

export interface ApiClient extends Client<paths> {
  /** Sends a multipart POST without the null and undefined `fields`. Rejects with an `ApiError`. */
  upload: <Body>(path: keyof paths, upload: Upload, responseSchema: z.ZodType<Body>) => Promise<Body>;
}

interface ApiClientOptions {
  platform: Pick<HeadlessPlatform, 'apiUrl' | 'fetch' | 'uploader'>;
  transport: Transport;
  credentials: Credentials;
  timeoutMs?: number;
}

type Send = (authorizationHeaders: Record<string, string>) => Promise<HttpResponse>;

async function sendAuthorized(credentials: Credentials, send: Send): Promise<HttpResponse> {
  const accessToken = await credentials.getAccessToken();
  if (accessToken === undefined) return send({});

  const response = await send({ authorization: `Bearer ${accessToken}` });
  if (!hasErrorCode(findResponseError(response), 'unauthenticated')) return response;
  return send({ authorization: `Bearer ${await credentials.refreshAccessToken(accessToken)}` });
}

function toTextFields(fields: Upload['fields'] = {}): Record<string, string> {
  const presentEntries = Object.entries(fields).filter(([, value]) => value !== null && value !== undefined);
  return Object.fromEntries(presentEntries.map(([name, value]) => [name, String(value)]));
}

export function createApiClient({ platform, transport, credentials, timeoutMs }: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    // A request's body can be read once, and it is sent again after a token refresh.
    const body = (await request.text()) || undefined;
    const response = await sendAuthorized(credentials, (authorizationHeaders) => {
      const headers = { ...Object.fromEntries(request.headers), ...authorizationHeaders };
      return transport(
        (signal) => platform.fetch(new Request(request.url, { method: request.method, headers, body, signal })),
        { timeoutMs, signal: request.signal },
      );
    });
    return new Response(response.body || null, { status: response.status });
  }

  return {
    ...createClient<paths>({ baseUrl: platform.apiUrl, fetch: sendRequest }),

    async upload(path, { file, fields }, responseSchema) {
      const request = { url: platform.apiUrl + path, fields: toTextFields(fields), file };
      const response = await sendAuthorized(credentials, (headers) =>
        transport((signal) => platform.uploader.upload({ ...request, headers, signal }), {
          timeoutMs: UPLOAD_TIMEOUT_MS,
        }),
      );
      return parseResponse(response, responseSchema);
    },
  };
}
