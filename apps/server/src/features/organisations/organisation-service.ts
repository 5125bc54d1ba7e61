import type { Session } from '@fleet/contract/auth';
import type {
  CreateOrganisationInput,
  DeleteOrganisationInput,
  OrganisationSettings,
  UpdateOrganisationInput,
} from '@fleet/contract/organisations';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { FILE_REMOVAL_QUEUE } from './file-removal-service.ts';
import { confirmPassword } from '../auth/password-service.ts';
import { hashSecret } from '../auth/secret-hash.ts';
import { startSession } from '../auth/session-service.ts';
import { createUser } from '../users/user-creation-service.ts';
import { lockActiveAdminIds } from '../users/user-queries.ts';
import {
  deleteOrganisationRow,
  getOrganisation,
  getOrganisationSettings,
  insertOrganisation,
  lockOrganisationRow,
  updateOrganisationRow,
} from './organisation-queries.ts';
import { consumeSetupCode } from './setup-code-service.ts';

export function createOrganisation(
  dependencies: Dependencies,
  { setupCode, admin, ...fields }: CreateOrganisationInput,
): Promise<Session> {
  const now = dependencies.clock.now();
  return dependencies.database.transaction().execute(async (transaction) => {
    await consumeSetupCode(transaction, setupCode, now);
    const orgId = await insertOrganisation(transaction, { ...fields, createdAt: now.toISOString() });
    const passwordHash = await hashSecret(admin.password);
    const userKey = await createUser(
      transaction,
      { orgId, role: 'admin', name: admin.name, email: admin.email, passwordHash },
      now,
    );
    return startSession(dependencies, transaction, userKey);
  });
}

export function getOwnOrganisationSettings(
  { database }: Dependencies,
  { orgId }: Actor,
): Promise<OrganisationSettings> {
  return getOrganisationSettings(database, orgId);
}

export function updateOrganisationSettings(
  { database }: Dependencies,
  { orgId }: Actor,
  changes: UpdateOrganisationInput,
): Promise<OrganisationSettings> {
  return database.transaction().execute(async (transaction) => {
    if (changes.currency) await lockOrganisationRow(transaction, orgId);
    const settings = await getOrganisationSettings(transaction, orgId);
    if (Object.keys(changes).length === 0) return settings;
    if (settings.isCurrencyLocked && changes.currency && changes.currency !== settings.currency) {
      throw new ApplicationError('currency_locked', `orgId=${orgId} has trips in currency=${settings.currency}`);
    }
    await updateOrganisationRow(transaction, orgId, changes);
    await publishChange(transaction, { orgId, resource: 'organisation', ids: [orgId] });
    return { ...settings, ...changes };
  });
}

/** Only the last active admin may delete the organisation. */
export async function deleteOrganisation(
  dependencies: Dependencies,
  actor: Actor,
  { name, password }: DeleteOrganisationInput,
): Promise<void> {
  const { database, jobQueue } = dependencies;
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
    await deleteOrganisationRow(transaction, orgId);
    await enqueueJob(jobQueue, transaction, FILE_REMOVAL_QUEUE, { orgId });
  });
}
