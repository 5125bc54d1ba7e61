import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Queue } from '../../jobs/job-queue.ts';

interface FileRemoval {
  fileKeysOrPrefixes: string[];
}

/** Files are removed by a job that commits with the deletion of their rows, so a storage failure leaves none behind. */
export const FILE_REMOVAL_QUEUE: Queue<FileRemoval> = {
  name: 'remove-deleted-files',
  payloadSchema: z.object({ fileKeysOrPrefixes: z.array(z.string()) }),
};

export async function removeFiles({ fileStorage }: Dependencies, { fileKeysOrPrefixes }: FileRemoval): Promise<void> {
  for (const fileKeyOrPrefix of fileKeysOrPrefixes) await fileStorage.remove(fileKeyOrPrefix);
}
