import { logIn } from '@fleet/server/features/auth/login-service';
import { createSetupCode } from '@fleet/server/features/organisations/setup-code-service';
import { createEmail } from '../auth-requests.ts';
import { TEST_PASSWORD as password } from '../user-factories.ts';
import { ADMINS, PUBLIC, RECORD_ADMINS, RECORD_MANAGERS, SIGNED_IN } from './access-policies.ts';
import type { RouteFixture } from './route-fixture.ts';
import { createCase, type RouteCases, type RouteRequest } from './route-request.ts';

const ORGANISATION_FIELDS = { name: 'North Haul', timeZone: 'America/Chicago', currency: 'USD' };
const CONTACT_DETAILS = { name: 'Mateo Silva', phone: '099 123 456' };

async function buildRefreshRequest({ dependencies, admin }: RouteFixture): Promise<RouteRequest> {
  const { refreshToken } = await logIn(dependencies, { email: admin.email, password });
  return { body: { refreshToken } };
}

export const ACCOUNT_ROUTE_CASES: RouteCases = {
  'POST /auth/login': createCase(PUBLIC, ({ admin }) => ({ body: { email: admin.email, password } })),
  'POST /auth/redeem-code': createCase(PUBLIC, ({ invitee: { email, oneTimeCode } }) => ({
    body: { email, oneTimeCode, password },
  })),
  'POST /auth/refresh': createCase(PUBLIC, buildRefreshRequest),
  'POST /auth/logout': createCase(PUBLIC, buildRefreshRequest),
  'POST /auth/forgot-password': createCase(PUBLIC, ({ admin }) => ({ body: { email: admin.email } })),

  'POST /organisations': createCase(PUBLIC, async ({ dependencies }) => ({
    body: {
      ...ORGANISATION_FIELDS,
      setupCode: await createSetupCode(dependencies),
      admin: { name: 'Elena', email: createEmail(), password },
    },
  })),
  'GET /organisation': createCase(ADMINS),
  'PATCH /organisation': createCase(ADMINS, () => ({ body: { ...ORGANISATION_FIELDS, distanceUnit: 'mi' } })),
  'POST /organisation/deletion': createCase(ADMINS, () => ({ body: { name: 'North Haul', password } })),

  'GET /me': createCase(SIGNED_IN),
  'PATCH /me': createCase(SIGNED_IN, () => ({ body: { ...CONTACT_DETAILS, alertPrefs: { documents: false } } })),
  'POST /me/password': createCase(SIGNED_IN, () => ({ body: { currentPassword: password, newPassword: password } })),
  'POST /me/deletion': createCase(SIGNED_IN, () => ({ body: { password } })),
  'PUT /push-token': createCase(SIGNED_IN, () => ({ body: { token: 'ExponentPushToken[device]' } })),
  'DELETE /push-token': createCase(SIGNED_IN),

  'POST /invite': createCase(ADMINS, () => ({ body: { ...CONTACT_DETAILS, email: createEmail(), role: 'driver' } })),
  'POST /users/:id/invitation': createCase(RECORD_ADMINS, ({ invitee }) => ({ param: invitee.id })),
  'DELETE /users/:id/invitation': createCase(RECORD_ADMINS, ({ invitee }) => ({ param: invitee.id })),
  'GET /users': createCase(ADMINS),
  'PATCH /users/:id': createCase(RECORD_MANAGERS, ({ driver }) => ({ param: driver.userId, body: CONTACT_DETAILS })),
  'POST /users/:id/deactivate': createCase(RECORD_ADMINS, ({ driver }) => ({ param: driver.userId })),
  'POST /users/:id/reactivate': createCase(RECORD_ADMINS, ({ driver }) => ({ param: driver.userId })),
};
