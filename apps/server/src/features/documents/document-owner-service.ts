import type { DocumentOwner } from '@fleet/contract/documents';
import type { Actor } from '../../actor.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { lockDriver } from '../drivers/driver-queries.ts';
import { publishDriverChange } from '../drivers/publish-driver-change.ts';
import { enqueueDriverPush } from '../push/push-service.ts';
import { lockVehicle } from '../vehicles/vehicle-queries.ts';
import type { DocumentRow } from './document-queries.ts';

/** A driver has access only to their own documents. */
export function canAccessOwner(actor: Actor, { ownerType, ownerId }: DocumentOwner): boolean {
  return actor.role !== 'driver' || (ownerType === 'driver' && ownerId === actor.userId);
}

/** Serialises the changes to one owner's documents. Throws `not_found` when the organisation has no such owner. */
export async function lockOwner(transaction: Transaction, orgId: string, owner: DocumentOwner): Promise<void> {
  if (owner.ownerType === 'driver') await lockDriver(transaction, { orgId, driverId: owner.ownerId });
  else await lockVehicle(transaction, { orgId, vehicleId: owner.ownerId });
}

/** Also publishes the owner: documents decide a driver's eligibility and appear in a vehicle's row. */
export async function publishDocumentChange(transaction: Transaction, document: DocumentRow): Promise<void> {
  const { id, orgId, ownerType, ownerId } = document;
  const isDriver = ownerType === 'driver';
  await publishChange(transaction, { orgId, resource: 'document', ids: [id], driverIds: isDriver ? [ownerId] : [] });
  if (isDriver) await publishDriverChange(transaction, { orgId, driverId: ownerId });
  else await publishChange(transaction, { orgId, resource: 'vehicle', ids: [ownerId] });
}

/** Sends a push message when the owner is a driver. */
export async function notifyOwner(
  dependencies: Dependencies,
  transaction: Transaction,
  { id, orgId, ownerType, ownerId }: DocumentRow,
  message: { title: string; body: string },
): Promise<void> {
  if (ownerType !== 'driver') return;
  await enqueueDriverPush(dependencies, transaction, {
    orgId,
    driverId: ownerId,
    refType: 'document',
    refId: id,
    ...message,
  });
}
