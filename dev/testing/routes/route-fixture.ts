import type { Dependencies } from '@fleet/server/dependencies';
import { inviteUser } from '@fleet/server/features/invitations/invitation-service';
import { createAlert } from '../alert-factories.ts';
import { createEmail } from '../auth-requests.ts';
import { createDocument } from '../document-factories.ts';
import { createProof } from '../proof-factories.ts';
import { createTrip } from '../trip-factories.ts';
import { createAdmin, createDriver, createUser, type TestUser } from '../user-factories.ts';
import { createVehicle } from '../vehicle-factories.ts';

/** `driver` owns the fixture's trips and document. `otherAdmin` belongs to another organisation. */
export const CALLER_NAMES = [
  'anonymous',
  'deactivatedAdmin',
  'otherAdmin',
  'otherDriver',
  'driver',
  'manager',
  'admin',
] as const;
export type CallerName = (typeof CALLER_NAMES)[number];

/** One record of every kind that a route can name. */
export interface RouteFixture extends Record<Exclude<CallerName, 'anonymous'>, TestUser> {
  dependencies: Dependencies;
  anonymous: null;
  invitee: { id: string; email: string; oneTimeCode: string };
  unassignedTripId: string;
  openTripId: string;
  deliveredTripId: string;
  proof: { id: string; fileKey: string };
  vehicleId: string;
  document: { id: string; fileKeys: string[] };
  alertId: string;
}

export async function createRouteFixture(dependencies: Dependencies): Promise<RouteFixture> {
  const admin = await createAdmin(dependencies);
  const { orgId } = admin;
  const driver = await createDriver(dependencies, orgId, { isOnShift: true });
  const deliveredTrip = await createTrip(dependencies, admin, { driver, state: 'delivered' });
  const invitation = await inviteUser(dependencies, admin, { name: 'Mateo', email: createEmail(), role: 'driver' });
  await createAlert(dependencies, orgId);
  const alert = await dependencies.database
    .selectFrom('alerts')
    .select('id')
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow();

  return {
    dependencies,
    anonymous: null,
    deactivatedAdmin: await createUser(dependencies, orgId, 'admin', { active: false }),
    otherAdmin: await createAdmin(dependencies),
    otherDriver: await createDriver(dependencies, orgId, { isOnShift: true, position: { lat: -34.91, lng: -56.16 } }),
    driver,
    manager: await createUser(dependencies, orgId, 'manager'),
    admin,
    invitee: { ...invitation.user, oneTimeCode: invitation.oneTimeCode },
    unassignedTripId: (await createTrip(dependencies, admin)).id,
    openTripId: (await createTrip(dependencies, admin, { driver, state: 'accepted' })).id,
    deliveredTripId: deliveredTrip.id,
    proof: await createProof(dependencies, deliveredTrip),
    vehicleId: (await createVehicle(dependencies, admin)).id,
    document: await createDocument(dependencies, driver, { ownerId: driver.userId }),
    alertId: alert.id,
  };
}

/** The ids that neither `otherDriver` nor `otherAdmin` may learn. */
export function listPrivateIds(fixture: RouteFixture): string[] {
  const { driver, unassignedTripId, openTripId, deliveredTripId, proof, vehicleId, document, alertId } = fixture;
  return [driver.userId, unassignedTripId, openTripId, deliveredTripId, proof.id, vehicleId, document.id, alertId];
}
