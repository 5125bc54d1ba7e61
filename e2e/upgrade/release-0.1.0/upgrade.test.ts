// Release 0.1.0 produced rows.sql, responses.json and every id, token and payload below. Fix a failure with a migration.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sendLogin, sendRedeemCode } from '@fleet/dev/testing/auth-requests';
import { createPhoto } from '@fleet/dev/testing/image-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { buildTripFields } from '@fleet/dev/testing/trip-factories';
import { getPreview } from '@fleet/dev/testing/trip-import-requests';
import { createGazetteerGeocoder } from '@fleet/server/adapters/gazetteer-geocoder';
import { describe, expect, it } from 'vitest';
import { getReleaseTemplate } from '../release-template.ts';
import responseByUrl from './responses.json' with { type: 'json' };

const ORG_ID = '879a2c97-0830-464c-aaae-90e49dd02aab';
const DRIVER_ID = '03ebec81-47c1-4133-a030-057e138c257c';
const OFFERED_TRIP_ID = '1d149b3f-f642-4d79-a4f6-f05c5ac9c0e2';
const DELIVERED_TRIP = responseByUrl['/trips/354d65a5-544f-4777-b240-85d4feea3794'];
const ADMIN = {
  orgId: ORG_ID,
  userId: '03b7da77-bb23-4323-8e49-fea31428c1a3',
  role: 'admin',
  sessionId: 'eabf7d17-34f8-461b-bd9b-acf8f9ecae43',
} as const;

const template = await getReleaseTemplate('0.1.0', '0010-trip-imports');

describe('the records of release 0.1.0', async () => {
  const testServer = await startTestServer({}, template);
  const { config, database, sendRequest } = testServer;

  it.each(Object.entries(responseByUrl))('give the same response to GET %s', async (url, expectedBody) => {
    const response = await sendRequest(ADMIN, 'GET', url);

    expect(response.body).toMatchObject(expectedBody);
  });

  it('keep their files', async () => {
    const [{ fileKey, url }] = DELIVERED_TRIP.proofs;
    const filePath = path.join(config.STORAGE_DIRECTORY, fileKey);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, await createPhoto());

    const response = await sendRequest(null, 'GET', url);

    expect(response.body).toEqual(await createPhoto());
  });

  it('keep the column mapping of the last import', async () => {
    const preview = await getPreview(testServer, ADMIN, 'Customer,Bulto\nClínica Sur,Two boxes\n');

    expect(preview.columns).toMatchObject([{ field: 'customerName' }, { field: 'notes' }]);
  });

  it('keep the imported street addresses', async () => {
    const geocoder = createGazetteerGeocoder(database, config.DATABASE_URL);

    const [firstResult] = await geocoder.search({ text: 'florianska 12', limit: 5 });

    expect(firstResult).toMatchObject({ label: 'Floriańska 12', lat: 50.06282, lng: 19.93985 });
  });
});

describe('after the upgrade from release 0.1.0, the server', async () => {
  const testServer = await startTestServer({}, template);
  const { clock, emailSender, jobQueue, pushSender, runDueJobs, sendRequest } = testServer;

  it('accepts a stored password', async () => {
    const response = await sendLogin(testServer, 'elena@northhaul.example', 'correct horse battery');

    expect(response.body).toMatchObject({ user: { id: ADMIN.userId } });
  });

  it("accepts a phone's refresh token", async () => {
    const refreshToken =
      'eyJhbGciOiJIUzI1NiJ9.eyJzZXNzaW9uSWQiOiI0YzlmMGJhMC1lYmQyLTRkYWMtYTQ5MC0zMWQxZTI5NDFjNTEiLCJ0b2tlbklkIjoiYjgzYjVhOWQtMmM3MS00OTA3LThlNDUtNWI2OWU2MDgzZWZjIiwiZ2VuZXJhdGlvbiI6MCwiYXVkIjoicmVmcmVzaCIsImV4cCI6MTgwNDg1NTY4MH0.q-qF2rIQ9P9hb0OSkX_NvaWCrq1336gGipgsRFzB4HI';

    const response = await sendRequest(null, 'POST', '/auth/refresh', { refreshToken });

    expect(response.body).toMatchObject({ user: { id: DRIVER_ID } });
  });

  it('accepts the code of a pending invitation', async () => {
    const response = await sendRedeemCode(testServer, 'martin@northhaul.example', '75750261');

    expect(response.body).toMatchObject({ user: { name: 'Martín Acosta' } });
  });

  it("opens a customer's tracking link", async () => {
    const response = await sendRequest(null, 'GET', DELIVERED_TRIP.trackingUrl);

    expect(String(response.body)).toContain('Ana Méndez');
  });

  it('continues the trip references', async () => {
    const response = await sendRequest(ADMIN, 'POST', '/trips', buildTripFields());

    expect(response.body).toMatchObject({ ref: 'T-000004' });
  });

  it('runs a queued push job', async () => {
    await clock.setTime('2027-01-11T12:57:00Z');
    await jobQueue.send('send-push', {
      orgId: ORG_ID,
      userIds: [DRIVER_ID],
      title: 'New trip offer',
      body: 'Accept T-000003 within 3 minutes.',
      refType: 'trip',
      refId: OFFERED_TRIP_ID,
      offerExpiresAt: '2027-01-11T12:59:00.000Z',
    });

    await runDueJobs();

    expect(pushSender.listMessages('ExponentPushToken[lucia]')).toContainEqual(
      expect.objectContaining({ title: 'New trip offer' }),
    );
  });

  it('runs a queued offer timeout job', async () => {
    const offerId = 'd8ffb4d2-6b8d-4320-b77e-5bdaaf050ab6';
    await jobQueue.send('expire-offer', { orgId: ORG_ID, tripId: OFFERED_TRIP_ID, offerId });

    await runDueJobs();

    expect((await sendRequest(ADMIN, 'GET', `/trips/${OFFERED_TRIP_ID}`)).body).toMatchObject({ state: 'unassigned' });
  });

  it('runs a queued reset e-mail job', async () => {
    await jobQueue.send('send-reset-email', { email: 'lucia@northhaul.example' });

    await runDueJobs();

    expect(emailSender.listEmails('lucia@northhaul.example')).toHaveLength(1);
  });
});
