import { startTestServer } from '@fleet/dev/testing/test-server';
import { expect, it } from 'vitest';

const { sendRequest } = await startTestServer();

it('reports ok to an anonymous caller while the database answers', async () => {
  const response = await sendRequest(null, 'GET', '/health');

  expect(response).toMatchObject({ statusCode: 200, body: { status: 'ok' } });
});
