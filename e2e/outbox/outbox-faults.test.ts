import { randomUUID } from 'node:crypto';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { SECOND_MS } from '@fleet/domain/time';
import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTestPhone, type TestPhone } from './test-phone.ts';
import { FAULTS } from './unreliable-network.ts';

const testServer = await startTestServer();
const { database } = testServer;

const SCHEDULE_COUNT = 200;
const ACTION_INTERVAL_MS = 10 * SECOND_MS;
const STEPS = ['at_pickup', 'picked_up', 'at_dropoff', 'delivered'];

beforeEach(() => vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => vi.useRealTimers());

function getActiveTrip(phone: TestPhone) {
  return phone.getApp().driver.shift.findActiveTrip();
}

function recordStep(step) {
  return (phone: TestPhone) => phone.getApp().driver.tripActions.recordStep(getActiveTrip(phone), step);
}

function captureProof(phone: TestPhone) {
  const { tripActions } = phone.getApp().driver;
  tripActions.addPhoto(getActiveTrip(phone), phone.createFile(), 'camera');
  tripActions.setSignature(getActiveTrip(phone), { pathData: 'M0 0L9 9', width: 9, height: 9 });
}

function deliver(phone: TestPhone) {
  return phone.getApp().driver.tripActions.endTrip(getActiveTrip(phone), 'delivered');
}

function addDocument(phone: TestPhone, ownerId: string) {
  const fields = { ownerType: 'driver', ownerId, type: 'other', number: 'D-1', expiresOn: '2099-01-01' } as const;
  const files = [{ id: randomUUID(), file: phone.createFile() }];
  phone.getApp().driver.outbox.enqueue([{ kind: 'document', id: randomUUID(), fields, files }]);
}

const ACTIONS = [
  recordStep('at_pickup'),
  recordStep('picked_up'),
  addDocument,
  recordStep('at_dropoff'),
  captureProof,
  deliver,
];
const FIX_LATITUDES = [-34.901, -34.902, -34.903, -34.904, -34.905, -34.906];

const scheduleArbitrary = fc.record({
  faults: fc.array(fc.constantFrom(...FAULTS), { minLength: 4, maxLength: 16, size: 'max' }),
  conditions: fc.array(fc.record({ isOnline: fc.boolean(), isRestarted: fc.boolean() }), {
    minLength: ACTIONS.length,
    maxLength: ACTIONS.length,
  }),
});

/** Records a fix and takes an action under each condition, then sends until the faults are used up. */
async function runSchedule(phone: TestPhone, driverId: string, { faults, conditions }) {
  phone.network.faults = [...faults];
  for (const [index, { isOnline, isRestarted }] of conditions.entries()) {
    await testServer.clock.advance(ACTION_INTERVAL_MS);
    vi.setSystemTime(Date.now() + ACTION_INTERVAL_MS);
    phone.network.isOnline = isOnline;
    await phone.recordFix({ lat: FIX_LATITUDES[index] });
    await ACTIONS[index](phone, driverId);
    await phone.sendQueued();
    if (isRestarted) await phone.restart();
  }

  phone.network.isOnline = true;
  for (let attempt = 0; attempt <= faults.length; attempt++) await phone.sendQueued();
}

async function readServerState(driverId: string) {
  const events = await database
    .selectFrom('tripEvents')
    .select('type')
    .where('actorId', '=', driverId)
    .orderBy('at')
    .execute();
  const proofs = await database
    .selectFrom('proofs')
    .select('kind')
    .where('driverId', '=', driverId)
    .orderBy('kind')
    .execute();
  const pings = await database
    .selectFrom('locationPings')
    .select('lat')
    .where('driverId', '=', driverId)
    .orderBy('recordedAt')
    .execute();
  const documents = await database.selectFrom('documents').select('number').where('driverId', '=', driverId).execute();
  return {
    eventTypes: events.map(({ type }) => type),
    proofKinds: proofs.map(({ kind }) => kind),
    latitudes: pings.map(({ lat }) => lat),
    documentNumbers: documents.map(({ number }) => number),
  };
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

it(
  'loses, doubles and reorders nothing, and signs nobody out, under any schedule of faults',
  { timeout: 600_000 },
  async () => {
    const admin = await createAdmin(testServer);

    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const driver = await createDriver(testServer, admin.orgId, { isOnShift: true });
      await createTrip(testServer, admin, { driver, state: 'accepted', proofRequired: 'both' });
      const phone = await createTestPhone(testServer, driver);

      await runSchedule(phone, driver.userId, schedule);

      expect(readPhoneState(phone)).toMatchObject({
        isSignedIn: true,
        entries: [],
        pingCount: 0,
        fileCount: 0,
        shift: { openTrip: null },
        withdrawnTrip: null,
      });
      expect(await readServerState(driver.userId)).toEqual({
        eventTypes: ['accepted', ...STEPS],
        proofKinds: ['photo', 'signature'],
        latitudes: FIX_LATITUDES,
        documentNumbers: ['D-1'],
      });
    });
    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: 20_270_111, endOnFailure: true });
  },
);
