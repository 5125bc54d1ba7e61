import type { Role } from '@fleet/domain/roles';
import type { Transaction } from '../../database/database.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import type { UserKey } from './user-queries.ts';

/** The other resources that show a driver's name or depend on the account state. */
const DRIVER_DEPENDENT_RESOURCES = ['trip', 'vehicle', 'document'] as const;

export async function publishUserChange(
  transaction: Transaction,
  { orgId, userId }: UserKey,
  role: Role,
): Promise<void> {
  const ids = [userId];
  const driverIds = role === 'driver' ? ids : [];
  await publishChange(transaction, { orgId, resource: 'user', ids, driverIds });
  if (role !== 'driver') return;

  await publishChange(transaction, { orgId, resource: 'driver', ids, driverIds });
  for (const resource of DRIVER_DEPENDENT_RESOURCES) await publishChange(transaction, { orgId, resource, ids: [] });
}
