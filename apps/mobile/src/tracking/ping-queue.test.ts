import { getElapsedMs } from '@fleet/domain/time';
import { range, windowed } from 'es-toolkit';
import { createDriverDevice, listBodies } from '../../testing/driver-device';
import { createErrorResponse } from '../../testing/fake-api';
import { OFF_SHIFT } from '../../testing/shift-factories';
import { MAX_QUEUED_PING_COUNT } from './ping-queue';

/** Queues `count` pings that are 5 s apart, and returns their times. */
function enqueuePings({ pingQueue }, count: number): string[] {
  const times = range(count).map((index) => new Date(Date.now() + index * 5000).toISOString());
  times.forEach((recordedAt) => pingQueue.enqueue({ lat: -34.9, lng: -56.2, accuracyM: 8, recordedAt }));
  return times;
}

function listSentTimes(api): string[] {
  return listBodies(api, 'POST /pings').flatMap(({ pings }) => pings.map(({ recordedAt }) => recordedAt));
}

it('sends a backlog in order, in batches of 500', async () => {
  const { api, driver } = await createDriverDevice(OFF_SHIFT);
  const times = enqueuePings(driver, 1200);

  await driver.sendQueued();

  expect(listBodies(api, 'POST /pings').map(({ pings }) => pings.length)).toEqual([500, 500, 200]);
  expect(listSentTimes(api)).toEqual(times);
});

it('thins the oldest pings of a full queue and keeps its whole span', async () => {
  const { api, driver } = await createDriverDevice(OFF_SHIFT);
  const times = enqueuePings(driver, MAX_QUEUED_PING_COUNT + 100);

  await driver.sendQueued();

  const sentTimes = listSentTimes(api);
  const gapsMs = windowed(sentTimes, 2).map(([start, end]) => getElapsedMs(start, end));
  expect(sentTimes[0]).toBe(times[0]);
  expect(gapsMs).toEqual([...Array(100).fill(10_000), ...Array(MAX_QUEUED_PING_COUNT - 101).fill(5000)]);
});

it('keeps the pings when the server is unavailable', async () => {
  const { api, driver } = await createDriverDevice(OFF_SHIFT);
  api.setHandlers({ 'POST /pings': createErrorResponse(503, 'service_unavailable') });
  enqueuePings(driver, 3);

  await driver.sendQueued();

  expect(driver.pingQueue.store.getState().count).toBe(3);
});

it('drops a batch that the server can never accept', async () => {
  const { api, driver } = await createDriverDevice(OFF_SHIFT);
  api.setHandlers({ 'POST /pings': createErrorResponse(400, 'invalid_request') });
  enqueuePings(driver, 3);

  await driver.sendQueued();

  expect(driver.pingQueue.store.getState().count).toBe(0);
});
