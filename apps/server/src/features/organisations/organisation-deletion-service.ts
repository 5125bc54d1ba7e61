import type { DeleteOrganisationInput } from '@fleet/contract/organisations';
import { z } from 'zod';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob, LONG_JOB_OPTIONS, type Queue } from '../../jobs/job-queue.ts';
import { confirmPassword } from '../auth/password-service.ts';
import { lockActiveAdminIds } from '../users/user-queries.ts';
import { deleteOrganisationRows, markOrganisationDeleted } from './organisation-deletion-queries.ts';
import { getOrganisation } from './organisation-queries.ts';

const organisationKeySchema = z.object({ orgId: z.uuid() });
type OrganisationKey = z.infer<typeof organisationKeySchema>;

export const DELETE_RECORDS_QUEUE: Queue<OrganisationKey> = {
  name: 'delete-organisation-records',
  payloadSchema: organisationKeySchema,
  options: LONG_JOB_OPTIONS,
};

export const REMOVE_FILES_QUEUE: Queue<OrganisationKey> = {
  name: 'remove-organisation-files',
  payloadSchema: organisationKeySchema,
};

/**
 * Only the last active admin may delete the organisation. Its sessions and tracking links end at once.
 * Jobs then delete the rows and the files, which takes minutes for a long history.
 */
export async function deleteOrganisation(
  dependencies: Dependencies,
  actor: Actor,
  { name, password }: DeleteOrganisationInput,
): Promise<void> {
  const { database, clock, jobQueue } = dependencies;
  const { orgId } = actor;
  if (name !== (await getOrganisation(database, orgId)).name) {
    const fields = { name: 'Type the name exactly as shown' };
    throw new ApplicationError('invalid_request', `name does not match the name of orgId=${orgId}`, { fields });
  }
  await confirmPassword(dependencies, actor, password);

  await database.transaction().execute(async (transaction) => {
    const adminIds = await lockActiveAdminIds(transaction, orgId);
    if (adminIds.some((adminId) => adminId !== actor.userId)) {
      throw new ApplicationError('forbidden', `orgId=${orgId} has other active admins`);
    }
    await markOrganisationDeleted(transaction, orgId, clock.now());
    await enqueueJob(jobQueue, transaction, DELETE_RECORDS_QUEUE, { orgId });
    await enqueueJob(jobQueue, transaction, REMOVE_FILES_QUEUE, { orgId });
  });
}

export async function deleteOrganisationRecords(
  { database, jobQueue }: Dependencies,
  { orgId }: OrganisationKey,
): Promise<void> {
  await deleteOrganisationRows(database, orgId);
  // An upload that was in progress during the deletion can write its file after the first removal.
  await enqueueJob(jobQueue, database, REMOVE_FILES_QUEUE, { orgId });
}

export function removeOrganisationFiles({ fileStorage }: Dependencies, { orgId }: OrganisationKey): Promise<void> {
  return fileStorage.remove(`org/${orgId}`);
}
