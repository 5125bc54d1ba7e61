import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createPhoto } from '@fleet/dev/testing/image-factories';
import { createProof, createProofForm } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { MINUTE_MS } from '@fleet/domain/time';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { createFileLinks } from './file-links.ts';

const testServer = await startTestServer();
const { sendRequest, clock } = testServer;

async function createProofLinks(kind = 'photo') {
  const { trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
  return createFileLinks(testServer, (await createProof(testServer, trip, { kind })).fileKey);
}

it('serves the original bytes without sign-in for 15 minutes', async () => {
  const { url } = await createProofLinks();
  await clock.advance(15 * MINUTE_MS - 1);

  const response = await sendRequest(null, 'GET', url);

  expect(response).toMatchObject({ headers: { 'content-type': 'image/jpeg' }, body: await createPhoto() });
});

it('rejects an expired link', async () => {
  const { url } = await createProofLinks();
  await clock.advance(15 * MINUTE_MS);

  expect(await sendRequest(null, 'GET', url)).toMatchObject({ statusCode: 403, body: { errorCode: 'invalid_link' } });
});

it.each([
  ['key', (url) => url.replace('.jpg', '-thumbnail.jpg')],
  ['expiry', (url) => url.replace('expires=', 'expires=9')],
  ['signature', (url) => url.slice(0, -1)],
  ['query', (url) => url.split('?')[0]],
])('rejects a link with an altered %s', async (_name, alterUrl) => {
  const { url } = await createProofLinks();

  expect((await sendRequest(null, 'GET', alterUrl(url))).statusCode).toBe(403);
});

it('shows a transparent signature on white in its thumbnail', async () => {
  const { thumbnailUrl } = await createProofLinks('signature');

  const response = await sendRequest(null, 'GET', thumbnailUrl);

  expect((await sharp(response.body).stats()).channels[0].mean).toBeGreaterThan(240);
});

it('applies the EXIF orientation to the thumbnail', async () => {
  const { driver, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
  const content = await sharp(await createPhoto())
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const upload = await sendRequest(driver, 'POST', '/uploads', await createProofForm(trip.id, { content }));

  const response = await sendRequest(null, 'GET', createFileLinks(testServer, upload.body.fileKey).thumbnailUrl);

  expect(await sharp(response.body).metadata()).toMatchObject({ width: 600, height: 800 });
});
