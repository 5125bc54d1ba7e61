import { randomUUID } from 'node:crypto';
import { createDriverDevice, listBodies, restartServices } from '../../testing/driver-device';
import { createErrorResponse, neverRespond } from '../../testing/fake-api';
import { buildSession, TEST_USER_ID } from '../../testing/session-factories';
import { buildShift } from '../../testing/shift-factories';
import { TEST_TRIP_ID } from '../../testing/trip-factories';
import { MAX_RETRY_DELAY_MS } from './retry-worker';

const ISSUES = 'POST /shift/issues';

function buildIssue(reason: string) {
  return { kind: 'issue', id: randomUUID(), fields: { reason } };
}

async function createPhoto(platform) {
  const { file } = await platform.imagePicker.pickImage('camera');
  const fields = { kind: 'photo', capturedAt: new Date().toISOString() };
  return { kind: 'proof', id: randomUUID(), trip: { id: TEST_TRIP_ID, ref: 'T-000415' }, fields, file };
}

function listRejectionCodes({ outbox }) {
  return outbox.store.getState().entries.map(({ rejectionCode }) => rejectionCode);
}

it('sends the items of an earlier run in order', async () => {
  const { platform, api, driver } = await createDriverDevice();
  platform.setOnline(false);
  driver.outbox.enqueue([buildIssue('first'), buildIssue('second')]);
  await driver.sendQueued();
  platform.setOnline(true);

  await restartServices(platform).driver.sendQueued();

  expect(listBodies(api, ISSUES)).toMatchObject([{ reason: 'first' }, { reason: 'second' }]);
});

it.each([
  ['a server fault', createErrorResponse(500, 'internal_error')],
  ['a rate limit', createErrorResponse(429, 'rate_limited')],
  ['a 401', createErrorResponse(401, 'unauthenticated')],
  ['a server fault with an unknown error code', createErrorResponse(500, 'added_in_a_later_version')],
  ['a 200 that is not an acknowledgement', { isLoggedIn: false }],
])('keeps every item after %s', async (_name, response) => {
  const { api, driver } = await createDriverDevice();
  api.setHandlers({ [ISSUES]: response });

  driver.outbox.enqueue([buildIssue('first'), buildIssue('second')]);
  await driver.sendQueued();

  expect(listRejectionCodes(driver)).toEqual([null, null]);
});

it('keeps every item when the refresh is refused', async () => {
  const { api, driver } = await createDriverDevice();
  api.setHandlers({
    [ISSUES]: createErrorResponse(401, 'unauthenticated'),
    'POST /auth/refresh': createErrorResponse(404, 'not_found'),
  });

  driver.outbox.enqueue([buildIssue('first')]);
  await driver.sendQueued();

  expect(listRejectionCodes(driver)).toEqual([null]);
});

it('lists a refused item and continues with the next', async () => {
  const { api, driver } = await createDriverDevice();
  const responses = [createErrorResponse(409, 'id_conflict'), buildShift()];
  api.setHandlers({ [ISSUES]: () => responses.shift() });

  driver.outbox.enqueue([buildIssue('first'), buildIssue('second')]);
  await driver.sendQueued();

  expect(listRejectionCodes(driver)).toEqual(['id_conflict']);
});

it('lists an item that a newer server refuses with an unknown error code', async () => {
  const { api, driver } = await createDriverDevice();
  api.setHandlers({ [ISSUES]: createErrorResponse(409, 'added_in_a_later_version') });

  driver.outbox.enqueue([buildIssue('first')]);
  await driver.sendQueued();

  expect(listRejectionCodes(driver)).toEqual(['unknown_rejection']);
});

it('retries only after the backoff', async () => {
  const { api, driver } = await createDriverDevice();
  api.setHandlers({ [ISSUES]: createErrorResponse(503, 'service_unavailable') });
  driver.outbox.enqueue([buildIssue('first')]);
  await driver.sendQueued();

  await driver.sendQueuedIfDue();
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  await driver.sendQueuedIfDue();

  expect(api.listRequests(ISSUES)).toHaveLength(2);
});

it("never sends an item with another user's token", async () => {
  const { api, services, driver } = await createDriverDevice();
  await services.session.signOut();
  await services.session.signIn(buildSession({ id: randomUUID(), role: 'driver' }));

  driver.outbox.enqueue([buildIssue('first')]);
  await driver.sendQueued();

  expect(api.listRequests(ISSUES)).toEqual([]);
});

it('uploads a proof that was waiting at sign-out once its owner signs in again', async () => {
  const { platform, api, services, driver } = await createDriverDevice();
  platform.setOnline(false);
  driver.outbox.enqueue([await createPhoto(platform)]);
  await driver.sendQueued();
  await services.session.signOut();
  platform.setOnline(true);

  await services.session.signIn(buildSession({ role: 'driver' }));
  await services.getDriverServices(TEST_USER_ID).sendQueued();

  expect(listBodies(api, 'POST /uploads')).toMatchObject([{ kind: 'photo' }]);
});

it('keeps the file of a refused proof', async () => {
  const { platform, api, driver } = await createDriverDevice();
  api.setHandlers({ 'POST /uploads': createErrorResponse(400, 'invalid_file') });
  const photo = await createPhoto(platform);

  driver.outbox.enqueue([photo]);
  await driver.sendQueued();

  expect(platform.files.exists(photo.file.path)).toBe(true);
});

it('rejects a proof whose file is gone instead of retrying it forever', async () => {
  const { platform, driver } = await createDriverDevice();
  const photo = await createPhoto(platform);
  await platform.files.remove(photo.file.path);

  driver.outbox.enqueue([photo]);
  await driver.sendQueued();

  expect(listRejectionCodes(driver)).toEqual(['invalid_file']);
});

it('stores none of the items when one is invalid', async () => {
  const { platform, driver } = await createDriverDevice();

  expect(() => driver.outbox.enqueue([buildIssue('valid'), buildIssue('x'.repeat(501))])).toThrow();

  expect(listRejectionCodes(restartServices(platform).driver)).toEqual([]);
});

it('sends pings while a photo is uploading', async () => {
  const { platform, api, driver } = await createDriverDevice();
  api.setHandlers({ 'POST /uploads': neverRespond });
  driver.outbox.enqueue([await createPhoto(platform)]);

  await platform.location.emitFix();

  expect(api.listRequests('POST /pings')).toHaveLength(1);
});
