import * as SecureStore from 'expo-secure-store';
import { openDatabaseSync } from 'expo-sqlite';
import type { KeyValueStore, LocalDatabase } from '../storage';

const DATABASE_NAME = 'fleet.db';

// The default accessibility rejects reads while an iPhone is locked, which is when the location task runs.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export function openDatabase(): LocalDatabase {
  const database = openDatabaseSync(DATABASE_NAME);
  database.execSync('PRAGMA journal_mode = WAL');
  return {
    execute: (sql) => database.execSync(sql),
    query: (sql, parameters = []) => database.getAllSync(sql, parameters),
  };
}
