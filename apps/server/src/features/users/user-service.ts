import type { Page } from '@fleet/contract/common';
import type { UpdateUserInput, User } from '@fleet/contract/users';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteUserSessions } from '../auth/session-queries.ts';
import { updateDriverState } from '../drivers/driver-queries.ts';
import { releaseTrip, withDriverLock } from '../trips/driver-trip-service.ts';
import { publishUserChange } from './publish-user-change.ts';
import { getUser, listTeamMembers, lockActiveAdminIds, updateUserRow, type UserKey } from './user-queries.ts';

export async function listTeam({ database }: Dependencies, { orgId }: Actor): Promise<Page<User>> {
  return { items: await listTeamMembers(database, orgId), nextCursor: null };
}

/** Holds a lock on the organisation's admins until `transaction` ends. */
export async function checkNotLastAdmin(transaction: Transaction, { orgId, userId }: UserKey): Promise<void> {
  const adminIds = await lockActiveAdminIds(transaction, orgId);
  if (adminIds.length === 1 && adminIds.includes(userId)) {
    throw new ApplicationError('last_admin', `userId=${userId} is the last active admin of orgId=${orgId}`);
  }
}

/** Managers edit drivers. Admins edit anyone, and change roles between manager and admin. */
export function updateUser(
  { database }: Dependencies,
  actor: Actor,
  userId: string,
  changes: UpdateUserInput,
): Promise<User> {
  const userKey = { orgId: actor.orgId, userId };
  return database.transaction().execute(async (transaction) => {
    const { role } = await getUser(transaction, userKey);
    if (actor.role !== 'admin' && (role !== 'driver' || changes.role)) {
      throw new ApplicationError('forbidden', `role=${actor.role} may edit only a driver's name and phone`);
    }
    if (role === 'driver' && changes.role) {
      const fields = { role: "A driver's role can't be changed" };
      throw new ApplicationError('invalid_request', `userId=${userId} has role=driver, which is fixed`, { fields });
    }
    if (changes.role === 'manager') await checkNotLastAdmin(transaction, userKey);
    await updateUserRow(transaction, userKey, changes);
    await publishUserChange(transaction, userKey, role);
    return getUser(transaction, userKey);
  });
}

async function setActive(transaction: Transaction, userKey: UserKey, active: boolean): Promise<User> {
  await updateUserRow(transaction, userKey, { active });
  // Deleting the sessions also deletes their push tokens.
  if (!active) await deleteUserSessions(transaction, userKey);
  const user = await getUser(transaction, userKey);
  await publishUserChange(transaction, userKey, user.role);
  return user;
}

export async function deactivateUser(dependencies: Dependencies, actor: Actor, userId: string): Promise<User> {
  const { database } = dependencies;
  const userKey = { orgId: actor.orgId, userId };
  const { role } = await getUser(database, userKey);

  if (role === 'driver') {
    const driverKey = { orgId: actor.orgId, driverId: userId };
    return withDriverLock(dependencies, driverKey, async (transaction, openTrip) => {
      if (openTrip) await releaseTrip(dependencies, transaction, actor, openTrip);
      await updateDriverState(transaction, driverKey, { shiftStartedAt: null });
      return setActive(transaction, userKey, false);
    });
  }
  return database.transaction().execute(async (transaction) => {
    await checkNotLastAdmin(transaction, userKey);
    return setActive(transaction, userKey, false);
  });
}

export function reactivateUser({ database }: Dependencies, { orgId }: Actor, userId: string): Promise<User> {
  return database.transaction().execute((transaction) => setActive(transaction, { orgId, userId }, true));
}
