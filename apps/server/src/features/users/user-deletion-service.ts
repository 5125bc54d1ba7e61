import type { Role } from '@fleet/domain/roles';
import type { Transaction } from '../../database/database.ts';
import { replaceAlertDriverName } from '../alerts/alert-queries.ts';
import { deleteRecordAlerts } from '../alerts/alert-service.ts';
import { deleteOneTimeCode } from '../auth/one-time-code-queries.ts';
import { deleteUserSessions } from '../auth/session-queries.ts';
import { deleteDriverDocuments } from '../documents/document-write-queries.ts';
import { publishUserChange } from './publish-user-change.ts';
import { updateUserRow, type UserKey } from './user-queries.ts';

const DELETED_USER_NAME = 'Deleted user';

/**
 * For a deleted account or a cancelled invitation. Erases the personal fields, credentials and documents.
 * The row stays, because trips, events and pay refer to it. For a driver, the caller holds the driver's lock.
 */
export async function deleteUser(transaction: Transaction, userKey: UserKey, role: Role, now: Date): Promise<void> {
  const { orgId, userId } = userKey;
  await updateUserRow(transaction, userKey, {
    name: DELETED_USER_NAME,
    email: null,
    phone: null,
    passwordHash: null,
    active: false,
    deletedAt: now.toISOString(),
  });
  await deleteOneTimeCode(transaction, userId);
  await deleteUserSessions(transaction, userKey);
  if (role === 'driver') {
    const documentIds = await deleteDriverDocuments(transaction, orgId, userId);
    await replaceAlertDriverName(transaction, orgId, userId, DELETED_USER_NAME);
    await deleteRecordAlerts(transaction, orgId, [userId, ...documentIds]);
  }
  await publishUserChange(transaction, userKey, role);
}
