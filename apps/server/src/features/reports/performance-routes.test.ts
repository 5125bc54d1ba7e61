import { createPageSchema } from '@fleet/contract/common';
import { earningSchema } from '@fleet/contract/reports';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip, type TripOptions } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const TODAY = 'startDate=2027-01-11&endDate=2027-01-11';

async function createFleet(organisation?: { timeZone: string }) {
  const admin = await createAdmin(testServer, organisation);
  const driver = await createDriver(testServer, admin.orgId);
  return {
    admin,
    driver,
    addTrip: (options: TripOptions = {}) => createTrip(testServer, admin, { driver, state: 'delivered', ...options }),
    getPerformance: async (range = TODAY) =>
      (await testServer.sendRequest(admin, 'GET', `/drivers/${driver.userId}/performance?${range}`)).body,
    listEarnings: async (query = TODAY) =>
      createPageSchema(earningSchema).parse(
        (await testServer.sendRequest(driver, 'GET', `/drivers/${driver.userId}/earnings?${query}`)).body,
      ),
  };
}

describe('GET /drivers/:id/performance', () => {
  it('sums the pay of delivered trips', async () => {
    const { addTrip, getPerformance } = await createFleet();
    await addTrip({ driverPayMinor: 1500 });
    await addTrip({ driverPayMinor: 2000 });

    expect(await getPerformance()).toMatchObject({ tripCount: 2, earningsMinor: 3500 });
  });

  it('counts a failed trip without its pay', async () => {
    const { addTrip, getPerformance } = await createFleet();
    await addTrip({ state: 'failed' });

    expect(await getPerformance()).toMatchObject({ tripCount: 0, failedCount: 1, earningsMinor: 0 });
  });

  it.each(['cancelled', 'picked_up'] as const)('ignores a trip with state=%s', async (state) => {
    const { addTrip, getPerformance } = await createFleet();
    await addTrip({ state });

    expect(await getPerformance()).toMatchObject({ tripCount: 0, failedCount: 0, earningsMinor: 0 });
  });

  it("ignores another driver's trips", async () => {
    const { admin, addTrip, getPerformance } = await createFleet();
    await addTrip({ driver: await createDriver(testServer, admin.orgId) });

    expect(await getPerformance()).toMatchObject({ tripCount: 0 });
  });

  it('has no rate or average without a delivered trip', async () => {
    const { getPerformance } = await createFleet();

    expect(await getPerformance()).toMatchObject({ onTimeRate: null, averageDeliveryMinutes: null });
  });

  it.each([
    { deliveredAt: '2027-01-11T12:00:00.000Z', deliverBy: null, onTimeRate: 1 },
    { deliveredAt: '2027-01-11T12:00:00.001Z', deliverBy: null, onTimeRate: 0 },
    { deliveredAt: '2027-01-11T12:30:00.000Z', deliverBy: '2027-01-11T12:30:00.000Z', onTimeRate: 1 },
    { deliveredAt: '2027-01-11T12:31:00.000Z', deliverBy: '2027-01-11T12:30:00.000Z', onTimeRate: 0 },
  ])(
    'has onTimeRate=$onTimeRate for windowEnd=12:00, deliverBy=$deliverBy, deliveredAt=$deliveredAt',
    async ({ onTimeRate, ...times }) => {
      const { addTrip, getPerformance } = await createFleet();
      await addTrip({ windowEnd: '2027-01-11T12:00:00.000Z', ...times });

      expect(await getPerformance()).toMatchObject({ onTimeRate });
    },
  );

  it('averages the time from pickup to delivery over trips, not over days', async () => {
    const { addTrip, getPerformance } = await createFleet();
    await addTrip({ pickedUpAt: '2027-01-10T12:00:00Z', deliveredAt: '2027-01-10T12:40:00Z' });
    await addTrip({ pickedUpAt: '2027-01-11T11:00:00Z', deliveredAt: '2027-01-11T11:10:00Z' });
    await addTrip({ pickedUpAt: '2027-01-11T12:00:00Z', deliveredAt: '2027-01-11T12:10:00Z' });

    expect(await getPerformance('startDate=2027-01-10&endDate=2027-01-11')).toMatchObject({
      averageDeliveryMinutes: 20,
    });
  });

  it('counts a delivery at 2027-01-11T02:30Z on 10 January in São Paulo', async () => {
    const { addTrip, getPerformance } = await createFleet({ timeZone: 'America/Sao_Paulo' });
    await addTrip({ deliveredAt: '2027-01-11T02:30:00Z' });

    expect(await getPerformance('startDate=2027-01-10&endDate=2027-01-11')).toMatchObject({
      days: [
        { date: '2027-01-10', tripCount: 1 },
        { date: '2027-01-11', tripCount: 0 },
      ],
    });
  });

  it.each([
    {
      hourCount: 23,
      range: 'startDate=2026-03-07&endDate=2026-03-09',
      start: '2026-03-08T06:00:00Z',
      end: '2026-03-09T05:00:00Z',
    },
    {
      hourCount: 25,
      range: 'startDate=2026-10-31&endDate=2026-11-02',
      start: '2026-11-01T05:00:00Z',
      end: '2026-11-02T06:00:00Z',
    },
  ])('counts every trip once around a $hourCount-hour day', async ({ range, start, end }) => {
    const { addTrip, getPerformance } = await createFleet({ timeZone: 'America/Chicago' });
    await addTrip({ deliveredAt: new Date(Date.parse(start) - 1).toISOString() });
    await addTrip({ deliveredAt: start });
    await addTrip({ deliveredAt: new Date(Date.parse(end) - 1).toISOString() });
    await addTrip({ deliveredAt: end });

    expect(await getPerformance(range)).toMatchObject({
      tripCount: 4,
      days: [{ tripCount: 1 }, { tripCount: 2 }, { tripCount: 1 }],
    });
  });

  it.each([
    ['startDate=2027-01-11&endDate=2027-01-10', 'Choose a date on or after the start'],
    ['startDate=1900-01-01&endDate=2027-01-10', 'Choose a period of at most 10 years'],
  ])('rejects %s', async (range, message) => {
    const { getPerformance } = await createFleet();

    expect(await getPerformance(range)).toMatchObject({ errorCode: 'invalid_request', fields: { endDate: message } });
  });
});

describe('GET /drivers/:id/earnings', () => {
  it('lists only delivered trips, newest first', async () => {
    const { addTrip, listEarnings } = await createFleet();
    await addTrip({ customerName: 'Earlier', deliveredAt: '2027-01-11T11:00:00Z' });
    await addTrip({ customerName: 'Later', deliveredAt: '2027-01-11T12:00:00Z' });
    await addTrip({ state: 'failed' });

    expect((await listEarnings()).items).toMatchObject([{ customerName: 'Later' }, { customerName: 'Earlier' }]);
  });

  it('pages through trips that were delivered at the same time', async () => {
    const { addTrip, listEarnings } = await createFleet();
    const trips = [await addTrip(), await addTrip(), await addTrip()];

    const firstPage = await listEarnings(`${TODAY}&limit=2`);
    const secondPage = await listEarnings(`${TODAY}&limit=2&cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.items, ...secondPage.items].map((item) => item.tripId);
    expect(listedIds.toSorted()).toEqual(trips.map((trip) => trip.id).toSorted());
  });
});

describe.each(['performance', 'earnings'])('access to GET /drivers/:id/%s', (resource) => {
  it('gives a driver their own figures without the fee', async () => {
    const { driver, addTrip } = await createFleet();
    await addTrip();

    const response = await testServer.sendRequest(driver, 'GET', `/drivers/${driver.userId}/${resource}?${TODAY}`);

    expect(response.statusCode).toBe(200);
    expect(JSON.stringify(response.body)).not.toMatch(/feeMinor|marginMinor/);
  });

  it('answers 404 to another driver', async () => {
    const { admin, driver } = await createFleet();
    const otherDriver = await createDriver(testServer, admin.orgId);

    const response = await testServer.sendRequest(otherDriver, 'GET', `/drivers/${driver.userId}/${resource}?${TODAY}`);

    expect(response.statusCode).toBe(404);
  });

  it("answers 404 to another organisation's admin", async () => {
    const { driver } = await createFleet();
    const otherAdmin = await createAdmin(testServer);

    const response = await testServer.sendRequest(otherAdmin, 'GET', `/drivers/${driver.userId}/${resource}?${TODAY}`);

    expect(response.statusCode).toBe(404);
  });
});
