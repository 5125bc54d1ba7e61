import { randomUUID } from 'node:crypto';
import type { Driver } from '@fleet/contract/drivers';
import type { LocalDate } from '@fleet/domain/calendar';
import type { Actor } from '@fleet/server/actor';
import type { Database } from '@fleet/server/database/database';
import type { Dependencies } from '@fleet/server/dependencies';
import { listDocuments } from '@fleet/server/features/documents/document-read-service';
import { listDrivers } from '@fleet/server/features/drivers/driver-service';
import { DEMO_DRIVERS, type DemoDriver, type DemoUser } from './demo-fleet.ts';

const PAGE_SIZE = 1000;

export interface StoredDriver extends DemoDriver {
  actor: Actor;
  /** The driver as the API returns it, with any changes that a person has made. */
  record: Driver;
  licenseExpiresOn: LocalDate | undefined;
}

/** Only the HTTP layer checks the session, so an actor for the services needs none. */
export async function getDemoActor(database: Database, { email }: DemoUser): Promise<Actor> {
  const user = await database
    .selectFrom('users')
    .select(['id as userId', 'orgId', 'role'])
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => new Error(`no user has email=${email}`));
  return { ...user, sessionId: randomUUID() };
}

/** The demo's drivers who are neither deactivated nor deleted. */
export async function listStoredDrivers(dependencies: Dependencies, manager: Actor): Promise<StoredDriver[]> {
  const drivers = await listDrivers(dependencies, manager, { limit: PAGE_SIZE });
  const licenseQuery = { type: 'driver_license', approvalStatus: 'current', limit: PAGE_SIZE } as const;
  const licenses = await listDocuments(dependencies, manager, licenseQuery);

  return DEMO_DRIVERS.flatMap((driver) => {
    const record = drivers.items.find(({ email, active }) => email === driver.email && active);
    if (!record) return [];
    const actor: Actor = { ...manager, userId: record.id, role: 'driver' };
    const licenseExpiresOn = licenses.items.find(({ ownerId }) => ownerId === record.id)?.expiresOn;
    return { ...driver, actor, record, licenseExpiresOn };
  });
}

export async function findLastTripEventTime(database: Database, orgId: string): Promise<Date | undefined> {
  const event = await database
    .selectFrom('tripEvents')
    .select('at')
    .where('orgId', '=', orgId)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return event && new Date(event.at);
}
