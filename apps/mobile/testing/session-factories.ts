import type { Session } from '@fleet/contract/auth';
import type { Organisation } from '@fleet/contract/organisations';
import type { User } from '@fleet/contract/users';

/** 10:00 in the test organisation's time zone. */
export const TEST_NOW = '2027-01-11T13:00:00.000Z';

export const TEST_ORG_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_USER_ID = '00000000-0000-4000-8000-000000000002';

export function buildSession(user: Partial<User> = {}, organisation: Partial<Organisation> = {}): Session {
  return {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    user: {
      id: TEST_USER_ID,
      orgId: TEST_ORG_ID,
      role: 'admin',
      name: 'Marta Silva',
      email: 'marta@example.com',
      phone: null,
      active: true,
      isInvitationPending: false,
      alertPrefs: { tripEvents: true, driverIssues: true, documents: true },
      ...user,
    },
    organisation: {
      id: TEST_ORG_ID,
      name: 'North Haul',
      timeZone: 'America/Montevideo',
      currency: 'USD',
      distanceUnit: 'km',
      createdAt: '2026-01-01T00:00:00.000Z',
      ...organisation,
    },
  };
}
