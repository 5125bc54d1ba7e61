import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Queue } from '../../jobs/job-queue.ts';

/** The job commits with the deletion of the organisation and is retried, so a storage failure leaves no files behind. */
export const FILE_REMOVAL_QUEUE: Queue<{ orgId: string }> = {
  name: 'remove-organisation-files',
  payloadSchema: z.object({ orgId: z.uuid() }),
};

export function removeOrganisationFiles({ fileStorage }: Dependencies, { orgId }: { orgId: string }): Promise<void> {
  return fileStorage.remove(`org/${orgId}`);
}
