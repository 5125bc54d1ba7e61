import { SERVER_TIME_HEADER } from '@fleet/contract/common';
import { uploadResultSchema } from '@fleet/contract/uploads';
import { createErrorResponse } from '../../testing/fake-api';
import { createFakePlatform } from '../../testing/fake-platform';
import { createServices } from '../services/create-services';
import { getErrorMessage } from './error-messages';
import { unwrap } from './unwrap';

const FILE = { path: 'a', name: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: 1 };

function createClient(handlers = {}, platformOverrides = {}) {
  const platform = { ...createFakePlatform(), ...platformOverrides };
  platform.api.setHandlers(handlers);
  return { platform, ...createServices(platform) };
}

function rejectOnAbort(request: Request) {
  return new Promise((_resolve, reject) =>
    request.signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

it('resolves with the response body', async () => {
  const { api } = createClient({ 'GET /health': { status: 'ok' } });

  expect(await unwrap(api.GET('/health'))).toEqual({ status: 'ok' });
});

it("rejects with the server's error code and fields", async () => {
  const { api } = createClient({
    'GET /health': createErrorResponse(400, 'invalid_request', { name: 'Enter a name' }),
  });

  await expect(unwrap(api.GET('/health'))).rejects.toMatchObject({
    errorCode: 'invalid_request',
    fields: { name: 'Enter a name' },
  });
});

it.each([
  ["a captive portal's page", 200, 'network_error'],
  ["a proxy's error page", 502, 'network_error'],
  ["a proxy's 404", 404, 'network_error'],
  ["a proxy's size limit", 413, 'payload_too_large'],
])('reports %s with status %d as %s', async (_name, status, errorCode) => {
  const { api } = createClient({ 'GET /health': new Response('<html></html>', { status }) });

  await expect(unwrap(api.GET('/health'))).rejects.toMatchObject({ errorCode });
});

it('aborts a request after 20 s', async () => {
  jest.useFakeTimers();
  const { api } = createClient({}, { fetch: rejectOnAbort });

  const result = unwrap(api.GET('/health')).catch(getErrorMessage);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toBe("Can't reach the server. Check your connection and try again.");
});

it('uploads the present fields as text', async () => {
  const { api, platform } = createClient({ 'POST /uploads': { fileKey: 'key' } });

  await api.upload(
    '/uploads',
    { file: FILE, fields: { lat: 0, lng: null, isLocationMocked: false } },
    uploadResultSchema,
  );

  expect(platform.api.listRequests('POST /uploads')[0].body).toEqual({
    lat: '0',
    isLocationMocked: 'false',
    file: FILE,
  });
});

it.each([
  ['adopts an offset of 10 minutes', -600_000, -600_000],
  ['ignores an offset within the tolerance', 400, 0],
])('%s from the server time', async (_name, serverOffsetMs, expectedOffsetMs) => {
  jest.useFakeTimers();
  const headers = { [SERVER_TIME_HEADER]: String(Date.now() + serverOffsetMs) };
  const { api, clock } = createClient({ 'GET /health': Response.json({}, { headers }) });

  await api.GET('/health');

  expect(clock.now().getTime() - Date.now()).toBe(expectedOffsetMs);
});
