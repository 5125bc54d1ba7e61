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
