import { randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@fleet/contract/uploads';
import { createAvailableDriver, createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createPhoto, createSignature } from '@fleet/dev/testing/image-factories';
import { createProof, createProofForm, createUploadForm } from '@fleet/dev/testing/proof-factories';
import { startTestServer, TEST_START_TIME } from '@fleet/dev/testing/test-server';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

const PDF = Buffer.from('%PDF-1.4\n1 0 obj<<>>endobj\ntrailer<<>>\n%%EOF\n');
const photo = await createPhoto();

function createBlankPng(size, background) {
  return sharp({ create: { width: size, height: size, channels: 4, background } })
    .png()
    .toBuffer();
}

async function sendProof(driver, trip, options = {}) {
  return sendRequest(driver, 'POST', '/uploads', await createProofForm(trip.id, options));
}

async function listProofs(admin, trip) {
  return (await sendRequest(admin, 'GET', `/trips/${trip.id}`)).body.proofs;
}

describe('a proof upload', () => {
  it('stores the proof on the trip', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });
    const id = randomUUID();

    const response = await sendProof(driver, trip, { id });

    expect(response.body).toEqual({ fileKey: `org/${admin.orgId}/trip/${trip.id}/${id}.jpg` });
    expect(await listProofs(admin, trip)).toMatchObject([
      { recipientName: 'Ana Méndez', capturedAt: TEST_START_TIME, flags: [] },
    ]);
  });

  it('stores concurrent repeats once', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });
    const id = randomUUID();

    const responses = await Promise.all([sendProof(driver, trip, { id }), sendProof(driver, trip, { id })]);

    expect(responses).toMatchObject([{ statusCode: 201 }, { statusCode: 201 }]);
    expect(await listProofs(admin, trip)).toHaveLength(1);
  });

  it("rejects the id of another driver's upload", async () => {
    const { id } = await createProof(testServer, (await createFleetWithTrip(testServer, { state: 'delivered' })).trip);
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });

    expect((await sendProof(driver, trip, { id })).body.errorCode).toBe('id_conflict');
  });

  it('treats empty coordinates as absent', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });

    await sendProof(driver, trip, { lat: '', lng: '' });

    expect(await listProofs(admin, trip)).toMatchObject([{ lat: null, lng: null, flags: ['no_location'] }]);
  });

  it('keeps the proofs of a cancelled trip', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'cancelled' });

    await sendProof(driver, trip, { kind: 'photo' });
    await sendProof(driver, trip, { kind: 'signature' });

    expect(await listProofs(admin, trip)).toHaveLength(2);
  });

  it('raises one alert for the proofs of a cancelled trip', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'cancelled' });

    await sendProof(driver, trip, { kind: 'photo' });
    await sendProof(driver, trip, { kind: 'signature' });

    expect((await sendRequest(admin, 'GET', '/alerts')).body.items).toMatchObject([
      { title: 'Camila Rossi sent proof for T-000001 after it was cancelled' },
    ]);
  });

  it('keeps the proof of a driver whose trip was reassigned', async () => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'accepted' });
    await createAvailableDriver(testServer, admin.orgId);
    await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {});

    await sendProof(driver, trip);

    expect(await listProofs(admin, trip)).toMatchObject([{ driverId: driver.userId }]);
  });

  it('rejects the 21st photo', async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });
    await Promise.all(Array.from({ length: 20 }, () => createProof(testServer, trip)));

    expect((await sendProof(driver, trip)).body.errorCode).toBe('too_many_proofs');
  });

  it('is a 404 for a driver who never accepted the trip', async () => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });

    expect((await sendProof(await createAvailableDriver(testServer, admin.orgId), trip)).statusCode).toBe(404);
  });

  it('names a missing field', async () => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });

    const response = await sendProof(driver, trip, { capturedAt: undefined });

    expect(response).toMatchObject({ statusCode: 400, body: { fields: { capturedAt: expect.any(String) } } });
  });
});

describe('the file', () => {
  it.each([
    ['png', createSignature],
    ['pdf', () => PDF],
  ])('labelled as a JPEG is stored as %s when its bytes say so', async (extension, createContent) => {
    const { driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });

    expect((await sendProof(driver, trip, { content: await createContent() })).body.fileKey).toMatch(`.${extension}`);
  });

  it.each([
    ['an SVG', 'unsupported_media_type', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['empty', 'unsupported_media_type', () => Buffer.alloc(0)],
    ['a truncated JPEG', 'invalid_file', () => photo.subarray(0, photo.length / 2)],
    ['a truncated PDF', 'invalid_file', () => PDF.subarray(0, 20)],
    ['over 10 MB', 'payload_too_large', () => Buffer.concat([photo, Buffer.alloc(MAX_UPLOAD_BYTES)])],
    ['a white signature', 'empty_signature', () => createBlankPng(300, 'white')],
    ['a transparent signature', 'empty_signature', () => createBlankPng(300, 'transparent')],
  ])('is refused when it is %s', async (_name, errorCode, createContent) => {
    const { admin, driver, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });

    const response = await sendProof(driver, trip, { kind: 'signature', content: await createContent() });

    expect(response.body.errorCode).toBe(errorCode);
    expect(await listProofs(admin, trip)).toEqual([]);
  });

  it('must be in a multipart body', async () => {
    expect((await sendRequest(await createAdmin(testServer), 'POST', '/uploads', {})).statusCode).toBe(415);
  });
});

describe('a document upload', () => {
  function sendDocumentFile(user, owner) {
    const fields = { id: randomUUID(), ownerType: 'driver', ownerId: owner.userId };
    return sendRequest(user, 'POST', '/uploads', createUploadForm(fields, PDF));
  }

  it.each(['admin', 'driver'])('by the %s is stored under its owner', async (role) => {
    const fleet = await createFleetWithTrip(testServer);

    expect((await sendDocumentFile(fleet[role], fleet.driver)).body.fileKey).toContain(
      `/driver/${fleet.driver.userId}/`,
    );
  });

  it('is a 404 for another driver', async () => {
    const { admin, driver } = await createFleetWithTrip(testServer);

    expect((await sendDocumentFile(await createAvailableDriver(testServer, admin.orgId), driver)).statusCode).toBe(404);
  });

  it('is a 404 for another organisation', async () => {
    const { driver } = await createFleetWithTrip(testServer);

    expect((await sendDocumentFile(await createAdmin(testServer), driver)).statusCode).toBe(404);
  });
});
