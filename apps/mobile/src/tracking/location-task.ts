import { MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import { noop, withTimeout } from 'es-toolkit';
import type { ServerClock } from '../api/server-clock';
import type { DriverServices } from '../driver/driver-services';
import { findShiftOwnerId } from '../driver/shift-queries';
import type { LocationFixHandler } from '../platform/location';
import type { HeadlessPlatform } from '../platform/headless-platform';
import type { SessionManager } from '../session/session-manager';

/** Android ends a background task after 15 s. */
const NETWORK_TIMEOUT_MS = 12 * SECOND_MS;
/** In the background there is no socket, so this is how soon a shift that a manager ended stops the tracking. */
const SHIFT_REFRESH_INTERVAL_MS = MINUTE_MS;

interface LocationTaskOptions {
  platform: Pick<HeadlessPlatform, 'database' | 'location'>;
  clock: ServerClock;
  session: SessionManager;
  getDriverServices: (driverId: string) => DriverServices;
}

/** Handles tracked fixes, with or without a React tree. They are stored before any request is sent. */
export function createLocationTask({
  platform,
  clock,
  session,
  getDriverServices,
}: LocationTaskOptions): LocationFixHandler {
  let shiftRefreshedAtMs = 0;

  async function findDriverId(): Promise<string | undefined> {
    try {
      await session.load();
    } catch {
      // The keychain is locked. The fixes are queued now and sent once it is unlocked.
      return findShiftOwnerId(platform.database);
    }
    const user = session.store.getState().account?.user;
    return user?.role === 'driver' ? user.id : undefined;
  }

  async function refreshShiftIfDue({ shift }: DriverServices): Promise<void> {
    if (Math.abs(Date.now() - shiftRefreshedAtMs) < SHIFT_REFRESH_INTERVAL_MS) return;
    shiftRefreshedAtMs = Date.now();
    await shift.refresh();
  }

  return async (fixes) => {
    await clock.load();
    const driverId = await findDriverId();
    const driver = driverId === undefined ? undefined : getDriverServices(driverId);
    // A shift that is unknown, as after an app update that changed its format, is refreshed below instead.
    const isOffShift = driver?.shift.store.getState().shift?.shiftStartedAt === null;
    if (!driver || isOffShift) return platform.location.stopTracking();

    await driver.tracker.recordFixes(fixes);
    // What is not sent in time stays queued for the next invocation.
    await withTimeout(
      () => Promise.allSettled([driver.sendQueuedIfDue(), refreshShiftIfDue(driver)]),
      NETWORK_TIMEOUT_MS,
    ).catch(noop);
  };
}
