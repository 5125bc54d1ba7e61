import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { KNOWN_ADDRESSES } from '@fleet/dev/fakes/fake-geocoder';
import { createAvailableDriver } from '@fleet/dev/testing/fleet-factories';
import { createProofForm } from '@fleet/dev/testing/proof-factories';
import { createTrip } from '@fleet/dev/testing/trip-factories';
import type { Actor } from '@fleet/server/actor';
import { range } from 'es-toolkit';
import type { Deployment, HttpResponse, Instance } from './deployment.ts';
import { waitUntil } from './wait-until.ts';

const DRIVER_COUNT = 4;
const RETRY_DELAY_MS = 100;

/** Drivers who deliver one trip after another. Like the app, they repeat a request until it is acknowledged. */
export interface DeliveryLoad {
  acknowledged: { pingKeys: string[]; eventIds: string[]; proofIds: string[]; deliveredTripIds: string[] };
  errorResponses: HttpResponse[];
  /** Resolves once every driver has delivered another trip. */
  waitForDeliveries(): Promise<void>;
  /** Resolves once another request of every driver has failed. */
  waitForFailures(): Promise<void>;
  /** Resolves once every driver has finished the current trip. */
  stop(): Promise<void>;
}

export function getPingKey(ping: { driverId: string; recordedAt: string }): string {
  return `${ping.driverId} ${ping.recordedAt}`;
}

export async function startDeliveryLoad(
  deployment: Deployment,
  instance: Instance,
  admin: Actor,
): Promise<DeliveryLoad> {
  const drivers = await Promise.all(range(DRIVER_COUNT).map(() => createAvailableDriver(deployment, admin.orgId)));
  const acknowledged: DeliveryLoad['acknowledged'] = { pingKeys: [], eventIds: [], proofIds: [], deliveredTripIds: [] };
  const errorResponses: HttpResponse[] = [];
  const deliveredDrivers = new Set<Actor>();
  const failedDrivers = new Set<Actor>();
  let isStopping = false;

  async function sendUntilAcknowledged(driver: Actor, path: string, body: object): Promise<void> {
    for (;;) {
      const response = await instance.sendRequest(driver, 'POST', path, body).catch(() => undefined);
      if (response && response.statusCode < 300) return;
      if (response) errorResponses.push(response);
      failedDrivers.add(driver);
      await delay(RETRY_DELAY_MS);
    }
  }

  async function sendPing(driver: Actor): Promise<void> {
    const { lat, lng } = KNOWN_ADDRESSES.pickup;
    const recordedAt = new Date().toISOString();
    await sendUntilAcknowledged(driver, '/pings', { pings: [{ lat, lng, accuracyM: 10, recordedAt }] });
    acknowledged.pingKeys.push(getPingKey({ driverId: driver.userId, recordedAt }));
  }

  async function sendStep(driver: Actor, tripId: string, type: string): Promise<void> {
    const id = randomUUID();
    await Promise.all([sendUntilAcknowledged(driver, `/trips/${tripId}/events`, { id, type }), sendPing(driver)]);
    acknowledged.eventIds.push(id);
  }

  async function sendProof(driver: Actor, tripId: string): Promise<void> {
    const id = randomUUID();
    await sendUntilAcknowledged(driver, '/uploads', await createProofForm(tripId, { id }));
    acknowledged.proofIds.push(id);
  }

  async function deliverTrips(driver: Actor): Promise<void> {
    while (!isStopping) {
      const trip = await createTrip(deployment, admin, { driver, state: 'accepted' });
      for (const type of ['at_pickup', 'picked_up', 'at_dropoff']) await sendStep(driver, trip.id, type);
      await sendProof(driver, trip.id);
      await sendStep(driver, trip.id, 'delivered');
      acknowledged.deliveredTripIds.push(trip.id);
      deliveredDrivers.add(driver);
    }
  }

  async function waitForEveryDriver(collectedDrivers: Set<Actor>): Promise<void> {
    collectedDrivers.clear();
    await waitUntil(() => collectedDrivers.size === DRIVER_COUNT);
  }

  const driverLoops = Promise.all(drivers.map(deliverTrips));
  return {
    acknowledged,
    errorResponses,
    waitForDeliveries: () => waitForEveryDriver(deliveredDrivers),
    waitForFailures: () => waitForEveryDriver(failedDrivers),
    async stop() {
      isStopping = true;
      await driverLoops;
    },
  };
}
