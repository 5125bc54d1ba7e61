// The literals below are what installed apps hold. A change that breaks a test here needs a migration, not a new literal.
import { waitFor } from '@testing-library/react-native';
import { buildDocument } from '../../testing/document-factories';
import { listBodies, restartServices } from '../../testing/driver-device';
import { createPage } from '../../testing/fake-api';
import { createFakePlatform } from '../../testing/fake-platform';
import { renderApp } from '../../testing/render-screen';
import { createShiftHandlers, buildOwnTrip } from '../../testing/shift-factories';
import { pressButton } from '../../testing/user-actions';
import { migrateDatabase } from './migrate';

const DRIVER_ID = '00000000-0000-4000-8000-000000000002';
const ADMIN_ID = '00000000-0000-4000-8000-000000000003';
const ORG_ID = '00000000-0000-4000-8000-000000000001';
const ID = '00000000-0000-4000-8000-000000000901';
const AT = '2027-01-11T13:00:00.000Z';
const TRIP = { id: '00000000-0000-4000-8000-000000000101', ref: 'T-000415' };
const FILE = { path: 'directory/photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 1000 };
const PHOTO_FIELDS = { kind: 'photo', capturedAt: AT, source: 'camera' };
const DOCUMENT_FIELDS = {
  ownerType: 'driver',
  ownerId: DRIVER_ID,
  type: 'driver_license',
  number: 'LC-1',
  issuedOn: null,
  expiresOn: '2028-01-01',
};
const TOKENS = { userId: DRIVER_ID, accessToken: 'access-token', refreshToken: 'refresh-token', receivedAtMs: 0 };
const ACCOUNT = {
  user: {
    id: DRIVER_ID,
    orgId: ORG_ID,
    role: 'driver',
    name: 'Camila Rossi',
    email: 'camila@example.com',
    phone: null,
    active: true,
    isInvitationPending: false,
    alertPrefs: { tripEvents: true, driverIssues: true, documents: true },
  },
  organisation: {
    id: ORG_ID,
    name: 'North Haul',
    timeZone: 'America/Montevideo',
    currency: 'USD',
    distanceUnit: 'km',
    createdAt: AT,
  },
};

async function createInstalledApp() {
  const platform = createFakePlatform({ files: new Map([[FILE.path, FILE]]) });
  platform.api.setHandlers({
    ...createShiftHandlers({ openTrip: buildOwnTrip('accepted') }),
    'POST /documents': { id: ID },
  });
  migrateDatabase(platform.database);
  await platform.secureStorage.setItem('session-tokens', JSON.stringify(TOKENS));
  await platform.keyValueStore.setItem(`account.${DRIVER_ID}`, JSON.stringify(ACCOUNT));
  return platform;
}

function insertEntry({ database }, item, rejectionCode = null) {
  const sql = 'INSERT INTO outbox_entries (id, owner_id, json, rejection_code) VALUES (?, ?, ?, ?)';
  database.query(sql, [ID, DRIVER_ID, JSON.stringify({ id: ID, ...item }), rejectionCode]);
}

it('restores a stored session', async () => {
  const { session } = restartServices(await createInstalledApp()).services;

  await session.load();

  expect(session.store.getState().account).toMatchObject({ user: { id: DRIVER_ID } });
});

it.each([
  ['trip_event', 'POST /trips/{id}/events', { trip: TRIP, fields: { type: 'at_pickup', at: AT } }],
  ['proof', 'POST /uploads', { trip: TRIP, fields: PHOTO_FIELDS, file: FILE }],
  ['issue', 'POST /shift/issues', { fields: { reason: 'Flat tyre' } }],
  ['document', 'POST /documents', { fields: DOCUMENT_FIELDS, files: [{ id: ID, file: FILE }] }],
])('sends a stored %s', async (kind, route, item) => {
  const platform = await createInstalledApp();
  insertEntry(platform, { kind, ...item });

  await restartServices(platform).driver.sendQueued();

  expect(listBodies(platform.api, route)).toMatchObject([{ id: ID, ...item.fields }]);
});

it('leaves it to the server to judge a stored item that breaks a newer rule', async () => {
  const platform = await createInstalledApp();
  insertEntry(platform, { kind: 'issue', fields: { reason: 'x'.repeat(501) } });

  await restartServices(platform).driver.sendQueued();

  expect(platform.api.listRequests('POST /shift/issues')).toHaveLength(1);
});

it('lists a stored rejection whose error code no longer exists', async () => {
  const platform = await createInstalledApp();
  insertEntry(platform, { kind: 'issue', fields: { reason: 'Flat tyre' } }, 'removed_in_a_later_version');

  const { entries } = restartServices(platform).driver.outbox.store.getState();

  expect(entries).toMatchObject([{ rejectionCode: 'unknown_rejection' }]);
});

it('sends a stored ping', async () => {
  const platform = await createInstalledApp();
  const ping = { lat: -34.9, lng: -56.2, accuracyM: 8, recordedAt: AT, heading: 90, speedKmh: 36, battery: 80 };
  const sql = 'INSERT INTO queued_pings (owner_id, recorded_at_ms, json) VALUES (?, ?, ?)';
  platform.database.query(sql, [DRIVER_ID, Date.parse(AT), JSON.stringify(ping)]);

  await restartServices(platform).driver.sendQueued();

  expect(listBodies(platform.api, 'POST /pings')).toEqual([{ pings: [ping] }]);
});

it('uploads a stored proof draft', async () => {
  const platform = await createInstalledApp();
  const photos = [{ id: ID, fields: PHOTO_FIELDS, file: FILE }];
  const draft = { trip: TRIP, recipientName: 'Ana', photos, signature: null };
  const sql = 'INSERT INTO proof_drafts (owner_id, trip_id, json) VALUES (?, ?, ?)';
  platform.database.query(sql, [DRIVER_ID, TRIP.id, JSON.stringify(draft)]);
  const { driver } = restartServices(platform);

  await driver.tripActions.endTrip(buildOwnTrip('at_dropoff'), 'delivered');
  await driver.sendQueued();

  expect(listBodies(platform.api, 'POST /uploads')).toMatchObject([{ id: ID, recipientName: 'Ana', file: FILE }]);
});

describe('a stored document draft', () => {
  const owner = { ownerType: 'driver', ownerId: DRIVER_ID, ownerName: 'Camila Rossi' };
  const document = {
    ...DOCUMENT_FIELDS,
    ...owner,
    id: ID,
    state: 'valid',
    approvalStatus: 'current',
    fileKeys: ['front.pdf'],
    createdAt: AT,
  };
  const uploadedFile = { fileKey: 'front.pdf', url: 'https://api.test/front.pdf', thumbnailUrl: null };
  const values = { ...DOCUMENT_FIELDS, number: 'LC-2', issuedOn: '', files: [uploadedFile, FILE] };

  it.each([
    ['add', 'POST /documents', { owner }],
    ['renew', 'POST /documents', { document }],
    ['edit', `PUT /documents/${ID}`, { document: { ...document, files: [uploadedFile] } }],
  ])('is saved with action=%s', async (action, route, target) => {
    const { database } = await createInstalledApp();
    const sql = 'INSERT INTO document_drafts (owner_id, json) VALUES (?, ?)';
    database.query(sql, [ADMIN_ID, JSON.stringify({ action, ...target, values })]);
    const { api } = await renderApp({
      user: { id: ADMIN_ID },
      url: '/documents',
      platform: { database },
      device: { files: new Map([[FILE.path, FILE]]) },
      api: { 'GET /documents': createPage([]), 'POST /uploads': { fileKey: 'photo.jpg' }, [route]: buildDocument() },
    });

    await pressButton('Save');

    const expectedBody = { number: 'LC-2', expiresOn: '2028-01-01', fileKeys: ['front.pdf', 'photo.jpg'] };
    await waitFor(() => expect(listBodies(api, route)).toMatchObject([expectedBody]));
  });
});
