import type { DocumentUploadFields, UploadResult } from '@fleet/contract/uploads';
import { difference } from 'es-toolkit';
import type { Actor } from '../../actor.ts';
import { ApplicationError, createNotFoundError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { canAccessOwner, lockOwner } from '../documents/document-owner-service.ts';
import { inspectFile } from './inspect-file.ts';
import { lockUploads } from './upload-queries.ts';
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

/** Requires that `actor` uploaded each of `fileKeys` for `ownerId`. */
export async function checkOwnUploads(
  transaction: Transaction,
  actor: Actor,
  ownerId: string,
  fileKeys: string[],
): Promise<void> {
  const uploads = await lockUploads(transaction, actor.orgId, fileKeys);
  const ownKeys = uploads
    .filter((upload) => upload.uploadedBy === actor.userId && upload.ownerId === ownerId)
    .map(({ fileKey }) => fileKey);
  const unknownKeys = difference(fileKeys, ownKeys);
  if (unknownKeys.length === 0) return;
  const message = `fileKeys=${unknownKeys.join(',')} were not uploaded by the caller for ownerId=${ownerId}`;
  throw new ApplicationError('invalid_request', message, { fields: { fileKeys: 'Add the files again' } });
}
