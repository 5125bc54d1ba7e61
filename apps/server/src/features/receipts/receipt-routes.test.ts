import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { createProof } from '@fleet/dev/testing/proof-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin } from '@fleet/dev/testing/user-factories';
import { extractImages, extractText } from 'unpdf';
import { expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

async function getReceipt(admin, trip) {
  return new Uint8Array((await sendRequest(admin, 'GET', `/trips/${trip.id}/receipt`)).body);
}

async function getReceiptText(admin, trip) {
  return (await extractText(await getReceipt(admin, trip), { mergePages: true })).text.replace(/\s+/g, ' ');
}

it.each(['Avenida 18 de Julio 1360', 'Avenida Brasil 2890', 'Received by Ana Méndez', 'Picked up 11 Jan 2027, 09:52'])(
  'contains "%s"',
  async (expectedText) => {
    const { admin, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
    await createProof(testServer, trip);

    expect(await getReceiptText(admin, trip)).toContain(expectedText);
  },
);

it.each([
  ['Łukasz Ñandú Đặng', 'Łukasz Ñandú Đặng'],
  ['Ελένη Παπαδοπούλου', 'Ελένη Παπαδοπούλου'],
  ['Наталья Щербакова', 'Наталья Щербакова'],
  ['北京', 'BeiJing'],
])('renders the name %s as %s', async (customerName, expectedText) => {
  const { admin, trip } = await createFleetWithTrip(testServer, { state: 'delivered', customerName });

  expect(await getReceiptText(admin, trip)).toContain(expectedText);
});

it('embeds the photo and the signature', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
  await createProof(testServer, trip, { kind: 'photo' });
  await createProof(testServer, trip, { kind: 'signature' });

  expect(await extractImages(await getReceipt(admin, trip), 1)).toHaveLength(2);
});

it('continues on a second page when the photos do not fit', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, { state: 'delivered' });
  await Promise.all(Array.from({ length: 5 }, () => createProof(testServer, trip)));

  expect((await extractText(await getReceipt(admin, trip))).totalPages).toBe(2);
});

it('rejects a trip that is not delivered', async () => {
  const { admin, trip } = await createFleetWithTrip(testServer, { state: 'at_dropoff' });

  expect((await sendRequest(admin, 'GET', `/trips/${trip.id}/receipt`)).body.errorCode).toBe('trip_not_delivered');
});

it("answers 404 for another organisation's trip", async () => {
  const { trip } = await createFleetWithTrip(testServer, { state: 'delivered' });

  expect((await sendRequest(await createAdmin(testServer), 'GET', `/trips/${trip.id}/receipt`)).statusCode).toBe(404);
});
