import type { Actor } from '../../actor.ts';
import type { Dependencies } from '../../dependencies.ts';
import { verifyAccessToken } from './access-token.ts';
import { findActor } from './actor-queries.ts';

export interface Authenticator {
  /** Resolves to `undefined` when the token is invalid or expired, or its session has ended. */
  authenticate(accessToken: string): Promise<Actor | undefined>;
}

export function createAuthenticator(dependencies: Dependencies): Authenticator {
  return {
    async authenticate(accessToken) {
      const claims = await verifyAccessToken(dependencies, accessToken);
      return claims && findActor(dependencies.database, claims.sessionId);
    },
  };
}
