import { startTestServer, TEST_START_TIME } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { addMilliseconds, MINUTE_MS } from '@fleet/domain/time';
import { getDriver } from '@fleet/server/features/drivers/driver-queries';
import { afterEach, expect, it, vi } from 'vitest';
import { createTestPhone } from './test-phone.ts';

const testServer = await startTestServer();

afterEach(() => vi.useRealTimers());

async function createPhoneOnShift() {
  const { orgId } = await createAdmin(testServer);
  const driver = await createDriver(testServer, orgId, { isOnShift: true });
  const phone = await createTestPhone(testServer, driver);
  return { phone, driverKey: { orgId, driverId: driver.userId } };
}

it('corrects the fix time of a phone whose clock is 10 minutes ahead', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: addMilliseconds(TEST_START_TIME, 10 * MINUTE_MS) });
  const { phone, driverKey } = await createPhoneOnShift();
  await phone.restart();

  await phone.recordFix({ lat: -34.91 });
  await phone.sendQueued();

  expect(await getDriver(testServer.database, driverKey)).toMatchObject({ lat: -34.91, fixAt: TEST_START_TIME });
});

it('stores the two valid pings around one with latitude 91 and empties the queue', async () => {
  const { phone, driverKey } = await createPhoneOnShift();
  const { pingQueue } = phone.getApp().driver;
  pingQueue.enqueue({ lat: -34.91, lng: -56.2, accuracyM: 8, recordedAt: '2027-01-11T12:59:40Z' });
  pingQueue.enqueue({ lat: 91, lng: -56.2, accuracyM: 8, recordedAt: '2027-01-11T12:59:45Z' });
  pingQueue.enqueue({ lat: -34.92, lng: -56.2, accuracyM: 8, recordedAt: '2027-01-11T12:59:50Z' });

  await phone.sendQueued();

  const pings = await testServer.database
    .selectFrom('locationPings')
    .select('lat')
    .where('driverId', '=', driverKey.driverId)
    .orderBy('recordedAt')
    .execute();
  expect(pings).toEqual([{ lat: -34.91 }, { lat: -34.92 }]);
  expect(pingQueue.store.getState().count).toBe(0);
});
