import type { Role } from '@fleet/domain/roles';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import { findCredentials, lockCredentials, type Credentials } from '../auth/credential-queries.ts';
import { findUnexpiredCodeHash } from '../auth/one-time-code-queries.ts';
import { insertDriverState, lockDriverRow } from '../drivers/driver-queries.ts';
import { deleteUser } from './user-deletion-service.ts';
import { insertUser, updateUserRow, type UserKey } from './user-queries.ts';

interface NewUser {
  orgId: string;
  role: Role;
  name: string;
  email: string;
  phone?: string | null;
  passwordHash?: string;
}

async function lockExpiredInvitee(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<Credentials | undefined> {
  const expectedUser = await findCredentials(transaction, email);
  if (!expectedUser || expectedUser.passwordHash) return undefined;
  await lockDriverRow(transaction, { orgId: expectedUser.orgId, driverId: expectedUser.userId });
  const user = await lockCredentials(transaction, email);
  if (user?.userId !== expectedUser.userId || user.passwordHash) return undefined;
  return (await findUnexpiredCodeHash(transaction, user.userId, now)) ? undefined : user;
}

/** An address is unique across the server, but an expired invitation does not reserve it. */
export async function createUser(transaction: Transaction, user: NewUser, now: Date): Promise<UserKey> {
  const invitee = await lockExpiredInvitee(transaction, user.email, now);
  if (invitee?.orgId === user.orgId && invitee.role === user.role) {
    // Inviting the same person again keeps their vehicle and documents.
    await updateUserRow(transaction, invitee, { name: user.name, phone: user.phone, active: true });
    return invitee;
  }
  if (invitee) await deleteUser(transaction, invitee, invitee.role, now);

  const userKey = await insertUser(transaction, { ...user, createdAt: now.toISOString() });
  if (!userKey) throw new ApplicationError('email_in_use', 'email belongs to another account or invitation');
  if (user.role === 'driver') await insertDriverState(transaction, { orgId: user.orgId, driverId: userKey.userId });
  return userKey;
}
