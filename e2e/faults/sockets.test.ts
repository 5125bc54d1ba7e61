import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { LISTENER_APPLICATION_NAME } from '@fleet/server/realtime/database-listener';
import { publishChange } from '@fleet/server/realtime/publish-change';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createDeployment } from './support/deployment.ts';
import { connectSocket, type SocketClient } from './support/socket-client.ts';
import { waitUntil } from './support/wait-until.ts';

const ABNORMAL_CLOSE_CODE = 1006;

const deployment = await createDeployment();
afterAll(() => deployment.stop());
const { database } = deployment;
const instance = await deployment.startInstance();

function countChanges({ messages }: SocketClient) {
  return messages.filter(({ type }) => type === 'changed').length;
}

describe('after PostgreSQL terminates the LISTEN connection, the server', () => {
  async function terminateListenConnection() {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}
    `.execute(database);
  }

  it('tells clients to refetch', async () => {
    const client = await connectSocket(deployment, instance, await createAdmin(deployment));

    await terminateListenConnection();

    expect(await client.waitForMessage({ type: 'ready' })).toEqual({ type: 'ready' });
  });

  it('sends changes again', async () => {
    const { admin, trip } = await createFleetWithTrip(deployment);
    const client = await connectSocket(deployment, instance, admin);
    await terminateListenConnection();
    await client.waitForMessage({ type: 'ready' });

    await instance.sendRequest(admin, 'POST', '/dispatch', { tripId: trip.id });

    expect(await client.waitForMessage({ type: 'changed', resource: 'trip' })).toMatchObject({ ids: [trip.id] });
  });
});

describe('when a client stops reading', () => {
  // 20 MB in all, which exceeds the kernel's socket buffers and the server's limit together.
  const CHANGE_COUNT = 5000;
  const BATCH_SIZE = 100;
  let stalledClient: SocketClient;
  let readingClient: SocketClient;

  beforeAll(async () => {
    const admin = await createAdmin(deployment);
    stalledClient = await connectSocket(deployment, instance, admin);
    readingClient = await connectSocket(deployment, instance, admin);
    stalledClient.socket.pause();

    const change = { orgId: admin.orgId, resource: 'trip', ids: range(100).map(() => randomUUID()) } as const;
    for (let sentCount = BATCH_SIZE; sentCount <= CHANGE_COUNT; sentCount += BATCH_SIZE) {
      await Promise.all(range(BATCH_SIZE).map(() => publishChange(database, change)));
      await waitUntil(() => countChanges(readingClient) === sentCount);
    }
  });

  it('the server drops it and discards its backlog', async () => {
    stalledClient.socket.resume();

    const [closeCode] = await once(stalledClient.socket, 'close');

    expect(closeCode).toBe(ABNORMAL_CLOSE_CODE);
    expect(countChanges(stalledClient)).toBeLessThan(CHANGE_COUNT);
  });

  it('the other clients stay connected', () => {
    expect(readingClient.socket.readyState).toBe(WebSocket.OPEN);
  });
});
