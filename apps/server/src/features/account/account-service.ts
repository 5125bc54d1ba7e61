import type { Account, UpdateAccountInput } from '@fleet/contract/auth';
import type { Actor } from '../../actor.ts';
import type { Dependencies } from '../../dependencies.ts';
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
