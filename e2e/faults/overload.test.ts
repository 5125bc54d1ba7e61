import { createAdmin } from '@fleet/dev/testing/user-factories';
import { MAX_WAITING_QUERY_COUNT } from '@fleet/server/database/connection-pool';
import { MAX_CREDENTIAL_REQUESTS_PER_MINUTE } from '@fleet/server/http/rate-limits';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, it } from 'vitest';
import { createDeployment, type HttpResponse } from './support/deployment.ts';

const deployment = await createDeployment();
afterAll(() => deployment.stop());
const { database } = deployment;
const { sendRequest } = await deployment.startInstance();

/** The distinct results, for example `503 with Retry-After`. */
function listOutcomes(responses: HttpResponse[]) {
  return new Set(
    responses.map(({ statusCode, retryAfter }) => `${statusCode}${retryAfter ? ' with Retry-After' : ''}`),
  );
}

it('sheds requests while a lock holds every database connection, and serves the rest afterwards', async () => {
  const admin = await createAdmin(deployment);
  const transaction = await database.startTransaction().execute();
  await sql`lock table vehicles`.execute(transaction);

  const requests = range(MAX_WAITING_QUERY_COUNT + 100).map(() => sendRequest(admin, 'GET', '/vehicles'));
  await Promise.race(requests);
  await transaction.commit().execute();

  expect(listOutcomes(await Promise.all(requests))).toEqual(new Set(['200', '503 with Retry-After']));
});

it('limits the sign-in requests of one address', async () => {
  const requests = range(2 * MAX_CREDENTIAL_REQUESTS_PER_MINUTE + 1).map(() =>
    sendRequest(null, 'POST', '/auth/login', {}),
  );

  expect(listOutcomes(await Promise.all(requests))).toEqual(new Set(['400', '429 with Retry-After']));
});
