import type { KeyValueStore, LocalDatabase } from '@fleet/mobile/platform/storage';
import { Buffer } from 'buffer';
import initSqlJs from 'sql.js';

const DATABASE_KEY = 'database';

/** `sessionStorage` belongs to one tab and survives a reload, so each tab acts as a separate device. */
export function createKeyValueStore(keyPrefix: string): KeyValueStore {
  return {
    getItem: async (key) => sessionStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => sessionStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(keyPrefix + key),
  };
}

/** An in-memory SQLite database that is saved when the page unloads. */
export async function openDatabase(): Promise<LocalDatabase> {
  const { Database } = await initSqlJs({ locateFile: (file) => `/generated/${file}` });
  const database = new Database(Buffer.from(sessionStorage.getItem(DATABASE_KEY) ?? '', 'base64'));
  addEventListener('pagehide', () => {
    sessionStorage.setItem(DATABASE_KEY, Buffer.from(database.export()).toString('base64'));
  });

  return {
    execute(sql) {
      database.exec(sql);
    },
    query(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: unknown[] = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
