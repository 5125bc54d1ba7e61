import { randomUUID } from 'node:crypto';
import type { Coordinates } from '@fleet/domain/geo';
import type { Role } from '@fleet/domain/roles';
import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import { hash } from '@node-rs/argon2';

export type FactoryDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** The password of every user that a factory creates. */
export const TEST_PASSWORD = 'correct horse battery';
const testPasswordHash = await hash(TEST_PASSWORD);

export interface TestUser extends Actor {
  name: string;
  email: string;
}

interface UserOptions {
  name?: string;
  /** Defaults to a unique address. */
  email?: string;
  phone?: string;
  active?: boolean;
}

export interface DriverOptions extends UserOptions {
  isOnShift?: boolean;
  vehicleId?: string;
  issueReason?: string;
  /** `fixAt` defaults to the current time. */
  position?: Coordinates & { fixAt?: string };
}

function createUniqueEmail(role: Role): string {
  return `${role}-${randomUUID().slice(0, 8)}@northhaul.example`;
}

/** Inserts a user with a password and a session. */
export async function createUser(
  { database, clock }: FactoryDependencies,
  orgId: string,
  role: Role,
  { name = 'Elena Duarte', email = createUniqueEmail(role), phone, active }: UserOptions = {},
): Promise<TestUser> {
  const userId = randomUUID();
  const sessionId = randomUUID();
  const createdAt = clock.now().toISOString();
  await database
    .insertInto('users')
    .values({ id: userId, orgId, role, name, email, phone, active, passwordHash: testPasswordHash, createdAt })
    .execute();
  await database.insertInto('sessions').values({ id: sessionId, orgId, userId, createdAt }).execute();
  return { userId, orgId, role, sessionId, name, email };
}

/** Inserts a new organisation and returns its admin. */
export async function createAdmin(
  dependencies: FactoryDependencies,
  { name = 'North Haul', timeZone = 'America/Montevideo', currency = 'USD' } = {},
  adminOptions: UserOptions = {},
): Promise<TestUser> {
  const orgId = randomUUID();
  await dependencies.database
    .insertInto('organisations')
    .values({ id: orgId, name, timeZone, currency, createdAt: dependencies.clock.now().toISOString() })
    .execute();
  return createUser(dependencies, orgId, 'admin', adminOptions);
}

export async function createDriver(
  dependencies: FactoryDependencies,
  orgId: string,
  { isOnShift = false, vehicleId, issueReason, position, ...userOptions }: DriverOptions = {},
): Promise<TestUser> {
  const { database, clock } = dependencies;
  const driver = await createUser(dependencies, orgId, 'driver', { name: 'Camila Rossi', ...userOptions });
  const driverKey = { orgId, driverId: driver.userId };
  const now = clock.now().toISOString();
  await database
    .insertInto('driverStates')
    .values({
      ...driverKey,
      vehicleId,
      shiftStartedAt: isOnShift ? now : null,
      issueReason,
      issueRaisedAt: issueReason ? now : null,
    })
    .execute();
  if (position) {
    const { lat, lng, fixAt = now } = position;
    await database
      .insertInto('driverPositions')
      .values({ ...driverKey, lat, lng, fixAt })
      .execute();
  }
  return driver;
}
