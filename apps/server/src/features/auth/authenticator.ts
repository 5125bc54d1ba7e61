import { SECOND_MS } from '@fleet/domain/time';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../../actor.ts';
import type { Dependencies } from '../../dependencies.ts';
import { verifyAccessToken, type AccessTokenClaims } from './access-token.ts';
import { listActors } from './actor-queries.ts';

const MAX_CACHED_TOKEN_COUNT = 30_000;
const MAX_ACTOR_AGE_MS = 4 * SECOND_MS;

interface VerifiedToken extends AccessTokenClaims {
  actor: Actor;
  actorReadAtMs: number;
}

export interface Authenticator {
  /** Resolves to `undefined` when the token is invalid or expired, or its session has ended. */
  authenticate(accessToken: string): Promise<Actor | undefined>;
  /** The actor that `authenticate` read for this token within the last 4 seconds. */
  findCachedActor(accessToken: string): Actor | undefined;
}

export function createAuthenticator(dependencies: Dependencies): Authenticator {
  const { database, clock } = dependencies;
  const verifiedTokens = new LRUCache<string, VerifiedToken>({ max: MAX_CACHED_TOKEN_COUNT });

  // The requests of one event loop iteration share one query.
  const actorLoader = new DataLoader<string, Actor | undefined>(
    async (sessionIds) => {
      const actors = await listActors(database, sessionIds);
      const actorBySessionId = new Map(actors.map((actor) => [actor.sessionId, actor]));
      return sessionIds.map((sessionId) => actorBySessionId.get(sessionId));
    },
    { cache: false, batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch) },
  );

  function findUnexpiredToken(accessToken: string, now: Date): VerifiedToken | undefined {
    const token = verifiedTokens.get(accessToken);
    return token && token.expiresAt > now ? token : undefined;
  }

  return {
    async authenticate(accessToken) {
      const now = clock.now();
      // A signature stays valid until the token expires, so only the session is read again.
      const claims = findUnexpiredToken(accessToken, now) ?? (await verifyAccessToken(dependencies, accessToken));
      const actor = claims && (await actorLoader.load(claims.sessionId));
      if (actor) verifiedTokens.set(accessToken, { ...claims, actor, actorReadAtMs: now.getTime() });
      else verifiedTokens.delete(accessToken);
      return actor;
    },

    findCachedActor(accessToken) {
      const now = clock.now();
      const token = findUnexpiredToken(accessToken, now);
      return token && now.getTime() - token.actorReadAtMs < MAX_ACTOR_AGE_MS ? token.actor : undefined;
    },
  };
}
