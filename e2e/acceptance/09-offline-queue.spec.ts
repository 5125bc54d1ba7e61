import { getDistanceM } from '@fleet/domain/geo';
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '@fleet/domain/time';
import { getTripPath } from '@fleet/server/features/pings/trip-path-service';
import type { Page } from '@playwright/test';
import { windowed } from 'es-toolkit';
import type { Backend } from '../support/backend.ts';
import { allowLocation, createDriverOnTrip, setAirplaneMode } from '../support/driver-app.ts';
import { expect, test } from '../support/fixtures.ts';

const FIX_INTERVAL_MS = 5 * SECOND_MS;
const OFFLINE_DURATION_MS = 2 * MINUTE_MS;
/** How far the fake device drives between two fixes. A missing or repeated fix changes this distance. */
const DISTANCE_PER_FIX_M = 125;
const DISTANT_DROPOFF = { dropoffLat: -34.86, dropoffLng: -56.05 };

async function driveFor(page: Page, backend: Backend, durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FIX_INTERVAL_MS) {
    await backend.clock.advance(FIX_INTERVAL_MS);
    await page.clock.fastForward(FIX_INTERVAL_MS);
  }
}

test('after 2 minutes in airplane mode the path has every fix, once and in order', async ({ backend, openApp }) => {
  const { admin, driver, trip } = await createDriverOnTrip(backend, { state: 'picked_up', ...DISTANT_DROPOFF });
  const listPoints = async () => (await getTripPath(backend, admin, trip.id)).points;
  const page = await openApp({ user: driver, hasStreetMap: false, beforeLoad: (page) => page.clock.install() });
  await allowLocation(page);
  await expect.poll(async () => (await listPoints()).length).toBeGreaterThanOrEqual(2);

  await setAirplaneMode(page, true);
  await expect(page.getByText('No signal. Progress is saved.')).toBeVisible();
  const onlinePointCount = (await listPoints()).length;
  await driveFor(page, backend, OFFLINE_DURATION_MS);
  expect(await listPoints()).toHaveLength(onlinePointCount);
  await setAirplaneMode(page, false);

  await expect
    .poll(async () => (await listPoints()).length - onlinePointCount)
    .toBeGreaterThanOrEqual(OFFLINE_DURATION_MS / FIX_INTERVAL_MS);
  const segments = windowed((await listPoints()).slice(onlinePointCount - 1), 2);
  const distancesM = segments.map(([from, to]) => Math.round(getDistanceM(from, to)));
  const durationsMs = segments.map(([from, to]) => getElapsedMs(from.recordedAt, to.recordedAt));
  expect(new Set(distancesM)).toEqual(new Set([DISTANCE_PER_FIX_M]));
  expect(Math.min(...durationsMs)).toBeGreaterThan(0);
});
