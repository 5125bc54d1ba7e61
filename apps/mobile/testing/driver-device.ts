import type { Shift } from '@fleet/contract/shifts';
import type { DriverServices } from '../src/driver/driver-services';
import { createServices, type Services } from '../src/services/create-services';
import type { FakeApi } from './fake-api';
import type { DeviceState } from './fake-device';
import { createFakePlatform, type FakePlatform } from './fake-platform';
import { buildSession, TEST_NOW, TEST_USER_ID } from './session-factories';
import { createShiftHandlers } from './shift-factories';

interface DriverDevice {
  platform: FakePlatform;
  api: FakeApi;
  services: Services;
  driver: DriverServices;
}

/** Starts the services without a React tree, as the system does for a location update. */
export function restartServices(platform: FakePlatform): DriverDevice {
  const services = createServices(platform);
  return { platform, api: platform.api, services, driver: services.getDriverServices(TEST_USER_ID) };
}

/** A signed-in driver whose shift has been loaded, with fake timers. */
export async function createDriverDevice(
  shift: Partial<Shift> = {},
  deviceState: Partial<DeviceState> = {},
): Promise<DriverDevice> {
  jest.useFakeTimers({ now: new Date(TEST_NOW) });
  const device = restartServices(createFakePlatform(deviceState));
  device.api.setHandlers(createShiftHandlers(shift));
  await device.services.session.signIn(buildSession({ role: 'driver' }));
  await device.driver.shift.refresh();
  await jest.advanceTimersByTimeAsync(0);
  return device;
}

/** The JSON bodies that were sent to `route`, oldest first. */
export function listBodies(api: FakeApi, route: string): unknown[] {
  return api.listRequests(route).map(({ body }) => body);
}
