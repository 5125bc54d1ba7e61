import type { DocumentUploadFields, UploadResult } from '@fleet/contract/uploads';
import type { Actor } from '../../actor.ts';
import { createNotFoundError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { canAccessOwner, lockOwner } from '../documents/document-owner-service.ts';
import { inspectFile } from './inspect-file.ts';
import { storeUpload } from './upload-service.ts';

/** Repeating `fields.id` stores the file once. */
export async function uploadDocumentFile(
  dependencies: Dependencies,
  actor: Actor,
  fields: DocumentUploadFields,
  content: Buffer,
): Promise<UploadResult> {
  const { id, ownerType, ownerId } = fields;
  if (!canAccessOwner(actor, fields)) throw createNotFoundError('ownerId', ownerId);
  const upload = { id, ownerType, ownerId, recordPath: `${ownerType}/${ownerId}`, file: await inspectFile(content) };

  return dependencies.database.transaction().execute(async (transaction) => {
    await lockOwner(transaction, actor.orgId, fields);
    const { fileKey } = await storeUpload(dependencies, transaction, actor, upload);
    return { fileKey };
  });
}
