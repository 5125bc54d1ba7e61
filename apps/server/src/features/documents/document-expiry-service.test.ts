import { createPushToken } from '@fleet/dev/testing/alert-factories';
import { createDocument } from '@fleet/dev/testing/document-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver, type TestUser } from '@fleet/dev/testing/user-factories';
import { DAY_MS } from '@fleet/domain/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { raiseDocumentExpiryAlerts } from './document-expiry-service.ts';

const testServer = await startTestServer();
const { database, clock, pushSender, sendRequest, runDueJobs } = testServer;

let admin: TestUser;
let driver: TestUser;

beforeEach(async () => {
  admin = await createAdmin(testServer, { timeZone: 'America/Chicago' });
  driver = await createDriver(testServer, admin.orgId);
});

function createLicense(expiresOn: string, author = admin) {
  return createDocument(testServer, author, { ownerId: driver.userId, expiresOn });
}

function listAlerts() {
  return database.selectFrom('alerts').selectAll().where('orgId', '=', admin.orgId).orderBy('sequenceNumber').execute();
}

async function runJobDaily(dayCount: number) {
  for (let day = 0; day < dayCount; day += 1) {
    await clock.advance(DAY_MS);
    await raiseDocumentExpiryAlerts(testServer);
  }
}

it('keeps a document that expires on 10 January expiring in Chicago at 02:00 UTC on the 11th', async () => {
  await clock.setTime('2027-01-11T02:00:00Z');

  expect(await createLicense('2027-01-10')).toMatchObject({ state: 'expiring' });
});

describe('on save', () => {
  it('raises only the 7-day alert for a document with 5 days left', async () => {
    const { id } = await createLicense('2027-01-16');

    expect(await listAlerts()).toMatchObject([
      { kind: 'doc_expiring', refId: id, title: "Camila Rossi: Driver's license expires in 5 days" },
    ]);
  });

  it('raises no second alert when the expiry date is unchanged', async () => {
    const license = await createLicense('2027-01-16');

    await sendRequest(admin, 'PUT', `/documents/${license.id}`, { ...license, number: 'UY-1' });

    expect(await listAlerts()).toHaveLength(1);
  });

  it('raises doc_expired for a past date', async () => {
    const license = await createLicense('2029-01-01');

    await sendRequest(admin, 'PUT', `/documents/${license.id}`, { ...license, expiresOn: '2027-01-10' });

    expect(await listAlerts()).toMatchObject([{ kind: 'doc_expired' }]);
  });

  it('raises nothing for an unapproved upload', async () => {
    await createLicense('2027-01-16', driver);

    expect(await listAlerts()).toEqual([]);
  });

  it('tells the driver', async () => {
    const token = await createPushToken(testServer, driver);

    await createLicense('2027-01-16');
    await runDueJobs();

    expect(pushSender.listMessages(token)).toMatchObject([{ title: "Driver's license expires in 5 days" }]);
  });
});

describe('job', () => {
  it('raises one alert at each of 30, 7, 1 and 0 days', async () => {
    await createLicense('2027-02-12');

    await runJobDaily(35);

    expect(await listAlerts()).toMatchObject([
      { kind: 'doc_expiring', title: expect.stringContaining('in 30 days') },
      { kind: 'doc_expiring', title: expect.stringContaining('in 7 days') },
      { kind: 'doc_expiring', title: expect.stringContaining('tomorrow') },
      { kind: 'doc_expired', title: expect.stringContaining('today') },
    ]);
  });

  it.each([
    ['2027-01-12T05:59:00Z', 0],
    ['2027-01-12T06:00:00Z', 1],
  ])('has raised, at %s around local midnight, %i alerts', async (time, alertCount) => {
    await createLicense('2027-02-11');
    await clock.setTime(time);

    await raiseDocumentExpiryAlerts(testServer);

    expect(await listAlerts()).toHaveLength(alertCount);
  });

  it('catches up after downtime with one alert, also when two runs overlap', async () => {
    await createLicense('2027-02-12');
    await clock.advance(40 * DAY_MS);

    await Promise.all([raiseDocumentExpiryAlerts(testServer), raiseDocumentExpiryAlerts(testServer)]);

    expect(await listAlerts()).toMatchObject([{ kind: 'doc_expired' }]);
  });

  it('raises nothing for a replaced document', async () => {
    await createLicense('2027-02-11');
    await createLicense('2032-02-11');

    await runJobDaily(1);

    expect(await listAlerts()).toEqual([]);
  });
});
