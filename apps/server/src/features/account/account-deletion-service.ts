import type { Actor } from '../../actor.ts';
import { ApplicationError } from '../../application-error.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import { confirmPassword } from '../auth/password-service.ts';
import { deleteDriverPosition, updateDriverState } from '../drivers/driver-queries.ts';
import { DELETE_LOCATION_HISTORY_QUEUE } from '../pings/ping-deletion-service.ts';
import { withDriverLock } from '../trips/driver-trip-service.ts';
import { deleteDocumentUploads } from '../uploads/upload-cleanup-service.ts';
import { deleteUser } from '../users/user-deletion-service.ts';
import { checkNotLastAdmin } from '../users/user-service.ts';

function deleteDriverAccount(dependencies: Dependencies, actor: Actor): Promise<void> {
  const { orgId, userId } = actor;
  const driverKey = { orgId, driverId: userId };
  return withDriverLock(dependencies, driverKey, async (transaction, openTrip) => {
    if (openTrip) {
      throw new ApplicationError('trip_in_progress', `cannot delete account: tripId=${openTrip.id} is open`);
    }

    await deleteUser(transaction, actor, actor.role, dependencies.clock.now());
    await updateDriverState(transaction, driverKey, {
      vehicleId: null,
      shiftStartedAt: null,
      issueReason: null,
      issueRaisedAt: null,
    });
    await deleteDriverPosition(transaction, driverKey);
    await enqueueJob(dependencies.jobQueue, transaction, DELETE_LOCATION_HISTORY_QUEUE, driverKey);
    await deleteDocumentUploads(dependencies, transaction, orgId, userId);
  });
}

export async function deleteAccount(dependencies: Dependencies, actor: Actor, password: string): Promise<void> {
  await confirmPassword(dependencies, actor, password);
  if (actor.role === 'driver') return deleteDriverAccount(dependencies, actor);

  await dependencies.database.transaction().execute(async (transaction) => {
    await checkNotLastAdmin(transaction, actor);
    await deleteUser(transaction, actor, actor.role, dependencies.clock.now());
  });
}
