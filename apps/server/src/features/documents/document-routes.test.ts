import { randomUUID } from 'node:crypto';
import { createPushToken } from '@fleet/dev/testing/alert-factories';
import { createDocument, createDocumentInput } from '@fleet/dev/testing/document-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import { beforeEach, describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

let admin: TestUser;
let driver: TestUser;
let ownerId: string;

beforeEach(async () => {
  admin = await createAdmin(testServer);
  driver = await createDriver(testServer, admin.orgId, { isOnShift: true, position: { lat: -34.9, lng: -56.16 } });
  ownerId = driver.userId;
});

async function getDocument({ id }: { id: string }) {
  return (await sendRequest(admin, 'GET', `/documents/${id}`)).body;
}

describe('save', () => {
  it('returns the state and a link to each file', async () => {
    const input = await createDocumentInput(testServer, admin, { ownerId, expiresOn: '2027-01-16' });

    const response = await sendRequest(admin, 'POST', '/documents', input);

    const files = [{ url: expect.stringContaining(`/files/${input.fileKeys[0]}?`) }];
    expect(response).toMatchObject({ statusCode: 201, body: { state: 'expiring', approvalStatus: 'current', files } });
  });

  it('stores a repeated id once', async () => {
    const input = await createDocumentInput(testServer, driver, { ownerId, id: randomUUID() });
    await sendRequest(driver, 'POST', '/documents', input);

    const response = await sendRequest(driver, 'POST', '/documents', input);

    expect(response.statusCode).toBe(201);
    expect((await sendRequest(admin, 'GET', '/documents')).body).toMatchObject({ items: [{ id: input.id }] });
  });

  it("refuses the id of another user's document", async () => {
    const { id } = await createDocument(testServer, admin, { ownerId });
    const input = await createDocumentInput(testServer, driver, { ownerId, id });

    expect((await sendRequest(driver, 'POST', '/documents', input)).body).toMatchObject({ errorCode: 'id_conflict' });
  });

  it('refuses a file that another user uploaded', async () => {
    const input = await createDocumentInput(testServer, admin, { ownerId });

    const response = await sendRequest(driver, 'POST', '/documents', input);

    expect(response).toMatchObject({ statusCode: 400, body: { fields: { fileKeys: 'Add the files again' } } });
  });

  it.each([
    ['fileKeys', { fileKeys: [] }],
    ['issuedOn', { issuedOn: '2030-01-01', expiresOn: '2029-01-01' }],
    ['expiresOn', { expiresOn: '2027-02-30' }],
  ])('names the invalid field %s', async (fieldName, overrides) => {
    const input = await createDocumentInput(testServer, admin, { ownerId, ...overrides });

    expect((await sendRequest(admin, 'POST', '/documents', input)).body).toHaveProperty(['fields', fieldName]);
  });
});

describe('renewal', () => {
  it('replaces the previous document of the same type', async () => {
    const previous = await createDocument(testServer, admin, { ownerId });

    await createDocument(testServer, admin, { ownerId });

    expect(await getDocument(previous)).toMatchObject({ approvalStatus: 'replaced' });
  });

  it('keeps every document of type other current', async () => {
    const previous = await createDocument(testServer, admin, { ownerId, type: 'other' });

    await createDocument(testServer, admin, { ownerId, type: 'other' });

    expect(await getDocument(previous)).toMatchObject({ approvalStatus: 'current' });
  });

  it('leaves one current document after concurrent renewals', async () => {
    await Promise.all(Array.from({ length: 5 }, () => createDocument(testServer, admin, { ownerId })));

    expect((await sendRequest(admin, 'GET', '/documents')).body).toHaveProperty('items.length', 1);
  });

  it('restores the previous document when the renewal is deleted', async () => {
    const previous = await createDocument(testServer, admin, { ownerId });
    const renewal = await createDocument(testServer, admin, { ownerId });

    await sendRequest(admin, 'DELETE', `/documents/${renewal.id}`);

    expect(await getDocument(previous)).toMatchObject({ approvalStatus: 'current' });
  });

  it('restores the previous document when the renewal gets another type', async () => {
    const previous = await createDocument(testServer, admin, { ownerId });
    const renewal = await createDocument(testServer, admin, { ownerId });

    await sendRequest(admin, 'PUT', `/documents/${renewal.id}`, { ...renewal, type: 'insurance' });

    expect(await getDocument(previous)).toMatchObject({ approvalStatus: 'current' });
    expect(await getDocument(renewal)).toMatchObject({ approvalStatus: 'current' });
  });

  it('leaves a replaced document in the history when it is corrected', async () => {
    const previous = await createDocument(testServer, admin, { ownerId });
    await createDocument(testServer, admin, { ownerId });

    const response = await sendRequest(admin, 'PUT', `/documents/${previous.id}`, { ...previous, number: 'UY-1' });

    expect(response.body).toMatchObject({ number: 'UY-1', approvalStatus: 'replaced' });
  });
});

describe('approval', () => {
  async function listCandidates() {
    const trip = await createTrip(testServer, admin);
    return (await sendRequest(admin, 'GET', `/trips/${trip.id}/candidates`)).body;
  }

  it('keeps a driver blocked while the renewed license is unapproved', async () => {
    await createDocument(testServer, admin, { ownerId, expiresOn: '2027-01-10' });

    await createDocument(testServer, driver, { ownerId });

    expect(await listCandidates()).toMatchObject({ eligible: [], ineligible: [{ driverId: ownerId }] });
  });

  it('unblocks the driver once the renewed license is approved', async () => {
    await createDocument(testServer, admin, { ownerId, expiresOn: '2027-01-10' });
    const renewal = await createDocument(testServer, driver, { ownerId });

    await sendRequest(admin, 'POST', `/documents/${renewal.id}/approve`);

    expect(await listCandidates()).toMatchObject({ eligible: [{ driverId: ownerId }], ineligible: [] });
  });

  it.each([
    ['admin', 'current'],
    ['driver', 'pending'],
  ] as const)('makes an upload that the %s edits %s', async (role, approvalStatus) => {
    const upload = await createDocument(testServer, driver, { ownerId });

    const response = await sendRequest({ admin, driver }[role], 'PUT', `/documents/${upload.id}`, upload);

    expect(response.body).toMatchObject({ approvalStatus });
  });

  it.each([
    ['POST', '/approve'],
    ['PUT', ''],
  ] as const)("tells the driver when a manager's %s approves the upload", async (method, suffix) => {
    const token = await createPushToken(testServer, driver);
    const upload = await createDocument(testServer, driver, { ownerId });

    await sendRequest(admin, method, `/documents/${upload.id}${suffix}`, upload);
    await testServer.runDueJobs();

    expect(testServer.pushSender.listMessages(token)).toMatchObject([{ title: "Driver's license approved" }]);
  });

  it('tells the driver when a manager rejects the upload', async () => {
    const token = await createPushToken(testServer, driver);
    const upload = await createDocument(testServer, driver, { ownerId });

    await sendRequest(admin, 'DELETE', `/documents/${upload.id}`);
    await testServer.runDueJobs();

    expect(testServer.pushSender.listMessages(token)).toMatchObject([{ title: "Driver's license not approved" }]);
  });

  it('refuses a driver who approves their own upload', async () => {
    const upload = await createDocument(testServer, driver, { ownerId });

    expect((await sendRequest(driver, 'POST', `/documents/${upload.id}/approve`)).statusCode).toBe(403);
  });

  it.each(['PUT', 'DELETE'] as const)("refuses a driver's %s of an approved document", async (method) => {
    const document = await createDocument(testServer, admin, { ownerId });

    const response = await sendRequest(driver, method, `/documents/${document.id}`, document);

    expect(response).toMatchObject({ statusCode: 409, body: { errorCode: 'document_approved' } });
  });
});

describe.each([
  ['another driver', () => createDriver(testServer, admin.orgId)],
  ['another organisation', () => createAdmin(testServer)],
])('for %s', (_, createOtherUser) => {
  it.each(['GET', 'PUT', 'DELETE'] as const)('answers 404 to %s', async (method) => {
    const upload = await createDocument(testServer, driver, { ownerId });

    expect((await sendRequest(await createOtherUser(), method, `/documents/${upload.id}`, upload)).statusCode).toBe(
      404,
    );
  });

  it('answers 404 to a new document', async () => {
    const input = await createDocumentInput(testServer, driver, { ownerId });

    expect((await sendRequest(await createOtherUser(), 'POST', '/documents', input)).statusCode).toBe(404);
  });

  it('lists nothing', async () => {
    await createDocument(testServer, driver, { ownerId });

    const response = await sendRequest(await createOtherUser(), 'GET', `/documents?ownerId=${ownerId}`);

    expect(response.body).toMatchObject({ items: [] });
  });
});
