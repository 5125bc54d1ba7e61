import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { publishChange } from '../../realtime/publish-change.ts';
import { deleteRecordAlerts } from '../alerts/alert-queries.ts';
import { confirmPassword } from '../auth/login-service.ts';
import { deleteOneTimeCode } from '../auth/one-time-code-queries.ts';
import { deleteUserSessions } from '../auth/session-queries.ts';
import { deleteLocationHistory, updateDriverState } from '../drivers/driver-queries.ts';
import { withDriverLock } from '../trips/driver-trip-service.ts';
import { deleteDocumentUploads } from '../uploads/upload-cleanup-service.ts';
import { publishUserChange } from '../users/publish-user-change.ts';
import { updateUser } from '../users/user-queries.ts';
import { assertNotLastAdmin } from '../users/user-service.ts';
import { deleteDriverDocuments, listOfferedTripIds } from './account-queries.ts';

/** The row stays, because trips, events and pay refer to it. */
async function anonymiseUser(transaction: Transaction, actor: Actor, now: Date): Promise<void> {
  await updateUser(transaction, actor, {
    name: 'Deleted user',
    email: null,
    phone: null,
    passwordHash: null,
    active: false,
    deletedAt: now.toISOString(),
  });
  await deleteOneTimeCode(transaction, actor.userId);
  await deleteUserSessions(transaction, actor);
  await publishUserChange(transaction, actor, actor.role);
}

function deleteDriverAccount(dependencies: Dependencies, actor: Actor): Promise<void> {
  const { orgId, userId } = actor;
  const driverKey = { orgId, driverId: userId };
  return withDriverLock(dependencies, driverKey, async (transaction, { openTrip }) => {
    if (openTrip)
      throw new ApplicationError('trip_in_progress', `cannot delete account: tripId=${openTrip.id} is open`);

    await anonymiseUser(transaction, actor, dependencies.clock.now());
    await updateDriverState(transaction, driverKey, {
      vehicleId: null,
      shiftStartedAt: null,
      issueReason: null,
      issueRaisedAt: null,
    });
    await deleteLocationHistory(transaction, driverKey);

    // Alerts contain the driver's name.
    const documentIds = await deleteDriverDocuments(transaction, actor);
    const tripIds = await listOfferedTripIds(transaction, actor);
    await deleteRecordAlerts(transaction, orgId, [userId, ...documentIds, ...tripIds]);

    await publishChange(transaction, { orgId, resource: 'document', ids: documentIds });
    await publishChange(transaction, { orgId, resource: 'alert', ids: [] });
    await deleteDocumentUploads(dependencies, transaction, orgId, userId);
  });
}

export async function deleteAccount(dependencies: Dependencies, actor: Actor, password: string): Promise<void> {
  await confirmPassword(dependencies, actor, password);
  if (actor.role === 'driver') return deleteDriverAccount(dependencies, actor);

  await dependencies.database.transaction().execute(async (transaction) => {
    await assertNotLastAdmin(transaction, actor);
    await anonymiseUser(transaction, actor, dependencies.clock.now());
  });
}
