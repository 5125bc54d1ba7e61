import { randomUUID } from 'node:crypto';
import { UNAUTHENTICATED_CLOSE_CODE } from '@fleet/contract/realtime';
import { logIn } from '@fleet/dev/testing/auth-requests';
import { createDocumentInput } from '@fleet/dev/testing/document-factories';
import { createPhoto } from '@fleet/dev/testing/image-factories';
import { createUploadForm } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { openSocket } from '@fleet/dev/testing/test-socket';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createFileLinks } from '../features/uploads/file-links.ts';

const testServer = await startTestServer();
const { fileStorage, sendRequest } = testServer;

async function createOwner() {
  return createDriver(testServer, (await createAdmin(testServer)).orgId);
}

async function sendUpload(content: Uint8Array, fileName = 'license.jpg') {
  const driver = await createOwner();
  const form = createUploadForm({ id: randomUUID(), ownerType: 'driver', ownerId: driver.userId }, content);
  form.set('file', form.get('file'), fileName);
  return sendRequest(driver, 'POST', '/uploads', form);
}

describe('an upload', () => {
  it('is refused when it is HTML labelled as a JPEG', async () => {
    const response = await sendUpload(Buffer.from('<!doctype html><p>license</p>'));

    expect(response.statusCode).toBe(415);
  });

  it('is refused when it decodes to more than 64 megapixels', async () => {
    const png = await sharp({ create: { width: 8100, height: 8100, channels: 3, background: 'grey' } })
      .png()
      .toBuffer();

    expect(await sendUpload(png)).toMatchObject({ statusCode: 400, body: { errorCode: 'invalid_file' } });
  });

  it('gets a key that ignores its file name', async () => {
    const response = await sendUpload(await createPhoto(), '../../license.html');

    expect(response.body).toEqual({ fileKey: expect.stringMatching(/^org\/[\w/-]+\.jpg$/) });
  });
});

describe('a file key', () => {
  it('cannot leave the storage directory', async () => {
    await expect(fileStorage.openReadStream('org/../../outside.jpg')).rejects.toThrow('outside the storage directory');
  });

  it('with "../" does not reuse the signature of another key', async () => {
    const { search } = new URL(createFileLinks(testServer, 'org/first/photo.jpg').url);

    const response = await sendRequest(null, 'GET', `/files/org/first/..%2Fsecond/photo.jpg${search}`);

    expect(response.statusCode).toBe(403);
  });

  it('of another driver cannot be attached to a document', async () => {
    const owner = await createOwner();
    const otherDriver = await createDriver(testServer, owner.orgId);
    const input = await createDocumentInput(testServer, owner, { ownerId: owner.userId });

    const response = await sendRequest(otherDriver, 'POST', '/documents', { ...input, ownerId: otherDriver.userId });

    expect(response.statusCode).toBe(400);
  });
});

describe('a token', () => {
  it('of a signed-in owner does not replace a link signature', async () => {
    const owner = await createOwner();
    const { fileKeys } = await createDocumentInput(testServer, owner, { ownerId: owner.userId });

    expect(await sendRequest(owner, 'GET', `/files/${fileKeys[0]}`)).toMatchObject({ statusCode: 403 });
  });

  it('for refreshing does not authenticate a socket', async () => {
    const { refreshToken } = await logIn(testServer, (await createAdmin(testServer)).email);
    const socket = await openSocket(testServer);

    socket.send(JSON.stringify({ accessToken: refreshToken }));

    expect(await socket.closed).toBe(UNAUTHENTICATED_CLOSE_CODE);
  });
});
