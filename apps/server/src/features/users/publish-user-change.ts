import type { Role } from '@fleet/domain/roles';
import type { Transaction } from '../../database/database.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import type { UserKey } from './user-queries.ts';

/** A driver's name and account state are also part of the `driver` resource. */
export async function publishUserChange(
  transaction: Transaction,
  { orgId, userId }: UserKey,
  role: Role,
): Promise<void> {
  const ids = [userId];
  const driverIds = role === 'driver' ? ids : [];
  await publishChange(transaction, { orgId, resource: 'user', ids, driverIds });
  if (role === 'driver') await publishChange(transaction, { orgId, resource: 'driver', ids, driverIds });
}
