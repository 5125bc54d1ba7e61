import { createNodeDatabase } from '../../testing/node-database';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './transaction';

const INSERT_SHIFT = "INSERT INTO shifts VALUES ('owner', '{}')";

it('keeps the rows when it runs again', () => {
  const database = createNodeDatabase();
  migrateDatabase(database);
  database.execute(INSERT_SHIFT);

  migrateDatabase(database);

  expect(database.query('SELECT owner_id FROM shifts')).toEqual([{ owner_id: 'owner' }]);
});

it('keeps the rows of schema version 1 when it upgrades', () => {
  const database = createNodeDatabase();
  migrateDatabase(database);
  database.execute('DROP TABLE document_drafts; PRAGMA user_version = 1');
  database.execute(INSERT_SHIFT);

  migrateDatabase(database);

  expect(database.query('SELECT owner_id FROM shifts')).toEqual([{ owner_id: 'owner' }]);
  expect(database.query('SELECT owner_id FROM document_drafts')).toEqual([]);
});

it('rolls a nested transaction back with the outer one', () => {
  const database = createNodeDatabase();
  migrateDatabase(database);

  const insertTwice = () =>
    runInTransaction(database, () => {
      runInTransaction(database, () => database.execute(INSERT_SHIFT));
      database.execute(INSERT_SHIFT);
    });

  expect(insertTwice).toThrow('UNIQUE');
  expect(database.query('SELECT owner_id FROM shifts')).toEqual([]);
});
