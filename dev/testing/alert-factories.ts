import { randomUUID } from 'node:crypto';
import type { Actor } from '@fleet/server/actor';
import type { Dependencies } from '@fleet/server/dependencies';
import { raiseAlert, type NewAlert } from '@fleet/server/features/alerts/alert-service';
import { registerPushToken } from '@fleet/server/features/push/push-service';

export async function createAlert(
  dependencies: Dependencies,
  orgId: string,
  overrides: Partial<NewAlert> = {},
): Promise<void> {
  await dependencies.database.transaction().execute((transaction) =>
    raiseAlert(dependencies, transaction, {
      orgId,
      kind: 'late_trip',
      refType: 'trip',
      refId: randomUUID(),
      title: 'T-000001 is late for pickup',
      deduplicationKey: randomUUID(),
      ...overrides,
    }),
  );
}

/** Registers a new push token for the user's session and returns it. */
export async function createPushToken(dependencies: Dependencies, actor: Actor): Promise<string> {
  const token = `ExponentPushToken[${randomUUID()}]`;
  await registerPushToken(dependencies, actor, token);
  return token;
}
