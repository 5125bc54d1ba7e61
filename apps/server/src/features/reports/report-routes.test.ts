import { driverPerformanceSchema } from '@fleet/contract/reports';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip, type TripOptions } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

const testServer = await startTestServer();
const PERIOD = 'startDate=2027-01-10&endDate=2027-01-11';

async function createFleet({ currency = 'USD', driverName = 'Camila Rossi', active = true } = {}) {
  const admin = await createAdmin(testServer, { currency });
  const driver = await createDriver(testServer, admin.orgId, { name: driverName, active });
  const getBody = async (path: string) => (await testServer.sendRequest(admin, 'GET', `${path}?${PERIOD}`)).body;
  return {
    admin,
    driver,
    getBody,
    addTrip: (options: TripOptions = {}) => createTrip(testServer, admin, { driver, state: 'delivered', ...options }),
    getRecords: async (path: string) =>
      parse<Record<string, string>>(String(await getBody(path)), { bom: true, columns: true }),
  };
}

describe('GET /reports/summary', () => {
  it('reports fees, pay and margin in total and by day', async () => {
    const { addTrip, getBody } = await createFleet();
    await addTrip({ feeMinor: 5000, driverPayMinor: 1500 });
    await addTrip({ feeMinor: 1000, driverPayMinor: 2000, deliveredAt: '2027-01-10T15:00:00Z' });

    expect(await getBody('/reports/summary')).toMatchObject({
      feeMinor: 6000,
      earningsMinor: 3500,
      marginMinor: 2500,
      days: [
        { date: '2027-01-10', marginMinor: -1000 },
        { date: '2027-01-11', marginMinor: 3500 },
      ],
    });
  });

  it('leaves out the fee of a failed trip', async () => {
    const { addTrip, getBody } = await createFleet();
    await addTrip({ state: 'failed' });

    expect(await getBody('/reports/summary')).toMatchObject({ failedCount: 1, feeMinor: 0 });
  });
});

describe('GET /reports/drivers', () => {
  it("equals the driver's profile", async () => {
    const { driver, addTrip, getBody } = await createFleet();
    await addTrip({ driverPayMinor: 1999, windowEnd: '2027-01-11T12:00:00Z' });
    await addTrip({ driverPayMinor: 1, deliveredAt: '2027-01-10T15:00:00Z' });
    await addTrip({ state: 'failed' });

    const profile = driverPerformanceSchema
      .omit({ days: true })
      .parse(await getBody(`/drivers/${driver.userId}/performance`));

    expect(await getBody('/reports/drivers')).toMatchObject({ items: [profile] });
  });

  it('includes a deactivated driver', async () => {
    const { addTrip, getBody } = await createFleet({ active: false });
    await addTrip();

    expect(await getBody('/reports/drivers')).toMatchObject({
      items: [{ name: 'Camila Rossi', active: false, tripCount: 1 }],
    });
  });
});

describe('GET /reports/customers', () => {
  it('orders customers by fees', async () => {
    const { addTrip, getBody } = await createFleet();
    await addTrip({ customerName: 'Abasto', feeMinor: 100 });
    await addTrip({ customerName: 'Zeta', feeMinor: 900 });

    expect(await getBody('/reports/customers')).toMatchObject({
      items: [{ name: 'Zeta' }, { name: 'Abasto' }],
      customerCount: 2,
    });
  });

  it('merges names that differ only in letter case', async () => {
    const { addTrip, getBody } = await createFleet();
    await addTrip({ customerName: 'Taller Aguada' });
    await addTrip({ customerName: 'taller aguada' });

    expect(await getBody('/reports/customers')).toMatchObject({ items: [{ name: 'Taller Aguada', tripCount: 2 }] });
  });
});

describe('GET /reports/pay.csv', () => {
  it.each([
    ['USD', '35.00'],
    ['JPY', '3500'],
    ['KWD', '3.500'],
  ])('writes pay 1500 + 2000 in %s as %s', async (currency, expectedPay) => {
    const { addTrip, getRecords } = await createFleet({ currency });
    await addTrip({ driverPayMinor: 1500 });
    await addTrip({ driverPayMinor: 2000 });

    expect(await getRecords('/reports/pay.csv')).toMatchObject([
      { Driver: 'Camila Rossi', Delivered: '2', Pay: expectedPay, Currency: currency },
    ]);
  });

  it('starts with a byte order mark and the header, also without trips', async () => {
    const { getBody } = await createFleet();

    expect(String(await getBody('/reports/pay.csv'))).toBe(
      '\ufeffDriver,E-mail,From,To,Delivered,On time,Failed,Pay,Currency\r\n',
    );
  });

  it("neutralises a formula in a driver's name", async () => {
    const { addTrip, getRecords } = await createFleet({ driverName: '=1+1' });
    await addTrip();

    expect(await getRecords('/reports/pay.csv')).toMatchObject([{ Driver: "'=1+1" }]);
  });
});

describe('GET /reports/trips.csv', () => {
  it("writes times in the organisation's time zone", async () => {
    const { addTrip, getRecords } = await createFleet();
    await addTrip({ pickedUpAt: '2027-01-11T02:10:00Z', deliveredAt: '2027-01-11T02:30:00Z' });

    expect(await getRecords('/reports/trips.csv')).toMatchObject([
      { 'Picked up': '2027-01-10 23:10', Ended: '2027-01-10 23:30' },
    ]);
  });

  it('writes no amounts for a trip that was not delivered', async () => {
    const { addTrip, getRecords } = await createFleet();
    await addTrip({ state: 'cancelled', driver: undefined });

    expect(await getRecords('/reports/trips.csv')).toMatchObject([{ Outcome: 'Cancelled', Fee: '', 'Driver pay': '' }]);
  });

  it.each(['=', '+', '-', '@'])('neutralises a customer name that starts with %s', async (character) => {
    const { addTrip, getRecords } = await createFleet();
    await addTrip({ customerName: `${character}SUM(A1)` });

    expect(await getRecords('/reports/trips.csv')).toMatchObject([{ Customer: `'${character}SUM(A1)` }]);
  });

  it('preserves separators, quotes and line breaks in text', async () => {
    const { addTrip, getRecords } = await createFleet();
    const customerName = 'Café "Sur", S.A.;\nLocal 2';
    await addTrip({ customerName });

    expect(await getRecords('/reports/trips.csv')).toMatchObject([{ Customer: customerName }]);
  });

  it('writes each trip once across batches', async () => {
    const { addTrip, getRecords } = await createFleet();
    const { id } = await addTrip();
    const row = await testServer.database
      .selectFrom('trips')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const copies = range(1200).map((index) => ({ ...row, id: undefined, ref: `C-${index}` }));
    await testServer.database.insertInto('trips').values(copies).execute();

    const references = (await getRecords('/reports/trips.csv')).map((record) => record.Reference);

    expect(references.toSorted()).toEqual([row, ...copies].map((trip) => trip.ref).toSorted());
  });
});

describe.each(['summary', 'drivers', 'customers', 'pay.csv', 'trips.csv'])('access to GET /reports/%s', (report) => {
  it('answers 403 to a driver', async () => {
    const { driver } = await createFleet();

    const response = await testServer.sendRequest(driver, 'GET', `/reports/${report}?${PERIOD}`);

    expect(response.statusCode).toBe(403);
  });

  it("is unaffected by another organisation's trips", async () => {
    const { getBody } = await createFleet();
    const expectedBody = await getBody(`/reports/${report}`);

    await (await createFleet()).addTrip();

    expect(await getBody(`/reports/${report}`)).toEqual(expectedBody);
  });
});
