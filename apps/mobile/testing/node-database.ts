import { DatabaseSync } from 'node:sqlite';
import type { LocalDatabase } from '../src/platform/storage';

export function createNodeDatabase(path = ':memory:'): LocalDatabase {
  const database = new DatabaseSync(path);
  return {
    execute: (sql) => database.exec(sql),
    query: (sql, parameters = []) =>
      database
        .prepare(sql)
        .all(...parameters)
        .map((row) => ({ ...row })),
  };
}
