import { addMilliseconds, DAY_MS, MINUTE_MS } from '@fleet/domain/time';
import { getTrip } from '@fleet/server/features/trips/trip-queries';
import { countBy } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../testing/test-server.ts';
import { createTrip } from '../testing/trip-factories.ts';
import { DEMO_ADMIN } from './demo-fleet.ts';
import { loadRoadNetwork } from './road-network.ts';
import { seedDemo } from './seed-demo.ts';
import { getDemoActor } from './stored-fleet.ts';

/** 00:20 on Monday 4 January in Montevideo. */
const FIRST_START_TIME = '2027-01-04T03:20:00Z';
const HISTORY_DAY_COUNT = 1;
const ACTIVE_STATE_COUNTS = { accepted: 1, at_pickup: 1, picked_up: 2 };

const roadNetwork = await loadRoadNetwork();

async function seedAt(testServer, time) {
  await testServer.clock.setTime(time);
  await seedDemo(testServer, roadNetwork, HISTORY_DAY_COUNT);
}

async function getAsAdmin(testServer, url: string) {
  const admin = await getDemoActor(testServer.database, DEMO_ADMIN);
  const session = await testServer.database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', admin.userId)
    .executeTakeFirstOrThrow();
  return (await testServer.sendRequest({ ...admin, sessionId: session.id }, 'GET', url)).body;
}

async function countCurrentStates(testServer) {
  const { items } = await getAsAdmin(testServer, '/trips?scope=current');
  return countBy(items, ({ state }) => state);
}

describe('the first start, just after midnight', async () => {
  const testServer = await startTestServer();
  beforeAll(() => seedAt(testServer, FIRST_START_TIME));
  beforeEach(() => testServer.clock.setTime(FIRST_START_TIME));

  it('has unassigned and active trips', async () => {
    expect(await countCurrentStates(testServer)).toEqual({ unassigned: 3, ...ACTIVE_STATE_COUNTS });
  });

  it('has deliveries since midnight', async () => {
    const { items } = await getAsAdmin(testServer, '/trips?states=delivered');

    expect(items.filter(({ deliveredAt }) => deliveredAt > '2027-01-04T03:00')).not.toEqual([]);
  });

  it('has late deliveries', async () => {
    const { items } = await getAsAdmin(testServer, '/trips?states=delivered');

    expect(items.filter(({ deliveredAt, deliverBy }) => deliveredAt > deliverBy)).not.toEqual([]);
  });

  it('has two flagged proofs to review', async () => {
    const { items } = await getAsAdmin(testServer, '/review-queue');

    expect(items.filter(({ hasFlaggedProof }) => hasFlaggedProof)).toHaveLength(2);
  });

  it('gives each driver a different phone number', async () => {
    const { items } = await getAsAdmin(testServer, '/drivers');

    expect(new Set(items.map(({ phone }) => phone)).size).toBe(12);
  });

  it("leaves only the driver's issue unread", async () => {
    expect(await getAsAdmin(testServer, '/alerts/unread-count')).toEqual({ unreadCount: 1 });
  });

  it('is not changed by a restart 10 minutes later', async () => {
    const tripsBeforeRestart = await getAsAdmin(testServer, '/trips');

    await seedAt(testServer, addMilliseconds(FIRST_START_TIME, 10 * MINUTE_MS));

    expect(await getAsAdmin(testServer, '/trips')).toEqual(tripsBeforeRestart);
  });
});

describe('a second start, a week later', async () => {
  const testServer = await startTestServer();
  const secondStartTime = addMilliseconds(FIRST_START_TIME, 7 * DAY_MS);
  let ownTrip;
  beforeAll(async () => {
    await seedAt(testServer, FIRST_START_TIME);
    ownTrip = await createTrip(testServer, await getDemoActor(testServer.database, DEMO_ADMIN));
    await seedAt(testServer, secondStartTime);
  });
  beforeEach(() => testServer.clock.setTime(secondStartTime));

  it("replaces the simulator's unassigned and active trips", async () => {
    expect(await countCurrentStates(testServer)).toEqual({ unassigned: 3 + 1, ...ACTIVE_STATE_COUNTS });
  });

  it('keeps a trip that a person created', async () => {
    expect(await getTrip(testServer.database, ownTrip)).toEqual(ownTrip);
  });

  it("has the previous day's trips", async () => {
    const { items } = await getAsAdmin(testServer, '/trips?states=delivered&startDate=2027-01-10&endDate=2027-01-10');

    expect(items.length).toBeGreaterThan(10);
  });

  it('renews the license that expired meanwhile', async () => {
    const { items } = await getAsAdmin(testServer, '/documents?type=driver_license&state=expired');

    expect(items).toMatchObject([{ ownerName: 'Pablo Ibarra' }]);
  });
});
