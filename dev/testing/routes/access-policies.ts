import type { CallerName } from './route-fixture.ts';

/** `allowed`: the request succeeds, or a business rule refuses it with 409. */
export type AccessPolicy = Record<CallerName, 'allowed' | 401 | 403 | 404>;

export const SIGNED_IN: AccessPolicy = {
  anonymous: 401,
  deactivatedAdmin: 401,
  otherAdmin: 'allowed',
  otherDriver: 'allowed',
  driver: 'allowed',
  manager: 'allowed',
  admin: 'allowed',
};

export const PUBLIC: AccessPolicy = { ...SIGNED_IN, anonymous: 'allowed', deactivatedAdmin: 'allowed' };
export const DRIVERS: AccessPolicy = { ...SIGNED_IN, otherAdmin: 403, manager: 403, admin: 403 };
export const MANAGERS: AccessPolicy = { ...SIGNED_IN, otherDriver: 403, driver: 403 };
export const ADMINS: AccessPolicy = { ...MANAGERS, manager: 403 };

// For a request that names a record of the fixture's organisation.
export const RECORD_MANAGERS: AccessPolicy = { ...MANAGERS, otherAdmin: 404 };
export const RECORD_ADMINS: AccessPolicy = { ...ADMINS, otherAdmin: 404 };
export const RECORD_DRIVER_AND_MANAGERS: AccessPolicy = { ...SIGNED_IN, otherAdmin: 404, otherDriver: 404 };
