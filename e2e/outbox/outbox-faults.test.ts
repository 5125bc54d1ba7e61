import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { MINUTE_MS } from '@fleet/domain/time';
import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { DELIVERY_ACTIONS } from './delivery-actions.ts';
import { faultScheduleArbitrary, runDelivery } from './fault-schedule.ts';
import { createTestPhone, type TestPhone } from './test-phone.ts';

const testServer = await startTestServer();

vi.setConfig({ testTimeout: 10 * MINUTE_MS });
beforeEach(() => vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => vi.useRealTimers());

async function createPhoneWithAcceptedTrip(admin) {
  const driver = await createDriver(testServer, admin.orgId, { isOnShift: true });
  await createTrip(testServer, admin, { driver, state: 'accepted', proofRequired: 'both' });
  return createTestPhone(testServer, driver);
}

function readPhoneState(phone: TestPhone) {
  const { services, driver } = phone.getApp();
  return {
    isSignedIn: services.session.store.getState().account !== null,
    entries: driver.outbox.store.getState().entries,
    pingCount: driver.pingQueue.store.getState().count,
    fileCount: phone.countFiles(),
    ...driver.shift.store.getState(),
  };
}

function listRows(table, filter, sortColumn) {
  const query = testServer.database.selectFrom(table).where(({ and }) => and(filter));
  return query.selectAll().orderBy(sortColumn).execute();
}

async function readServerState(driverId: string) {
  const events = await listRows('tripEvents', { actorId: driverId }, 'at');
  const proofs = await listRows('proofs', { driverId }, 'kind');
  const pings = await listRows('locationPings', { driverId }, 'recordedAt');
  const documents = await listRows('documents', { driverId }, 'number');
  return {
    eventTypes: events.map(({ type }) => type),
    proofKinds: proofs.map(({ kind }) => kind),
    latitudes: pings.map(({ lat }) => lat),
    documentNumbers: documents.map(({ number }) => number),
  };
}

it('stores every queued record once and in order, and stays signed in, under any schedule of faults', async () => {
  const admin = await createAdmin(testServer);

  const property = fc.asyncProperty(faultScheduleArbitrary, async (schedule) => {
    const phone = await createPhoneWithAcceptedTrip(admin);

    await runDelivery(testServer, phone, schedule);

    expect(readPhoneState(phone)).toMatchObject({
      isSignedIn: true,
      entries: [],
      pingCount: 0,
      fileCount: 0,
      shift: { openTrip: null },
      withdrawnTrip: null,
    });
    expect(await readServerState(phone.driverId)).toEqual({
      eventTypes: ['accepted', 'at_pickup', 'picked_up', 'at_dropoff', 'delivered'],
      proofKinds: ['photo', 'signature'],
      latitudes: DELIVERY_ACTIONS.map(({ lat }) => lat),
      documentNumbers: ['D-1'],
    });
  });
  await fc.assert(property, { numRuns: 200, seed: 20_270_111, endOnFailure: true });
});
