import * as SecureStore from 'expo-secure-store';
import { openDatabase, secureStorage } from './storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseSync() {
    const { execute, query } = jest.requireActual('../../../testing/node-database').createNodeDatabase();
    return { execSync: execute, getAllSync: query };
  },
}));

it('stores a secret so that it is readable while the device is locked', async () => {
  await secureStorage.setItem('tokens', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'secret', {
    keychainAccessible: 'after-first-unlock',
  });
});

it('rejects a failed keychain read instead of reporting no value', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStorage.getItem('tokens')).rejects.toThrow('not allowed');
});

it('binds parameters and returns rows', () => {
  const database = openDatabase();
  database.execute('create table notes (body text)');

  database.query('insert into notes values (?)', ["it's"]);

  expect(database.query('select body from notes')).toEqual([{ body: "it's" }]);
});
