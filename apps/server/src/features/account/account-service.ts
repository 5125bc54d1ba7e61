import type { Account, ChangePasswordInput, UpdateAccountInput } from '@fleet/contract/auth';
import type { Actor } from '../../actor.ts';
import type { Dependencies } from '../../dependencies.ts';
import { confirmPassword } from '../auth/login-service.ts';
import { deleteOneTimeCode } from '../auth/one-time-code-queries.ts';
import { hashSecret } from '../auth/secret-hash.ts';
import { deleteUserSessions } from '../auth/session-queries.ts';
import { publishUserChange } from '../users/publish-user-change.ts';
import { updateUserRow } from '../users/user-queries.ts';
import { getAccount } from './account-queries.ts';

export function getOwnAccount({ database }: Dependencies, actor: Actor): Promise<Account> {
  return getAccount(database, actor);
}

export function updateOwnAccount(
  { database }: Dependencies,
  actor: Actor,
  { name, phone, alertPrefs }: UpdateAccountInput,
): Promise<Account> {
  return database.transaction().execute(async (transaction) => {
    await updateUserRow(transaction, actor, {
      name,
      phone,
      alertsTripEvents: alertPrefs?.tripEvents,
      alertsDriverIssues: alertPrefs?.driverIssues,
      alertsDocuments: alertPrefs?.documents,
    });
    await publishUserChange(transaction, actor, actor.role);
    return getAccount(transaction, actor);
  });
}

/** Revokes the user's other sessions and any reset code. */
export async function changePassword(
  dependencies: Dependencies,
  actor: Actor,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<void> {
  await confirmPassword(dependencies, actor, currentPassword);
  const passwordHash = await hashSecret(newPassword);
  await dependencies.database.transaction().execute(async (transaction) => {
    await updateUserRow(transaction, actor, { passwordHash });
    await deleteOneTimeCode(transaction, actor.userId);
    await deleteUserSessions(transaction, actor, actor.sessionId);
  });
}
