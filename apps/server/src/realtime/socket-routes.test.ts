import { randomUUID } from 'node:crypto';
import { UNAUTHENTICATED_CLOSE_CODE } from '@fleet/contract/realtime';
import { startTestServer, TEST_START_TIME } from '@fleet/dev/testing/test-server';
import { openSocket, subscribeSocket } from '@fleet/dev/testing/test-socket';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { MINUTE_MS } from '@fleet/domain/time';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { signAccessToken } from '../features/auth/access-token.ts';
import { LISTENER_APPLICATION_NAME } from './database-listener.ts';
import { createPositionPublisher } from './position-publisher.ts';
import { publishChange } from './publish-change.ts';

const testServer = await startTestServer();
const { database, clock, sendRequest } = testServer;

const PING = { lat: -34.9, lng: -56.16, accuracyM: 8, recordedAt: TEST_START_TIME };
const ORGANISATION_CHANGE = { type: 'changed', resource: 'organisation', ids: [] };

/** Notifications arrive in order, so an earlier event that was meant for the socket precedes this one. */
function publishOrganisationChange(orgId: string) {
  return publishChange(database, { orgId, resource: 'organisation', ids: [] });
}

describe('events', () => {
  it('sends a change to the managers', async () => {
    const admin = await createAdmin(testServer);
    const socket = await subscribeSocket(testServer, admin);
    const tripId = randomUUID();

    await publishChange(database, { orgId: admin.orgId, resource: 'trip', ids: [tripId] });

    await socket.waitForMessage({ type: 'changed', resource: 'trip', ids: [tripId] });
  });

  it('sends a change to the driver that it names', async () => {
    const { orgId } = await createAdmin(testServer);
    const driver = await createDriver(testServer, orgId);
    const socket = await subscribeSocket(testServer, driver);

    await publishChange(database, { orgId, resource: 'trip', ids: [], driverIds: [driver.userId] });

    await socket.waitForMessage({ type: 'changed', resource: 'trip' });
  });

  it('withholds a change from the other drivers', async () => {
    const { orgId } = await createAdmin(testServer);
    const socket = await subscribeSocket(testServer, await createDriver(testServer, orgId));

    await publishChange(database, { orgId, resource: 'trip', ids: [], driverIds: [randomUUID()] });
    await publishOrganisationChange(orgId);

    await socket.waitForMessage(ORGANISATION_CHANGE);
    expect(socket.messages).toEqual([ORGANISATION_CHANGE]);
  });

  it('withholds a change from another organisation', async () => {
    const admin = await createAdmin(testServer);
    const otherAdmin = await createAdmin(testServer);
    const socket = await subscribeSocket(testServer, otherAdmin);

    await publishChange(database, { orgId: admin.orgId, resource: 'trip', ids: [] });
    await publishOrganisationChange(otherAdmin.orgId);

    await socket.waitForMessage(ORGANISATION_CHANGE);
    expect(socket.messages).toEqual([ORGANISATION_CHANGE]);
  });

  it("sends a driver's new position to the managers", async () => {
    const admin = await createAdmin(testServer);
    const driver = await createDriver(testServer, admin.orgId);
    const socket = await subscribeSocket(testServer, admin);

    await sendRequest(driver, 'POST', '/pings', { pings: [{ ...PING, speedKmh: 38 }] });

    const position = { lat: PING.lat, lng: PING.lng, heading: null, speedKmh: 38, battery: null };
    await socket.waitForMessage({ positions: [{ driverId: driver.userId, fixAt: TEST_START_TIME, ...position }] });
  });

  it('splits 500 positions of maximum length over several notifications', async () => {
    const admin = await createAdmin(testServer);
    const socket = await subscribeSocket(testServer, admin);
    const longCoordinate = -0.0000012345678901234567;
    const position = { lat: longCoordinate, lng: longCoordinate, heading: 359.9, speedKmh: 999.9, battery: 100 };
    const positions = Array.from({ length: 500 }, () => ({
      driverId: randomUUID(),
      fixAt: TEST_START_TIME,
      ...position,
    }));

    createPositionPublisher(testServer).publish(positions.map((row) => ({ ...row, orgId: admin.orgId })));

    const listReceived = () => socket.messages.flatMap((message) => ('positions' in message ? message.positions : []));
    await vi.waitFor(() => expect(listReceived()).toEqual(positions), 10_000);
  });
});

describe('authentication', () => {
  it.each([
    ['an invalid token', '{"accessToken":"invalid"}'],
    ['a message without a token', '{}'],
    ['text that is not JSON', 'hello'],
  ])('closes the socket on %s', async (_, text) => {
    const socket = await openSocket(testServer);

    socket.send(text);

    expect(await socket.closed).toBe(UNAUTHENTICATED_CLOSE_CODE);
  });

  it('closes the socket of a deactivated user', async () => {
    const admin = await createAdmin(testServer);
    const socket = await subscribeSocket(testServer, admin);

    await database.updateTable('users').set({ active: false }).where('id', '=', admin.userId).execute();

    expect(await socket.closed).toBe(UNAUTHENTICATED_CLOSE_CODE);
  });

  it('closes the socket when its token expires, unless the token was renewed', async () => {
    const admin = await createAdmin(testServer);
    const expiringSocket = await subscribeSocket(testServer, admin);
    const renewedSocket = await subscribeSocket(testServer, admin);
    await clock.advance(14 * MINUTE_MS);
    renewedSocket.send(JSON.stringify({ accessToken: await signAccessToken(testServer, admin.sessionId) }));
    await subscribeSocket(testServer, admin);

    await clock.advance(2 * MINUTE_MS);

    expect(await expiringSocket.closed).toBe(UNAUTHENTICATED_CLOSE_CODE);
    await publishOrganisationChange(admin.orgId);
    await renewedSocket.waitForMessage(ORGANISATION_CHANGE);
  });
});

it('tells clients to refetch and resumes events after the LISTEN connection drops', async () => {
  const admin = await createAdmin(testServer);
  const socket = await subscribeSocket(testServer, admin);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}
  `.execute(database);

  await socket.waitForMessage({ type: 'ready' });
  await publishOrganisationChange(admin.orgId);
  await socket.waitForMessage(ORGANISATION_CHANGE);
});
