import { setTimeout } from 'node:timers/promises';
import { faker as random } from '@faker-js/faker/locale/en';
import { SECOND_MS } from '@fleet/domain/time';
import { DEMO_DRIVERS, DEMO_MANAGER } from '../demo-fleet.ts';
import type { RoadNetwork } from '../road-network.ts';
import type { DrivingProfile } from '../trip-plan.ts';
import { getResponseBody, signIn } from './api-client.ts';
import { runDispatcherTick } from './simulated-dispatcher.ts';
import { createDriverTick } from './simulated-driver.ts';

const DISPATCHER_INTERVAL_MS = 30 * SECOND_MS;
// Faster than the seeded history, so that a person sees a dispatched trip finish.
const DRIVING_PROFILE: DrivingProfile = {
  fixIntervalMs: 5 * SECOND_MS,
  speedKmh: { min: 36, max: 52 },
  stopSeconds: { min: 20, max: 40 },
};

/** A failed tick is expected when a person changes the same trip at that moment. The next tick reads the new state. */
async function repeatTick(
  name: string,
  tick: () => Promise<void>,
  intervalMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await tick().catch((error: unknown) => signal.aborted || console.warn(`Simulated ${name}: ${String(error)}`));
    await setTimeout(intervalMs);
  }
}

/** Runs the demo's drivers and dispatcher as clients of the public API, until `signal` aborts. */
export async function startSimulator(apiUrl: string, roadNetwork: RoadNetwork, signal: AbortSignal): Promise<void> {
  const planOptions = { roadNetwork, random, profile: DRIVING_PROFILE };
  const dispatcher = await signIn(apiUrl, DEMO_MANAGER);
  const { items: storedDrivers } = await getResponseBody(
    dispatcher.api.GET('/drivers', { params: { query: { limit: 1000 } } }),
  );
  const drivingDriverIds: string[] = [];

  for (const driver of DEMO_DRIVERS.filter(({ activity }) => activity === 'driving' || activity === 'parked')) {
    const stored = storedDrivers.find(({ email, active }) => email === driver.email && active);
    if (!stored) continue;
    const position = { lat: stored.lat ?? driver.home.lat, lng: stored.lng ?? driver.home.lng };
    const tick = createDriverTick(planOptions, await signIn(apiUrl, driver), driver, position);
    void repeatTick(driver.name, tick, DRIVING_PROFILE.fixIntervalMs, signal);
    if (driver.activity === 'driving') drivingDriverIds.push(stored.id);
  }
  const dispatcherTick = (): Promise<void> => runDispatcherTick(dispatcher, random, drivingDriverIds);
  void repeatTick('dispatcher', dispatcherTick, DISPATCHER_INTERVAL_MS, signal);
}
