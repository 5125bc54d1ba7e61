import { UNAUTHENTICATED_CLOSE_CODE } from '@fleet/contract/realtime';
import type { Dependencies } from '../dependencies.ts';
import { listActors } from '../features/auth/actor-queries.ts';
import type { SocketHub } from './socket-hub.ts';

/** Closes each socket whose token has expired, whose session has ended, or whose user is deactivated or has a new role. */
export async function closeRevokedSockets({ database, clock }: Dependencies, hub: SocketHub): Promise<void> {
  const subscriptions = hub.listSubscriptions();
  if (subscriptions.length === 0) return;
  const now = clock.now();
  const sessionIds = subscriptions.map(({ actor }) => actor.sessionId);
  const actors = await listActors(database, sessionIds);
  const roleBySessionId = new Map(actors.map(({ sessionId, role }) => [sessionId, role]));
  for (const { socket, actor, tokenExpiresAt } of subscriptions) {
    if (tokenExpiresAt > now && roleBySessionId.get(actor.sessionId) === actor.role) continue;
    hub.unsubscribe(socket);
    socket.close(UNAUTHENTICATED_CLOSE_CODE);
  }
}
