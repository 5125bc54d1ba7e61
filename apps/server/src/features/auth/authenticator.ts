import { SECOND_MS } from '@fleet/domain/time';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../../actor.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { verifyAccessToken, type AccessTokenClaims } from './access-token.ts';
import { listActors } from './actor-queries.ts';

const MAX_CACHED_TOKEN_COUNT = 30_000;
const MAX_ACTOR_AGE_MS = 4 * SECOND_MS;
const BATCH_DELAY_MS = 10;

interface VerifiedToken {
  claims: AccessTokenClaims;
  actor: Actor;
  actorReadAtMs: number;
}

export interface Authenticator {
  /** Resolves to `undefined` when the token is invalid or expired, or its session has ended. */
  authenticate(accessToken: string): Promise<Actor | undefined>;
  /** Like `authenticate`, but waits up to 10 ms, so that many requests share one query. */
  authenticateInBatch(accessToken: string): Promise<Actor | undefined>;
  /** The actor that was read for this token within the last 4 seconds. */
  findCachedActor(accessToken: string): Actor | undefined;
}

type ActorLoader = DataLoader<string, Actor | undefined>;

/** The sessions that are requested before `scheduleQuery` calls back share one query. */
function createActorLoader(database: Database, scheduleQuery: (runQuery: () => void) => void): ActorLoader {
  return new DataLoader(
    async (sessionIds) => {
      const actors = await listActors(database, sessionIds);
      const actorBySessionId = new Map(actors.map((actor) => [actor.sessionId, actor]));
      return sessionIds.map((sessionId) => actorBySessionId.get(sessionId));
    },
    { cache: false, batchScheduleFn: scheduleQuery },
  );
}

export function createAuthenticator(dependencies: Dependencies): Authenticator {
  const { database, clock } = dependencies;
  const verifiedTokens = new LRUCache<string, VerifiedToken>({ max: MAX_CACHED_TOKEN_COUNT });
  const immediateLoader = createActorLoader(database, (runQuery) => setImmediate(runQuery));
  const delayedLoader = createActorLoader(database, (runQuery) => setTimeout(runQuery, BATCH_DELAY_MS));

  function findUnexpiredToken(accessToken: string, nowMs: number): VerifiedToken | undefined {
    const token = verifiedTokens.get(accessToken);
    return token && token.claims.expiresAt.getTime() > nowMs ? token : undefined;
  }

  async function loadActor(actorLoader: ActorLoader, accessToken: string): Promise<Actor | undefined> {
    const nowMs = clock.now().getTime();
    // A signature stays valid until the token expires, so only the session is read again.
    const claims =
      findUnexpiredToken(accessToken, nowMs)?.claims ?? (await verifyAccessToken(dependencies, accessToken));
    const actor = claims && (await actorLoader.load(claims.sessionId));
    if (actor) verifiedTokens.set(accessToken, { claims, actor, actorReadAtMs: nowMs });
    else verifiedTokens.delete(accessToken);
    return actor;
  }

  return {
    authenticate: (accessToken) => loadActor(immediateLoader, accessToken),
    authenticateInBatch: (accessToken) => loadActor(delayedLoader, accessToken),
    findCachedActor(accessToken) {
      const nowMs = clock.now().getTime();
      const token = findUnexpiredToken(accessToken, nowMs);
      return token && nowMs - token.actorReadAtMs < MAX_ACTOR_AGE_MS ? token.actor : undefined;
    },
  };
}
