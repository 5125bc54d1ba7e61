import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findThumbnailKey } from './file-keys.ts';
import type { InspectedFile } from './inspect-file.ts';
import { insertUpload, lockUploads, type NewUploadRow } from './upload-queries.ts';

interface NewUpload extends Pick<NewUploadRow, 'id' | 'ownerType' | 'ownerId'> {
  /** The part of the file key that names the record, for example `trip/{tripId}`. */
  recordPath: string;
  file: InspectedFile;
}

async function writeFiles({ fileStorage }: Dependencies, fileKey: string, file: InspectedFile): Promise<void> {
  const thumbnailKey = findThumbnailKey(fileKey);
  await Promise.all([
    fileStorage.write(fileKey, file.content),
    thumbnailKey && file.thumbnail && fileStorage.write(thumbnailKey, file.thumbnail),
  ]);
}

/**
 * The files are durable before `transaction` commits, so a committed row always has its files.
 * For a repeated `id`, nothing is written and `isNew` is false.
 */
export async function storeUpload(
  dependencies: Dependencies,
  transaction: Transaction,
  { orgId, userId }: Actor,
  { recordPath, file, ...columns }: NewUpload,
): Promise<{ fileKey: string; isNew: boolean }> {
  const fileKey = `org/${orgId}/${recordPath}/${columns.id}.${file.extension}`;
  const isNew = await insertUpload(transaction, {
    ...columns,
    orgId,
    fileKey,
    contentType: file.contentType,
    byteCount: file.content.byteLength,
    uploadedBy: userId,
    createdAt: dependencies.clock.now().toISOString(),
  });
  if (isNew) {
    await writeFiles(dependencies, fileKey, file);
  } else {
    const [earlierUpload] = await lockUploads(transaction, orgId, [fileKey]);
    if (earlierUpload?.uploadedBy !== userId) {
      throw new ApplicationError('id_conflict', `id=${columns.id} belongs to another upload`);
    }
  }
  return { fileKey, isNew };
}
