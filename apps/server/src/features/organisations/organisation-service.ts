import type { Session } from '@fleet/contract/auth';
import type {
  CreateOrganisationInput,
  OrganisationSettings,
  UpdateOrganisationInput,
} from '@fleet/contract/organisations';
import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { hashSecret } from '../auth/secret-hash.ts';
import { startSession } from '../auth/session-service.ts';
import { createUser } from '../users/user-creation-service.ts';
import {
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
