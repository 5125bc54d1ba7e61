import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import { redeemCode } from '@fleet/server/features/auth/one-time-code-service';
import { assignVehicle } from '@fleet/server/features/drivers/driver-service';
import { inviteUser } from '@fleet/server/features/invitations/invitation-service';
import { createOrganisation } from '@fleet/server/features/organisations/organisation-service';
import { createSetupCode } from '@fleet/server/features/organisations/setup-code-service';
import { createVehicle } from '@fleet/server/features/vehicles/vehicle-service';
import { getPhoneNumber } from './demo-content.ts';
import {
  DEMO_ADMIN,
  DEMO_DRIVERS,
  DEMO_MANAGER,
  DEMO_ORGANISATION,
  DEMO_VEHICLES,
  type DemoUser,
} from './demo-fleet.ts';
import { withTime } from './seed-context.ts';
import { seedDriverDocuments, seedVehicleDocuments } from './seed-documents.ts';
import { getDemoActor } from './stored-fleet.ts';

async function seedUser(dependencies: Dependencies, admin: Actor, user: DemoUser): Promise<Actor> {
  const { name, email, password, role } = user;
  const phone = getPhoneNumber(name);
  const { oneTimeCode } = await inviteUser(dependencies, admin, { name, email, role, phone });
  await redeemCode(dependencies, { email, oneTimeCode, password });
  return getDemoActor(dependencies.database, user);
}

/** Creates the organisation, its users and its vehicles at `createdAt`, and their documents at the clock's time. */
export async function seedFleet(dependencies: Dependencies, createdAt: Date): Promise<void> {
  const pastDependencies = withTime(dependencies, createdAt);
  const setupCode = await createSetupCode(pastDependencies);
  await createOrganisation(pastDependencies, { ...DEMO_ORGANISATION, setupCode, admin: DEMO_ADMIN });
  const admin = await getDemoActor(dependencies.database, DEMO_ADMIN);
  await seedUser(pastDependencies, admin, DEMO_MANAGER);
  const drivers = await Promise.all(
    DEMO_DRIVERS.map(async (driver) => ({ ...driver, actor: await seedUser(pastDependencies, admin, driver) })),
  );

  for (const driver of drivers) await seedDriverDocuments(dependencies, admin, driver);
  for (const { insuranceDaysLeft, ...fields } of DEMO_VEHICLES) {
    const vehicle = await createVehicle(pastDependencies, admin, fields);
    const driver = drivers.find(({ plate }) => plate === vehicle.plate);
    if (driver) await assignVehicle(pastDependencies, admin, driver.actor.userId, vehicle.id);
    await seedVehicleDocuments(dependencies, admin, vehicle, insuranceDaysLeft);
  }
}
