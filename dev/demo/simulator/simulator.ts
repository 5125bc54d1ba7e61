import { setTimeout } from 'node:timers/promises';
import { faker as random } from '@faker-js/faker/locale/en';
import { DEMO_DRIVERS, DEMO_MANAGER } from '../demo-fleet.ts';
import { drawProofImages } from '../demo-images.ts';
import type { RoadNetwork } from '../road-network.ts';
import { signIn, unwrap } from './api-client.ts';
import { DISPATCHER_TICK_MS, runDispatcherTick } from './simulated-dispatcher.ts';
import { createDriverTick, DRIVER_TICK_MS } from './simulated-driver.ts';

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
  const context = { roadNetwork, proofImages: await drawProofImages(), random };
  const dispatcher = await signIn(apiUrl, DEMO_MANAGER);
  const { items: storedDrivers } = await unwrap(dispatcher.api.GET('/drivers', { params: { query: { limit: 1000 } } }));
  const drivingDriverIds: string[] = [];

  for (const driver of DEMO_DRIVERS.filter(({ activity }) => activity === 'driving' || activity === 'parked')) {
    const stored = storedDrivers.find(({ email, active }) => email === driver.email && active);
    if (!stored) continue;
    const position = { lat: stored.lat ?? driver.home.lat, lng: stored.lng ?? driver.home.lng };
    const tick = createDriverTick(context, await signIn(apiUrl, driver), driver, position);
    void repeatTick(driver.name, tick, DRIVER_TICK_MS, signal);
    if (driver.activity === 'driving') drivingDriverIds.push(stored.id);
  }
  void repeatTick(
    'dispatcher',
    () => runDispatcherTick(dispatcher, random, drivingDriverIds),
    DISPATCHER_TICK_MS,
    signal,
  );
}
