import type { Faker } from '@faker-js/faker';
import type { Session } from '@fleet/contract/auth';
import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import { createAuthenticator } from '@fleet/server/features/auth/authenticator';
import { redeemCode } from '@fleet/server/features/auth/one-time-code-service';
import { assignVehicle } from '@fleet/server/features/drivers/driver-service';
import { inviteUser } from '@fleet/server/features/invitations/invitation-service';
import { createOrganisation } from '@fleet/server/features/organisations/organisation-service';
import { createSetupCode } from '@fleet/server/features/organisations/setup-code-service';
import { createVehicle } from '@fleet/server/features/vehicles/vehicle-service';
import { pickPhoneNumber } from './demo-content.ts';
import {
  DEMO_ADMIN,
  DEMO_DRIVERS,
  DEMO_MANAGER,
  DEMO_ORGANISATION,
  DEMO_VEHICLES,
  type DemoDriver,
  type DemoUser,
} from './demo-fleet.ts';

export interface SeededDriver extends DemoDriver {
  actor: Actor;
}

export interface SeededFleet {
  admin: Actor;
  manager: Actor;
  drivers: SeededDriver[];
  vehicles: ((typeof DEMO_VEHICLES)[number] & { id: string })[];
}

async function getActor(dependencies: Dependencies, session: Session): Promise<Actor> {
  const actor = await createAuthenticator(dependencies).authenticate(session.accessToken);
  if (!actor) throw new Error(`the new session of email=${session.user.email} is not valid`);
  return actor;
}

export async function seedFleet(dependencies: Dependencies, random: Faker): Promise<SeededFleet> {
  const setupCode = await createSetupCode(dependencies);
  const adminSession = await createOrganisation(dependencies, { ...DEMO_ORGANISATION, setupCode, admin: DEMO_ADMIN });
  const admin = await getActor(dependencies, adminSession);

  async function addUser({ name, email, password, role }: DemoUser): Promise<Actor> {
    const phone = pickPhoneNumber(random);
    const { oneTimeCode } = await inviteUser(dependencies, admin, { name, email, role, phone });
    return getActor(dependencies, await redeemCode(dependencies, { email, oneTimeCode, password }));
  }

  const manager = await addUser(DEMO_MANAGER);
  const drivers = await Promise.all(DEMO_DRIVERS.map(async (driver) => ({ ...driver, actor: await addUser(driver) })));
  const vehicles: SeededFleet['vehicles'] = [];
  for (const { insuranceDaysLeft, ...fields } of DEMO_VEHICLES) {
    const { id } = await createVehicle(dependencies, admin, fields);
    vehicles.push({ ...fields, insuranceDaysLeft, id });
    const driver = drivers.find(({ plate }) => plate === fields.plate);
    if (driver) await assignVehicle(dependencies, admin, driver.actor.userId, id);
  }
  return { admin, manager, drivers, vehicles };
}
