import type { DocumentUploadFields, UploadResult } from '@fleet/contract/uploads';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { listDriverRows } from '../drivers/driver-queries.ts';
import { inspectFile } from './inspect-file.ts';
import { hasVehicle } from './upload-queries.ts';
import { storeUpload } from './upload-service.ts';

async function canAccessOwner(database: Database, actor: Actor, fields: DocumentUploadFields): Promise<boolean> {
  const { ownerType, ownerId } = fields;
  if (actor.role === 'driver') return ownerType === 'driver' && ownerId === actor.userId;
  if (ownerType === 'vehicle') return hasVehicle(database, actor.orgId, ownerId);
  return (await listDriverRows(database, actor.orgId, { ids: [ownerId] })).length > 0;
}

/** Repeating `fields.id` stores the file once. */
export async function uploadDocumentFile(
  dependencies: Dependencies,
  actor: Actor,
  fields: DocumentUploadFields,
  content: Buffer,
): Promise<UploadResult> {
  const { database } = dependencies;
  const { id, ownerType, ownerId } = fields;
  if (!(await canAccessOwner(database, actor, fields))) {
    throw new ApplicationError('not_found', `ownerId=${ownerId} of ownerType=${ownerType} does not exist`);
  }
  const upload = { id, ownerType, ownerId, recordPath: `${ownerType}/${ownerId}`, file: await inspectFile(content) };
  const { fileKey } = await database
    .transaction()
    .execute((transaction) => storeUpload(dependencies, transaction, actor, upload));
  return { fileKey };
}
