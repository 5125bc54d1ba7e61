import { startTestServer } from '@fleet/dev/testing/test-server';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

const { database } = await startTestServer();

it('indexes the last column of every foreign key, so that deleting an organisation scans no table once per row', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[cardinality(conkey)])
  `.execute(database);

  expect(rows).toEqual([]);
});
