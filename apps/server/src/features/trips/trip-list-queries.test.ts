import { createFleetWithTrip } from '@fleet/dev/testing/fleet-factories';
import { startTestServer, TEST_START_TIME } from '@fleet/dev/testing/test-server';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@fleet/domain/time';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { listTripRows } from './trip-list-queries.ts';
import { insertTripRows } from './trip-queries.ts';

const testServer = await startTestServer();
const { database } = testServer;

const DAY_COUNT = 20;
const TRIPS_PER_DAY = 100;

async function createHistory() {
  const { trip } = await createFleetWithTrip(testServer, { state: 'cancelled' });
  const row = await database.selectFrom('trips').selectAll().where('id', '=', trip.id).executeTakeFirstOrThrow();
  const copies = range(DAY_COUNT * TRIPS_PER_DAY).map((index) => {
    const time = addMilliseconds(TEST_START_TIME, (-index * DAY_MS) / TRIPS_PER_DAY).toISOString();
    return { ...row, id: undefined, ref: `C-${index}`, windowStart: time, endedAt: time };
  });
  await insertTripRows(database, copies);
  await sql`analyze trips`.execute(database);
  return trip.orgId;
}

function countReadTripRows(runQuery) {
  const selectCount = sql`select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'trips'`;
  return database.transaction().execute(async (transaction) => {
    const before = await selectCount.execute(transaction);
    await runQuery(transaction);
    const after = await selectCount.execute(transaction);
    return after.rows[0].count - before.rows[0].count;
  });
}

it('does not read the older history for the last page of recent trips', async () => {
  const orgId = await createHistory();
  const endedAfter = addMilliseconds(TEST_START_TIME, -DAY_MS).toISOString();
  const after = { windowStart: addMilliseconds(endedAfter, 30 * MINUTE_MS).toISOString(), ref: 'C-0' };

  const readRowCount = await countReadTripRows((transaction) =>
    listTripRows(transaction, orgId, { endedAfter, after, search: { words: [] }, limit: 5 }),
  );

  expect(readRowCount).toBeLessThan(3 * TRIPS_PER_DAY);
});
