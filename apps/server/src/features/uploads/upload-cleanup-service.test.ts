import { randomUUID } from 'node:crypto';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createPhoto } from '@fleet/dev/testing/image-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { DAY_MS } from '@fleet/domain/time';
import { expect, it } from 'vitest';
import { uploadDocumentFile } from './document-upload-service.ts';
import { createFileLinks } from './file-links.ts';
import { deleteOrphanUploads } from './upload-cleanup-service.ts';

const testServer = await startTestServer();
const { sendRequest, clock } = testServer;

async function createDocumentUpload() {
  const { admin, driver } = await createFleetWithTrip(testServer);
  const owner = { ownerType: 'driver', ownerId: driver.userId };
  const { fileKey } = await uploadDocumentFile(testServer, admin, { id: randomUUID(), ...owner }, await createPhoto());
  return { admin, owner, fileKey };
}

async function runCleanupAfter(dayCount) {
  await clock.advance(dayCount * DAY_MS);
  await deleteOrphanUploads(testServer);
}

function downloadFiles(fileKey) {
  return Promise.all(Object.values(createFileLinks(testServer, fileKey)).map((url) => sendRequest(null, 'GET', url)));
}

it('deletes an unused document file and its thumbnail after 7 days', async () => {
  const { fileKey } = await createDocumentUpload();

  await runCleanupAfter(8);

  expect(await downloadFiles(fileKey)).toMatchObject([{ statusCode: 404 }, { statusCode: 404 }]);
});

it('keeps a more recent file', async () => {
  const { fileKey } = await createDocumentUpload();

  await runCleanupAfter(6);

  expect(await downloadFiles(fileKey)).toMatchObject([{ statusCode: 200 }, { statusCode: 200 }]);
});

it("keeps a document's file", async () => {
  const { admin, owner, fileKey } = await createDocumentUpload();
  await sendRequest(admin, 'POST', '/documents', {
    ...owner,
    type: 'other',
    number: 'A1',
    expiresOn: '2030-01-01',
    fileKeys: [fileKey],
  });

  await runCleanupAfter(8);

  expect(await downloadFiles(fileKey)).toMatchObject([{ statusCode: 200 }, { statusCode: 200 }]);
});

it('keeps a proof', async () => {
  const { fileKey } = await createProof(
    testServer,
    (await createFleetWithTrip(testServer, { state: 'delivered' })).trip,
  );

  await runCleanupAfter(8);

  expect(await downloadFiles(fileKey)).toMatchObject([{ statusCode: 200 }, { statusCode: 200 }]);
});
