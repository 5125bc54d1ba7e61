import { existsSync } from 'node:fs';
import path from 'node:path';
import { createAvailableDriver } from '@fleet/dev/testing/fleet-factories';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { EXPIRE_OFFER_QUEUE } from '@fleet/server/features/dispatch/offer-service';
import { countBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getPingKey, startDeliveryLoad } from './support/delivery-load.ts';
import { createDeployment, type Deployment, type Instance } from './support/deployment.ts';
import { makeJobsDue, waitForJobs } from './support/job-table.ts';
import { connectSocket } from './support/socket-client.ts';
import { waitUntil } from './support/wait-until.ts';

interface Fault {
  start(deployment: Deployment, instance: Instance): unknown;
  end(deployment: Deployment, instance: Instance): Promise<unknown>;
}

const KILLED_PROCESS: Fault = {
  start: (_, instance) => instance.stop('SIGKILL'),
  end: (deployment, instance) => deployment.startInstance({ PORT: new URL(instance.url).port }),
};

const REFUSED_DATABASE: Fault = {
  start: ({ databaseProxy }) => databaseProxy.refuseConnections(),
  end: ({ databaseProxy }) => databaseProxy.restoreForwarding(),
};

const UNRESPONSIVE_DATABASE: Fault = {
  start: ({ databaseProxy }) => databaseProxy.dropTraffic(),
  end: ({ databaseProxy }) => databaseProxy.restoreForwarding(),
};

/** The fault starts while drivers deliver, and an offer's deadline passes before it ends. */
async function runOutage(deployment: Deployment, fault: Fault) {
  const instance = await deployment.startInstance();
  const admin = await createAdmin(deployment);
  const offeredTrip = await createTrip(deployment, admin);
  const offeredDriver = await createAvailableDriver(deployment, admin.orgId);
  await instance.sendRequest(admin, 'POST', '/dispatch', { tripId: offeredTrip.id, driverId: offeredDriver.userId });
  const socketClient = await connectSocket(deployment, instance, admin);
  const load = await startDeliveryLoad(deployment, instance, admin);
  await load.waitForDeliveries();

  await fault.start(deployment, instance);
  const [healthResponse] = await Promise.all([
    instance.sendRequest(null, 'GET', '/health').catch(() => undefined),
    load.waitForFailures(),
  ]);
  await makeJobsDue(deployment.database, EXPIRE_OFFER_QUEUE.name);
  await fault.end(deployment, instance);

  await load.stop();
  return { ...deployment, ...load, instance, admin, offeredTrip, socketClient, healthResponse };
}

type Outage = Awaited<ReturnType<typeof runOutage>>;

/** Runs the outage once for the tests of the enclosing `describe`. */
function prepareOutage(fault: Fault): () => Outage {
  let deployment: Deployment;
  let outage: Outage;
  beforeAll(async () => {
    deployment = await createDeployment();
    outage = await runOutage(deployment, fault);
  });
  afterAll(() => deployment.stop());
  return () => outage;
}

function declareRecoveryTests(getOutage: () => Outage): void {
  it('has stored every acknowledged ping', async () => {
    const { database, acknowledged } = getOutage();

    const pings = await database.selectFrom('locationPings').selectAll().execute();

    expect(new Set(pings.map(getPingKey))).toEqual(new Set(acknowledged.pingKeys));
  });

  it('has stored every acknowledged step once', async () => {
    const { database, acknowledged } = getOutage();

    const events = await database
      .selectFrom('tripEvents')
      .select('id')
      .where('type', 'in', ['at_pickup', 'picked_up', 'at_dropoff', 'delivered'])
      .execute();

    expect(new Set(events.map(({ id }) => id))).toEqual(new Set(acknowledged.eventIds));
  });

  it('has stored every acknowledged proof with its file', async () => {
    const { database, config, acknowledged } = getOutage();

    const proofs = await database
      .selectFrom('proofs')
      .innerJoin('uploads', 'uploads.id', 'proofs.id')
      .select(['proofs.id', 'uploads.fileKey'])
      .execute();

    expect(new Set(proofs.map(({ id }) => id))).toEqual(new Set(acknowledged.proofIds));
    expect(proofs.filter(({ fileKey }) => !existsSync(path.join(config.STORAGE_DIRECTORY, fileKey)))).toEqual([]);
  });

  it('has raised one alert for each pickup and one for each delivery', async () => {
    const { database, acknowledged } = getOutage();

    const alerts = await database.selectFrom('alerts').select('refId').where('kind', '=', 'trip_event').execute();

    const expectedCounts = Object.fromEntries(acknowledged.deliveredTripIds.map((tripId) => [tripId, 2]));
    expect(countBy(alerts, ({ refId }) => refId)).toEqual(expectedCounts);
  });

  it('times out the offer whose deadline passed meanwhile', async () => {
    const { database, instance, admin, offeredTrip } = getOutage();

    await waitForJobs(database, EXPIRE_OFFER_QUEUE.name);

    expect((await instance.sendRequest(admin, 'GET', `/trips/${offeredTrip.id}`)).body).toMatchObject({
      state: 'unassigned',
      events: [{ type: 'created' }, { type: 'assigned' }, { type: 'offer_expired' }],
    });
  });
}

describe('after kill -9 under load, the server', () => {
  const getOutage = prepareOutage(KILLED_PROCESS);

  declareRecoveryTests(getOutage);

  it('has refused no repeated request', () => {
    expect(getOutage().errorResponses).toEqual([]);
  });
});

describe.each([
  ['refuses connections', REFUSED_DATABASE],
  ['stops responding', UNRESPONSIVE_DATABASE],
])('after the database %s under load, the server', (_, fault) => {
  const getOutage = prepareOutage(fault);

  declareRecoveryTests(getOutage);

  it('has answered each failed request with 503 and Retry-After', () => {
    const responses = getOutage().errorResponses.map(({ statusCode, retryAfter }) => `${statusCode} ${retryAfter}`);

    expect(new Set(responses)).toEqual(new Set(['503 5']));
  });

  it('has reported the outage at /health', () => {
    expect(getOutage().healthResponse).toMatchObject({ statusCode: 503, retryAfter: '5' });
  });

  it('reports ok at /health again', async () => {
    const { instance } = getOutage();

    await waitUntil(async () => (await instance.sendRequest(null, 'GET', '/health')).statusCode === 200);

    expect(instance.child.exitCode).toBeNull();
  });

  it('tells connected clients to refetch', async () => {
    const { socketClient } = getOutage();

    expect(await socketClient.waitForMessage({ type: 'ready' })).toEqual({ type: 'ready' });
  });
});
