import { createAvailableDriver, createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { DAY_MS, MINUTE_MS } from '@fleet/domain/time';
import { expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest, clock } = testServer;

async function createLink(admin, trip) {
  return (await sendRequest(admin, 'POST', `/trips/${trip.id}/tracking-link`)).body.trackingUrl;
}

async function createTrackedTrip(options) {
  const fleet = await createFleetWithTrip(testServer, options);
  return { ...fleet, url: await createLink(fleet.admin, fleet.trip) };
}

async function getPage(url) {
  const { statusCode, body } = await sendRequest(null, 'GET', url);
  return { statusCode, html: body.toString() };
}

// The driver is 1.1 km from the drop-off and 2.0 km from the pickup. The stops are 3.1 km apart.
it.each([
  ['picked_up', '10:02', '1.1 km'],
  ['accepted', '10:10', '5.1 km'],
])('shows the arrival time and the distance left in state %s', async (state, arrivalTime, distance) => {
  const { html } = await getPage((await createTrackedTrip({ state })).url);

  expect(html).toContain(`Estimated arrival</dt><dd>${arrivalTime}`);
  expect(html).toContain(`Distance left</dt><dd>${distance}`);
});

it('shows no estimate from a stale position', async () => {
  const { url } = await createTrackedTrip({ state: 'picked_up' });
  await clock.advance(5 * MINUTE_MS);

  expect((await getPage(url)).html).toContain('Estimated arrival</dt><dd>Updating…');
});

it.each([
  ['at_pickup', 0],
  ['picked_up', 0.6],
  ['at_dropoff', 1],
])('positions the van in state %s at progress %d', async (state, progress) => {
  const { url } = await createTrackedTrip({ state });

  expect((await getPage(url)).html).toContain(`--progress: ${progress}"`);
});

it('shows when the driver accepted', async () => {
  const { url } = await createTrackedTrip({ state: 'picked_up' });

  expect((await getPage(url)).html).toContain('Driver assigned<time>09:52</time>');
});

it('shows no driver as assigned while a reassigned trip awaits acceptance', async () => {
  const { admin, trip, url } = await createTrackedTrip({ state: 'accepted' });
  await createAvailableDriver(testServer, admin.orgId);

  await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {});

  expect((await getPage(url)).html).toContain('<li>Driver assigned</li>');
});

it('shows the delivery time and the recipient', async () => {
  const { trip, url } = await createTrackedTrip({ state: 'delivered' });
  await createProof(testServer, trip);

  expect((await getPage(url)).html).toMatch(/Delivered at<\/dt><dd>10:00.*Received by<\/dt><dd>Ana Méndez/);
});

it('shows no fee, phone number, note, failure reason or driver', async () => {
  const { url } = await createTrackedTrip({ state: 'failed', notes: 'Gate code', feeMinor: 987_600 });

  expect((await getPage(url)).html).not.toMatch(/9,?876|123 456|Gate code|Nobody at the address|Camila/);
});

it('escapes the address', async () => {
  const { url } = await createTrackedTrip({ dropoffAddress: '<b>Smith & Sons' });

  expect((await getPage(url)).html).toContain('&lt;b&gt;Smith &amp; Sons');
});

it('returns the same link when it is shared again', async () => {
  const { admin, trip, url } = await createTrackedTrip();

  expect(await createLink(admin, trip)).toBe(url);
});

it('rejects a revoked link after a new one is created', async () => {
  const { admin, trip, url } = await createTrackedTrip();
  await sendRequest(admin, 'DELETE', `/trips/${trip.id}/tracking-link`);
  await createLink(admin, trip);

  expect(await getPage(url)).toMatchObject({ statusCode: 404, html: expect.stringContaining('no longer available') });
});

it.each([
  [DAY_MS - 1, 200],
  [DAY_MS, 404],
])('answers %i ms after the trip ends with %i', async (elapsedMs, statusCode) => {
  const { url } = await createTrackedTrip({ state: 'delivered' });
  await clock.advance(elapsedMs);

  expect((await getPage(url)).statusCode).toBe(statusCode);
});

it('follows the goods when the trip is reassigned after pickup', async () => {
  const { admin, trip, url } = await createTrackedTrip({ state: 'picked_up' });
  await createAvailableDriver(testServer, admin.orgId);

  await sendRequest(admin, 'POST', `/trips/${trip.id}/reassign`, {});

  expect((await getPage(url)).html).toContain('T-000002');
});

it('does not give the link to the driver', async () => {
  const { driver, trip } = await createTrackedTrip({ state: 'accepted' });

  expect((await sendRequest(driver, 'GET', `/trips/${trip.id}`)).body.trackingUrl).toBeNull();
});

it.each(['POST', 'DELETE'])("answers %s for another organisation's trip with 404", async (method) => {
  const { trip } = await createTrackedTrip();

  expect((await sendRequest(await createAdmin(testServer), method, `/trips/${trip.id}/tracking-link`)).statusCode).toBe(
    404,
  );
});
