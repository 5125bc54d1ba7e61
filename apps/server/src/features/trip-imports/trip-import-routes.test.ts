import { randomUUID } from 'node:crypto';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { buildTripFields } from '@fleet/dev/testing/trip-factories';
import { getPreview, sendPreviewRequest } from '@fleet/dev/testing/trip-import-requests';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import { expect, it, onTestFinished, vi } from 'vitest';

const testServer = await startTestServer();
const { database, sendRequest } = testServer;

const HEADER = 'Pickup,Drop-off,Date,Window,Customer,Proof,Order';
const ROW = 'Avenida 18 de Julio 1360,Avenida Brasil 2890,2027-01-13,09:00-11:00,Clínica Sur,photo,A1';

async function importFile(admin: TestUser, content: string) {
  const { rows } = await getPreview(testServer, admin, content);
  return sendRequest(admin, 'POST', '/trip-imports', { trips: rows.map((row) => row.trip) });
}

async function listImportedFlags(admin: TestUser, content: string) {
  return (await getPreview(testServer, admin, content)).rows.map((row) => row.isImported);
}

function listTrips({ orgId }: TestUser) {
  return database.selectFrom('trips').selectAll().where('orgId', '=', orgId).execute();
}

it('imports its own template', async () => {
  const admin = await createAdmin(testServer);
  const template = await sendRequest(admin, 'GET', '/trip-imports/template.csv');

  await importFile(admin, String(template.body));

  expect(await listTrips(admin)).toMatchObject([{ state: 'unassigned', customerPhone: '099 123 456', feeMinor: 3000 }]);
});

it.each([
  ['German', ';', '13.01.2027', '09:00', '30,50'],
  ['Czech', ';', '13. 1. 2027', '9:00:00', '30,5'],
  ['Finnish', ';', '13.1.2027', '9.00', '30,50'],
  ['Hungarian', ';', '2027. 01. 13.', '9:00', '30,5'],
  ['American', ',', '1/13/2027', '9:00:00 AM', '30.5'],
  ['Japanese', ',', '2027/1/13', '9:00', '30.5'],
])("imports the template's columns as %s spreadsheets save them", async (_, delimiter, date, time, fee) => {
  const admin = await createAdmin(testServer);
  const [header] = String((await sendRequest(admin, 'GET', '/trip-imports/template.csv')).body).split('\n');
  const cells = ['Avenida 18 de Julio 1360', 'Avenida Brasil 2890', date, time, '11:00', '', 'Sur', '', 'Photo', fee];

  await importFile(admin, `${header.replaceAll(',', delimiter)}\r\n${cells.join(delimiter)}\r\n`);

  expect(await listTrips(admin)).toMatchObject([{ windowStart: '2027-01-13T12:00:00.000Z', feeMinor: 3050 }]);
});

it('imports more trips than one batch holds', async () => {
  const admin = await createAdmin(testServer);

  await sendRequest(admin, 'POST', '/trip-imports', { trips: Array(251).fill(buildTripFields()) });

  expect(await listTrips(admin)).toHaveLength(251);
});

/** Starts a preview that waits after reading its rows. It finishes with the test. */
async function startPendingPreview(admin: TestUser) {
  const isGeocoding = Promise.withResolvers();
  const exactResults = Promise.withResolvers();
  const spy = vi.spyOn(testServer.geocoder, 'searchExact').mockImplementation(() => {
    isGeocoding.resolve(undefined);
    return exactResults.promise;
  });
  const preview = getPreview(testServer, admin, `${HEADER}\n${ROW}\n${ROW}`);
  onTestFinished(async () => {
    exactResults.resolve([]);
    await preview;
    spy.mockRestore();
  });
  await isGeocoding.promise;
}

async function getProgress(admin: TestUser) {
  return (await sendRequest(admin, 'GET', '/trip-imports/progress')).body.progress;
}

it('reports the progress of a running preview', async () => {
  const admin = await createAdmin(testServer);

  await startPendingPreview(admin);

  expect(await getProgress(admin)).toEqual({ stage: 'reading', completedCount: 2, totalCount: 2 });
});

it("does not report another user's progress", async () => {
  await startPendingPreview(await createAdmin(testServer));

  expect(await getProgress(await createAdmin(testServer))).toBeNull();
});

it('reports no progress after an import', async () => {
  const admin = await createAdmin(testServer);

  await importFile(admin, `${HEADER}\n${ROW}`);

  expect(await getProgress(admin)).toBeNull();
});

it('creates no trip in a preview', async () => {
  const admin = await createAdmin(testServer);

  await getPreview(testServer, admin, `${HEADER}\n${ROW}`);

  expect(await listTrips(admin)).toEqual([]);
});

it('imports equal rows of one file as separate trips', async () => {
  const response = await importFile(await createAdmin(testServer), `${HEADER}\n${ROW}\n${ROW}`);

  expect(response).toMatchObject({ statusCode: 201, body: { importedCount: 2, skippedCount: 0 } });
});

it('skips the trips of a repeated request', async () => {
  const admin = await createAdmin(testServer);
  await importFile(admin, `${HEADER}\n${ROW}`);

  const response = await importFile(admin, `${HEADER}\n${ROW}`);

  expect(response.body).toEqual({ importedCount: 0, skippedCount: 1 });
});

it.each([
  ['another date spelling', ROW.replace('2027-01-13', '13/01/2027'), true],
  ['another day', ROW.replace('2027-01-13', '2027-01-14'), false],
  ['another order number', ROW.replace('A1', 'A2'), false],
])('decides whether a row with %s is imported', async (_, row, isImported) => {
  const admin = await createAdmin(testServer);
  await importFile(admin, `${HEADER}\n${ROW}`);

  expect(await listImportedFlags(admin, `${HEADER}\n${row}`)).toEqual([isImported]);
});

it('flags an imported row before its defaults are supplied again', async () => {
  const admin = await createAdmin(testServer);
  const content = 'Address\nAvenida Brasil 2890';
  const { rows } = await getPreview(testServer, admin, content, { defaults: buildTripFields() });
  await sendRequest(admin, 'POST', '/trip-imports', { trips: [rows[0].trip] });

  expect(await listImportedFlags(admin, content)).toEqual([true]);
});

it('flags no row that another organisation imported', async () => {
  await importFile(await createAdmin(testServer), `${HEADER}\n${ROW}`);

  expect(await listImportedFlags(await createAdmin(testServer), `${HEADER}\n${ROW}`)).toEqual([false]);
});

it('imports nothing when one trip is invalid', async () => {
  const admin = await createAdmin(testServer);

  const response = await sendRequest(admin, 'POST', '/trip-imports', {
    trips: [buildTripFields(), buildTripFields({ feeMinor: -1 })],
  });

  expect(response.statusCode).toBe(400);
  expect(await listTrips(admin)).toEqual([]);
});

it('imports a trip once when a request repeats its id', async () => {
  const trip = { ...buildTripFields(), id: randomUUID() };

  const response = await sendRequest(await createAdmin(testServer), 'POST', '/trip-imports', { trips: [trip, trip] });

  expect(response.body).toEqual({ importedCount: 1, skippedCount: 1 });
});

it('imports 5,000 trips', async () => {
  const trips = Array.from({ length: 5000 }, (_, index) => buildTripFields({ dropoffAddress: `Rúa ${index}` }));

  const response = await sendRequest(await createAdmin(testServer), 'POST', '/trip-imports', { trips });

  expect(response.body).toEqual({ importedCount: 5000, skippedCount: 0 });
});

it.each([
  ['its organisation', true, 'customerName'],
  ['no other organisation', false, null],
])('remembers a mapping for %s', async (_, isSameOrganisation, field) => {
  const admin = await createAdmin(testServer);
  await sendRequest(admin, 'POST', '/trip-imports', { trips: [buildTripFields()], mapping: { Kunde: 'customerName' } });

  const { columns } = await getPreview(
    testServer,
    isSameOrganisation ? admin : await createAdmin(testServer),
    'KUNDE\nAcme',
  );

  expect(columns).toEqual([{ name: 'KUNDE', example: 'Acme', field }]);
});

it("explains a file that it cannot read in the user's words", async () => {
  const response = await sendPreviewRequest(testServer, await createAdmin(testServer), new Uint8Array([0xff, 0xd8]));

  expect(response).toMatchObject({ statusCode: 400, body: { fields: { file: expect.stringContaining('CSV UTF-8') } } });
});

it('rejects invalid defaults', async () => {
  const response = await sendPreviewRequest(testServer, await createAdmin(testServer), HEADER, { defaults: [1] });

  expect(response).toMatchObject({ statusCode: 400, body: { errorCode: 'invalid_request' } });
});

it.each([
  ['GET', '/trip-imports/template.csv'],
  ['POST', '/trip-imports/preview'],
  ['POST', '/trip-imports'],
])('refuses %s %s to a driver', async (method, url) => {
  const driver = await createDriver(testServer, (await createAdmin(testServer)).orgId);

  expect((await sendRequest(driver, method, url)).statusCode).toBe(403);
});
