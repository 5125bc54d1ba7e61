import { createPageSchema } from '@fleet/contract/common';
import { documentSchema } from '@fleet/contract/documents';
import { createDocument } from '@fleet/dev/testing/document-factories';
import { startTestServer } from '@fleet/dev/testing/test-server';
import { createAdmin, createDriver } from '@fleet/dev/testing/user-factories';
import { createVehicle } from '@fleet/dev/testing/vehicle-factories';
import { expect, it } from 'vitest';

const testServer = await startTestServer();
const { sendRequest } = testServer;

// No test in this file writes, so all of them share one organisation.
const admin = await createAdmin(testServer);
const driver = await createDriver(testServer, admin.orgId, { name: 'Lucía Ferreira' });
const vehicle = await createVehicle(testServer, admin, { plate: 'SCA 1937' });
const retiredVehicle = await createVehicle(testServer, admin, { plate: 'SBT 4821', status: 'retired' });
const ownerId = driver.userId;
const insurance = { ownerType: 'vehicle', type: 'insurance' } as const;
await createDocument(testServer, admin, { ownerId, number: 'replaced', expiresOn: '2024-01-01' });
await createDocument(testServer, admin, { ownerId, number: 'expiring', expiresOn: '2027-02-10' });
await createDocument(testServer, driver, { ownerId, number: 'pending', expiresOn: '2032-01-01' });
await createDocument(testServer, admin, { ownerId, type: 'other', number: 'valid', expiresOn: '2027-02-11' });
await createDocument(testServer, admin, {
  ...insurance,
  ownerId: vehicle.id,
  number: 'expired',
  expiresOn: '2027-01-10',
});
await createDocument(testServer, admin, {
  ...insurance,
  ownerId: retiredVehicle.id,
  number: 'retired',
  expiresOn: '2027-01-11',
});

async function listDocuments(queryString: string) {
  return createPageSchema(documentSchema).parse((await sendRequest(admin, 'GET', `/documents?${queryString}`)).body);
}

it.each([
  ['', ['expired', 'retired', 'expiring', 'valid', 'pending']],
  ['ownerType=vehicle', ['expired', 'retired']],
  ['type=driver_license', ['expiring', 'pending']],
  ['state=expired', ['expired']],
  ['state=expiring', ['retired', 'expiring']],
  ['state=valid&approvalStatus=current', ['valid']],
  ['approvalStatus=pending', ['pending']],
  ['approvalStatus=replaced', ['replaced']],
  ['search=LUCIA', ['expiring', 'valid', 'pending']],
  ['search=1937', ['expired']],
  ['search=%25', []],
])('lists the documents for "%s"', async (queryString, numbers) => {
  const { items } = await listDocuments(queryString);

  expect(items.map(({ number }) => number)).toEqual(numbers);
});

it('continues after the cursor', async () => {
  const { nextCursor } = await listDocuments('limit=3');

  const secondPage = await listDocuments(`limit=3&cursor=${nextCursor}`);

  expect(secondPage).toMatchObject({ items: [{ number: 'valid' }, { number: 'pending' }], nextCursor: null });
});

it('lists the due documents of active owners, expired first', async () => {
  const response = await sendRequest(admin, 'GET', '/documents/due');

  const items = [{ number: 'expired' }, { number: 'expiring' }, { number: 'pending' }];
  expect(response.body).toMatchObject({ items, totalCount: 3 });
});
