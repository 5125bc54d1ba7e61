import { addMilliseconds, DAY_MS } from '@fleet/domain/time';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findThumbnailKey } from './file-keys.ts';
import { deleteOrphanUploadRows, deleteOwnerUploadRows } from './upload-queries.ts';

// A driver's outbox can upload a file and then stay offline for days before it saves the document.
const ORPHAN_RETENTION_MS = 7 * DAY_MS;

async function removeFiles({ fileStorage }: Dependencies, fileKeys: string[]): Promise<void> {
  for (const fileKey of fileKeys) {
    const thumbnailKey = findThumbnailKey(fileKey);
    await fileStorage.remove(fileKey);
    if (thumbnailKey) await fileStorage.remove(thumbnailKey);
  }
}

/** Call it last in `transaction`: a rollback does not restore the files. */
export async function deleteDocumentUploads(
  dependencies: Dependencies,
  transaction: Transaction,
  orgId: string,
  ownerId: string,
): Promise<void> {
  await removeFiles(dependencies, await deleteOwnerUploadRows(transaction, orgId, ownerId));
}

/** If a removal fails, the rows remain and the next run repeats it. */
export function deleteOrphanUploads(dependencies: Dependencies): Promise<void> {
  const createdBefore = addMilliseconds(dependencies.clock.now(), -ORPHAN_RETENTION_MS);
  return dependencies.database.transaction().execute(async (transaction) => {
    await removeFiles(dependencies, await deleteOrphanUploadRows(transaction, createdBefore));
  });
}
