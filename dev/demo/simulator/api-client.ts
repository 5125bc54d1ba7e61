import type { paths } from '@fleet/contract/api-paths';
import type { Session } from '@fleet/contract/auth';
import { MINUTE_MS } from '@fleet/domain/time';
import createClient, { type Client } from 'openapi-fetch';
import type { DemoUser } from '../demo-fleet.ts';
import type { DemoProof } from '../demo-proofs.ts';

const TOKEN_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

export interface SignedInClient {
  api: Client<paths>;
  userId: string;
}

/** Throws the server's error when the request failed. */
export async function getResponseBody<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (data === undefined) throw new Error(`url=${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  return data;
}

/** Signs in through the public API and refreshes the tokens as the app does. */
export async function signIn(baseUrl: string, { email, password }: DemoUser): Promise<SignedInClient> {
  const anonymousApi = createClient<paths>({ baseUrl });
  let session: Session = await getResponseBody(anonymousApi.POST('/auth/login', { body: { email, password } }));
  let refreshedAtMs = Date.now();

  const api = createClient<paths>({ baseUrl });
  api.use({
    async onRequest({ request }) {
      if (Date.now() - refreshedAtMs > TOKEN_REFRESH_INTERVAL_MS) {
        session = await getResponseBody(
          anonymousApi.POST('/auth/refresh', { body: { refreshToken: session.refreshToken } }),
        );
        refreshedAtMs = Date.now();
      }
      request.headers.set('authorization', `Bearer ${session.accessToken}`);
    },
  });
  return { api, userId: session.user.id };
}

export async function uploadProof(api: Client<paths>, { fields, content }: DemoProof): Promise<void> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', new Blob([new Uint8Array(content)]), 'proof');
  // The OpenAPI types describe a file part as a string, so the serializer supplies the real body.
  await getResponseBody(api.POST('/uploads', { body: { ...fields, file: '' }, bodySerializer: () => form }));
}
