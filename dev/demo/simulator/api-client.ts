import type { paths } from '@fleet/contract/api-paths';
import type { Session } from '@fleet/contract/auth';
import type { ProofUploadFields } from '@fleet/contract/uploads';
import { MINUTE_MS } from '@fleet/domain/time';
import createClient, { type Client } from 'openapi-fetch';
import type { DemoUser } from '../demo-fleet.ts';

const TOKEN_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

type ProofFields = Omit<ProofUploadFields, 'isLocationMocked'>;

export interface SignedInClient {
  api: Client<paths>;
  userId: string;
}

/** Returns the response body, or throws the server's error. */
export async function unwrap<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (data === undefined) throw new Error(`url=${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  return data;
}

/** Signs in through the public API and refreshes the tokens as the app does. */
export async function signIn(baseUrl: string, { email, password }: DemoUser): Promise<SignedInClient> {
  const anonymousApi = createClient<paths>({ baseUrl });
  let session: Session = await unwrap(anonymousApi.POST('/auth/login', { body: { email, password } }));
  let refreshedAtMs = Date.now();

  const api = createClient<paths>({ baseUrl });
  api.use({
    async onRequest({ request }) {
      if (Date.now() - refreshedAtMs > TOKEN_REFRESH_INTERVAL_MS) {
        session = await unwrap(anonymousApi.POST('/auth/refresh', { body: { refreshToken: session.refreshToken } }));
        refreshedAtMs = Date.now();
      }
      request.headers.set('authorization', `Bearer ${session.accessToken}`);
    },
  });
  return { api, userId: session.user.id };
}

export async function uploadProofFile(api: Client<paths>, fields: ProofFields, file: Buffer): Promise<void> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', new Blob([new Uint8Array(file)]), 'proof');
  // The OpenAPI types describe a file part as a string, so the serializer supplies the real body.
  await unwrap(api.POST('/uploads', { body: { ...fields, file: '' }, bodySerializer: () => form }));
}
